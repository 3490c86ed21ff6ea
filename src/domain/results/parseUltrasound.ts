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
const MILLIMETRE_UNIT = /^ ?(?:mm|ミリ)/;
/** `10mm以下` and `9mm-10mm` state bounds, not sizes. */
const BOUND_SUFFIX = /^ ?(?:未満|以下|以上|[-–~〜→] ?\d)/;
const LIST_IN_CENTIMETRES = /^[\d.,、 ]+(?:cm|センチ)/;
/** Captures comma-joined sizes, their unit, and a count written as `×2` or `2個`. */
const SIZE_LIST_ITEM =
  /^(\d+(?:[.,]\d+)*)(?:( ?(?:mm|ミリ))(?:[ が]?(\d\d?)[個つ])?)?(?: ?[×x*✕] ?(\d\d?)個?)?/;
const LIST_SEPARATOR = /^ ?(?:[,、・と]|and)? ?/;
const SIZE = /^[1-9]\d?(?:\.\d\d?)?$/;
/** `18,5` can be 18.5, or 18 and 5. */
const POSSIBLE_DECIMAL_COMMA = /^\d+,\d$/;

const isFollicleSize = (digits: string): boolean =>
  SIZE.test(digits) && Number(digits) <= MAX_MILLIMETRES;

const hasUnclearSuffix = (text: string): boolean =>
  BOUND_SUFFIX.test(text) || hasNonMeasurementSuffix(text);

/** `18×16` gives two diameters of one follicle. Diameters are similar, so a much smaller number is a count. */
const isPlausibleCount = (count: number, size: number): boolean =>
  count < 10 && count <= size / 2;

const parseSizeListItem = (
  text: string,
): ParsedPrefix<FollicleGroup[]> | null => {
  const match = SIZE_LIST_ITEM.exec(text);
  if (!match) return null;
  const [matchedText, sizesText = '', unit, wordCount, multiplier] = match;
  const remainingText = text.slice(matchedText.length);
  const sizeTexts = sizesText.split(',');
  if (
    POSSIBLE_DECIMAL_COMMA.test(sizesText) ||
    !sizeTexts.every(isFollicleSize) ||
    MILLIMETRE_UNIT.test(remainingText) ||
    hasUnclearSuffix(remainingText)
  )
    return null;

  const lastCount = Number(multiplier ?? wordCount ?? 1);
  if (lastCount === 0) return null;
  if (
    multiplier &&
    !unit &&
    !isPlausibleCount(lastCount, Number(sizeTexts.at(-1)))
  )
    return null;
  const groups = sizeTexts.map((sizeText, index) => ({
    size: Number(sizeText),
    count: index === sizeTexts.length - 1 ? lastCount : 1,
  }));
  return { value: groups, remainingText };
};

/** Exceeds any real scan, and bounds the work done for one label. */
const MAX_GROUP_COUNT = 60;

/** Parses the `text` after a side's name, up to the first item that is not clearly a size. */
export const parseFollicles = (
  side: OvarySide,
  text: string,
): FollicleReading | null => {
  const listText = removeLabelSeparator(text);
  if (LIST_IN_CENTIMETRES.test(listText)) return null;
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
