import { buildCycle } from '../test/support/records';
import { getText, openApp } from './support/app';
import { expect, test } from './support/fixtures';

test('a sample log leaves the stored log unchanged', async ({ page, app }) => {
  await openApp(page, { records: { cycles: [buildCycle()] } });
  await page.goto('/?demo=typical&seed=5');
  await getText(app, 'DAY 9').waitFor();

  await page.goto('/');
  await expect(getText(app, 'DAY 11')).toBeVisible();
});
