import type { ReactNode } from 'react';
import type { Medication } from '../../domain/records/medication';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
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
  const { t, formatDose } = useFormatter();
  return (
    <Card>
      <AppText role="heading" weight="medium">
        {t('backup.restore.medicationsTitle')}
      </AppText>
      <AppText variant="label" color="muted">
        {t('backup.restore.medicationsMessage')}
      </AppText>
      {medications.map(({ id, name, dose, unit, times }) => (
        <CheckboxField
          key={id}
          label={name}
          description={joinParts(formatDose(dose, unit), times.join(', '))}
          value={!stoppedIds.includes(id)}
          onChange={isContinued =>
            onStoppedIdsChange(
              isContinued
                ? stoppedIds.filter(stoppedId => stoppedId !== id)
                : [...stoppedIds, id],
            )
          }
        />
      ))}
      <Notice message={t('backup.restore.laterDoses')} />
    </Card>
  );
};
