import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const MedicationFormScreen = (): ReactNode => (
  <Screen title="MedicationForm">{null}</Screen>
);
