import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useResolveReminderProblem } from '../../features/reminders/useResolveReminderProblem';
import { useUiState } from '../../features/store/store';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { HideNamesField } from './HideNamesField';
import { ReminderProblemNotice } from './ReminderProblemNotice';

const PermissionControl = (): ReactNode => {
  const { t } = useFormatter();
  const problem = useUiState(state => state.reminder.problem);
  const resolveProblem = useResolveReminderProblem();
  if (problem === undefined) return null;
  if (problem === null)
    return <Notice variant="done" message={t('reminders.optIn.allowed')} />;
  if (problem !== 'permissionNotRequested')
    return <ReminderProblemNotice problem={problem} />;
  return (
    <Button
      icon={Bell}
      label={t('reminders.problem.permissionNotRequested.button')}
      onPress={() => resolveProblem(problem)}
    />
  );
};

/** The permission request with the choice to hide names. Its parent supplies CARD_PADDING on both sides. */
export const ReminderOptIn = (): ReactNode => (
  <View style={styles.container}>
    <View style={styles.fullWidthRows}>
      <HideNamesField />
    </View>
    <PermissionControl />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 8 },
  fullWidthRows: { marginHorizontal: -CARD_PADDING },
});
