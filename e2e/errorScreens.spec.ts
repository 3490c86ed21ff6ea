import { test as testAllowingErrors } from '@playwright/test';
import { buildCycle } from '../test/support/records';
import { getText, openApp, selectTab, tapButton } from './support/app';
import { expect } from './support/fixtures';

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
