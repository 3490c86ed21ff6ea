import type { ReactNode } from 'react';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import type { CycleStart } from '../../domain/cycles/nextCycle';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { Tag } from '../../shared/ui/Tag';
import { TreatmentTypeField } from './CycleChoiceFields';

type CycleStartFieldsProps = {
  value: CycleStart;
  onChange: (value: CycleStart) => void;
  startDateError?: string;
};

export const CycleStartFields = ({
  value,
  onChange,
  startDateError,
}: CycleStartFieldsProps): ReactNode => {
  const { t } = useFormatter();
  const day = getCycleDay(value, useToday());
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('cycles.field.startDate')}
        value={value.startDate}
        accessory={day >= 1 && <Tag label={t('cycles.todayIsDay', { day })} />}
        error={startDateError}
        onChange={startDate => onChange({ ...value, startDate })}
      />
      <TreatmentTypeField
        value={value.treatmentType}
        onChange={treatmentType => onChange({ ...value, treatmentType })}
      />
    </>
  );
};
