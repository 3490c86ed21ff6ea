import { isWithdrawal } from '../../domain/embryos/embryoStorage';
import type { Cycle } from '../../domain/records/cycle';
import type { EmbryoEntry } from '../../domain/records/visit';
import type { LocalDate } from '../../shared/dates/localDate';
import type { StoredEmbryoWithCycle } from '../embryos/embryoStorage';
import type { EmbryoValues, VisitFormValues } from './visitFormValues';

export const createTypedEmbryoValues = (
  id: string,
  { visitType, procedures }: Pick<VisitFormValues, 'visitType' | 'procedures'>,
  cycle: Cycle | null,
): EmbryoValues => {
  const isTransfer = visitType === 'transfer';
  return {
    id,
    dayStage: '5',
    grade: '',
    count: '1',
    status: isTransfer ? 'transferred' : 'frozen',
    fromStorage:
      isTransfer &&
      (cycle?.treatmentType === 'FET' || procedures.includes('frozenTransfer')),
    sourceEntryId: null,
  };
};

/** One embryo of `source`. The form does not let its count be edited, so it cannot exceed the storage. */
export const createPickedEmbryoValues = (
  id: string,
  source: EmbryoEntry,
): EmbryoValues => ({
  id,
  dayStage: String(source.dayStage),
  grade: source.grade,
  count: '1',
  status: 'transferred',
  fromStorage: true,
  sourceEntryId: source.id,
});

/** The embryos frozen by `date`, less those that the form's `rows` have picked. */
export const listPickableEmbryos = (
  storedEmbryos: readonly StoredEmbryoWithCycle[],
  rows: readonly EmbryoValues[],
  date: LocalDate,
): StoredEmbryoWithCycle[] =>
  storedEmbryos
    .map(embryo => ({
      ...embryo,
      remainingCount: rows
        .filter(
          row => isWithdrawal(row) && row.sourceEntryId === embryo.entry.id,
        )
        .reduce(
          (remainingCount, row) => remainingCount - Number(row.count),
          embryo.remainingCount,
        ),
    }))
    .filter(
      ({ visit, remainingCount }) => visit.date <= date && remainingCount > 0,
    );
