import { getButton, getField, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { APRIL_RECORDS, openNewVisit, saveVisit } from './support/visits';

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
