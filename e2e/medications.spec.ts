import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  getText,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { composeText } from './support/ime';
import { getTakenButtons, openMeds } from './support/medications';
import { expectFailedSave } from './support/phone';

const openFilledForm = async (page, app) => {
  await openMeds(page);
  await tapButton(app, 'Add medication');
  await getField(app, 'Name').fill('Lutinus');
  await getField(app, 'Dose').fill('１');
};

test('a course with a preset, a length and a later first dose is scheduled as summarized', async ({
  page,
  app,
}) => {
  await openFilledForm(page, app);
  await chooseOption(app, '3 a day');
  await chooseOption(app, '20:00');
  await getField(app, 'Number of days').fill('10');
  await expect(
    getText(
      app,
      'Every day at 08:00, 14:00, 20:00, from Tue, 20 Apr to Thu, 29 Apr.',
    ),
  ).toBeVisible();
  await expect(
    getText(
      app,
      'Next doses Tue, 20 Apr · 20:00 Wed, 21 Apr · 08:00 Wed, 21 Apr · 14:00',
    ),
  ).toBeVisible();
  await getButton(app, 'Save').dblclick();
  await expect(getTakenButtons(app)).toHaveAccessibleName(
    'Taken: Lutinus 1 tablet, 20:00',
  );
  await expect(getText(app, 'Day 1 of 10 · until 29 Apr')).toBeVisible();
});

test('a one-off for tomorrow offers no dose today', async ({ page, app }) => {
  await openFilledForm(page, app);
  await chooseOption(app, 'Once');
  await getField(app, 'Date').fill('2027-04-21');
  await getField(app, 'Time').fill('21:30');
  await tapButton(app, 'Save');
  await expect(getText(app, '1 tablet · Once at 21:30')).toBeVisible();
  await expect(getTakenButtons(app)).toHaveCount(0);
});

test('the twelfth time of day replaces "Add a time" with the limit', async ({
  page,
  app,
}) => {
  await openFilledForm(page, app);
  for (let timeCount = 1; timeCount < 12; timeCount += 1)
    await tapButton(app, 'Add a time');
  await expect(
    getText(app, 'A medication can have up to 12 times a day'),
  ).toBeVisible();
  await expect(getButton(app, 'Add a time')).toBeHidden();
});

test('a one-off whose time has passed is saved only after a confirmation', async ({
  page,
  app,
}) => {
  await openFilledForm(page, app);
  await chooseOption(app, 'Once');
  await getField(app, 'Time').fill('00:30');
  await tapButton(app, 'Save');
  await expect(app.getByRole('alertdialog')).toContainText(
    'No reminder will ring',
  );
  await tapButton(app, 'Save anyway');
  await expect(getText(app, '1 tablet · Once at 00:30')).toBeVisible();
});

for (const [frequency, fields, message] of [
  [
    'Daily',
    { 'End date': '2027-04-19' },
    'The end date is before the start date',
  ],
  ['Weekly', {}, 'Choose at least one day'],
  [
    'Every few days',
    { 'Interval in days': '0' },
    'Enter a number from 1 to 90',
  ],
]) {
  test(`an impossible schedule shows "${message}" and cannot be saved`, async ({
    page,
    app,
  }) => {
    await openFilledForm(page, app);
    await chooseOption(app, frequency);
    await fillFields(app, fields);
    await expect(getText(app, message)).toBeVisible();
    await expect(getButton(app, 'Save')).toBeDisabled();
  });
}

test('Save is enabled again once the schedule is valid', async ({
  page,
  app,
}) => {
  await openFilledForm(page, app);
  await getField(app, 'End date').fill('2027-04-19');
  await expect(getButton(app, 'Save')).toBeDisabled();
  await getField(app, 'Start date').fill('2027-04-15');
  await expect(getButton(app, 'Save')).toBeEnabled();
});

test('a suggestion fills the route and unit, and not the dose', async ({
  page,
  app,
}) => {
  await openMeds(page);
  await tapButton(app, 'Add medication');
  await getField(app, 'Name').fill('gon');
  await tapButton(app, 'Gonal-f');
  await expect(getField(app, 'Name')).toHaveValue('Gonal-f');
  await expect(getField(app, 'Route')).toHaveValue('injection');
  await expect(getField(app, 'Unit')).toHaveValue('IU');
  await expect(getField(app, 'Dose')).toHaveValue('');
});

test('a known name typed in full fills the unit and is left as typed', async ({
  page,
  app,
}) => {
  await openMeds(page);
  await tapButton(app, 'Add medication');
  await getField(app, 'Name').pressSequentially('gonal-F');
  await expect(getField(app, 'Unit')).toHaveValue('IU');
  await expect(getField(app, 'Name')).toHaveValue('gonal-F');
});

test('a composed name and a custom unit are saved intact', async ({
  page,
  app,
}) => {
  await openFilledForm(page, app);
  await getField(app, 'Name').clear();
  await composeText(getField(app, 'Name'), ['か', 'が', 'がに']);
  await getField(app, 'Unit').selectOption('Other');
  await getField(app, 'Other unit').pressSequentially('mg/mL');
  await tapButton(app, 'Save');
  await expect(getButton(app, 'Taken: がに 1 mg/mL, 08:00')).toBeVisible();
});

test('a failed save keeps the form', async ({ page, app, phone }) => {
  await openFilledForm(page, app);
  await expectFailedSave(app, phone);
  await expect(getField(app, 'Name')).toHaveValue('Lutinus');
});
