import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const CycleFormScreen = (): ReactNode => (
  <Screen title="CycleForm">{null}</Screen>
);
