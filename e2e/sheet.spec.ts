import { getButton, openApp, selectTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

/** Clicks Close in the task that mounts a sheet, which precedes its first layout. */
const closeNextSheetOnMount = app =>
  app.evaluate(appElement => {
    const observer = new MutationObserver(() => {
      const closeButton = appElement.querySelector(
        '[role=dialog] [aria-label=Close]',
      );
      if (closeButton === null) return;
      observer.disconnect();
      closeButton.click();
    });
    observer.observe(appElement, { childList: true, subtree: true });
  });

test.beforeEach(async ({ page, app }) => {
  await openApp(page, { records: {} });
  await selectTab(app, 'Costs');
});

test('a sheet closed before its first layout uncovers the screen', async ({
  app,
}) => {
  await closeNextSheetOnMount(app);
  await tapButton(app, 'Paperwork');
  await expect(getButton(app, 'Paperwork')).toBeVisible();
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('Close uncovers the screen', async ({ app }) => {
    await tapButton(app, 'Paperwork');
    await tapButton(app, 'Close');
    await expect(getButton(app, 'Paperwork')).toBeVisible();
  });
});
