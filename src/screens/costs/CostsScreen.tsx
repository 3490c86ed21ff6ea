import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const CostsScreen = (): ReactNode => (
  <Screen title="Costs" isTab>
    {null}
  </Screen>
);
