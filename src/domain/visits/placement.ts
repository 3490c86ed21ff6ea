import type { LocalDate } from '../../shared/dates/localDate';
import { createCycleSaveChanges } from '../cycles/cycleChanges';
import { findCycleByDate } from '../cycles/cycleDay';
import type { Change } from '../records/changes';
import type { Cycle } from '../records/cycle';

export const CYCLE_FIX_TYPES = ['move', 'extend', 'start'] as const;
export type CycleFixType = (typeof CYCLE_FIX_TYPES)[number];

/** A way to resolve a placement error. `cycle` is the visit's cycle once the fix is applied. */
export type CycleFix = { type: CycleFixType; cycle: Cycle };

export type PlacementRequest = {
  date: LocalDate;
  cycleFix: CycleFixType | null;
};

export type PlacementError =
  | { code: 'beforeCycle'; cycle: Cycle; fixes: CycleFix[] }
  | { code: 'noCycle' | 'notAfterVisit' | 'inPast'; fixes: CycleFix[] };

export type ValidPlacement = {
  error: null;
  cycle: Cycle;
  appliedFix: CycleFixType | null;
};
export type Placement = ValidPlacement | { error: PlacementError };
export type VisitPlacements = {
  visit: Placement;
  appointment: Placement | null;
};

type PlacementContext = {
  /** All cycles, oldest first. */
  cycles: readonly Cycle[];
  /** The cycle that the form was opened from. */
  originCycleId?: string;
  today: LocalDate;
  createId: () => string;
};

const listCycleFixes = (
  date: LocalDate,
  { cycles, createId }: PlacementContext,
): CycleFix[] => {
  const containingCycle = findCycleByDate(cycles, date);
  if (containingCycle) return [{ type: 'move', cycle: containingCycle }];

  const earlierCycles = cycles.filter(cycle => cycle.startDate < date);
  const previousCycle = earlierCycles.at(-1);
  const hasLaterCycle = earlierCycles.length < cycles.length;
  const startFix: CycleFix = {
    type: 'start',
    cycle: {
      id: createId(),
      number: earlierCycles.length + 1,
      startDate: date,
      // Only the latest cycle can be open.
      endDate: hasLaterCycle ? date : null,
      outcome: hasLaterCycle ? 'noResult' : 'ongoing',
      treatmentType: 'other',
      note: '',
    },
  };
  return previousCycle
    ? [{ type: 'extend', cycle: { ...previousCycle, endDate: date } }, startFix]
    : [startFix];
};

const resolvePlacement = (
  { date, cycleFix }: PlacementRequest,
  context: PlacementContext,
): Placement => {
  const originCycle = context.cycles.find(
    ({ id }) => id === context.originCycleId,
  );
  const earliestCycle = originCycle ?? context.cycles[0];
  const isTooEarly =
    earliestCycle !== undefined && date < earliestCycle.startDate;
  const cycle = findCycleByDate(context.cycles, date);
  if (cycle && !isTooEarly) return { error: null, cycle, appliedFix: null };

  const fixes = listCycleFixes(date, context);
  const chosenFix = fixes.find(({ type }) => type === cycleFix);
  if (chosenFix)
    return { error: null, cycle: chosenFix.cycle, appliedFix: chosenFix.type };
  return {
    error: isTooEarly
      ? { code: 'beforeCycle', cycle: earliestCycle, fixes }
      : { code: 'noCycle', fixes },
  };
};

const replaceCycle = (cycles: readonly Cycle[], cycle: Cycle): Cycle[] => [
  ...cycles.filter(({ startDate }) => startDate < cycle.startDate),
  cycle,
  ...cycles
    .filter(({ startDate }) => startDate > cycle.startDate)
    .map((laterCycle, index) => ({
      ...laterCycle,
      number: cycle.number + index + 1,
    })),
];

/** Finds the cycles of a visit and of its next appointment, which also sees the visit's fix. */
export const resolveVisitPlacements = (
  {
    appointment,
    ...request
  }: PlacementRequest & { appointment: PlacementRequest | null },
  context: PlacementContext,
): VisitPlacements => {
  const visit = resolvePlacement(request, context);
  if (appointment === null) return { visit, appointment: null };
  if (appointment.date <= request.date)
    return {
      visit,
      appointment: { error: { code: 'notAfterVisit', fixes: [] } },
    };
  if (appointment.date < context.today)
    return { visit, appointment: { error: { code: 'inPast', fixes: [] } } };

  const cycles = visit.error
    ? context.cycles
    : replaceCycle(context.cycles, visit.cycle);
  return {
    visit,
    appointment: resolvePlacement(appointment, {
      ...context,
      cycles,
      originCycleId: undefined,
    }),
  };
};

/** Saves the cycles that `placements` extend or start. Of two fixes to one cycle, the later applies. */
export const createCycleFixChanges = (
  placements: readonly (ValidPlacement | null)[],
  storedCycles: readonly Cycle[],
): Change[] => {
  const fixedCycles = new Map<string, Cycle>();
  for (const placement of placements) {
    if (placement?.appliedFix)
      fixedCycles.set(placement.cycle.id, placement.cycle);
  }
  return createCycleSaveChanges([...fixedCycles.values()], storedCycles);
};
