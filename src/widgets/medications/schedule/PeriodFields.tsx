import { useState, type ReactNode } from 'react';
import { sortSlots } from '../../../domain/medications/slots';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { resolveEndDate } from '../../../features/medications/scheduleSchema';
import { formatScheduleError } from '../../../features/medications/scheduleWording';
import type { LocalDate } from '../../../shared/dates/localDate';
import { CardSection, Divider } from '../../../shared/ui/Card';
import { ChipField } from '../../../shared/ui/fields/ChipField';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import { TextField } from '../../../shared/ui/fields/TextField';
import type { ScheduleFieldProps } from './scheduleFieldProps';

export const PeriodFields = ({
  draft,
  errors,
  startedOn,
  onChange,
}: ScheduleFieldProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const [dayCountFieldKey, setDayCountFieldKey] = useState(0);

  const setEndDate = (endDate: LocalDate | null): void => {
    onChange({ endDate, dayCountText: '' });
    setDayCountFieldKey(key => key + 1);
  };

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('medications.schedule.startDate')}
        value={draft.startDate}
        error={errors.startDate}
        onChange={startDate => onChange({ startDate })}
      />
      {draft.slots.length > 1 && draft.startDate !== startedOn && (
        <ChipField
          label={t('medications.schedule.firstDose')}
          options={sortSlots(draft.slots).map(({ time }, index) => ({
            value: index,
            label: time,
          }))}
          value={draft.firstSlotIndex}
          onChange={firstSlotIndex => onChange({ firstSlotIndex })}
        />
      )}
      <Divider />
      <DateTimeField
        mode="date"
        label={t('medications.schedule.endDate')}
        value={resolveEndDate(draft)}
        initialValue={draft.startDate}
        error={formatScheduleError(formatter, errors.endDate)}
        onChange={setEndDate}
        onClear={() => setEndDate(null)}
      />
      <CardSection>
        <TextField
          key={dayCountFieldKey}
          label={t('medications.schedule.dayCount')}
          placeholder={t('medications.schedule.dayCountPlaceholder')}
          inputMode="numeric"
          defaultValue={draft.dayCountText}
          error={errors.dayCountText}
          onChangeText={dayCountText =>
            onChange({ dayCountText, endDate: null })
          }
        />
      </CardSection>
    </>
  );
};
