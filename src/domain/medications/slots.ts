import { sort } from 'd3-array';
import type { LocalTime } from '../../shared/dates/localDate';
import type { Regimen } from '../records/medication';

/** A time of day. `id` is null until the slot has been saved. */
export type Slot = { id: string | null; time: LocalTime };

export type PreviousSlot = { id: string; time: LocalTime; isLogged: boolean };

const toMinuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const sortSlots = (slots: readonly Slot[]): Slot[] =>
  sort(slots, slot => slot.time);

export const listSlots = ({
  times,
  slotIds,
}: Regimen): { id: string; time: LocalTime }[] =>
  times.map((time, index) => ({ id: slotIds[index]!, time }));

/** Lower is a stronger claim on the previous slot's id. */
const getMatchRank = (slot: Slot, previous: PreviousSlot): number => {
  const isSameTime = slot.time === previous.time;
  if (isSameTime && previous.isLogged) return 0;
  if (slot.id === previous.id) return 1;
  if (isSameTime) return 2;
  return previous.isLogged ? 3 : 4;
};

/** Best first: by rank, then by the nearest time. */
const rankPairings = (
  slots: readonly Slot[],
  previousSlots: readonly PreviousSlot[],
): { index: number; id: string }[] =>
  slots
    .flatMap((slot, index) =>
      previousSlots.map(previous => ({
        index,
        id: previous.id,
        rank: getMatchRank(slot, previous),
        distance: Math.abs(
          toMinuteOfDay(previous.time) - toMinuteOfDay(slot.time),
        ),
      })),
    )
    .sort(
      (first, second) =>
        first.rank - second.rank || first.distance - second.distance,
    );

export const createSlotId = (usedIds: readonly (string | null)[]): string => {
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
  const inheritedIds = sortedSlots.map((): string | null => null);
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
