import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const RestoreScreen = (): ReactNode => (
  <Screen title="Restore">{null}</Screen>
);
