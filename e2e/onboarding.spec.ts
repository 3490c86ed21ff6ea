import {
  chooseOption,
  getButton,
  getField,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { setWritesFailing } from './support/phone';

test.beforeEach(({ page }) => openApp(page, { now: '2027-04-20T12:00' }));

test('acceptance 1: a first cycle dated 10 days ago shows DAY 11 on Home', async ({
  app,
}) => {
  await tapButton(app, 'Continue');
  await getField(app, 'Start date').fill('2027-04-10');
  await chooseOption(app, 'IVF');
  await tapButton(app, 'Start first cycle');
  await expect(getButton(app, 'Cycle 1 · IVF DAY 11')).toBeVisible();
});

test('skipping the first cycle finishes onboarding across a restart', async ({
  page,
  app,
}) => {
  await tapButton(app, 'Continue');
  await tapButton(app, 'Skip for now');
  await expect(getText(app, 'No cycle yet')).toBeVisible();
  await page.reload();
  await expect(getText(app, 'No cycle yet')).toBeVisible();
});

test('a failed write keeps the chosen start date', async ({ app, phone }) => {
  await tapButton(app, 'Continue');
  await getField(app, 'Start date').fill('2027-04-10');
  await setWritesFailing(phone, true);
  await tapButton(app, 'Start first cycle');
  await expect(getText(app, 'Could not save')).toBeVisible();
  await expect(getField(app, 'Start date')).toHaveValue('2027-04-10');
});

test('the statement, terms and restore open before any record exists', async ({
  app,
}) => {
  for (const name of [
    'Data statement',
    'Terms of use',
    'Restore from backup',
  ]) {
    await tapButton(app, name);
    await expect(app.getByRole('heading', { name })).toBeVisible();
    await tapButton(app, 'Back');
  }
});
