/** A calendar day in the device's time zone: `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time: `HH:mm`. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm`. All three formats sort correctly as strings. */
export type LocalDateTime = string;
/** Both bounds are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const padDigits = (value: number, digitCount = 2): string =>
  String(value).padStart(digitCount, '0');

export const toLocalDate = (instant: Date): LocalDate =>
  `${padDigits(instant.getFullYear(), 4)}-${padDigits(instant.getMonth() + 1)}-${padDigits(instant.getDate())}`;

export const toLocalTime = (instant: Date): LocalTime =>
  `${padDigits(instant.getHours())}:${padDigits(instant.getMinutes())}`;

export const toLocalDateTime = (instant: Date): LocalDateTime =>
  `${toLocalDate(instant)}T${toLocalTime(instant)}`;

/** At a daylight-saving change, a skipped time moves forward and a repeated time resolves to its first occurrence. */
export const toInstant = (date: LocalDate, time: LocalTime = '00:00'): Date =>
  new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  );

// Calendar arithmetic runs in UTC, where every day has 24 hours.
const formatUtcDate = (timestamp: number): LocalDate =>
  new Date(timestamp).toISOString().slice(0, 10);

export const shiftDate = (date: LocalDate, dayCount: number): LocalDate =>
  formatUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** Negative when `to` precedes `from`. */
export const countDaysBetween = (from: LocalDate, to: LocalDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const isDateInRange = (
  { from, to }: DateRange,
  date: LocalDate,
): boolean => from <= date && date <= to;

export const getLaterDate = (first: LocalDate, second: LocalDate): LocalDate =>
  first > second ? first : second;

export const listDates = ({ from, to }: DateRange): LocalDate[] =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    shiftDate(from, index),
  );

/** 0 is Sunday and 6 is Saturday. */
export const getWeekdayIndex = (date: LocalDate): number =>
  new Date(date).getUTCDay();

/** The calendar month that is `monthOffset` months after the one containing `date`. */
export const getCalendarMonthRange = (
  date: LocalDate,
  monthOffset = 0,
): DateRange => {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthOffset;
  return {
    from: formatUtcDate(Date.UTC(year, monthIndex, 1)),
    to: formatUtcDate(Date.UTC(year, monthIndex + 1, 0)),
  };
};
