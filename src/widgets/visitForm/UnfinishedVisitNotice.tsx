import type { ReactNode } from 'react';

export const UnfinishedVisitNotice = (): ReactNode => null;
