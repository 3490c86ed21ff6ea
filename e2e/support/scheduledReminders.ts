export const getScheduledReminders = phone =>
  phone
    .getByRole('region', { name: 'Scheduled reminders' })
    .getByRole('listitem');
