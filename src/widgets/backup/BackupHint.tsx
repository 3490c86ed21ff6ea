import type { ReactNode } from 'react';

export const BackupHint = (): ReactNode => null;
