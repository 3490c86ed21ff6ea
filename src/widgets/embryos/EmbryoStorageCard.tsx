import type { ReactNode } from 'react';

export const EmbryoStorageCard = (): ReactNode => null;
