import {
  buildCycle,
  buildExpense,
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
import { confirmDeleteAll } from './support/backup';
import { expect, test } from './support/fixtures';
import { composeText } from './support/ime';
import { getScheduledReminders, setWritesFailing } from './support/phone';

const records = {
  cycles: [buildCycle()],
  medications: [buildMedication()],
  expenses: [buildExpense()],
};

const getRow = (app, label) =>
  app.getByRole('button', { name: new RegExp(`^${label}`) });

const openTextSheet = async (app, label) => {
  await getRow(app, label).click();
  return app.getByRole('textbox', { name: label });
};

const saveTextSetting = async (app, label, text) => {
  await (await openTextSheet(app, label)).fill(text);
  await tapButton(app, 'Save');
};

test.beforeEach(async ({ page, app }) => {
  await openApp(page, { records });
  await selectTab(app, 'Settings');
});

test('kana composed in a sheet is saved intact', async ({ page, app }) => {
  const field = await openTextSheet(app, 'Partner’s name');
  await composeText(field, ['た', 'だ', 'だい', 'だいこ', 'だいご']);
  await tapButton(app, 'Save');
  await expect(app.getByRole('dialog')).toBeHidden();

  await page.reload();
  await selectTab(app, 'Settings');
  await expect(getButton(app, 'Partner’s name だいご')).toBeVisible();
});

test('names and the currency symbol appear in Costs', async ({ app }) => {
  await saveTextSetting(app, 'Partner’s payer name', ' Ren ');
  await saveTextSetting(app, 'Currency symbol', '$');
  await selectTab(app, 'Costs');
  await expect(app.getByText('Ren owes $2,500').first()).toBeVisible();
});

test('a currency symbol with digits cannot be saved', async ({ app }) => {
  await (await openTextSheet(app, 'Currency symbol')).fill('１００');
  await expect(app.getByRole('alert')).toHaveText(
    'Use a symbol or letters, without digits',
  );
  await expect(getButton(app, 'Save')).toBeDisabled();
});

test('a failed save keeps the typed name', async ({ app, phone }) => {
  await setWritesFailing(phone, true);
  await saveTextSetting(app, 'Partner’s name', 'Ren');
  await expect(getText(app, 'Could not save')).toBeVisible();
  await expect(app.getByRole('textbox')).toHaveValue('Ren');
});

test('closing a changed sheet asks first', async ({ app }) => {
  await (await openTextSheet(app, 'My payer name')).fill('Aiko');
  await tapButton(app, 'Close');
  await tapButton(app, 'Keep editing');
  await expect(app.getByRole('textbox')).toHaveValue('Aiko');
});

test("the language setting overrides the phone's", async ({ app }) => {
  await getField(app, 'Language').selectOption('日本語');
  await expect(app.getByRole('heading', { name: '設定' })).toBeVisible();
});

test("the theme setting overrides the phone's", async ({ app }) => {
  await getField(app, 'Theme').selectOption('Dark');
  await expect(app.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(30, 27, 63)',
  );
});

test('the data statement names each way that data can leave', async ({
  app,
}) => {
  await getRow(app, 'Data statement').click();
  for (const heading of ['Text that you share', 'CSV exports', 'Backups'])
    await expect(getText(app, heading)).toBeVisible();
});

test('acceptance 12: Delete all returns to onboarding and cancels every notification', async ({
  page,
  app,
  phone,
}) => {
  const onboardingText = getText(app, 'Visits, doses and costs in one place');
  await expect(getScheduledReminders(phone)).toHaveCount(1);
  await confirmDeleteAll(app);
  await expect(onboardingText).toBeVisible();
  await expect(getScheduledReminders(phone)).toHaveCount(0);

  await page.reload();
  await expect(onboardingText).toBeVisible();
});

test('cancelling the second confirmation deletes nothing', async ({ app }) => {
  await tapButton(app, 'Delete all data');
  await tapButton(app, 'Continue');
  await tapButton(app, 'Cancel');
  await selectTab(app, 'Home');
  await expect(getText(app, 'DAY 11')).toBeVisible();
});

test('the two confirmation buttons do not overlap, so a double tap cannot press both', async ({
  app,
}) => {
  await tapButton(app, 'Delete all data');
  const firstBox = await getButton(app, 'Continue').boundingBox();
  await tapButton(app, 'Continue');
  const secondBox = await getButton(app, 'Delete everything').boundingBox();
  expect(secondBox.y + secondBox.height).toBeLessThanOrEqual(firstBox.y);
});
