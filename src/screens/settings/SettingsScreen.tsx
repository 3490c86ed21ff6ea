import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const SettingsScreen = (): ReactNode => (
  <Screen title="Settings" isTab>
    {null}
  </Screen>
);
