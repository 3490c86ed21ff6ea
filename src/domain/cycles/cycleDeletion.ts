import type { LocalDate } from '../../shared/dates/localDate';
import {
  createDeleteChange,
  createSaveChange,
  type Change,
} from '../records/changes';
import type { Cycle } from '../records/cycle';
import type { Reimbursement } from '../records/money';
import { createCycleSaveChanges } from './cycleChanges';
import { getCycleRange } from './cycleDay';

type DeletionRows = {
  /** All cycles. */
  cycles: readonly Cycle[];
  /** The reimbursements recorded against the deleted cycle. */
  reimbursements: readonly Reimbursement[];
};

/** Foreign keys delete the cycle's visits, and clear cycleId and visitId on its expenses. */
export const createCycleDeletionChanges = (
  cycle: Cycle,
  { cycles, reimbursements }: DeletionRows,
  today: LocalDate,
): Change[] => {
  const { from, to } = getCycleRange(cycle, today);
  return [
    ...reimbursements.map(reimbursement =>
      createSaveChange('reimbursements', {
        ...reimbursement,
        cycleId: null,
        coversFrom: from,
        coversTo: to,
      }),
    ),
    createDeleteChange('cycles', cycle.id),
    ...createCycleSaveChanges(
      [],
      cycles.filter(({ id }) => id !== cycle.id),
    ),
  ];
};
