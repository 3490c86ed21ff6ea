import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatCurrentRegimen } from '../../features/medications/scheduleWording';
import { CARD_PADDING, MIN_TOUCH_SIZE } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { SpacedRow } from '../../shared/ui/layout';
import { RowChevron } from '../../shared/ui/ListRow';
import { Touchable } from '../../shared/ui/Touchable';
import { useStackedLayout } from '../../shared/ui/viewPlatform';
import { MedicationBadge } from './MedicationBadge';

type MedicationRowProps = {
  medication: Medication;
  /** The progress or the dates of the course. */
  status: string;
  button?: { label: string; onPress: () => void };
  /** Shown between the name and `status`. */
  children?: ReactNode;
};

/** A course whose name opens its form. */
export const MedicationRow = ({
  medication,
  status,
  button,
  children,
}: MedicationRowProps): ReactNode => {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const isStacked = useStackedLayout();
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.header}
        onPress={() =>
          navigation.navigate('MedicationForm', { medicationId: medication.id })
        }
      >
        {!isStacked && <MedicationBadge route={medication.route} />}
        <View style={styles.text}>
          <AppText weight="medium">{medication.name}</AppText>
          <AppText variant="caption" color="muted">
            {formatCurrentRegimen(formatter, medication, today)}
          </AppText>
        </View>
        <RowChevron />
      </Touchable>
      {children}
      <SpacedRow style={styles.footer}>
        <AppText variant="caption" color="muted">
          {status}
        </AppText>
        {button && (
          <Button
            {...button}
            variant="link"
            accessibilityLabel={`${button.label}: ${medication.name}`}
          />
        )}
      </SpacedRow>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  header: {
    paddingTop: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
  footer: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
});
