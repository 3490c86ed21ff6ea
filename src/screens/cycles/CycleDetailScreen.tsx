import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const CycleDetailScreen = (): ReactNode => (
  <Screen title="CycleDetail">{null}</Screen>
);
