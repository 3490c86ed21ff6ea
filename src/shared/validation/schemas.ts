import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';
import type { NumberParseResult } from '../numbers/parseNumber';

// Issue messages are `code` or `code:min:max`; useValidationMessage translates them.

export const localDateSchema = z
  .string()
  .date('invalidDate')
  .regex(/^(19|20)/, 'invalidDate');
export const localTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalidTime');
export const localDateTimeSchema = z
  .string()
  .refine(
    value =>
      value[10] === 'T' &&
      localDateSchema.safeParse(value.slice(0, 10)).success &&
      localTimeSchema.safeParse(value.slice(11)).success,
    'invalidDate',
  );
/** An ISO 8601 instant in UTC, as returned by `Date.toISOString`. */
export const instantSchema = z.string().datetime();

/** `maxLength` counts grapheme clusters, not UTF-16 code units. */
export const createTextSchema = (maxLength: number): z.ZodType<string> =>
  z
    .string()
    .refine(
      text => text.length <= maxLength || countGraphemes(text) <= maxLength,
      `tooLong:0:${maxLength}`,
    );

export const createRequiredTextSchema = (
  maxLength: number,
): z.ZodType<string> =>
  createTextSchema(maxLength).refine(
    // NUL is removed when text is stored, so it counts as blank.
    text => text.replaceAll('\0', '').trim() !== '',
    'required',
  );

export const createNumberSchema = (min: number, max: number): z.ZodNumber => {
  const message = `outOfRange:${min}:${max}`;
  return z.number().min(min, message).max(max, message);
};

type NumberParser = (text: string) => NumberParseResult;

/** Parses a form field's text, then applies the record's own `valueSchema`. */
export const createNumberInputSchema = (
  parseNumber: NumberParser,
  valueSchema: z.ZodType<number>,
): z.ZodType<number, z.ZodTypeDef, string> =>
  z
    .string()
    .transform((text, context) => {
      const result = parseNumber(text);
      if ('value' in result) return result.value;
      context.addIssue({ code: 'custom', message: result.error });
      return z.NEVER;
    })
    .pipe(valueSchema);

/** Like createNumberInputSchema, but blank text parses to null. */
export const createOptionalNumberInputSchema = (
  parseNumber: NumberParser,
  valueSchema: z.ZodType<number>,
): z.ZodType<number | null, z.ZodTypeDef, string> =>
  z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(createNumberInputSchema(parseNumber, valueSchema).nullable());

/** The message of the first issue, or undefined when `value` is valid. */
export const findValidationError = (
  schema: z.ZodTypeAny,
  value: unknown,
): string | undefined => schema.safeParse(value).error?.issues[0]?.message;
