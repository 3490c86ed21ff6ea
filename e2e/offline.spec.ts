import {
  getButton,
  getField,
  getText,
  fillFields,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import { saveAmountForm } from './support/costs';
import { expect, test } from './support/fixtures';
import { openLatestCycle, saveVisit } from './support/visits';

test('acceptance 11: every tab saves and reads while offline', async ({
  page,
  app,
}) => {
  await openApp(page);
  // A phone has its fonts in the app, whereas the preview requests them.
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  await page.context().setOffline(true);

  await test.step('onboarding', async () => {
    await tapButton(app, 'Continue');
    await tapButton(app, 'Start first cycle');
    await expect(getText(app, 'DAY 1')).toBeVisible();
  });

  await test.step('Home', async () => {
    const symptom = app.getByRole('checkbox', { name: 'Tired' });
    await symptom.click();
    await expect(symptom).toBeChecked();
  });

  await test.step('Cycles', async () => {
    await tapButton(app, 'Add visit');
    await getField(app, 'Hormone values').fill('E2 250');
    await saveVisit(app);
    await openLatestCycle(app);
    await expect(
      app.getByText('E2 250').filter({ visible: true }),
    ).toBeVisible();
    await tapButton(app, 'Back');
  });

  await test.step('Meds', async () => {
    await selectTab(app, 'Meds');
    await getButton(app, 'Add medication').last().click();
    await fillFields(app, { Name: 'Folic acid', Dose: '1' });
    await tapButton(app, 'Save');
    await app.getByRole('button', { name: /^Taken/ }).click();
    await expect(
      app.getByLabel(/Taken at/).filter({ visible: true }),
    ).toBeVisible();
  });

  await test.step('Costs', async () => {
    await selectTab(app, 'Costs');
    await getButton(app, 'Add cost').last().click();
    await getField(app, 'Amount').fill('4200');
    await saveAmountForm(app);
    await expect(getText(app, '¥4,200').first()).toBeVisible();
  });

  await test.step('Settings', async () => {
    await selectTab(app, 'Settings');
    const soundSwitch = app.getByRole('switch', { name: /sound/i });
    await soundSwitch.click();
    await expect(soundSwitch).not.toBeChecked();
  });
});
