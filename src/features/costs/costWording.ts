import type { CostPeriod } from '../../domain/costs/period';
import { getDebtor, getOtherPerson } from '../../domain/costs/settlement';
import { PEOPLE, type Person } from '../../domain/records/fields';
import { CLINIC_CATEGORIES, type Coverage } from '../../domain/records/money';
import { joinParagraphs } from '../../shared/text/joinParagraphs';
import type { Option } from '../../shared/ui/option';
import type { Formatter } from '../localisation/formatter';
import type { CostReport, ListedExpense } from './costReport';

export const formatPeriodTitle = (
  { t, formatCycleTitle, formatDate, formatDateRange }: Formatter,
  period: CostPeriod,
): string => {
  switch (period.kind) {
    case 'cycle':
      return formatCycleTitle(period.cycle);
    case 'month':
      return formatDate(period.range.from, 'monthYear');
    case 'year':
      return formatDate(period.range.from, 'year');
    case 'fiscalYear':
      return t('costs.period.fiscalYear', {
        year: period.range.from.slice(0, 4),
      });
    case 'range':
      return formatDateRange(period.range);
  }
};

export const formatCoverage = (
  { t }: Formatter,
  coverage: Coverage | null,
): string =>
  coverage === null
    ? t('costs.noCoverage')
    : t(`vocabulary.coverage.${coverage}`);

export const listPersonOptions = ({
  formatPerson,
}: Formatter): Option<Person>[] =>
  PEOPLE.map(value => ({ value, label: formatPerson(value) }));

/** The first line of the note, else the visit type of a clinic bill, else the payee; '' if none is set. */
export const formatExpenseTitle = (
  { t }: Formatter,
  { note, category, visitType, payee }: ListedExpense,
): string => {
  const [firstNoteLine] = note.split('\n');
  if (firstNoteLine) return firstNoteLine;
  return visitType !== null &&
    visitType !== 'other' &&
    CLINIC_CATEGORIES.includes(category)
    ? t(`vocabulary.visitType.${visitType}`)
    : payee;
};

/** "Partner → Me" */
export const formatTransfer = (
  { formatPerson }: Formatter,
  payer: Person,
): string => `${formatPerson(payer)} → ${formatPerson(getOtherPerson(payer))}`;

/** "Partner owes ¥20,000" or "I paid ¥20,000 over half". */
export const formatBalance = (
  { t, formatMoney, formatPerson }: Formatter,
  balance: number,
  phrasing: 'owes' | 'overpaid',
): string => {
  if (balance === 0) return t('costs.settlement.even');
  const debtor = getDebtor(balance);
  const name = formatPerson(
    phrasing === 'owes' ? debtor : getOtherPerson(debtor),
  );
  // The default name "Me" cannot be the subject of an English sentence.
  const subject = name === t('vocabulary.person.me') ? 'self' : 'named';
  return t(`costs.settlement.${phrasing}.${subject}`, {
    name,
    amount: formatMoney(Math.abs(balance)),
  });
};

/** "Total: ¥30,000" */
export const formatAmountLine = (
  { t, formatMoney }: Formatter,
  label: string,
  amount: number,
): string => t('common.labelledValue', { label, value: formatMoney(amount) });

export const buildTotalsText = (
  formatter: Formatter,
  { period, totals, received, settlement }: CostReport,
): string => {
  const { t, formatMoney, formatPerson } = formatter;
  const { outstanding } = settlement;
  const formatLine = (label: string, amount: number): string =>
    formatAmountLine(formatter, label, amount);
  return joinParagraphs([
    [
      t('costs.share.title', { period: formatPeriodTitle(formatter, period) }),
      formatLine(t('costs.total'), totals.total),
      formatLine(t('costs.subsidyEligible'), totals.eligible),
      received > 0 && formatLine(t('costs.received'), received),
      received > 0 && formatLine(t('costs.net'), totals.total - received),
    ],
    totals.byCategory.map(({ key, amount }) =>
      formatLine(t(`vocabulary.category.${key}`), amount),
    ),
    PEOPLE.map(person =>
      formatLine(
        t('costs.share.paidBy', { name: formatPerson(person) }),
        totals.paid[person],
      ),
    ),
    [
      t('costs.share.allTime'),
      outstanding === 0
        ? t('costs.settlement.even')
        : t('costs.share.evenUp', {
            amount: formatMoney(Math.abs(outstanding)),
            transfer: formatTransfer(formatter, getDebtor(outstanding)),
          }),
    ],
  ]);
};
