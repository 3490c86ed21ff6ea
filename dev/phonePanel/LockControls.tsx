import type { ReactNode } from 'react';

export const LockControls = (): ReactNode => null;
