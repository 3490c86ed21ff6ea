import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const DataStatementScreen = (): ReactNode => (
  <Screen title="DataStatement">{null}</Screen>
);
