import { pressPhoneControl } from './driver';

export const tourDoses = async driver => {
  const { tapControl, getField, inspectStop, inspectDialog } = driver;
  await driver.launchApp();
  await driver.selectTab('common.tabs.Meds');
  await inspectStop('medications.past.title');
  await tapControl('doses.action.taken');
  await inspectDialog('doses.early.title');
  await tapControl('medications.stopAll.label');
  await inspectDialog('medications.stopAll.title');

  await tapControl('medications.change.title');
  await tapControl('common.save');
  await inspectStop('validation.required');
  await getField('medications.change.dose').fill('187.5');
  await tapControl('common.save');

  await tapControl('doses.history.title');
  await inspectStop('common.day.today');
  await driver.tapNamed(/^08:00/);
  await inspectStop('doses.correction.title');
  await tapControl('doses.status.skipped', 'radio');
  await tapControl('common.save');
  await driver.goBack();

  await driver.tapNamed(new RegExp(`^${driver.longName}`));
  await inspectStop('medications.delete.label');
  await tapControl('medications.delete.label');
  await inspectDialog('medications.delete.title');
};

export const tourNewMedication = async driver => {
  const { page, tapControl, getField, inspectStop } = driver;
  await driver.launchApp({ records: {} });
  await pressPhoneControl(page, 'Reset permission');
  await tapControl('medications.addFromEmpty');
  await tapControl('common.save');
  await tapControl('medications.frequency.weekdays', 'radio');
  await inspectStop('medications.form.invalid');
  await getField('medications.form.name').fill(driver.longName);
  await getField('medications.form.dose').fill('187.5');
  await tapControl('medications.frequency.once', 'radio');
  await getField('medications.schedule.time').fill('00:30');
  await tapControl('common.save');
  await driver.inspectDialog('medications.pastOneOff.title');
  await tapControl('medications.frequency.daily', 'radio');
  await tapControl('common.save');
  await inspectStop('reminders.optIn.title');
  await tapControl('reminders.problem.permissionNotRequested.button');

  await pressPhoneControl(page, 'Fire');
  await page.locator('.notification').first().dispatchEvent('click');
  await inspectStop('doses.fromReminder');
};
