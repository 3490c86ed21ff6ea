import { getText, tapButton } from './app';
import { expect } from './fixtures';

const getRegionItems = (phone, name) =>
  phone.getByRole('region', { name }).getByRole('listitem');

export const getScheduledReminders = phone =>
  getRegionItems(phone, 'Scheduled reminders');
export const getDeliveredReminders = phone =>
  getRegionItems(phone, 'Delivered');
export const getSharedMessages = phone => getRegionItems(phone, 'Shared');
export const getSpokenTexts = phone => getRegionItems(phone, 'Spoken');

/** Taps the most recently delivered notification. */
export const tapNotification = phone =>
  getDeliveredReminders(phone).getByRole('button').first().click();

export const setWritesFailing = (phone, isFailing) =>
  phone.getByLabel('Fail writes').setChecked(isFailing);

/** Makes writes fail, taps Save and waits for the error toast. */
export const expectFailedSave = async (app, phone) => {
  await setWritesFailing(phone, true);
  await tapButton(app, 'Save');
  await expect(getText(app, 'Could not save')).toBeVisible();
};
