import { toLocalTime } from '../../shared/dates/localDate';

/** Hermes' Date can keep the previous zone until the app restarts, whereas Intl asks the system. */
export const isDateTimeZoneStale = (
  now: Date,
  systemTimeZone: string,
): boolean =>
  toLocalTime(now) !==
  now.toLocaleTimeString('en-GB', {
    timeZone: systemTimeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

/** "America/New_York" becomes "New York". */
export const formatTimeZone = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
