import { buildMedication } from '../test/support/records';
import {
  getButton,
  getField,
  getText,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  getDeliveredReminders,
  getScheduledReminders,
  tapNotification,
} from './support/phone';
import { countTaps } from './support/tapCounter';

const MORNING = '2027-04-20T07:00';
const WITHOUT_MEDICATION = { now: MORNING, records: {} };
const WITH_MEDICATION = {
  now: MORNING,
  records: { medications: [buildMedication({ startDate: '2027-04-20' })] },
};

const fireNextReminder = phone =>
  tapButton(getScheduledReminders(phone).first(), 'Fire');
const getTakenStatus = app =>
  app.getByLabel(/Taken at 08:0\d/).filter({ visible: true });

const addMedication = async app => {
  await selectTab(app, 'Meds');
  await getButton(app, 'Add medication').last().click();
  await getField(app, 'Name').fill('Folic acid');
  await getField(app, 'Dose').fill('1');
  await getField(app, 'Time').fill('08:00');
  await tapButton(app, 'Save');
};

test('acceptance 4: a reminder is scheduled, and its tap leads to Taken', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITHOUT_MEDICATION);
  await addMedication(app);
  await expect(getScheduledReminders(phone)).toHaveText([
    /Folic acid.*2027-04-20 08:00 · repeats daily/,
  ]);
  await selectTab(app, 'Costs');
  await fireNextReminder(phone);
  await tapNotification(phone);
  await expect(app.getByRole('tab', { selected: true })).toHaveText('Meds');
  await app.getByRole('button', { name: /^Taken.*Folic acid/ }).click();
  await expect(getTakenStatus(app)).toBeVisible();
});

test('acceptance 5: the next notification has the new name', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITH_MEDICATION);
  await selectTab(app, 'Meds');
  await app
    .getByRole('button', { name: /^Gonal-f/ })
    .last()
    .click();
  await getField(app, 'Name').fill('Rekovelle');
  await tapButton(app, 'Save');
  await expect(getScheduledReminders(phone)).toHaveText([/Rekovelle/]);
  await fireNextReminder(phone);
  await expect(getDeliveredReminders(phone)).toHaveText([
    /Rekovelle · 150 IU · 08:00/,
  ]);
});

test('acceptance 6: without permission, Meds has a banner and still logs doses', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, { ...WITH_MEDICATION, now: '2027-04-20T08:01' });
  await getField(phone, 'Allow notifications').uncheck();
  await selectTab(app, 'Meds');
  await tapButton(app, 'Open settings');
  await expect(phone).toContainText('The app opened the system settings');
  await expect(getScheduledReminders(phone)).toHaveCount(0);
  await app.getByRole('button', { name: /^Taken.*Gonal-f/ }).click();
  await expect(getTakenStatus(app)).toBeVisible();
});

test('permission granted after a reload schedules the reminder and removes the banner', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITHOUT_MEDICATION);
  await getField(phone, 'Allow notifications').uncheck();
  await page.reload();
  await addMedication(app);
  await expect(getText(app, 'Notifications are off')).toBeVisible();
  await getField(phone, 'Allow notifications').check();
  await expect(getScheduledReminders(phone)).toHaveCount(1);
  await expect(getText(app, 'Notifications are off')).toBeHidden();
});

test('a reminder rings on time, and one tap on it logs the dose', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITH_MEDICATION);
  await expect(getScheduledReminders(phone)).toHaveCount(1);
  await page.clock.fastForward('01:00:00');
  const inAppTapCount = await countTaps(page, async () => {
    await tapButton(getDeliveredReminders(phone), 'Taken');
    await expect(getTakenStatus(app)).toBeVisible();
  });
  expect(inAppTapCount).toBe(0);
});

test('a snooze is still scheduled after a reload', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITH_MEDICATION);
  await fireNextReminder(phone);
  await tapButton(getDeliveredReminders(phone), 'Remind me in 10 minutes');
  await expect(
    getText(app, 'You will be reminded in 10 minutes'),
  ).toBeVisible();
  await page.reload();
  await expect(getScheduledReminders(phone).first()).toContainText(
    '2027-04-20 08:10',
  );
});

test('a tapped notification asks before it closes a changed form', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITH_MEDICATION);
  await tapButton(app, 'Add cost');
  await getField(app, 'Amount').fill('4200');
  await fireNextReminder(phone);
  await tapNotification(phone);
  await tapButton(app, 'Keep editing');
  await expect(getField(app, 'Amount')).toHaveValue('4200');
});

test('a user who skipped the permission is asked at the first medication', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITHOUT_MEDICATION);
  await tapButton(phone, 'Reset permission');
  await addMedication(app);
  const sheet = app.getByRole('dialog', { name: 'Turn on reminders?' });
  await tapButton(sheet, 'Allow notifications');
  await expect(sheet).toBeHidden();
  await expect(getScheduledReminders(phone)).toHaveCount(1);
});

test('hiding names changes the preview and the scheduled reminders', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITH_MEDICATION);
  await selectTab(app, 'Settings');
  await app
    .getByRole('switch', { name: 'Hide medication names in notifications' })
    .click();
  await expect(getText(app, '08:00')).toBeVisible();
  await expect(getScheduledReminders(phone)).toHaveText([/^Reminder 08:00 /]);
});

test('a scheduling failure has its own message, and the medication stays saved', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, WITHOUT_MEDICATION);
  await getField(phone, 'Fail scheduling').check();
  await addMedication(app);
  await expect(app.getByRole('alert')).toHaveText(
    'Could not set your reminders',
  );
  await expect(getButton(app, 'Try again')).toBeVisible();
  await getField(phone, 'Fail scheduling').uncheck();
  await expect(getScheduledReminders(phone)).toHaveText([/Folic acid/]);
});
