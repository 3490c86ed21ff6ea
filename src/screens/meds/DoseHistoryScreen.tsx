import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const DoseHistoryScreen = (): ReactNode => (
  <Screen title="DoseHistory">{null}</Screen>
);
