import {
  chooseOption,
  fillFields,
  getField,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import {
  getTimelineVisit,
  openCycleDetail,
  startNextCycle,
} from './support/cycles';
import { expect, test } from './support/fixtures';

const SCANS = [
  ['2027-02-03', 'E2 38 LH 4.1', 'EM 4.2'],
  ['2027-02-07', 'ｅ２：６１２、ＬＨ＝３．０', '右14mm×2 左12 内膜7.8'],
  ['2027-02-10', 'E2 1,480 LH 2.1', 'R 18, 16, 14 / L 17 15 EM 9.5'],
];

/** Starts and ends on a cycle's detail screen. */
const addVisit = async (app, date, visitType, fillDetails) => {
  await tapButton(app, 'Add visit');
  await getField(app, 'Date').fill(date);
  await getField(app, 'Visit type').selectOption(visitType);
  await fillDetails?.();
  await tapButton(app, 'Save');
  await app.getByRole('tab', { name: 'Timeline' }).waitFor();
};

const expectVisible = async (app, role, names) => {
  for (const name of names)
    await expect(app.getByRole(role, { name, exact: true })).toBeVisible();
};

test('an IUI, an IVF cycle with a late embryo report and a frozen transfer add up in the history', async ({
  page,
  app,
}) => {
  test.slow();
  await openApp(page, { now: '2027-03-25T12:00' });

  await test.step('record an IUI cycle', async () => {
    await tapButton(app, 'Continue');
    await getField(app, 'Start date').fill('2027-01-04');
    await chooseOption(app, 'IUI');
    await tapButton(app, 'Start first cycle');
    await openCycleDetail(app, 1);
    await addVisit(app, '2027-01-17', 'Insemination');
  });

  await test.step('record three scans and a retrieval of 11 eggs', async () => {
    await startNextCycle(app, {
      startDate: '2027-02-01',
      treatmentType: 'IVF',
      outcome: 'Negative',
    });
    for (const [date, hormones, follicles] of SCANS)
      await addVisit(app, date, 'Monitoring', () =>
        fillFields(app, {
          'Hormone values': hormones,
          'Follicle sizes and lining': follicles,
        }),
      );
    await addVisit(app, '2027-02-13', 'Egg retrieval', () =>
      fillFields(app, {
        Eggs: '11',
        Mature: '9',
        Fertilised: '6',
        Cost: '86,400',
      }),
    );
  });

  await test.step('put a report from the next cycle on the retrieval', async () => {
    await startNextCycle(app, {
      startDate: '2027-02-26',
      treatmentType: 'FET',
      outcome: 'Embryos frozen',
    });
    await addVisit(app, '2027-02-28', 'Consultation', async () => {
      await tapButton(app, 'Embryos');
      await tapButton(app, 'Add embryo');
      await fillFields(app, { Grade: '4AA', Count: '3' });
      await app
        .getByRole('switch', { name: 'Put on the egg retrieval' })
        .click();
    });
  });

  await test.step('transfer one embryo from storage', async () => {
    await addVisit(app, '2027-03-17', 'Transfer', () =>
      app
        .getByRole('group', { name: 'Pick from storage' })
        .getByRole('button')
        .click(),
    );
    await expect(getTimelineVisit(app, 20)).toContainText(
      'Day-5 embryo 4AA · Transferred',
    );
    await tapButton(app, 'Back');
    await expect(
      app.getByRole('button', { name: 'Day-5 embryo 4AA × 2' }),
    ).toContainText('Cycle 2 · IVF');
  });

  await test.step('review the IVF cycle', async () => {
    await openCycleDetail(app, 2);
    await expectVisible(app, 'group', [
      'Eggs: 11',
      'Mature: 9',
      'Fertilised: 6',
      'Frozen: 3',
    ]);
    await selectTab(app, 'Results');
    await expectVisible(app, 'row', [
      'DAY 3, 3 Feb, E2 38, LH 4.1',
      'DAY 7, 7 Feb, E2 612, LH 3',
      'DAY 10, 10 Feb, E2 1,480, LH 2.1',
      'DAY 7, 7 Feb, Right 14×2 mm, Left 12 mm, Lining 7.8 mm',
      'DAY 10, 10 Feb, Right 18, 16, 14 mm, Left 17, 15 mm, Lining 9.5 mm',
    ]);
    await tapButton(app, 'Back');
  });

  await test.step('review the history', async () => {
    await app.getByRole('button', { name: 'Treatment history' }).click();
    await expectVisible(app, 'group', [
      'Retrievals: 1',
      'Transfers: 1',
      'Embryos left: 2',
    ]);
    await expectVisible(app, 'cell', [
      'Cycle 1 · IUI, Outcome: Negative',
      'Cycle 2 · IVF, Peak E2: 1,480',
      'Cycle 2 · IVF, Last lining: 9.5 mm',
      'Cycle 2 · IVF, Eggs to embryos: Eggs 11, Mature 9, Fertilised 6, Frozen 3',
      'Cycle 2 · IVF, Cost: ¥86,400',
      'Cycle 3 · FET, Eggs to embryos: Not recorded',
      'Cycle 3 · FET, Transferred: Day-5 embryo 4AA',
    ]);
  });
});
