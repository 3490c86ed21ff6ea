import type { ReactNode } from 'react';

export const ReminderHost = (): ReactNode => null;
