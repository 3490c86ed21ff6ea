import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const BackupScreen = (): ReactNode => (
  <Screen title="Backup">{null}</Screen>
);
