import type { LocalTime } from '../../shared/dates/localDate';
import type { Regimen } from '../records/medication';

/** A time of day. `id` is null until the slot has been saved. */
export type Slot = { id: string | null; time: LocalTime };

export type PreviousSlot = { id: string; time: LocalTime; isLogged: boolean };

const toMinuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const sortSlots = (slots: readonly Slot[]): Slot[] =>
  [...slots].sort(
    (first, second) => toMinuteOfDay(first.time) - toMinuteOfDay(second.time),
  );

export const listSlots = ({
  times,
  slotIds,
}: Regimen): { id: string; time: LocalTime }[] =>
  times.map((time, index) => ({ id: slotIds[index]!, time }));

/** Best first: the same time, then logged slots, then the nearest time. */
const rankPairings = (
  slots: readonly Slot[],
  previousSlots: readonly PreviousSlot[],
): { index: number; id: string }[] =>
  slots
    .flatMap((slot, index) =>
      previousSlots.map(({ id, time, isLogged }) => ({
        index,
        id,
        isLogged,
        distance: Math.abs(toMinuteOfDay(time) - toMinuteOfDay(slot.time)),
      })),
    )
    .sort(
      (first, second) =>
        Math.sign(first.distance) - Math.sign(second.distance) ||
        Number(second.isLogged) - Number(first.isLogged) ||
        first.distance - second.distance,
    );

const createSlotId = (usedIds: readonly (string | null)[]): string => {
  let number = 0;
  while (usedIds.includes(`slot-${number}`)) number += 1;
  return `slot-${number}`;
};

/**
 * Sorts `slots` and gives each an id. A new slot inherits the id of a removed one,
 * so that replacing a time does not make a logged dose pending again.
 */
export const assignSlotIds = (
  slots: readonly Slot[],
  previousSlots: readonly PreviousSlot[],
): Pick<Regimen, 'times' | 'slotIds'> => {
  const sortedSlots = sortSlots(slots);
  const inheritedIds = sortedSlots.map(({ id }) => id);
  for (const { index, id } of rankPairings(sortedSlots, previousSlots)) {
    if (!inheritedIds.includes(id)) inheritedIds[index] ??= id;
  }
  const slotIds: string[] = [];
  for (const id of inheritedIds) {
    slotIds.push(id ?? createSlotId([...inheritedIds, ...slotIds]));
  }
  return { times: sortedSlots.map(({ time }) => time), slotIds };
};

const WHOLE_HOURS = Array.from(
  { length: 24 },
  (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);

/** The first whole hour after every slot, or else the latest unused one. */
export const suggestNextTime = (slots: readonly Slot[]): LocalTime => {
  const unusedHours = WHOLE_HOURS.filter(hour =>
    slots.every(({ time }) => time !== hour),
  );
  return (
    unusedHours.find(hour => slots.every(({ time }) => time < hour)) ??
    unusedHours.at(-1)!
  );
};
