// These patterns match text that parseResults has normalized: lowercase, half-width, single spaces.
import { parseDecimal } from '../../shared/numbers/parseNumber';

const LABEL_SEPARATOR = /^\)?(?: - | ?(?:値|level)? ?(?:[:=はが]|is |was )? ?)/;

/** Removes what joins a label to its value, such as `: ` or `は`. */
export const removeLabelSeparator = (text: string): string =>
  text.replace(LABEL_SEPARATOR, '');

/** Follows the first value of a range or trend, as in `9mm-10mm` or `300 pg/mL → 800`. */
export const RANGE_CONTINUATION = /^ ?(?:[-–—−ー~〜→⇒]|->|to) ?\d/;

const NON_MEASUREMENT_SUFFIXES = [
  RANGE_CONTINUATION,
  // An unknown unit, an exponent or more digits: 1.2k, 1e3, 10², 2.5.1
  /^(?:[a-zµ\d%^²³]|[.:']\d)/,
  // A date or an expression: 5/12, 2×10, 8 or 9
  /^ ?(?:[/>×x*✕+±]|or) ?\d/,
  // An open range or a percentage
  /^ ?(?:[~〜%]|から)/,
  // A date, time or duration
  /^ ?(?:[年月日時週]|(?:am|pm|hours?|days?|weeks?|dpo|dpt)\b)/,
  /^ (?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?)\b/,
  /^ (?:aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\b/,
  // A dose: several hormones are also given as medication.
  /^ ?(?:単位|錠|枚|本(?!日))/,
  /^ (?:m?iu|units?|[mµunp]g|mcg|[np]mol|ml|tablets?|patch(?:es)?)\b/,
  // A count, a price or another scale
  /^ ?(?:[個つコ回円万千台]|センチ|(?:follicles?|eggs?|small|large|times|yen|cm)\b)/,
];

/** True when `followingText` shows that the number before it is not a plain measurement. */
export const hasNonMeasurementSuffix = (followingText: string): boolean =>
  NON_MEASUREMENT_SUFFIXES.some(pattern => pattern.test(followingText));

const LEADING_NUMBER = /^\.?\d+(?:[.,、。]\d+)*/;
const MAX_NUMBER_LENGTH = 8;
/** `18,16` can be two values or 18.16, whereas `1,480`, `2,1` and `0,65` are each one number. */
const POSSIBLE_PAIR = /^[1-9]\d*[,、]\d\d$/;
const SECOND_NUMBER = /^ ?[,、・]? ?\d/;

export type ParsedPrefix<Value> = { value: Value; remainingText: string };

/** Parses the number that starts `text`. Returns null if a second one follows, as in `1 480`. */
export const parseSingleNumber = (
  text: string,
): ParsedPrefix<number> | null => {
  const digits = LEADING_NUMBER.exec(text)?.[0];
  if (!digits || digits.length > MAX_NUMBER_LENGTH) return null;
  const remainingText = text.slice(digits.length);
  if (POSSIBLE_PAIR.test(digits) || SECOND_NUMBER.test(remainingText))
    return null;
  const result = parseDecimal(digits);
  return 'value' in result ? { value: result.value, remainingText } : null;
};
