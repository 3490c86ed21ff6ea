import { openApp, selectTab } from './app';

export const openMeds = async (page, ...medications) => {
  const preferences = [{ id: 'notificationsEnabled', value: true }];
  await openApp(page, { records: { medications, preferences } });
  await selectTab(page, 'Meds');
};

export const getTakenButtons = app =>
  app.getByRole('button', { name: /^Taken/ });
