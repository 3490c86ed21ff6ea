import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CostPeriod } from '../../domain/costs/period';
import type { LocalDate } from '../../shared/dates/localDate';

export type TabRoutes = {
  Home: undefined;
  Cycles: undefined;
  Meds: undefined;
  Costs: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  ConditionHistory: undefined;
  ConditionForm: { date: LocalDate };

  CycleForm: { cycleId?: string } | undefined;
  CycleDetail: { cycleId: string };
  TreatmentHistory: undefined;
  Search: undefined;

  /** cycleId is set when the form is opened from that cycle. */
  VisitForm: { visitId?: string; cycleId?: string } | undefined;

  /** templateId names a past medication to use again. */
  MedicationForm: { medicationId?: string; templateId?: string } | undefined;
  DoseHistory: undefined;

  ExpenseForm: { expenseId?: string; cycleId?: string } | undefined;
  PaymentHistory: { period: CostPeriod };
  /** A new payment covers `period` by default. */
  ReimbursementForm: { period: CostPeriod; reimbursementId?: string };
  SubsidySheet: { period: CostPeriod };
  /** Opens on the calendar year that contains `date`. */
  TaxSheet: { date: LocalDate };

  Backup: undefined;
  Restore: undefined;
  DataStatement: undefined;
  Terms: undefined;

  About: undefined;
};

export type RouteProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackRoutes {}
  }
}
