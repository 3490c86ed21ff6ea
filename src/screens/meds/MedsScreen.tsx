import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const MedsScreen = (): ReactNode => (
  <Screen title="Meds" isTab>
    {null}
  </Screen>
);
