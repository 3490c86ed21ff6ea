import { test as testAllowingErrors } from '@playwright/test';
import { buildCycle } from '../test/support/records';
import { getText, openApp, selectTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

// React logs each error that a boundary catches, which would fail the usual fixture.
testAllowingErrors(
  'a rendering error offers a way back to Home',
  async ({ page }) => {
    const unrenderableCycle = buildCycle({
      id: 'unrenderable',
      startDate: '2027-01-01',
      endDate: 'not a date',
    });
    await openApp(page, {
      records: { cycles: [unrenderableCycle, buildCycle({ number: 2 })] },
    });
    await selectTab(page, 'Cycles');
    await expect(getText(page, 'This screen could not be shown')).toBeVisible();

    await tapButton(page, 'Back to Home');
    await expect(getText(page, 'DAY 11')).toBeVisible();
  },
);

test('a database that will not open is reported and left unchanged', async ({
  page,
  app,
}) => {
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  await openApp(page, { records: { cycles: [buildCycle()] } });
  // This key holds the database's first page, which starts with the file header.
  await page.evaluate(key => {
    localStorage[key] = `FFFF${localStorage[key].slice(4)}`;
  }, 'kvvfs-local-1');
  const expectedStorage = await readStorage();

  await page.reload();
  await tapButton(app, 'Retry');
  await expect(getText(app, 'Could not open your records')).toBeVisible();
  expect(await readStorage()).toEqual(expectedStorage);
});
