import { z } from 'zod/v3';
import {
  amountSchema,
  longTextSchema,
  shortTextSchema,
} from '../../domain/records/fields';
import { parseAmount } from '../../shared/numbers/parseNumber';
import { createNumberInputSchema } from '../../shared/validation/schemas';

/** The form values for `Fields`, with the amount as typed. */
export type WithAmountText<Fields> = Omit<Fields, 'amount'> & {
  amount: string;
};

export type MoneyFormSchema<Fields> = z.ZodType<
  Fields,
  z.ZodTypeDef,
  WithAmountText<Fields>
>;

export const createAmountInputSchema = (
  currency: string,
): z.ZodType<number, z.ZodTypeDef, string> =>
  createNumberInputSchema(text => parseAmount(text, currency), amountSchema);

export const payeeInputSchema = z.string().trim().pipe(shortTextSchema);
export const noteInputSchema = z.string().trim().pipe(longTextSchema);
