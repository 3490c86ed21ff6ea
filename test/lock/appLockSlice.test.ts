import { expect, test } from '@jest/globals';
import {
  recordAuthentication,
  recordLifecycleChange,
} from '../../src/features/lock/appLockSlice';
import { createUiStore, resetUiState } from '../../src/features/store/store';

const authenticateAt = seconds => recordAuthentication(seconds * 1000);

const enterStateAt = (lifecycleState, seconds) =>
  recordLifecycleChange({ lifecycleState, timestamp: seconds * 1000 });

const isLockedAfter = (...actions) => {
  const store = createUiStore();
  actions.forEach(store.dispatch);
  return !store.getState().appLock.isAuthenticated;
};

test('the app is locked at launch', () => {
  expect(isLockedAfter(enterStateAt('active', 0))).toBe(true);
});

test.each([
  [59, false],
  [60, true],
  [-1, true],
])('returning after %d seconds locks the app: %s', (seconds, expected) => {
  expect(
    isLockedAfter(
      authenticateAt(0),
      enterStateAt('background', 100),
      enterStateAt('active', 100 + seconds),
    ),
  ).toBe(expected);
});

test('time in the foreground does not count', () => {
  expect(isLockedAfter(authenticateAt(0), enterStateAt('active', 600))).toBe(
    false,
  );
});

test('passing through the inactive state does not restart the timeout', () => {
  expect(
    isLockedAfter(
      authenticateAt(0),
      enterStateAt('background', 0),
      enterStateAt('inactive', 50),
      enterStateAt('active', 70),
    ),
  ).toBe(true);
});

test('a slow system prompt does not lock the app again', () => {
  expect(
    isLockedAfter(
      enterStateAt('inactive', 0),
      authenticateAt(90),
      enterStateAt('active', 91),
    ),
  ).toBe(false);
});

test('leaving straight from the system prompt starts the timeout', () => {
  expect(
    isLockedAfter(
      enterStateAt('background', 0),
      authenticateAt(5),
      enterStateAt('active', 65),
    ),
  ).toBe(true);
});

test('a reset of the UI state leaves the app unlocked', () => {
  expect(isLockedAfter(authenticateAt(0), resetUiState())).toBe(false);
});
