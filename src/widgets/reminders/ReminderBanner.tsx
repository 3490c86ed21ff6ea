import type { ReactNode } from 'react';

export const ReminderBanner = (): ReactNode => null;
