import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Dose } from '../../domain/doses/doses';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CONTROL_HEIGHT } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { TimelineRow } from '../../shared/ui/TimelineRow';
import { useStackedLayout } from '../../shared/ui/viewPlatform';
import { MedicationBadge } from '../medications/MedicationBadge';

const MIN_WIDTH_FOR_BADGE = 360;

type DoseRowProps = {
  dose: Dose;
  hasBadge?: boolean;
  onPress?: () => void;
  /** The status or the buttons. */
  children: ReactNode;
};

export const DoseRow = ({
  dose,
  hasBadge,
  onPress,
  children,
}: DoseRowProps): ReactNode => {
  const { formatDose } = useFormatter();
  const isStacked = useStackedLayout();
  const { width } = useWindowDimensions();
  return (
    <TimelineRow
      leading={<AppText color="muted">{dose.time}</AppText>}
      leadingWidth={44}
      onPress={onPress}
    >
      <View style={styles.content}>
        {hasBadge && !isStacked && width >= MIN_WIDTH_FOR_BADGE && (
          <MedicationBadge route={dose.medication.route} />
        )}
        <View style={isStacked ? styles.stackedText : styles.text}>
          <AppText>{dose.medication.name}</AppText>
          <AppText variant="caption" color="muted">
            {formatDose(dose.dose, dose.unit)}
          </AppText>
        </View>
        {children}
      </View>
    </TimelineRow>
  );
};

const styles = StyleSheet.create({
  content: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexGrow: 1, flexBasis: 88 },
  stackedText: { width: '100%' },
});
