import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const ConditionHistoryScreen = (): ReactNode => (
  <Screen title="ConditionHistory">{null}</Screen>
);
