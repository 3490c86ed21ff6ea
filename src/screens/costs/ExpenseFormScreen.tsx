import type { ReactNode } from 'react';
import { Screen } from '../../shared/ui/screen/Screen';

export const ExpenseFormScreen = (): ReactNode => (
  <Screen title="ExpenseForm">{null}</Screen>
);
