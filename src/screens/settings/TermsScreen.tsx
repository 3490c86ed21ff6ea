import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const TermsScreen = (): ReactNode => (
  <Screen title="Terms">{null}</Screen>
);
