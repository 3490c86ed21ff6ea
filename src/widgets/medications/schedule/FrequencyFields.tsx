import type { ReactNode } from 'react';
import { FREQUENCIES } from '../../../domain/records/medication';
import { useFormatter } from '../../../features/localisation/useFormatter';
import {
  formatScheduleError,
  formatWeekday,
  WEEKDAY_ORDER,
} from '../../../features/medications/scheduleWording';
import { toggleItem } from '../../../shared/toggleItem';
import { AppText } from '../../../shared/ui/AppText';
import { Chip } from '../../../shared/ui/Chip';
import { ChipField } from '../../../shared/ui/fields/ChipField';
import { FieldError } from '../../../shared/ui/fields/FieldError';
import { TextField } from '../../../shared/ui/fields/TextField';
import { ChipRow } from '../../../shared/ui/layout';
import type { ScheduleFieldProps } from './scheduleFieldProps';

const WeekdayChips = ({
  draft: { weekdays },
  errors,
  onChange,
}: ScheduleFieldProps): ReactNode => {
  const formatter = useFormatter();
  const label = formatter.t('medications.schedule.weekdays');
  const error = formatScheduleError(formatter, errors.weekdays);

  return (
    <>
      <AppText aria-hidden variant="caption" color="muted">
        {label}
      </AppText>
      <ChipRow role="group" aria-label={label}>
        {WEEKDAY_ORDER.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(formatter, weekday)}
            selected={weekdays.includes(weekday)}
            onPress={() =>
              onChange({ weekdays: toggleItem(weekdays, weekday) })
            }
          />
        ))}
      </ChipRow>
      {error !== undefined && <FieldError error={error} />}
    </>
  );
};

export const FrequencyFields = (props: ScheduleFieldProps): ReactNode => {
  const { draft, errors, startedOn, onChange } = props;
  const { t } = useFormatter();
  // Switching between a one-off and a recurring course would replace its history.
  const frequencies = FREQUENCIES.filter(
    frequency =>
      startedOn === undefined ||
      (frequency === 'once') === (draft.frequency === 'once'),
  );
  return (
    <ChipField
      label={t('medications.schedule.frequency')}
      options={frequencies.map(frequency => ({
        value: frequency,
        label: t(`medications.frequency.${frequency}`),
      }))}
      value={draft.frequency}
      onChange={frequency => onChange({ frequency })}
    >
      {draft.frequency === 'interval' && (
        <TextField
          label={t('medications.schedule.interval')}
          hint={t('medications.schedule.intervalHint')}
          inputMode="numeric"
          selectTextOnFocus
          defaultValue={draft.intervalText}
          error={errors.intervalText}
          onChangeText={intervalText => onChange({ intervalText })}
        />
      )}
      {draft.frequency === 'weekdays' && <WeekdayChips {...props} />}
    </ChipField>
  );
};
