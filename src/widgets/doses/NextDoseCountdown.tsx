import type { ReactNode } from 'react';

export const NextDoseCountdown = (): ReactNode => null;
