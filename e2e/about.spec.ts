import { version } from '../package.json';
import { getText, openApp, selectTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, app }) => {
  await openApp(page, { records: {} });
  await selectTab(app, 'Settings');
  await tapButton(app, 'About Koyori');
});

test('About shows the version', async ({ app }) => {
  await expect(getText(app, `Version ${version}`)).toBeVisible();
});

test('a licence opens to the components that it covers', async ({ app }) => {
  await tapButton(app, 'OFL-1.1');
  await expect(getText(app, 'Noto Sans JP')).toBeVisible();
});
