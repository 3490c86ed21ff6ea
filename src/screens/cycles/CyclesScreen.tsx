import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const CyclesScreen = (): ReactNode => (
  <Screen title="Cycles" isTab>
    {null}
  </Screen>
);
