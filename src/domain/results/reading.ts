export const HORMONES = [
  'E2',
  'LH',
  'FSH',
  'P4',
  'hCG',
  'AMH',
  'PRL',
  'TSH',
] as const;
export const HORMONE_UNITS = [
  'pg/mL',
  'pmol/L',
  'ng/mL',
  'nmol/L',
  'mIU/mL',
  'IU/L',
  'µIU/mL',
  'mIU/L',
] as const;
export const OVARY_SIDES = ['right', 'left', 'unspecified'] as const;

export type Hormone = (typeof HORMONES)[number];
export type HormoneUnit = (typeof HORMONE_UNITS)[number];
export type OvarySide = (typeof OVARY_SIDES)[number];
export type Comparator = '<' | '≤' | '>' | '≥';

export type HormoneReading = {
  kind: 'hormone';
  hormone: Hormone;
  /** Set when `value` is a detection limit, as in `<0.1`. */
  comparator: Comparator | null;
  value: number;
  /** Null when the text names no unit. */
  unit: HormoneUnit | null;
};

/** `count` follicles of `size` millimetres. */
export type FollicleGroup = { size: number; count: number };

export type FollicleReading = {
  kind: 'follicles';
  side: OvarySide;
  groups: FollicleGroup[];
};

/** `value` is in millimetres. */
export type LiningReading = { kind: 'lining'; value: number };

export type Reading = HormoneReading | FollicleReading | LiningReading;
