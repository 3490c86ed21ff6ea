import { z } from 'zod/v3';
import type { Schedule } from '../../domain/medications/createMedication';
import { sortSlots } from '../../domain/medications/slots';
import { regimenSchema } from '../../domain/records/medication';
import {
  getWeekdayIndex,
  listDates,
  shiftDate,
  type LocalDate,
} from '../../shared/dates/localDate';
import { parseInteger } from '../../shared/numbers/parseNumber';
import {
  createNumberInputSchema,
  createNumberSchema,
  createOptionalNumberInputSchema,
  findValidationError,
  localDateSchema,
} from '../../shared/validation/schemas';
import { scheduleDraftShape, type ScheduleDraft } from './scheduleDraft';

/** The codes that schedules add to the shared validation codes. */
export const SCHEDULE_ERROR_CODES = [
  'noWeekday',
  'noDoseDay',
  'duplicateTime',
  'endBeforeStart',
] as const;

export type ScheduleErrors = Partial<Record<keyof ScheduleDraft, string>>;

const intervalSchema = createNumberInputSchema(
  parseInteger,
  regimenSchema.shape.intervalDays,
);
const dayCountSchema = createOptionalNumberInputSchema(
  parseInteger,
  createNumberSchema(1, 999),
);

export const resolveEndDate = (draft: ScheduleDraft): LocalDate | null => {
  if (draft.frequency === 'once') return draft.startDate;
  const dayCount = dayCountSchema.safeParse(draft.dayCountText).data;
  return dayCount ? shiftDate(draft.startDate, dayCount - 1) : draft.endDate;
};

const findEndDateError = (draft: ScheduleDraft): string | undefined => {
  const endDate = resolveEndDate(draft);
  if (endDate === null) return undefined;
  return endDate < draft.startDate
    ? 'endBeforeStart'
    : findValidationError(localDateSchema, endDate);
};

const findWeekdaysError = (draft: ScheduleDraft): string | undefined => {
  const { frequency, weekdays, startDate } = draft;
  if (frequency !== 'weekdays') return undefined;
  if (weekdays.length === 0) return 'noWeekday';
  const endDate = resolveEndDate(draft);
  if (endDate === null || endDate < startDate) return undefined;
  const firstWeek = listDates({ from: startDate, to: shiftDate(startDate, 6) });
  const hasDoseDay = firstWeek.some(
    date => date <= endDate && weekdays.includes(getWeekdayIndex(date)),
  );
  return hasDoseDay ? undefined : 'noDoseDay';
};

/** A validation code for each invalid field. Fields that the frequency hides are not checked. */
export const findScheduleErrors = (draft: ScheduleDraft): ScheduleErrors => {
  const startDate = findValidationError(localDateSchema, draft.startDate);
  if (draft.frequency === 'once') return { startDate };
  const distinctTimes = new Set(draft.slots.map(({ time }) => time));
  return {
    startDate,
    intervalText:
      draft.frequency === 'interval'
        ? findValidationError(intervalSchema, draft.intervalText)
        : undefined,
    weekdays: findWeekdaysError(draft),
    slots:
      distinctTimes.size < draft.slots.length ? 'duplicateTime' : undefined,
    endDate: findEndDateError(draft),
    dayCountText: findValidationError(dayCountSchema, draft.dayCountText),
  };
};

const toSchedule = (draft: ScheduleDraft): Schedule => {
  const { frequency, startDate, firstSlotIndex } = draft;
  const slots =
    frequency === 'once' ? draft.slots.slice(0, 1) : sortSlots(draft.slots);
  return {
    frequency,
    intervalDays:
      frequency === 'interval' ? intervalSchema.parse(draft.intervalText) : 1,
    weekdays: frequency === 'weekdays' ? [...draft.weekdays].sort() : [],
    slots,
    startDate,
    startTime:
      firstSlotIndex > 0 ? (slots[firstSlotIndex]?.time ?? null) : null,
    endDate: resolveEndDate(draft),
  };
};

/** Parses the schedule editor's value. The editor displays the issues itself. */
export const scheduleSchema = scheduleDraftShape.transform(
  (draft, context): Schedule => {
    const message = Object.values(findScheduleErrors(draft)).find(Boolean);
    if (message === undefined) return toSchedule(draft);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  },
);
