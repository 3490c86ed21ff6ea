import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canUndoDose, isDoseLogged, type Dose } from '../../domain/doses/doses';
import { useToday } from '../../features/clock/useClock';
import { useAction } from '../../features/data/useAction';
import { undoDose, type LogDoseInput } from '../../features/doses/doseActions';
import {
  formatDoseTitle,
  formatDueTime,
} from '../../features/doses/doseWording';
import { useLogDose } from '../../features/doses/useLogDose';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useShowToast } from '../../features/toasts/useShowToast';
import { CONTROL_HEIGHT } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { DoseStatusLabel } from './DoseStatusLabel';

type LoggedStatus = LogDoseInput['status'];

type DoseControlsProps = {
  dose: Dose;
  /** Omits Skip, and offers Undo in a toast instead of the row. */
  compact?: boolean;
};

/** The status replaces the button that set it and Undo replaces the other, so a double tap undoes nothing. */
export const DoseControls = ({
  dose,
  compact,
}: DoseControlsProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const showToast = useShowToast();
  const logDose = useLogDose();
  const runUndo = useAction(undoDose);

  const createLabels = (label: string) => ({
    label,
    accessibilityLabel: t('doses.buttonLabel', {
      action: label,
      dose: formatDoseTitle(formatter, dose),
      time: formatDueTime(formatter, dose, today),
    }),
  });
  const undoButton = {
    ...createLabels(t('common.undo')),
    onPress: () => runUndo(dose.id),
  };

  const recordStatus = async (status: LoggedStatus): Promise<void> => {
    if (!(await logDose(dose, status))) return;
    showToast({
      message: t('doses.recorded'),
      button: compact ? undoButton : undefined,
    });
  };

  const renderControl = (status: LoggedStatus): ReactNode => {
    if (!isDoseLogged(dose))
      return (
        <Button
          {...createLabels(t(`doses.action.${status}`))}
          variant={status === 'taken' ? 'tinted' : 'link'}
          onPress={() => recordStatus(status)}
        />
      );
    if (compact || dose.status === status)
      return <DoseStatusLabel dose={dose} />;
    return (
      canUndoDose(dose, today) && (
        <Button
          {...undoButton}

          variant="link"
        />
      )
    );
  };

  return (
    <View style={styles.controls}>
      {!compact && (
        <View style={styles.skipColumn}>{renderControl('skipped')}</View>
      )}
      <View style={styles.takenColumn}>{renderControl('taken')}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  skipColumn: { minWidth: 58 },
  takenColumn: { minWidth: 84, flexShrink: 1 },
});
