import { z } from 'zod/v3';
import { getCourseDates } from '../../domain/medications/course';
import { getCurrentRegimen } from '../../domain/medications/regimens';
import { listSlots, sortSlots } from '../../domain/medications/slots';
import { getRegimenOnDate } from '../../domain/doses/schedule';
import {
  MAX_TIMES_PER_DAY,
  regimenSchema,
  type Medication,
} from '../../domain/records/medication';
import {
  countDaysBetween,
  toLocalTime,
  type LocalDate,
} from '../../shared/dates/localDate';
import { localTimeSchema } from '../../shared/validation/schemas';

/** The shape of the schedule editor's value, valid or not. It can be stored as JSON. */
export const scheduleDraftShape = z.object({
  frequency: regimenSchema.shape.frequency,
  intervalText: z.string(),
  weekdays: regimenSchema.shape.weekdays,
  slots: z
    .array(z.object({ id: z.string().nullable(), time: localTimeSchema }))
    .min(1)
    .max(MAX_TIMES_PER_DAY),
  startDate: z.string(),
  /** The index, in time order, of the slot at which the first day starts. */
  firstSlotIndex: z.number().int().min(0),
  endDate: z.string().nullable(),
  /** "For N days". Overrides endDate unless blank. */
  dayCountText: z.string(),
});

export type ScheduleDraft = z.infer<typeof scheduleDraftShape>;

/** TIME_PRESETS[n] has n + 1 times a day. */
export const TIME_PRESETS = [
  ['08:00'],
  ['08:00', '20:00'],
  ['08:00', '14:00', '20:00'],
] as const;

/** Once a day from `startDate`, with no end. */
export const createScheduleDraft = (startDate: LocalDate): ScheduleDraft => ({
  frequency: 'daily',
  intervalText: '2',
  weekdays: [],
  slots: TIME_PRESETS[0].map(time => ({ id: null, time })),
  startDate,
  firstSlotIndex: 0,
  endDate: null,
  dayCountText: '',
});

/** The draft that edits `medication`. */
export const toScheduleDraft = (
  medication: Medication,
  today: LocalDate,
): ScheduleDraft => {
  const { startDate, startTime, onceAt } = medication;
  const regimen = getCurrentRegimen(medication, today);
  const draft = {
    ...createScheduleDraft(getCourseDates(medication).firstDate),
    frequency: regimen.frequency,
  };
  if (onceAt !== null) {
    const time = toLocalTime(new Date(onceAt));
    return { ...draft, slots: [{ id: regimen.slotIds[0]!, time }] };
  }
  return {
    ...draft,
    ...(regimen.frequency === 'interval' && {
      intervalText: String(regimen.intervalDays),
    }),
    weekdays: regimen.weekdays,
    slots: sortSlots(listSlots(regimen)),
    firstSlotIndex: getRegimenOnDate(medication, startDate).times.filter(
      time => startTime !== null && time < startTime,
    ).length,
    endDate: medication.endDate,
  };
};

/** The draft of a new course from `today`, with the times and the length of `template`. */
export const copyScheduleDraft = (
  template: Medication,
  today: LocalDate,
): ScheduleDraft => {
  const draft = toScheduleDraft(template, today);
  return {
    ...draft,
    startDate: today,
    firstSlotIndex: 0,
    endDate: null,
    dayCountText:
      draft.endDate === null
        ? ''
        : String(countDaysBetween(draft.startDate, draft.endDate) + 1),
  };
};
