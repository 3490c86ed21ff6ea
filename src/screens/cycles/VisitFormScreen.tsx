import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const VisitFormScreen = (): ReactNode => (
  <Screen title="VisitForm">{null}</Screen>
);
