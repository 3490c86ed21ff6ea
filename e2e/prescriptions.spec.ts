import {
  buildMedication,
  buildPrescription,
  buildVisit,
} from '../test/support/records';
import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getScheduledReminders, tapNotification } from './support/phone';
import {
  APRIL_RECORDS,
  openNewVisit,
  openStoredVisit,
  saveVisit,
} from './support/visits';

test('a prescription added to Meds is scheduled at the time that was shown', async ({
  page,
  app,
  phone,
}) => {
  await openNewVisit(page, {
    ...APRIL_RECORDS,
    preferences: [{ id: 'notificationsEnabled', value: true }],
  });
  await tapButton(app, 'Prescribed medications');
  await getField(app, 'Name').fill('gon');
  await tapButton(app, 'Gonal-f');
  await getField(app, 'Dose').fill('225');
  await app.getByRole('switch', { name: 'Add to Meds' }).click();
  await getField(app, 'Time').fill('21:00');
  await saveVisit(app);
  await expect(
    phone.getByRole('region', { name: 'Scheduled reminders' }),
  ).toContainText('Gonal-f · 225 IU · 21:00');
});

test('switching off an invalid schedule enables Save', async ({
  page,
  app,
}) => {
  await openNewVisit(page);
  await tapButton(app, 'Prescribed medications');
  await getField(app, 'Name').fill('Clomid');
  await app.getByRole('switch', { name: 'Add to Meds' }).click();
  await getField(app, 'End date').fill('2027-04-01');
  await expect(getButton(app, 'Save')).toBeDisabled();
  await app.getByRole('switch', { name: 'Add to Meds' }).click();
  await expect(getButton(app, 'Save')).toBeEnabled();
});

test('clearing every field of a prescription enables Save', async ({
  page,
  app,
}) => {
  await openNewVisit(page);
  await tapButton(app, 'Prescribed medications');
  await getField(app, 'Dose').fill('1');
  await tapButton(app, 'Save');
  await expect(getButton(app, 'Save')).toBeDisabled();
  await getField(app, 'Dose').clear();
  await expect(getButton(app, 'Save')).toBeEnabled();
});

test('a known name typed in full fills the route and unit', async ({
  page,
  app,
}) => {
  await openNewVisit(page);
  await tapButton(app, 'Prescribed medications');
  await getField(app, 'Name').fill('Gonal-f');
  await expect(getField(app, 'Route')).toHaveValue('injection');
  await expect(getField(app, 'Unit')).toHaveValue('IU');
});

test('a one-off whose time has passed is saved only after a confirmation', async ({
  page,
  app,
}) => {
  await openNewVisit(page);
  await tapButton(app, 'Prescribed medications');
  await fillFields(app, { Name: 'Ovidrel', Dose: '250' });
  await app.getByRole('switch', { name: 'Add to Meds' }).click();
  await chooseOption(app, 'Once');
  await getField(app, 'Time').fill('00:30');
  await tapButton(app, 'Save');
  await expect(app.getByRole('alertdialog')).toContainText(
    'This time has already passed',
  );
  await tapButton(app, 'Save anyway');
  await expect(getText(app, 'Visit saved')).toBeVisible();
});

test.describe('a prescription that is on Meds', () => {
  const WARNING = 'The reminders have not changed';

  const openLinkedVisit = async (page, medicationFields = {}) => {
    await openApp(page, {
      records: {
        ...APRIL_RECORDS,
        visits: [buildVisit({ date: APRIL_RECORDS.cycles[0].startDate })],
        medications: [buildMedication(medicationFields)],
        prescriptions: [buildPrescription({ medicationId: 'medication' })],
      },
    });
    await openStoredVisit(page, 1);
  };

  test('warns about an edited dose until the reminders match it', async ({
    page,
    app,
  }) => {
    await openLinkedVisit(page);
    await getField(app, 'Dose').fill('225');
    await expect(getText(app, WARNING)).toBeVisible();
    await tapButton(app, 'Edit reminders');
    await app.getByRole('switch', { name: 'Active' }).waitFor();
    await getField(app, 'Dose').fill('225');
    await tapButton(app, 'Save');
    await expect(getText(app, 'Added to Meds')).toBeVisible();
  });

  test('does not warn about a later dose change', async ({ page, app }) => {
    await openLinkedVisit(page, { dose: 225 });
    await expect(getText(app, 'Added to Meds')).toBeVisible();
  });

  test('says when its medication has no reminders', async ({ page, app }) => {
    await openLinkedVisit(page, { endDate: '2027-04-15' });
    await expect(app.getByText(/has no reminders/)).toBeVisible();
  });

  test('says that the reminders continue before it is removed', async ({
    page,
    app,
  }) => {
    await openLinkedVisit(page);
    await tapButton(app, 'Remove Medication 1');
    await expect(app.getByRole('alertdialog')).toContainText(
      'The reminders for Gonal-f continue',
    );
  });

  test('can be saved after a notification interrupts the delete dialog', async ({
    page,
    app,
    phone,
  }) => {
    await openLinkedVisit(page);
    await getField(app, 'Clinic').fill('Midori Clinic');
    await tapButton(app, 'Delete visit');
    await tapButton(getScheduledReminders(phone).first(), 'Fire');
    await tapNotification(phone);
    await tapButton(app, 'Keep editing');
    await tapButton(app, 'Save');
    await expect(getText(app, 'Visit saved')).toBeVisible();
  });
});
