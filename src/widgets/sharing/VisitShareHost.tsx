import type { ReactNode } from 'react';

export const VisitShareHost = (): ReactNode => null;
