import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const RecordSearchScreen = (): ReactNode => (
  <Screen title="Search">{null}</Screen>
);
