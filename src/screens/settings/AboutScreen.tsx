import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const AboutScreen = (): ReactNode => (
  <Screen title="About">{null}</Screen>
);
