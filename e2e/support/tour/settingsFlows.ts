import { PASSPHRASE } from '../backup';
import { pressPhoneControl } from './driver';

export const tourSettings = async driver => {
  const { page, tapControl, inspectStop } = driver;
  await driver.launchApp();
  await driver.selectTab('common.tabs.Settings');
  await inspectStop('settings.sections.general');
  await tapControl('settings.about');
  await inspectStop('about.licences');
  await driver.goBack();

  await tapControl('settings.partnerName');
  await driver.getField('settings.partnerName').fill(driver.longName);
  await pressPhoneControl(page, 'Fail writes');
  await tapControl('common.save');
  await inspectStop('common.saveFailed');
  await pressPhoneControl(page, 'Fail writes');
  await tapControl('common.save');

  await tapControl('settings.deleteAll.label');
  await inspectStop('settings.deleteAll.firstTitle');
  await tapControl('settings.deleteAll.firstConfirm');
  await inspectStop('settings.deleteAll.secondTitle');
  await tapControl('settings.deleteAll.secondConfirm');
  await inspectStop('settings.deleteAll.done');
};

export const tourBackup = async driver => {
  const { page, tapControl, getField, inspectStop } = driver;
  await driver.launchApp();
  await driver.selectTab('common.tabs.Settings');
  await tapControl('backup.title');
  await getField('backup.passphrase').fill(PASSPHRASE);
  await getField('backup.confirmation').fill('different');
  await inspectStop('backup.mismatch');
  await getField('backup.confirmation').fill(PASSPHRASE);
  const download = page.waitForEvent('download');
  await tapControl('backup.submit');
  await inspectStop('backup.savedTitle');
  await tapControl('common.done');

  await tapControl('backup.restore.title');
  await inspectStop('backup.restore.introTitle');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl('backup.restore.chooseFile');
  await (await fileChooser).setFiles(await (await download).path());
  await getField('backup.passphrase').fill('different');
  await tapControl('backup.restore.open');
  await inspectStop('backup.restore.errors.wrongPassphrase');
  await getField('backup.passphrase').fill(PASSPHRASE);
  await tapControl('backup.restore.open');
  await inspectStop('backup.restore.medicationsTitle');
  await tapControl('backup.restore.submit');
  await inspectStop('backup.restore.confirmTitle');
  await tapControl('backup.restore.confirm');
  await inspectStop('backup.restore.done');
};
