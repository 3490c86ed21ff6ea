import type { ReactNode } from 'react';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { Divider } from '../../../shared/ui/Card';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import type { ScheduleFieldProps } from './scheduleFieldProps';

export const OneOffFields = ({
  draft,
  errors,
  onChange,
}: ScheduleFieldProps): ReactNode => {
  const { t } = useFormatter();
  const slot = draft.slots[0]!;
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('medications.schedule.date')}
        value={draft.startDate}
        error={errors.startDate}
        onChange={startDate => onChange({ startDate })}
      />
      <Divider />
      <DateTimeField
        mode="time"
        label={t('medications.schedule.time')}
        value={slot.time}
        onChange={time =>
          onChange({ slots: [{ ...slot, time }], firstSlotIndex: 0 })
        }
      />
    </>
  );
};
