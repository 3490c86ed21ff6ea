import { buildMedication } from '../test/support/records';
import {
  chooseOption,
  getButton,
  getField,
  getText,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getTakenButtons, openMeds } from './support/medications';
import { countTaps } from './support/tapCounter';

const openEditForm = app =>
  app.getByRole('button', { name: /^Gonal-f/ }).click();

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
