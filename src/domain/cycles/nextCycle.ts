import { shiftDate } from '../../shared/dates/localDate';
import { createSaveChange, type Change } from '../records/changes';
import type { Cycle, CycleOutcome, TreatmentType } from '../records/cycle';
import type { Medication } from '../records/medication';
import type { Expense } from '../records/money';
import type { Visit } from '../records/visit';
import { createCycleSaveChanges, type CycleDraft } from './cycleChanges';
import type { CycleError } from './cycleValidation';

export const DEFAULT_TREATMENT_TYPE: TreatmentType = 'timing';

export type CycleStart = Pick<Cycle, 'id' | 'startDate' | 'treatmentType'>;

export const createOpenCycle = (start: CycleStart): CycleDraft => ({
  ...start,
  endDate: null,
  outcome: 'ongoing',
  note: '',
});

export type CycleTransition = {
  /** Must be the latest cycle. */
  previous: Cycle;
  previousOutcome: CycleOutcome;
  next: CycleStart;
};

export const findTransitionError = ({
  previous,
  previousOutcome,
  next,
}: CycleTransition): CycleError | null => {
  if (next.startDate <= previous.startDate)
    return { code: 'startTooEarly', field: 'startDate', cycle: previous };
  return previousOutcome === 'ongoing'
    ? { code: 'outcomeRequired', field: 'outcome' }
    : null;
};

type TransitionRows = {
  /** All cycles. */
  cycles: readonly Cycle[];
  /** These three hold the rows whose cycleId is the previous cycle's. */
  visits: readonly Visit[];
  expenses: readonly Expense[];
  medications: readonly Medication[];
};

/** Ends the previous cycle the day before the next starts, and moves its rows from that day on. */
export const createTransitionChanges = (
  { previous, previousOutcome, next }: CycleTransition,
  { cycles, visits, expenses, medications }: TransitionRows,
): Change[] => {
  const endedCycle = {
    ...previous,
    endDate: shiftDate(next.startDate, -1),
    outcome: previousOutcome,
  };
  // An expense follows its visit, even when it was paid on another day.
  const getPlacementDate = (expense: Expense): string =>
    (visits.find(({ id }) => id === expense.visitId) ?? expense).date;
  const cycleId = next.id;
  return [
    ...createCycleSaveChanges([endedCycle, createOpenCycle(next)], cycles),
    ...visits
      .filter(visit => visit.date >= next.startDate)
      .map(visit => createSaveChange('visits', { ...visit, cycleId })),
    ...expenses
      .filter(expense => getPlacementDate(expense) >= next.startDate)
      .map(expense => createSaveChange('expenses', { ...expense, cycleId })),
    ...medications
      .filter(medication => medication.startDate >= next.startDate)
      .map(medication =>
        createSaveChange('medications', { ...medication, cycleId }),
      ),
  ];
};
