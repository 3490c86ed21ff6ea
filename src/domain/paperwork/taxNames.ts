import { group } from 'd3-array';
import {
  createRequiredTextSchema,
  findValidationError,
} from '../../shared/validation/schemas';
import { PEOPLE, type Person } from '../records/fields';
import type { Expense, ExpenseCategory } from '../records/money';

export type LegalNames = Record<Person, string>;

/** A name that the tax file needs, with its stored `text`. */
export type TaxName =
  | { kind: 'person'; text: string; person: Person }
  | {
      kind: 'missingPayee';
      text: string;
      category: ExpenseCategory;
      expenseIds: string[];
    }
  | { kind: 'longPayee'; text: string; expenseIds: string[] };

export const MAX_LEGAL_NAME_LENGTH = 10;
export const MAX_PAYEE_LENGTH = 20;

const legalNameSchema = createRequiredTextSchema(MAX_LEGAL_NAME_LENGTH);
const payeeSchema = createRequiredTextSchema(MAX_PAYEE_LENGTH);

/** A validation code when the workbook would reject the name, otherwise undefined. */
export const getTaxNameError = ({
  kind,
  text,
}: Pick<TaxName, 'kind' | 'text'>): string | undefined =>
  findValidationError(
    kind === 'person' ? legalNameSchema : payeeSchema,
    text.trim(),
  );

export const isInvalidTaxName = (name: TaxName): boolean =>
  getTaxNameError(name) !== undefined;

const listIds = (expenses: readonly Expense[]): string[] =>
  expenses.map(({ id }) => id);

/** The name of each person treated in `expenses`, then each payee that is missing or too long. */
export const listTaxNames = (
  expenses: readonly Expense[],
  legalNames: LegalNames,
): TaxName[] => {
  const people = PEOPLE.filter(person =>
    expenses.some(({ patient }) => patient === person),
  ).map((person): TaxName => ({
    kind: 'person',
    text: legalNames[person],
    person,
  }));
  const expensesByPayee = group(expenses, ({ payee }) => payee);
  const missingPayees = Array.from(
    group(expensesByPayee.get('') ?? [], ({ category }) => category),
    ([category, rows]): TaxName => ({
      kind: 'missingPayee',
      text: '',
      category,
      expenseIds: listIds(rows),
    }),
  );
  const longPayees = Array.from(expensesByPayee, ([text, rows]): TaxName => ({
    kind: 'longPayee',
    text,
    expenseIds: listIds(rows),
  })).filter(name => name.text !== '' && isInvalidTaxName(name));
  return [...people, ...missingPayees, ...longPayees];
};
