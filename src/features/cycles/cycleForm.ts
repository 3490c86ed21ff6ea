import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod/v3';
import type { CycleDraft } from '../../domain/cycles/cycleChanges';
import { findCycleError } from '../../domain/cycles/cycleValidation';
import {
  createOpenCycle,
  DEFAULT_TREATMENT_TYPE,
} from '../../domain/cycles/nextCycle';
import { cycleSchema, type Cycle } from '../../domain/records/cycle';
import type { Visit } from '../../domain/records/visit';
import { shiftDate, type LocalDate } from '../../shared/dates/localDate';
import { useFormSnapshot } from '../data/useFormSnapshot';
import type { LanguageFormatter } from '../localisation/formatter';
import { formatCycleError } from './cycleWording';

/** All cycles, oldest first, and the visits of the cycle being edited. */
export type CycleFormRows = { cycles: Cycle[]; visits: Visit[] };

export const useCycleFormRows = (
  cycleId: string,
): UseQueryResult<CycleFormRows> =>
  useFormSnapshot(['cycleFormRows', cycleId], async tables => ({
    cycles: await tables.cycles.list({ orderBy: ['startDate'] }),
    visits: await tables.visits.list({
      where: { cycleId },
      orderBy: ['date'],
    }),
  }));

/** Blank while a cycle is open: a new one is then a past cycle, whose date cannot be guessed. */
const getDefaultStartDate = (
  latestCycle: Cycle | undefined,
  today: LocalDate,
): string => {
  if (!latestCycle) return today;
  if (latestCycle.endDate === null) return '';
  return latestCycle.endDate < today
    ? today
    : shiftDate(latestCycle.endDate, 1);
};

/** The stored cycle with `cycleId`, or a new one that repeats the latest treatment type. */
export const getCycleFormDefaults = (
  cycleId: string,
  cycles: readonly Cycle[],
  today: LocalDate,
): CycleDraft => {
  const latestCycle = cycles.at(-1);
  return (
    cycles.find(({ id }) => id === cycleId) ??
    createOpenCycle({
      id: cycleId,
      startDate: getDefaultStartDate(latestCycle, today),
      treatmentType: latestCycle?.treatmentType ?? DEFAULT_TREATMENT_TYPE,
    })
  );
};

export const createCycleFormSchema = (
  formatter: LanguageFormatter,
  { cycles, visits }: CycleFormRows,
): z.ZodType<CycleDraft> =>
  cycleSchema
    .omit({ number: true })
    .extend({
      startDate: z
        .string()
        .min(1, 'required')
        .pipe(cycleSchema.shape.startDate),
      note: z.string().trim().pipe(cycleSchema.shape.note),
    })
    .superRefine((draft, context) => {
      const error =
        draft.startDate !== '' && findCycleError(draft, cycles, visits);
      if (error)
        context.addIssue({
          code: 'custom',
          path: [error.field],
          message: formatCycleError(formatter, error),
        });
    });
