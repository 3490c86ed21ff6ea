import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCourseProgress } from '../../domain/medications/course';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  formatCourseProgress,
  formatPlannedChanges,
} from '../../features/medications/courseWording';
import { useColors } from '../../shared/theme/theme';
import { Card, Divider } from '../../shared/ui/Card';
import { WrapRow } from '../../shared/ui/layout';
import { FormSheet } from '../../shared/ui/overlays/FormSheet';
import { useItemSheet } from '../../shared/ui/overlays/useItemSheet';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Tag } from '../../shared/ui/Tag';
import { ChangeDoseForm } from './ChangeDoseForm';
import { ROUTE_COLOR_INDEXES } from './MedicationBadge';
import { MedicationRow } from './MedicationRow';
import { StopAllRow } from './StopAllRow';

type CourseRowProps = {
  medication: Medication;
  onChangeDose: (medication: Medication) => void;
};

const CourseRow = ({ medication, onChangeDose }: CourseRowProps): ReactNode => {
  const formatter = useFormatter();
  const today = useToday();
  const color = useColors().series[ROUTE_COLOR_INDEXES[medication.route]];
  const status = formatCourseProgress(formatter, medication, today);
  if (medication.frequency === 'once')
    return <MedicationRow medication={medication} status={status} />;

  const { dayNumber, dayCount } = getCourseProgress(medication, today);
  const plannedChanges = formatPlannedChanges(formatter, medication, today);
  return (
    <MedicationRow
      medication={medication}
      status={status}
      button={{
        label: formatter.t('medications.change.title'),
        onPress: () => onChangeDose(medication),
      }}
    >
      {plannedChanges.length > 0 && (
        <WrapRow style={styles.detail}>
          {plannedChanges.map(label => (
            <Tag key={label} icon={CalendarClock} label={label} />
          ))}
        </WrapRow>
      )}
      {dayCount !== null && (
        <View style={styles.detail}>
          <ProgressBar
            color={color}
            fraction={Math.max(dayNumber, 0) / dayCount}
          />
        </View>
      )}
    </MedicationRow>
  );
};

type RunningMedicationsProps = { medications: readonly Medication[] };

export const RunningMedications = ({
  medications,
}: RunningMedicationsProps): ReactNode => {
  const { t } = useFormatter();
  const {
    item: selectedMedication,
    isOpen,
    openSheet,
    closeSheet,
  } = useItemSheet<Medication>();
  return (
    <Card unpadded caption={t('medications.running')}>
      {medications.map(medication => (
        <Fragment key={medication.id}>
          <CourseRow medication={medication} onChangeDose={openSheet} />
          <Divider />
        </Fragment>
      ))}
      <StopAllRow medications={medications} />
      <FormSheet
        title={t('medications.change.title')}
        isOpen={isOpen}
        onClose={closeSheet}
      >
        {formProps =>
          selectedMedication && (
            <ChangeDoseForm
              key={selectedMedication.id}
              medication={selectedMedication}
              {...formProps}
            />
          )
        }
      </FormSheet>
    </Card>
  );
};

const styles = StyleSheet.create({ detail: { paddingTop: 12 } });
