import { createContext } from 'react';
import type { Services } from '../../services/services';
import { MINUTE_MS } from '../../shared/dates/localDate';

export type MinuteTicker = { subscribe: (listener: () => void) => () => void };

export const MinuteTickerContext = createContext<MinuteTicker | null>(null);

/** Notifies at each minute boundary and lifecycle change. One timer serves all listeners, so React renders once. */
export const createMinuteTicker = ({
  clock,
  lifecycle,
}: Services): MinuteTicker => {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleTick = (): void => {
    clearTimeout(timer);
    if (listeners.size > 0)
      timer = setTimeout(
        emitTick,
        MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS),
      );
  };

  const emitTick = (): void => {
    scheduleTick();
    listeners.forEach(listener => listener());
  };

  lifecycle.subscribe(emitTick);

  return {
    subscribe: listener => {
      listeners.add(listener);
      if (listeners.size === 1) scheduleTick();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },
  };
};
