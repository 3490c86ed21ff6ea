import type { TimestampTrigger } from '@notifee/react-native';
import {
  AlarmType,
  RepeatFrequency,
} from '@notifee/react-native/dist/types/Trigger';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/dates/localDate';

/** All times are in epoch milliseconds. */
export type TriggerTimer = {
  /** Infinity when the trigger is listed but will never ring. */
  getFireTime: () => number;
  /** Moves a repeating trigger past `now`. */
  rearm: (now: number) => void;
};

export type AlarmSettings = {
  hasExactAlarms: boolean;
  getInexactDelayMs: () => number;
};

export const isRepeating = (trigger: TimestampTrigger): boolean =>
  trigger.repeatFrequency === RepeatFrequency.DAILY;

/** The local date and time of `instant`, encoded as if they were UTC. */
const toWallTime = (instant: number): number =>
  instant - new Date(instant).getTimezoneOffset() * MINUTE_MS;

/** None in a skipped hour and two in a repeated hour, which is the worst case for each. */
const listMatchingInstants = (wallTime: number): number[] => {
  const estimate = 2 * wallTime - toWallTime(wallTime);
  return [estimate - HOUR_MS, estimate, estimate + HOUR_MS].filter(
    instant => toWallTime(instant) === wallTime,
  );
};

/** iOS keeps calendar components with no zone. A daily repeat keeps only the hour, minute and second. */
export const createIosTimer = (
  trigger: TimestampTrigger,
  createdAt: number,
): TriggerTimer => {
  const wallTime = toWallTime(trigger.timestamp - (trigger.timestamp % 1000));
  let armedAt = createdAt;
  const listWallTimes = (): number[] => {
    if (!isRepeating(trigger)) return [wallTime];
    const dayIndex = Math.floor(toWallTime(armedAt) / DAY_MS);
    return [0, 1, 2].map(
      offset => (dayIndex + offset) * DAY_MS + (wallTime % DAY_MS),
    );
  };
  return {
    getFireTime: () =>
      listWallTimes()
        .flatMap(listMatchingInstants)
        .find(instant => instant > armedAt) ?? Infinity,
    rearm: now => {
      armedAt = now;
    },
  };
};

/** Android keeps an instant, and a daily repeat adds 24 hours to it. */
export const createAndroidTimer = (
  { timestamp, alarmManager }: TimestampTrigger,
  settings: AlarmSettings,
): TriggerTimer => {
  const isExact =
    typeof alarmManager === 'object' &&
    (alarmManager.type ?? AlarmType.SET_EXACT) >= AlarmType.SET_EXACT;
  const getDelayMs = (): number => {
    if (!isExact) return settings.getInexactDelayMs();
    return settings.hasExactAlarms ? 0 : Infinity;
  };
  let fireTime = timestamp + getDelayMs();
  return {
    getFireTime: () => fireTime,
    rearm: now => {
      const dayCount = Math.floor((now - timestamp) / DAY_MS) + 1;
      fireTime = timestamp + dayCount * DAY_MS + getDelayMs();
    },
  };
};
