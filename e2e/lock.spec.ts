import { buildCycle, buildMedication } from '../test/support/records';
import {
  getField,
  getText,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import {
  confirmDeleteAll,
  downloadBackup,
  openBackupReview,
} from './support/backup';
import { expect, test } from './support/fixtures';
import { setWritesFailing, tapNotification } from './support/phone';

const records = {
  cycles: [buildCycle()],
  medications: [buildMedication({ times: ['21:00'] })],
};

const LOCK_SCREEN_TEXT =
  'Koyori Koyori is locked Could not confirm that it is you. Try again. Unlock';

const setAuthentication = (phone, label) =>
  phone.getByLabel('Authentication').selectOption({ label });

const getLockSwitch = app => app.getByRole('switch', { name: 'App lock' });

const lockApp = async (app, phone) => {
  await setAuthentication(phone, 'Fails');
  await tapButton(phone, 'Leave for a minute');
  await getText(app, 'Koyori is locked').waitFor();
};

const unlockApp = async (app, phone) => {
  await setAuthentication(phone, 'Succeeds');
  await tapButton(app, 'Unlock');
};

const expectOnlyLockScreen = async app => {
  await expect(app).toHaveText(LOCK_SCREEN_TEXT, { useInnerText: true });
  await expect(app).toMatchAriaSnapshot(`
    - main:
      - /children: equal
      - text: Koyori
      - heading "Koyori is locked"
      - alert
      - button "Unlock"
  `);
};

test.describe('turning the lock on', () => {
  test.beforeEach(async ({ page, app }) => {
    await openApp(page, { records });
    await selectTab(app, 'Settings');
  });

  test('leaves the app open after a successful check', async ({ app }) => {
    await getLockSwitch(app).click();
    await expect(getLockSwitch(app)).toBeChecked();
  });

  for (const [result, message] of [
    ['Fails', 'App lock is still off'],
    ['No passcode set', 'This phone has no passcode'],
  ]) {
    test(`is refused when authentication gives "${result}"`, async ({
      app,
      phone,
    }) => {
      await setAuthentication(phone, result);
      await getLockSwitch(app).click();
      await expect(app.getByRole('alert')).toContainText(message);
      await expect(getLockSwitch(app)).not.toBeChecked();
    });
  }
});

test.describe('with the lock on', () => {
  test.beforeEach(async ({ page, app }) => {
    await openApp(page, {
      records: {
        ...records,
        preferences: [{ id: 'lockEnabled', value: true }],
      },
    });
    await getText(app, 'DAY 11').waitFor();
  });

  test('the app is locked at launch', async ({ page, app, phone }) => {
    await setAuthentication(phone, 'Fails');
    await page.reload();
    await expectOnlyLockScreen(app);
  });

  test('a phone with no passcode opens without a check', async ({
    page,
    app,
    phone,
  }) => {
    await setAuthentication(phone, 'No passcode set');
    await page.reload();
    await expect(getText(app, 'DAY 11')).toBeVisible();
  });

  test('a brief absence does not lock the app', async ({ app, phone }) => {
    await setAuthentication(phone, 'Fails');
    await tapButton(phone, 'Leave briefly');
    await selectTab(app, 'Settings');
    await expect(getLockSwitch(app)).toBeChecked();
  });

  test('an open sheet, dialog and toast are all hidden', async ({
    app,
    phone,
  }) => {
    await setWritesFailing(phone, true);
    await selectTab(app, 'Settings');
    await tapButton(app, 'Partner’s name Not set');
    await app.getByRole('textbox').fill('Ren');
    await tapButton(app, 'Save');
    await getText(app, 'Could not save').waitFor();
    await tapButton(app, 'Close');
    await app.getByRole('alertdialog').waitFor();

    await lockApp(app, phone);
    await expectOnlyLockScreen(app);
  });

  test('a half-typed form survives locking', async ({ app, phone }) => {
    await tapButton(app, 'Add cost');
    await getField(app, 'Amount').fill('4260');
    await lockApp(app, phone);
    await unlockApp(app, phone);
    await expect(getField(app, 'Amount')).toHaveValue('4260');
  });

  test('a tapped notification lands on its dose after unlocking', async ({
    app,
    phone,
  }) => {
    await lockApp(app, phone);
    await tapButton(phone, 'Fire');
    await tapNotification(phone);
    await expectOnlyLockScreen(app);

    await unlockApp(app, phone);
    await expect(
      app.getByRole('group', { name: 'From your reminder' }),
    ).toContainText('Gonal-f');
  });

  test('a restore on an empty phone turns the lock on again', async ({
    app,
  }) => {
    const file = await downloadBackup(app);
    await confirmDeleteAll(app);
    await getText(app, 'All data deleted').waitFor();
    await openBackupReview(app, file);
    await tapButton(app, 'Restore');
    await selectTab(app, 'Settings');
    await expect(getLockSwitch(app)).toBeChecked();
  });
});
