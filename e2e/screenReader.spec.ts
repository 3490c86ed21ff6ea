import { buildMedication } from '../test/support/records';
import {
  getButton,
  getField,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getSpokenTexts, setWritesFailing } from './support/phone';

test.beforeEach(async ({ page, phone }) => {
  const medications = [buildMedication({ times: ['08:00', '21:00'] })];
  await openApp(page, { records: { medications } });
  await phone.getByLabel('Screen reader').check();
});

test('each dose button names its medication, amount and time', async ({
  app,
}) => {
  await selectTab(app, 'Meds');
  await expect(app).toMatchAriaSnapshot(`
    - 'button "Skip: Gonal-f 150 IU, 08:00"'
    - 'button "Taken: Gonal-f 150 IU, 08:00"'
    - 'button "Skip: Gonal-f 150 IU, 21:00"'
    - 'button "Taken: Gonal-f 150 IU, 21:00"'
  `);
});

test('a toast is spoken each time that it appears', async ({ app, phone }) => {
  await tapButton(app, 'Taken: Gonal-f 150 IU, 08:00');
  await tapButton(app, 'Taken: Gonal-f 150 IU, 21:00');
  await expect(getSpokenTexts(phone)).toHaveText(['Recorded', 'Recorded']);
});

test("a field's error is spoken", async ({ app, phone }) => {
  await tapButton(app, 'Add cost');
  await getField(app, 'Amount').fill('1.5');
  await expect(getSpokenTexts(phone)).toHaveText([
    'Enter a whole number, without decimals',
  ]);
});

test('a failed save is spoken', async ({ app, phone }) => {
  await setWritesFailing(phone, true);
  await tapButton(app, 'Taken: Gonal-f 150 IU, 08:00');
  await expect(getSpokenTexts(phone)).toHaveText(['Could not save']);
});

test('the period is spoken when it changes', async ({ app, phone }) => {
  await selectTab(app, 'Costs');
  await tapButton(app, 'Previous month');
  await expect(getSpokenTexts(phone)).toHaveText(['March 2027']);
});

test("a sheet's title takes the focus", async ({ app, phone }) => {
  await selectTab(app, 'Costs');
  await tapButton(app, 'Paperwork');
  await expect(getSpokenTexts(phone)).toHaveText(['Paperwork']);
});

test('the title of each consecutive dialog takes the focus', async ({
  app,
  phone,
}) => {
  await selectTab(app, 'Settings');
  await tapButton(app, 'Delete all data');
  await expect(getSpokenTexts(phone).last()).toHaveText('Delete all data?');
  await tapButton(app, 'Continue');
  await expect(getSpokenTexts(phone).last()).toHaveText(
    'This cannot be undone',
  );
});

test.describe('a toast with a button', () => {
  const showToastAndWait = async (page, app) => {
    await tapButton(app, 'Taken: Gonal-f 150 IU, 08:00');
    await app.getByRole('status').waitFor();
    await page.clock.fastForward('01:00');
  };

  test('does not time out', async ({ page, app }) => {
    await showToastAndWait(page, app);
    await tapButton(app, 'Undo: Gonal-f 150 IU, 08:00');
    await expect(getButton(app, 'Taken: Gonal-f 150 IU, 08:00')).toBeVisible();
  });

  test('can be closed', async ({ page, app }) => {
    await showToastAndWait(page, app);
    await tapButton(app, 'Close');
    await expect(app.getByRole('status')).toBeHidden();
  });

  test('times out without a screen reader', async ({ page, app, phone }) => {
    await phone.getByLabel('Screen reader').uncheck();
    await showToastAndWait(page, app);
    await expect(app.getByRole('status')).toBeHidden();
  });
});
