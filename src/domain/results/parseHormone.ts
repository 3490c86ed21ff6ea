import {
  HORMONE_UNITS,
  type Comparator,
  type Hormone,
  type HormoneReading,
  type HormoneUnit,
} from './reading';
import {
  hasNonMeasurementSuffix,
  parseSingleNumber,
  RANGE_CONTINUATION,
  removeLabelSeparator,
  type ParsedPrefix,
} from './valueSyntax';

const COMPARATORS: Record<string, Comparator> = {
  '<=': '≤',
  '>=': '≥',
  '<': '<',
  '>': '>',
  '≤': '≤',
  '≥': '≥',
  '≦': '≤',
  '≧': '≥',
  未満: '<',
  以下: '≤',
  以上: '≥',
};
const LEADING_COMPARATOR = /^([<>]=?|[≤≥≦≧]) ?/;
const TRAILING_COMPARATOR = /^ ?(未満|以下|以上)/;
/** Any concentration, so that an unsupported unit is not mistaken for a missing one. */
const CONCENTRATION_UNIT = /^ ?\(?([a-zµ]{1,4} ?\/ ?[dm]?l)\b\)?/;

/** `hCG 5000 trigger` is a dose, whereas `E2 2400 trigger tonight` is a result. */
const INJECTED_HORMONES: readonly Hormone[] = ['hCG', 'FSH'];
const INJECTION_SUFFIX =
  /^ ?(?:injection|shot|trigger|を?(?:自己)?(?:注射|筋注|投与))/;

const parseComparator = (
  pattern: RegExp,
  text: string,
): ParsedPrefix<Comparator | null> => {
  const [matchedText = '', symbol = ''] = pattern.exec(text) ?? [];
  return {
    value: COMPARATORS[symbol] ?? null,
    remainingText: text.slice(matchedText.length),
  };
};

/** Leaves an unsupported unit in `remainingText`. */
const parseUnit = (text: string): ParsedPrefix<HormoneUnit | null> => {
  const [matchedText = '', typedUnit = ''] =
    CONCENTRATION_UNIT.exec(text) ?? [];
  const spelling = typedUnit.replaceAll(' ', '').replace(/^uiu/, 'µiu');
  const unit = HORMONE_UNITS.find(name => name.toLowerCase() === spelling);
  return unit
    ? { value: unit, remainingText: text.slice(matchedText.length) }
    : { value: null, remainingText: text };
};

/** Parses the `text` after a hormone's name: `: <0.1 ng/mL`, `(pg/mL) 1,480` or `0.1未満`. */
export const parseHormone = (
  hormone: Hormone,
  text: string,
): HormoneReading | null => {
  const leadingUnit = parseUnit(text);
  const leadingComparator = parseComparator(
    LEADING_COMPARATOR,
    removeLabelSeparator(leadingUnit.remainingText),
  );
  const number = parseSingleNumber(leadingComparator.remainingText);
  if (!number) return null;

  const trailingUnit = parseUnit(number.remainingText);
  const isUnclear =
    trailingUnit.value === null
      ? CONCENTRATION_UNIT.test(number.remainingText) ||
        hasNonMeasurementSuffix(number.remainingText)
      : RANGE_CONTINUATION.test(trailingUnit.remainingText);
  const isDose =
    INJECTED_HORMONES.includes(hormone) &&
    INJECTION_SUFFIX.test(number.remainingText);
  if (isUnclear || isDose) return null;

  return {
    kind: 'hormone',
    hormone,
    comparator:
      leadingComparator.value ??
      parseComparator(TRAILING_COMPARATOR, trailingUnit.remainingText).value,
    value: number.value,
    unit: trailingUnit.value ?? leadingUnit.value,
  };
};
