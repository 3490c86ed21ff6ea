import type { ReactNode } from 'react';

export const MonthCostCard = (): ReactNode => null;
