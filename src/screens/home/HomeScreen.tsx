import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const HomeScreen = (): ReactNode => (
  <Screen title="Home" isTab>
    {null}
  </Screen>
);
