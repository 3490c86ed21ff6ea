import {
  buildCycle,
  buildDoseLog,
  buildMedication,
} from '../test/support/records';
import {
  getButton,
  getField,
  getText,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { tapNotification } from './support/phone';
import { countTaps } from './support/tapCounter';

const TAKEN_LABEL = 'Taken: Gonal-f 150 IU, 08:00';

const openWithMedication = (page, now, fields = {}) =>
  openApp(page, { now, records: { medications: [buildMedication(fields)] } });

test('a dose is logged from Home in one tap', async ({ page, app }) => {
  await openWithMedication(page, '2027-04-20T08:04');
  expect(await countTaps(page, () => tapButton(app, TAKEN_LABEL))).toBe(1);
  await expect(getText(app, 'Today’s doses · 1 of 1')).toBeVisible();
});

test("the toast's Undo makes the dose pending again", async ({ page, app }) => {
  await openWithMedication(page, '2027-04-20T08:04');
  await tapButton(app, TAKEN_LABEL);
  await tapButton(app, 'Undo: Gonal-f 150 IU, 08:00');
  await expect(getButton(app, TAKEN_LABEL)).toBeVisible();
});

test('a double tap on Meds leaves exactly one dose taken', async ({
  page,
  app,
}) => {
  await openWithMedication(page, '2027-04-20T13:00', {
    times: ['08:00', '14:00'],
  });
  await selectTab(app, 'Meds');
  await getButton(app, TAKEN_LABEL).dblclick({ delay: 150 });
  await tapButton(app, 'Dose history');
  await expect(app.getByRole('button', { name: /Taken at/ })).toHaveCount(1);
});

test('a skipped dose can be undone on Meds', async ({ page, app }) => {
  await openWithMedication(page, '2027-04-20T08:05');
  await selectTab(app, 'Meds');
  await tapButton(app, 'Skip: Gonal-f 150 IU, 08:00');
  await tapButton(app, 'Undo: Gonal-f 150 IU, 08:00');
  await expect(getButton(app, TAKEN_LABEL)).toBeVisible();
});

test("last night's dose stays on Home from midnight until noon", async ({
  page,
  app,
}) => {
  await openWithMedication(page, '2027-04-20T23:50', { times: ['23:00'] });
  const lastNightButton = getButton(
    app,
    'Taken: Gonal-f 150 IU, Yesterday 23:00',
  );
  await page.clock.fastForward('20:00');
  await expect(lastNightButton).toBeVisible();
  await page.clock.fastForward('12:00:00');
  await expect(lastNightButton).toBeHidden();
});

test('logging a one-off early asks first', async ({ page, app }) => {
  await openWithMedication(page, '2027-04-12T19:00', {
    frequency: 'once',
    times: ['21:30'],
    endDate: '2027-04-12',
    onceAt: new Date('2027-04-12T21:30').toISOString(),
  });
  await tapButton(app, 'Taken: Gonal-f 150 IU, 21:30');
  await tapButton(
    app.getByRole('alertdialog', { name: 'This is due at 21:30' }),
    'I have already taken it',
  );
  await expect(getText(app, 'Today’s doses · 1 of 1')).toBeVisible();
});

test('Home counts down to the next dose by the minute', async ({
  page,
  app,
}) => {
  await openWithMedication(page, '2027-04-20T18:50', { times: ['21:00'] });
  await expect(getText(app, 'in 2 h 10 min')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(getText(app, 'in 2 h 9 min')).toBeVisible();
});

const openHistory = async (page, app, fields) => {
  await openWithMedication(page, '2027-04-20T12:00', fields);
  await selectTab(app, 'Meds');
  await tapButton(app, 'Dose history');
};

test('history fills in a dose that was not recorded', async ({ page, app }) => {
  await openHistory(page, app, { endDate: '2027-04-12' });
  await app.getByRole('button', { name: /Not recorded/ }).click();
  await getField(app, 'Time taken').fill('08:25');
  await tapButton(app, 'Save');
  await expect(
    app.getByRole('button', { name: /Taken at 08:25/ }),
  ).toBeVisible();
});

test('a correction with a future time shows an error until it is fixed', async ({
  page,
  app,
}) => {
  await openHistory(page, app, { startDate: '2027-04-20' });
  await app.getByRole('button', { name: /Not recorded/ }).click();
  await getField(app, 'Time taken').fill('18:00');
  await tapButton(app, 'Save');
  await expect(getText(app, 'This time has not come yet')).toBeVisible();
  await getField(app, 'Date taken').fill('2027-04-19');
  await expect(getButton(app, 'Save')).toBeEnabled();
});

test('history loads earlier days as it scrolls', async ({ page, app }) => {
  await openHistory(page, app, { startDate: '2027-02-20' });
  await app.getByRole('heading', { name: 'Yesterday' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getText(app, 'Sat, 20 Feb')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("a cycle's Doses tab shows each course with its total", async ({
  page,
  app,
}) => {
  await openApp(page, {
    records: {
      cycles: [buildCycle()],
      medications: [buildMedication({ endDate: '2027-04-16' })],
      doseLogs: ['2027-04-12', '2027-04-13'].map(date =>
        buildDoseLog({ date }),
      ),
    },
  });
  await app.getByRole('button', { name: /^Cycle 1/ }).click();
  await selectTab(app, 'Doses');
  await expect(getText(app, '300 IU taken')).toBeVisible();
  await expect(getText(app, 'DAY 3–7 · 150 IU')).toBeVisible();
});

const getHighlightedDose = app =>
  app.getByRole('group', { name: 'From your reminder' });

const tapReminderAfterMidnight = async (page, phone) => {
  await openWithMedication(page, '2027-04-20T22:50', { times: ['23:00'] });
  await getButton(phone, 'Fire').waitFor();
  await page.clock.fastForward('01:20:00');
  await tapNotification(phone);
};

test("the 23:00 reminder tapped at 00:10 highlights yesterday's dose", async ({
  page,
  app,
  phone,
}) => {
  await tapReminderAfterMidnight(page, phone);
  await tapButton(
    getHighlightedDose(app),
    'Taken: Gonal-f 150 IU, Yesterday 23:00',
  );
  await expect(
    getHighlightedDose(app).getByLabel(/^Taken at 21 Apr/),
  ).toBeVisible();
  await expect(getButton(app, 'Taken: Gonal-f 150 IU, 23:00')).toBeVisible();
});

test('leaving Meds clears the highlight', async ({ page, app, phone }) => {
  await tapReminderAfterMidnight(page, phone);
  await expect(getHighlightedDose(app)).toBeInViewport();
  await selectTab(app, 'Costs');
  await selectTab(app, 'Meds');
  await expect(app.getByRole('heading', { name: 'Last night' })).toBeVisible();
  await expect(getHighlightedDose(app)).toBeHidden();
});
