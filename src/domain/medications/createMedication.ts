import { toInstant } from '../../shared/dates/localDate';
import type { Medication } from '../records/medication';
import { assignSlotIds, type Slot } from './slots';

/** When a course is taken. A `once` schedule has one slot, and ends on its startDate. */
export type Schedule = Pick<
  Medication,
  | 'frequency'
  | 'intervalDays'
  | 'weekdays'
  | 'startDate'
  | 'startTime'
  | 'endDate'
> & { slots: Slot[] };

export type MedicationDetails = Pick<
  Medication,
  'name' | 'dose' | 'unit' | 'route'
> & { schedule: Schedule };

export const getOneOffInstant = ({
  frequency,
  startDate,
  slots,
}: Schedule): string | null =>
  frequency === 'once'
    ? toInstant(startDate, slots[0]!.time).toISOString()
    : null;

/** Whether saving `schedule` would add a one-off before `now`, or move the `stored` one there. */
export const isNewPastOneOff = (
  schedule: Schedule,
  stored: Medication | undefined,
  now: Date,
): boolean => {
  const onceAt = getOneOffInstant(schedule);
  return onceAt !== null && onceAt !== stored?.onceAt && new Date(onceAt) < now;
};

export const createMedication = (
  {
    schedule,
    ...fields
  }: MedicationDetails & Pick<Medication, 'id' | 'cycleId'>,
  now: Date,
): Medication => {
  const { slots, ...scheduleFields } = schedule;
  return {
    ...fields,
    ...scheduleFields,
    ...assignSlotIds(slots, []),
    onceAt: getOneOffInstant(schedule),
    pastRegimens: [],
    active: true,
    stoppedAt: null,
    pauses: [],
    notificationIds: [],
    createdAt: now.toISOString(),
  };
};
