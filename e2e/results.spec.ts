import { buildCycle, buildVisit } from '../test/support/records';
import {
  getField,
  getText,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';

const openResults = async (page, app, visits) => {
  await openApp(page, {
    records: {
      cycles: [buildCycle()],
      visits: visits.map(visit => buildVisit({ id: visit.date, ...visit })),
    },
  });
  await tapButton(app, 'Cycle 1 · IVF DAY 11');
  await selectTab(app, 'Results');
};

const getRow = (app, name) => app.getByRole('row', { name, exact: true });

test('the visit form shows only the clear values as chips', async ({
  page,
  app,
}) => {
  await openApp(page, {
    records: {
      cycles: [buildCycle()],
      visits: [buildVisit({ date: '2027-04-20', isAppointment: true })],
    },
  });
  await tapButton(app, 'Record visit Today');
  await getField(app, 'Hormone values').fill(
    'ｅ２：１４８０、ＬＨ＝２．１、hCG 5/12',
  );
  const chips = app
    .getByRole('group', { name: 'Recognised values' })
    .getByText(/\d/);
  await expect(chips).toHaveText(['E2 1,480', 'LH 2.1']);
});

test('Results lists hormones by DAY', async ({ page, app }) => {
  await openResults(page, app, [
    { date: '2027-04-12', results: 'E2 38 FSH 7.2' },
    { date: '2027-04-19', results: 'E2 1,480 LH 2.1 P4 <0.1' },
  ]);
  await expect(
    app.getByRole('img', { name: 'Chart of E2 by DAY' }),
  ).toContainText('1,480');
  await expect(getRow(app, 'DAY 3, 12 Apr, E2 38, FSH 7.2')).toBeVisible();
  await expect(
    getRow(app, 'DAY 10, 19 Apr, E2 1,480, LH 2.1, P4 <0.1'),
  ).toBeVisible();
});

test('Results lists follicles and lining by DAY', async ({ page, app }) => {
  await openResults(page, app, [
    { date: '2027-04-19', follicleResults: '右18mm×2 左15 内膜9.5' },
  ]);
  await expect(
    app.getByRole('img', { name: 'Chart of Follicles by DAY' }),
  ).toBeVisible();
  await expect(
    getRow(app, 'DAY 10, 19 Apr, Right 18×2 mm, Left 15 mm, Lining 9.5 mm'),
  ).toBeVisible();
});

test('values in different units get separate columns and no shared line', async ({
  page,
  app,
}) => {
  await openResults(page, app, [
    { date: '2027-04-12', results: 'E2 38 pg/mL' },
    { date: '2027-04-19', results: 'E2 5400 pmol/L' },
  ]);
  await expect(app.getByRole('cell')).toHaveText(['38', '–', '–', '5,400']);
  await expect(
    app.getByRole('img', { name: 'Chart of E2 by DAY' }),
  ).toHaveCount(0);
});

test('a cycle with only unclear results charts nothing', async ({
  page,
  app,
}) => {
  await openResults(page, app, [{ date: '2027-04-12', results: 'E2 300-400' }]);
  await expect(getText(app, 'No results in this cycle')).toBeVisible();
});
