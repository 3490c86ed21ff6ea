import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHighlightedDoseId } from '../../features/doses/useHighlightedDoseId';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useRunningMedications } from '../../features/medications/useMedications';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../../shared/ui/FloatingAddButton';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { CurrentDoseCards } from '../../widgets/doses/CurrentDoseCards';
import { DoseHistoryButton } from '../../widgets/doses/DoseHistoryButton';
import { HighlightedDoseCard } from '../../widgets/doses/HighlightedDoseCard';
import { NoDosesCard } from '../../widgets/doses/NoDosesCard';
import { NoMedicationsCard } from '../../widgets/medications/NoMedicationsCard';
import { PastMedications } from '../../widgets/medications/PastMedications';
import { RunningMedications } from '../../widgets/medications/RunningMedications';
import { ReminderBanner } from '../../widgets/reminders/ReminderBanner';

export const MedsScreen = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const highlightedDoseId = useHighlightedDoseId();
  const runningQuery = useRunningMedications();
  const hasRunningMedications = Boolean(runningQuery.data?.length);
  const openBlankForm = (): void => navigation.navigate('MedicationForm');
  return (
    <Screen
      isTab
      title={t('common.tabs.Meds')}
      headerActions={<DoseHistoryButton />}
    >
      {/* The key resets the scroll position, which brings a newly highlighted dose into view. */}
      <ScrollContent
        key={highlightedDoseId}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      >
        {highlightedDoseId !== undefined && (
          <HighlightedDoseCard doseId={highlightedDoseId} />
        )}
        <ReminderBanner />
        <CurrentDoseCards
          excludedDoseId={highlightedDoseId}
          emptyContent={hasRunningMedications && <NoDosesCard />}
        />
        <QueryContent query={runningQuery}>
          {medications =>
            hasRunningMedications ? (
              <RunningMedications medications={medications} />
            ) : (
              <NoMedicationsCard onAdd={openBlankForm} />
            )
          }
        </QueryContent>
        <PastMedications />
      </ScrollContent>
      <FloatingAddButton label={t('medications.add')} onPress={openBlankForm} />
    </Screen>
  );
};
