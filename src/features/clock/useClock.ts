import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';
import {
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '../../shared/dates/localDate';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { MinuteTickerContext } from './minuteTicker';

/** Re-evaluates `select` each minute, and renders only when its result changes. */
export const useClockValue = <Value extends string | number | boolean>(
  select: (now: Date) => Value,
): Value => {
  const { clock } = useServices();
  const { subscribe } = useRequiredContext(
    MinuteTickerContext,
    'MinuteTickerContext',
  );
  return useSyncExternalStore(subscribe, () => select(clock.getNow()));
};

export const useToday = (): LocalDate => useClockValue(toLocalDate);

/** The start of the current minute. Renders each minute, so use it in leaf components. */
export const useCurrentMinute = (): Date => {
  const minuteIndex = useClockValue(now =>
    Math.floor(now.getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(minuteIndex * MINUTE_MS), [minuteIndex]);
};
