import { buildMedication } from '../test/support/records';
import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { composeText } from './support/ime';
import { expectFailedSave } from './support/phone';
import { countTaps } from './support/tapCounter';

const openMeds = async (page, ...medications) => {
  const preferences = [{ id: 'notificationsEnabled', value: true }];
  await openApp(page, { records: { medications, preferences } });
  await selectTab(page, 'Meds');
};

const openFilledForm = async (page, app) => {
  await openMeds(page);
  await tapButton(app, 'Add medication');
  await getField(app, 'Name').fill('Lutinus');
  await getField(app, 'Dose').fill('１');
};

const openEditForm = app =>
  app.getByRole('button', { name: /^Gonal-f/ }).click();

const getTakenButtons = app => app.getByRole('button', { name: /^Taken/ });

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

test('renaming to a known name keeps the unit of the entered dose', async ({
  page,
  app,
}) => {
  await openMeds(page, buildMedication());
  await openEditForm(app);
  await getField(app, 'Name').fill('Rekovelle');
  await getButton(app, 'Rekovelle').waitFor();
  await expect(getField(app, 'Unit')).toHaveValue('IU');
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

test('moving the time of a taken dose does not offer it again', async ({
  page,
  app,
}) => {
  await openMeds(page, buildMedication());
  await getTakenButtons(app).click();
  await openEditForm(app);
  await getField(app, 'Time').fill('15:00');
  await tapButton(app, 'Save');
  await expect(getText(app, '150 IU · Every day at 15:00')).toBeVisible();
  await expect(getTakenButtons(app)).toHaveCount(0);
});

test('a start date after a taken dose cannot be saved', async ({
  page,
  app,
}) => {
  await openMeds(page, buildMedication());
  await getTakenButtons(app).click();
  await openEditForm(app);
  await getField(app, 'Start date').fill('2027-04-21');
  await expect(app.getByRole('alert')).toContainText('does not fit the doses');
  await expect(getButton(app, 'Save')).toBeDisabled();
});

test('a dose change from today takes at most 4 taps', async ({ page, app }) => {
  await openMeds(page, buildMedication());
  const tapCount = await countTaps(page, async () => {
    await tapButton(app, 'Change dose: Gonal-f');
    await getField(app, 'New dose').click();
    await page.keyboard.type('225');
    await tapButton(app, 'Save');
  });
  expect(tapCount).toBeLessThanOrEqual(4);
  await expect(getButton(app, 'Taken: Gonal-f 225 IU, 08:00')).toBeVisible();
});

test("a dose change from tomorrow leaves today's dose", async ({
  page,
  app,
}) => {
  await openMeds(page, buildMedication());
  await tapButton(app, 'Change dose: Gonal-f');
  await getField(app, 'New dose').fill('225');
  await chooseOption(app, 'Tomorrow');
  await tapButton(app, 'Save');
  await expect(getButton(app, 'Taken: Gonal-f 150 IU, 08:00')).toBeVisible();
  await expect(getText(app, '225 IU from Wed, 21 Apr')).toBeVisible();
});

test('using a past medication again takes at most 4 taps', async ({
  page,
  app,
}) => {
  await openMeds(page, buildMedication({ endDate: '2027-04-16' }));
  const tapCount = await countTaps(page, async () => {
    await tapButton(app, 'Use again: Gonal-f');
    await tapButton(app, 'Save');
  });
  expect(tapCount).toBeLessThanOrEqual(4);
  await expect(getText(app, 'Day 1 of 5 · until 24 Apr')).toBeVisible();
  await expect(getText(app, '12 – 16 Apr 2027')).toBeVisible();
});

test('Stop all can be undone from its toast', async ({ page, app }) => {
  await openMeds(
    page,
    buildMedication(),
    buildMedication({ id: 'other', name: 'hMG' }),
  );
  await tapButton(app, 'Stop all');
  await tapButton(app.getByRole('alertdialog'), 'Stop all');
  await expect(getText(app, 'No current medications')).toBeVisible();
  await tapButton(app, 'Undo');
  await expect(getTakenButtons(app)).toHaveCount(2);
});

test('turning Active off moves a medication to the past list', async ({
  page,
  app,
}) => {
  await openMeds(page, buildMedication());
  await openEditForm(app);
  await app.getByRole('switch', { name: 'Active' }).click();
  await tapButton(app, 'Save');
  await expect(getButton(app, 'Use again: Gonal-f')).toBeVisible();
});

for (const [choice, pastCount] of [
  ['Stop and keep history', 1],
  ['Delete', 0],
]) {
  test(`"${choice}" in the delete dialog leaves ${pastCount} in the past list`, async ({
    page,
    app,
  }) => {
    await openMeds(page, buildMedication());
    await openEditForm(app);
    await getField(app, 'Dose').fill('75');
    await tapButton(app, 'Delete medication');
    await tapButton(app, choice);
    await expect(getText(app, 'No current medications')).toBeVisible();
    await expect(getButton(app, 'Use again: Gonal-f')).toHaveCount(pastCount);
  });
}
