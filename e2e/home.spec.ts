import { buildCycle, buildVisit } from '../test/support/records';
import {
  getButton,
  getField,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';

const cycles = [buildCycle()];

test('Home shows the date, the cycle and its DAY', async ({ page, app }) => {
  await openApp(page, { records: { cycles } });
  await expect(getText(app, 'Tue, 20 Apr')).toBeVisible();
  await expect(getButton(app, 'Cycle 1 · IVF DAY 11')).toBeVisible();
});

test('the DAY opens its cycle', async ({ page, app }) => {
  await openApp(page, { records: { cycles } });
  await tapButton(app, 'Cycle 1 · IVF DAY 11');
  await expect(
    app.getByRole('heading', { name: 'Cycle 1 · IVF' }),
  ).toBeVisible();
});

test('without a cycle, Start opens the cycle form', async ({ page, app }) => {
  await openApp(page, { records: {} });
  await expect(getText(app, 'No cycle yet')).toBeVisible();
  await tapButton(app, 'Start');
  await expect(getField(app, 'Start date')).toHaveValue('2027-04-20');
});

test('after a cycle has ended, Home reads "Between cycles"', async ({
  page,
  app,
}) => {
  await openApp(page, {
    records: {
      cycles: [buildCycle({ endDate: '2027-04-19', outcome: 'negative' })],
    },
  });
  await expect(getText(app, 'Between cycles')).toBeVisible();
});

test('a future cycle shows its start date in place of a DAY', async ({
  page,
  app,
}) => {
  await openApp(page, { now: '2027-04-07T12:00', records: { cycles } });
  await expect(getButton(app, 'Cycle 1 · IVF Starts 10 April')).toBeVisible();
});

test('Home counts the days since a transfer', async ({ page, app }) => {
  const visits = [buildVisit({ visitType: 'transfer', date: '2027-04-15' })];
  await openApp(page, { records: { cycles, visits } });
  await expect(getText(app, '5 days since transfer')).toBeVisible();
});

test('Home shows the next visit', async ({ page, app }) => {
  const visits = [
    buildVisit({ date: '2027-04-21', time: '09:15', isAppointment: true }),
  ];
  await openApp(page, { records: { cycles, visits } });
  await expect(getButton(app, 'Next visit Tomorrow 09:15')).toBeVisible();
});

test('on its day, one tap opens the planned visit', async ({ page, app }) => {
  const visits = [
    buildVisit({
      date: '2027-04-20',
      time: '09:15',
      isAppointment: true,
      results: 'E2 612',
    }),
  ];
  await openApp(page, { records: { cycles, visits } });
  await tapButton(app, 'Record visit Today 09:15');
  await expect(getField(app, 'Hormone values')).toHaveValue('E2 612');
});

test('Home rolls over at midnight', async ({ page, app }) => {
  await openApp(page, { now: '2027-04-20T23:50', records: { cycles } });
  const mood = app.getByRole('radio', { name: 'Mood 4' });
  await mood.click();
  await expect(mood).toBeChecked();

  await page.clock.fastForward('11:00');

  await expect(getText(app, 'Wed, 21 Apr')).toBeVisible();
  await expect(getText(app, 'DAY 12')).toBeVisible();
  await expect(mood).not.toBeChecked();
});
