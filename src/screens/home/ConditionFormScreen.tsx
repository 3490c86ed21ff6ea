import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const ConditionFormScreen = (): ReactNode => (
  <Screen title="ConditionForm">{null}</Screen>
);
