export type NumberErrorCode =
  'required' | 'notNumber' | 'notInteger' | 'negative' | 'ambiguousSeparator';
export type NumberParseResult = { value: number } | { error: NumberErrorCode };

const GROUPED_NUMBER = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;
// `5.000` is 5 or 5000 depending on locale, and `0,250` is not valid grouping.
const AMBIGUOUS_NUMBER = /^([1-9]\d{0,2}(\.\d{3})+|\d*,\d{3,})$/;
const PLAIN_NUMBER = /^(\d+\.?|\d*[.,]\d+)$/;
const CURRENCY_AFFIX = /^(?:[¥\\$€£₩]|jpy)\s*|\s*(?:[円¥$€£₩]|yen|jpy)$/gi;
const TEN_THOUSANDS = /^(\d+(?:\.\d{1,4})?)万(\d,?\d{3})?$/;

/** Japanese keyboards produce `、`, `。` and `ー` from the comma, period and minus keys. */
const normalizeDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/、/g, ',')
    .replace(/。/g, '.')
    .replace(/[ー−–]/g, '-')
    .trim();

export const parseDecimal = (text: string): NumberParseResult => {
  const digits = normalizeDigits(text);
  if (digits === '') return { error: 'required' };
  if (/^-\s*[\d.]/.test(digits)) return { error: 'negative' };
  if (GROUPED_NUMBER.test(digits))
    return { value: Number(digits.replace(/[, ]/g, '')) };
  if (AMBIGUOUS_NUMBER.test(digits)) return { error: 'ambiguousSeparator' };
  if (PLAIN_NUMBER.test(digits))
    return { value: Number(digits.replace(',', '.')) };
  return { error: 'notNumber' };
};

export const parseInteger = (text: string): NumberParseResult => {
  // `30,00` is more likely a mistyped 30,000 than a decimal 30.
  if (/\d,0{1,2}$/.test(normalizeDigits(text)))
    return { error: 'ambiguousSeparator' };
  const result = parseDecimal(text);
  return 'value' in result && !Number.isInteger(result.value)
    ? { error: 'notInteger' }
    : result;
};

const removeAffix = (text: string, affix: string): string => {
  if (text.startsWith(affix)) return text.slice(affix.length);
  return text.endsWith(affix) ? text.slice(0, -affix.length) : text;
};

/** Accepts common currency affixes, the user's own `currency` symbol, and `万` (10,000). */
export const parseAmount = (text: string, currency = ''): NumberParseResult => {
  const digits = removeAffix(normalizeDigits(text), normalizeDigits(currency))
    .trim()
    .replace(CURRENCY_AFFIX, '');
  const match = TEN_THOUSANDS.exec(digits);
  if (!match) return parseInteger(digits);
  const [, tenThousands, remainder = '0'] = match;
  return {
    value:
      Math.round(Number(tenThousands) * 10_000) +
      Number(remainder.replace(',', '')),
  };
};
