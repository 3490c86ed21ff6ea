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
import {
  chooseRestoreFile,
  confirmDeleteAll,
  downloadBackup,
  openBackupForm,
  openBackupReview,
  PASSPHRASE,
  submitBackupForm,
} from './support/backup';
import { expect, test } from './support/fixtures';
import { getScheduledReminders, setWritesFailing } from './support/phone';

const records = {
  cycles: [buildCycle()],
  medications: [
    buildMedication(),
    buildMedication({ id: 'lutinus', name: 'Lutinus' }),
  ],
};

/** Returns the tab's accessibility tree once it has stopped changing. */
const readTab = async (app, tabName) => {
  await selectTab(app, tabName);
  let snapshot;
  await expect(async () => {
    const previousSnapshot = snapshot;
    snapshot = await app.ariaSnapshot();
    expect(snapshot).not.toContain('progressbar "Loading"');
    expect(snapshot).toBe(previousSnapshot);
  }).toPass({ intervals: [500] });
  return snapshot;
};

test('the typical log has the same screens and reminders after backup, Delete all and restore', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, { demo: 'typical' });
  await page.clock.setFixedTime(new Date('2027-04-20T12:05'));
  const file = await downloadBackup(app);
  await tapButton(phone, 'Leave briefly');
  const expectedTabs = {};
  for (const tabName of ['Home', 'Cycles', 'Meds', 'Costs', 'Settings'])
    expectedTabs[tabName] = await readTab(app, tabName);
  const expectedReminders =
    await getScheduledReminders(phone).allTextContents();
  expect(expectedReminders).not.toEqual([]);

  await confirmDeleteAll(app);
  await expect(getScheduledReminders(phone)).toHaveCount(0);
  await openBackupReview(app, file);
  await tapButton(app, 'Restore');

  await expect(getScheduledReminders(phone)).toHaveText(expectedReminders);
  await expect(app.getByRole('status')).toBeHidden();
  for (const [tabName, expected] of Object.entries(expectedTabs))
    expect(await readTab(app, tabName)).toBe(expected);
});

test('a backup shows its progress', async ({ page, app }) => {
  await openApp(page, { records });
  await openBackupForm(app);
  // The task yields through timers, so a paused clock holds it at its first step.
  await page.clock.pauseAt(new Date('2027-04-20T12:10'));
  await submitBackupForm(app);
  await expect(
    app.getByRole('progressbar', { name: 'Encrypting and checking' }),
  ).toBeVisible();
  await page.clock.resume();
  await expect(getText(app, 'Backup saved')).toBeVisible();
});

test.describe('backing up', () => {
  test.beforeEach(({ page }) => openApp(page, { records }));

  test('Settings shows the date of the last backup', async ({ app }) => {
    await downloadBackup(app);
    await expect(getText(app, 'Last backup: 20 Apr 2027')).toBeVisible();
  });

  test('a passphrase needs 10 characters', async ({ app }) => {
    await openBackupForm(app);
    await getField(app, 'Passphrase').fill('123456789');
    await expect(app.getByRole('alert')).toHaveText(
      'Use at least 10 characters',
    );
    await expect(getButton(app, 'Save backup')).toBeDisabled();
  });

  test('correcting the first field clears a mismatch', async ({ app }) => {
    await openBackupForm(app);
    await getField(app, 'Passphrase').fill(`${PASSPHRASE}!`);
    await getField(app, 'Confirm passphrase').fill(PASSPHRASE);
    await expect(app.getByRole('alert')).toHaveText(
      'The passphrases do not match',
    );
    await getField(app, 'Passphrase').fill(PASSPHRASE);
    await expect(getButton(app, 'Save backup')).toBeEnabled();
  });

  test('a failed save says so and is not counted as a backup', async ({
    app,
    phone,
  }) => {
    await setWritesFailing(phone, true);
    await openBackupForm(app);
    await submitBackupForm(app);
    await expect(app.getByRole('alert')).toContainText(
      'Could not save the backup',
    );
    await tapButton(app, 'Back');
    await expect(getText(app, 'No backup yet')).toBeVisible();
  });
});

test.describe('restoring', () => {
  let file;

  test.beforeEach(async ({ page, app }) => {
    await openApp(page, { records });
    file = await downloadBackup(app);
  });

  test('an unticked medication has no reminder afterwards', async ({
    app,
    phone,
  }) => {
    await openBackupReview(app, file);
    await app.getByRole('checkbox', { name: 'Gonal-f' }).uncheck();
    await tapButton(app, 'Restore');
    await tapButton(app, 'Replace');
    await expect(getText(app, 'DAY 11')).toBeVisible();
    await expect(getScheduledReminders(phone)).toHaveText([/Lutinus/]);
  });

  test('a wrong passphrase can be corrected', async ({ app }) => {
    await openBackupReview(app, file, 'not the passphrase');
    await expect(app.getByRole('alert')).toContainText('Wrong passphrase');
    await getField(app, 'Passphrase').fill(PASSPHRASE);
    await tapButton(app, 'Open backup');
    await expect(
      app.getByRole('row', {
        name: 'Meds, In the backup 2, On this phone 2',
      }),
    ).toBeVisible();
  });

  test('each kind of unusable file has its own message', async ({ app }) => {
    const filesByMessage = {
      'not a Koyori backup': Buffer.from('date,amount\r\n'),
      'newer version of Koyori': Buffer.from(file).fill(0xff, 8, 10),
      'is damaged': file.subarray(0, -1),
      'over 50 MB': Buffer.alloc(50_000_001),
    };
    await tapButton(app, 'Restore from backup');
    for (const [message, buffer] of Object.entries(filesByMessage)) {
      await chooseRestoreFile(app, buffer);
      await expect(app.getByRole('alert')).toContainText(message);
    }
  });

  test('a failed write stays on the review', async ({ app, phone }) => {
    await openBackupReview(app, file);
    await setWritesFailing(phone, true);
    await tapButton(app, 'Restore');
    await tapButton(app, 'Replace');
    await expect(getText(app, 'Could not save')).toBeVisible();
    await expect(getButton(app, 'Restore')).toBeEnabled();
  });
});

test("Home's hint about a month-old record can be dismissed", async ({
  page,
  app,
}) => {
  await openApp(page, {
    records: { expenses: [buildExpense({ date: '2027-03-21' })] },
  });
  const hint = getText(app, 'Over a month of records is only on this phone.');
  await expect(hint).toBeVisible();
  await tapButton(app, 'Not now');
  await expect(hint).toBeHidden();
});
