import type { ReactNode } from 'react';

export const ReminderSettingsCard = (): ReactNode => null;
