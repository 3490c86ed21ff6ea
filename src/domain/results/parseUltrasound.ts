import type {
  FollicleGroup,
  FollicleReading,
  LiningReading,
  OvarySide,
} from './reading';
import {
  hasNonMeasurementSuffix,
  parseSingleNumber,
  removeLabelSeparator,
  type ParsedPrefix,
} from './valueSyntax';

const MAX_MILLIMETRES = 40;
/** Exceeds any real scan, and bounds the work done for one label. */
const MAX_GROUP_COUNT = 60;

const MILLIMETRE_UNIT = /^ ?(?:mm|ミリ)/;
const COMMA_JOINED_SIZES = /^\d+(?:[.,]\d+)*/;
const SIZE = /^[1-9]\d?(?:\.\d\d?)?$/;
const COUNT_WITH_COUNTER = /^ ?[×x*✕が]? ?([1-9]\d?)[個つ]/;
const MULTIPLIER = /^ ?[×x*✕] ?([1-9])(?: ?(mm|ミリ))?/;
const LIST_SEPARATOR = /^ ?(?:[,、・と]|and)? ?/;

/** `10mm以下` states a bound, not a size. */
const BOUND_SUFFIX = /^ ?(?:未満|以下|以上)/;
/** `18,5` can be 18.5, or 18 and 5. */
const POSSIBLE_DECIMAL_COMMA = /^\d+,\d$/;
const UNCLEAR_LISTS = [
  // Centimetres, with the unit written once at the end
  /^[\d.,、 ]+(?:cm|センチ)/,
  // `3 (18, 16, 14)` or `18 (2)`: either number can be the count.
  /^\d+ ?[(:] ?\d/,
  // `R 3 L 2`: a lone small number is more likely a count than a size.
  /^[1-5](?![ .,、・×x*✕]{0,3}(?:\d|mm|ミリ))/,
];

const isFollicleSize = (digits: string): boolean =>
  SIZE.test(digits) && Number(digits) <= MAX_MILLIMETRES;

const hasUnclearSuffix = (text: string): boolean =>
  BOUND_SUFFIX.test(text) || hasNonMeasurementSuffix(text);

/** Parses the unit and count that follow `size`. A doubtful multiplier stays in `remainingText`. */
const parseFollicleCount = (
  size: number,
  text: string,
): ParsedPrefix<number> => {
  const countText = text.replace(MILLIMETRE_UNIT, '');
  const counted = COUNT_WITH_COUNTER.exec(countText);
  if (counted)
    return {
      value: Number(counted[1]),
      remainingText: countText.slice(counted[0].length),
    };

  const [matchedText = '', multiplier = '1', trailingUnit] =
    MULTIPLIER.exec(countText) ?? [];
  // `10×9` gives two diameters of one follicle, whereas `10×2` and `10mm×9` give counts.
  const isCount =
    Number(multiplier) <= size / 2 ||
    (MILLIMETRE_UNIT.test(text) && !trailingUnit);
  return isCount
    ? {
        value: Number(multiplier),
        remainingText: countText.slice(matchedText.length),
      }
    : { value: 1, remainingText: countText };
};

/** Parses `18`, `18,16` or `18mm×2`. */
const parseSizeListItem = (
  text: string,
): ParsedPrefix<FollicleGroup[]> | null => {
  const sizesText = COMMA_JOINED_SIZES.exec(text)?.[0] ?? '';
  const sizeTexts = sizesText.split(',');
  if (
    POSSIBLE_DECIMAL_COMMA.test(sizesText) ||
    !sizeTexts.every(isFollicleSize)
  )
    return null;

  const { value: lastCount, remainingText } = parseFollicleCount(
    Number(sizeTexts.at(-1)),
    text.slice(sizesText.length),
  );
  if (hasUnclearSuffix(remainingText)) return null;
  const groups = sizeTexts.map((sizeText, index) => ({
    size: Number(sizeText),
    count: index === sizeTexts.length - 1 ? lastCount : 1,
  }));
  return { value: groups, remainingText };
};

/** Parses the `text` after a side's name, up to the first item that is not clearly a size. */
export const parseFollicles = (
  side: OvarySide,
  text: string,
): FollicleReading | null => {
  const listText = removeLabelSeparator(text).replace(/^\(/, '');
  if (UNCLEAR_LISTS.some(pattern => pattern.test(listText))) return null;
  const groups: FollicleGroup[] = [];
  let item = parseSizeListItem(listText);
  while (item) {
    if (groups.length + item.value.length > MAX_GROUP_COUNT) return null;
    groups.push(...item.value);
    item = parseSizeListItem(item.remainingText.replace(LIST_SEPARATOR, ''));
  }
  return groups.length > 0 ? { kind: 'follicles', side, groups } : null;
};

/** Parses the `text` after the lining's name. */
export const parseLining = (text: string): LiningReading | null => {
  const number = parseSingleNumber(removeLabelSeparator(text));
  if (!number || number.value < 1 || number.value > MAX_MILLIMETRES)
    return null;
  return hasUnclearSuffix(number.remainingText.replace(MILLIMETRE_UNIT, ''))
    ? null
    : { kind: 'lining', value: number.value };
};
