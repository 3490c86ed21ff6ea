import type { CostPeriod } from '../../domain/costs/period';
import type { Expense } from '../../domain/records/money';
import type { OutputFile } from '../../services/files/fileService';
import type { Tables } from '../../services/storage/repository';
import { buildPeriodFilter } from '../costs/readPeriodCosts';
import type { Formatter } from '../localisation/formatter';
import { createCsvFile } from './csvFile';

const formatFileSuffix = (period: CostPeriod): string => {
  if (period.kind === 'cycle') return `cycle-${period.cycle.number}`;
  const { from, to } = period.range;
  if (period.kind === 'month') return from.slice(0, 7);
  return period.kind === 'year' ? from.slice(0, 4) : `${from}_${to}`;
};

/** Every expense of `period`, oldest first, in the language of the formatter. */
export const readExpenseFile = async (
  tables: Tables<'cycles' | 'expenses'>,
  { t, formatCycleTitle, formatPerson }: Formatter,
  period: CostPeriod,
): Promise<OutputFile> => {
  const [expenses, cycles] = await Promise.all([
    tables.expenses.list({
      where: buildPeriodFilter(period),
      orderBy: ['date', 'createdAt'],
    }),
    tables.cycles.list(),
  ]);
  const cycleTitles = new Map<string | null, string>(
    cycles.map(cycle => [cycle.id, formatCycleTitle(cycle)]),
  );
  const columns: [
    header: string,
    formatCell: (expense: Expense) => string | number,
  ][] = [
    [t('costs.field.date'), ({ date }) => date],
    [t('costs.field.amount'), ({ amount }) => amount],
    [
      t('costs.field.category'),
      ({ category }) => t(`vocabulary.category.${category}`),
    ],
    [t('costs.field.payee'), ({ payee }) => payee],
    [t('costs.field.payer'), ({ payer }) => formatPerson(payer)],
    [t('costs.field.patient'), ({ patient }) => formatPerson(patient)],
    [
      t('costs.field.coverage'),
      ({ coverage }) => (coverage ? t(`vocabulary.coverage.${coverage}`) : ''),
    ],
    [
      t('costs.subsidyEligible'),
      ({ subsidyEligible }) =>
        subsidyEligible ? t('paperwork.file.eligibleMark') : '',
    ],
    [t('costs.field.cycle'), ({ cycleId }) => cycleTitles.get(cycleId) ?? ''],
    [t('common.note'), ({ note }) => note],
  ];
  return createCsvFile(`koyori-costs-${formatFileSuffix(period)}`, [
    columns.map(([header]) => header),
    ...expenses.map(expense =>
      columns.map(([, formatCell]) => formatCell(expense)),
    ),
  ]);
};
