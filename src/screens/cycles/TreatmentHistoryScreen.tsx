import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const TreatmentHistoryScreen = (): ReactNode => (
  <Screen title="TreatmentHistory">{null}</Screen>
);
