import { readFile, writeFile } from 'node:fs/promises';
import { getField, selectTab, tapButton } from './app';
import { test } from './fixtures';

export const PASSPHRASE = 'paper string 2027';

export const openBackupForm = async app => {
  await selectTab(app, 'Settings');
  await app.getByRole('button', { name: /^Back up/ }).click();
};

export const submitBackupForm = async app => {
  await getField(app, 'Passphrase').fill(PASSPHRASE);
  await getField(app, 'Confirm passphrase').fill(PASSPHRASE);
  await tapButton(app, 'Save backup');
};

/** Backs up from Settings and returns the file's bytes. */
export const downloadBackup = async app => {
  await openBackupForm(app);
  const download = app.page().waitForEvent('download');
  await submitBackupForm(app);
  const buffer = await readFile(await (await download).path());
  await tapButton(app, 'Done');
  return buffer;
};

/** The name and type are deliberately not a backup's: only the content counts. */
export const chooseRestoreFile = async (app, buffer) => {
  const path = test.info().outputPath('renamed.txt');
  await writeFile(path, buffer);
  const fileChooser = app.page().waitForEvent('filechooser');
  await tapButton(app, 'Choose file');
  await (await fileChooser).setFiles(path);
};

/** Goes from Settings or onboarding to the review of the backup in `buffer`. */
export const openBackupReview = async (
  app,
  buffer,
  passphrase = PASSPHRASE,
) => {
  await app.getByRole('button', { name: /^Restore from/ }).click();
  await chooseRestoreFile(app, buffer);
  await getField(app, 'Passphrase').fill(passphrase);
  await tapButton(app, 'Open backup');
};

export const confirmDeleteAll = async app => {
  await selectTab(app, 'Settings');
  await tapButton(app, 'Delete all data');
  await tapButton(app, 'Continue');
  await tapButton(app, 'Delete everything');
};
