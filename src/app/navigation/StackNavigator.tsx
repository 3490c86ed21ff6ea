import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { StackRoutes } from '../../features/navigation/routes';
import { useSettings } from '../../features/settings/useSettings';
import { ExpenseFormScreen } from '../../screens/costs/ExpenseFormScreen';
import { PaymentHistoryScreen } from '../../screens/costs/PaymentHistoryScreen';
import { ReimbursementFormScreen } from '../../screens/costs/ReimbursementFormScreen';
import { SubsidySheetScreen } from '../../screens/costs/SubsidySheetScreen';
import { TaxSheetScreen } from '../../screens/costs/TaxSheetScreen';
import { CycleDetailScreen } from '../../screens/cycles/CycleDetailScreen';
import { CycleFormScreen } from '../../screens/cycles/CycleFormScreen';
import { RecordSearchScreen } from '../../screens/cycles/RecordSearchScreen';
import { TreatmentHistoryScreen } from '../../screens/cycles/TreatmentHistoryScreen';
import { VisitFormScreen } from '../../screens/cycles/VisitFormScreen';
import { ConditionFormScreen } from '../../screens/home/ConditionFormScreen';
import { ConditionHistoryScreen } from '../../screens/home/ConditionHistoryScreen';
import { DoseHistoryScreen } from '../../screens/meds/DoseHistoryScreen';
import { MedicationFormScreen } from '../../screens/meds/MedicationFormScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { BackupScreen } from '../../screens/settings/BackupScreen';
import { DataStatementScreen } from '../../screens/settings/DataStatementScreen';
import { RestoreScreen } from '../../screens/settings/RestoreScreen';
import { TermsScreen } from '../../screens/settings/TermsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, getComponent defers a screen's modules until it first opens. */
export const StackNavigator = (): ReactNode => {
  const { onboarded } = useSettings();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      {onboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="ConditionHistory"
            getComponent={() => ConditionHistoryScreen}
          />
          <Stack.Screen
            name="ConditionForm"
            getComponent={() => ConditionFormScreen}
          />
          <Stack.Screen name="CycleForm" getComponent={() => CycleFormScreen} />
          <Stack.Screen
            name="CycleDetail"
            getComponent={() => CycleDetailScreen}
          />
          <Stack.Screen
            name="TreatmentHistory"
            getComponent={() => TreatmentHistoryScreen}
          />
          <Stack.Screen name="Search" getComponent={() => RecordSearchScreen} />
          <Stack.Screen name="VisitForm" getComponent={() => VisitFormScreen} />
          <Stack.Screen
            name="MedicationForm"
            getComponent={() => MedicationFormScreen}
          />
          <Stack.Screen
            name="DoseHistory"
            getComponent={() => DoseHistoryScreen}
          />
          <Stack.Screen
            name="ExpenseForm"
            getComponent={() => ExpenseFormScreen}
          />
          <Stack.Screen
            name="PaymentHistory"
            getComponent={() => PaymentHistoryScreen}
          />
          <Stack.Screen
            name="ReimbursementForm"
            getComponent={() => ReimbursementFormScreen}
          />
          <Stack.Screen
            name="SubsidySheet"
            getComponent={() => SubsidySheetScreen}
          />
          <Stack.Screen name="TaxSheet" getComponent={() => TaxSheetScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      <Stack.Group navigationKey={onboarded ? 'main' : 'onboarding'}>
        <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
        <Stack.Screen
          name="DataStatement"
          getComponent={() => DataStatementScreen}
        />
        <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
