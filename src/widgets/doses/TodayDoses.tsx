import type { ReactNode } from 'react';

export const TodayDoses = (): ReactNode => null;
