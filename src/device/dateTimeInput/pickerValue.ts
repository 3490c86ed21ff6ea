import {
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../shared/dates/localDate';
import type { DateTimeInputProps } from '../../shared/ui/viewPlatform';

type PickerMode = DateTimeInputProps['mode'];

type PickerOptions = {
  mode: PickerMode;
  value: Date;
  timeZoneName?: string;
  minimumDate?: Date;
  maximumDate?: Date;
};

/** A time is picked in UTC, where no hour is skipped or repeated. A date is picked at local noon. */
export const getPickerOptions = ({
  mode,
  value,
  initialValue,
}: DateTimeInputProps): PickerOptions => {
  const selection = value ?? initialValue;
  return mode === 'time'
    ? {
        mode,
        value: new Date(
          `2000-01-01T${selection ?? toLocalTime(new Date())}:00Z`,
        ),
        timeZoneName: 'UTC',
      }
    : {
        mode,
        value: toInstant(selection ?? toLocalDate(new Date()), '12:00'),
        minimumDate: toInstant('1980-01-01'),
        maximumDate: toInstant('2099-12-31', '23:59'),
      };
};

/** The inverse of getPickerOptions: a LocalDate or LocalTime, according to `mode`. */
export const formatPickerValue = (mode: PickerMode, value: Date): string =>
  mode === 'time' ? value.toISOString().slice(11, 16) : toLocalDate(value);
