import type { ReactNode } from 'react';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../../features/clock/useClock';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatCourseProgress } from '../../features/medications/courseWording';
import { formatCurrentRegimen } from '../../features/medications/scheduleWording';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CheckboxField } from '../../shared/ui/fields/CheckboxField';
import { Notice } from '../../shared/ui/Notice';

type RunningMedicationsCardProps = {
  medications: readonly Medication[];
  stoppedIds: readonly string[];
  onStoppedIdsChange: (stoppedIds: string[]) => void;
};

export const RunningMedicationsCard = ({
  medications,
  stoppedIds,
  onStoppedIdsChange,
}: RunningMedicationsCardProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();

  const setContinued = (id: string, isContinued: boolean): void =>
    onStoppedIdsChange(
      isContinued
        ? stoppedIds.filter(stoppedId => stoppedId !== id)
        : [...stoppedIds, id],
    );

  return (
    <Card>
      <AppText role="heading" weight="medium">
        {t('backup.restore.medicationsTitle')}
      </AppText>
      <AppText variant="label" color="muted">
        {t('backup.restore.medicationsMessage')}
      </AppText>
      {medications.map(medication => (
        <CheckboxField
          key={medication.id}
          label={medication.name}
          description={joinParts(
            formatCurrentRegimen(formatter, medication, today),
            formatCourseProgress(formatter, medication, today),
          )}
          value={!stoppedIds.includes(medication.id)}
          onChange={isContinued => setContinued(medication.id, isContinued)}
        />
      ))}
      <Notice message={t('backup.restore.laterDoses')} />
    </Card>
  );
};
