import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LifecycleState } from '../../services/services';
import { MINUTE_MS } from '../../shared/dates/localDate';

const LOCK_TIMEOUT_MS = MINUTE_MS;

/** Tracked whether or not the lock is enabled. */
type AppLockState = {
  isAuthenticated: boolean;
  isInBackground: boolean;
  /** When the app stopped being active, in epoch milliseconds. */
  inactiveSince: number | null;
};

const initialState: AppLockState = {
  isAuthenticated: false,
  isInBackground: false,
  inactiveSince: null,
};

type LifecycleChange = { lifecycleState: LifecycleState; timestamp: number };

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    resetAppLock: () => initialState,
    recordAuthentication: (
      state,
      { payload: timestamp }: PayloadAction<number>,
    ) => ({
      ...state,
      isAuthenticated: true,
      // The system prompt makes the app inactive, so the timeout restarts when it closes.
      inactiveSince: state.inactiveSince === null ? null : timestamp,
    }),
    recordLifecycleChange: (
      { isAuthenticated, inactiveSince },
      {
        payload: { lifecycleState, timestamp },
      }: PayloadAction<LifecycleChange>,
    ) => {
      const startTimestamp = inactiveSince ?? timestamp;
      const elapsedMs = timestamp - startTimestamp;
      // A negative duration means that the clock was set back.
      const hasTimedOut = elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
      return {
        isAuthenticated: isAuthenticated && !hasTimedOut,
        isInBackground: lifecycleState === 'background',
        inactiveSince: lifecycleState === 'active' ? null : startTimestamp,
      };
    },
  },
});

export const { recordAuthentication, recordLifecycleChange, resetAppLock } =
  appLockSlice.actions;
