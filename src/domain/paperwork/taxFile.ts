// The format of the National Tax Agency's medical expense workbook (医療費集計フォーム, Ver.3.1).
import type { LocalDate } from '../../shared/dates/localDate';
import type { ExpenseCategory } from '../records/money';
import type { LegalNames } from './taxNames';
import type { TaxGroup, TaxSheet } from './taxSheet';

export type CsvRow = readonly (string | number)[];

export const MAX_TAX_ROW_COUNT = 995;

const HEADER_ROW = [
  '医療を受けた人',
  '病院・薬局などの名称',
  '診療・治療',
  '医薬品購入',
  '介護保険サービス',
  'その他の医療費',
  '支払った医療費の金額',
  '左のうち、補填される金額',
  '支払年月日',
];
const APPLICABLE_MARK = '該当する';
const MARK_COLUMNS = ['treatment', 'medicine', 'nursingCare', 'other'] as const;
const MARK_COLUMN_BY_CATEGORY: Record<
  ExpenseCategory,
  (typeof MARK_COLUMNS)[number]
> = {
  treatment: 'treatment',
  test: 'treatment',
  medication: 'medicine',
  transport: 'other',
  other: 'other',
};

/** The workbook accepts sums by person and payee, which serve when a row for each expense does not fit. */
export const selectTaxFileLayout = ({
  includedExpenses,
  groups,
}: TaxSheet): 'itemised' | 'grouped' | 'tooManyRows' => {
  if (includedExpenses.length <= MAX_TAX_ROW_COUNT) return 'itemised';
  return groups.length <= MAX_TAX_ROW_COUNT ? 'grouped' : 'tooManyRows';
};

const buildRow = (
  group: TaxGroup,
  legalNames: LegalNames,
  date: LocalDate = '',
): CsvRow => [
  legalNames[group.patient],
  group.payee,
  ...MARK_COLUMNS.map(column =>
    group.categories.some(
      category => MARK_COLUMN_BY_CATEGORY[category] === column,
    )
      ? APPLICABLE_MARK
      : '',
  ),
  group.amount,
  group.reimbursed > 0 ? group.reimbursed : '',
  date.replaceAll('-', '/'),
];

/** The header row, then the data rows. */
export const buildTaxFileRows = (
  sheet: TaxSheet,
  legalNames: LegalNames,
): CsvRow[] => [
  HEADER_ROW,
  ...(selectTaxFileLayout(sheet) === 'itemised'
    ? sheet.includedExpenses.map(expense =>
        buildRow(
          { ...expense, categories: [expense.category] },
          legalNames,
          expense.date,
        ),
      )
    : sheet.groups.map(group => buildRow(group, legalNames))),
];
