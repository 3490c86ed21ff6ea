import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { suggestNextTime, type Slot } from '../../../domain/medications/slots';
import { MAX_TIMES_PER_DAY } from '../../../domain/records/medication';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { TIME_PRESETS } from '../../../features/medications/scheduleDraft';
import { formatScheduleError } from '../../../features/medications/scheduleWording';
import { CARD_PADDING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { CardSection } from '../../../shared/ui/Card';
import { ChoiceChips } from '../../../shared/ui/ChoiceChips';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import { FieldError } from '../../../shared/ui/fields/FieldError';
import type { ScheduleFieldProps } from './scheduleFieldProps';

export const TimeFields = ({
  draft: { slots },
  errors,
  onChange,
}: ScheduleFieldProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const error = formatScheduleError(formatter, errors.slots);

  // firstSlotIndex would point at a different time once the number of slots changes.
  const replaceSlots = (nextSlots: Slot[]): void =>
    onChange({ slots: nextSlots, firstSlotIndex: 0 });

  const applyPreset = (timeCount: number): void => {
    if (timeCount !== slots.length)
      replaceSlots(
        TIME_PRESETS[timeCount - 1]!.map(time => ({ id: null, time })),
      );
  };

  return (
    <>
      <CardSection>
        <ChoiceChips
          label={t('medications.schedule.presets')}
          options={TIME_PRESETS.map(({ length }) => ({
            value: length,
            label: t(`medications.preset.${length}`),
          }))}
          value={slots.length}
          onChange={applyPreset}
        />
      </CardSection>
      {slots.map((slot, index) => (
        <DateTimeField
          key={index}
          mode="time"
          label={
            index === 0
              ? t('medications.schedule.time')
              : t('medications.schedule.numberedTime', { number: index + 1 })
          }
          value={slot.time}
          onChange={time =>
            onChange({
              slots: slots.map(item =>
                item === slot ? { ...slot, time } : item,
              ),
            })
          }
          onClear={
            slots.length > 1
              ? () => replaceSlots(slots.filter(item => item !== slot))
              : undefined
          }
        />
      ))}
      {error !== undefined && <FieldError error={error} belowRow />}
      {slots.length < MAX_TIMES_PER_DAY ? (
        <Button
          variant="link"
          icon={Plus}
          label={t('medications.schedule.addTime')}
          style={styles.addButton}
          onPress={() =>
            replaceSlots([...slots, { id: null, time: suggestNextTime(slots) }])
          }
        />
      ) : (
        <CardSection>
          <AppText variant="caption" color="muted">
            {t('medications.schedule.timeLimit', { max: MAX_TIMES_PER_DAY })}
          </AppText>
        </CardSection>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginHorizontal: CARD_PADDING },
});
