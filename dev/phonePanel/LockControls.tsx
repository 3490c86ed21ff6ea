import type { ReactNode } from 'react';
import type { AuthenticationResult } from '../../src/services/security/security';
import { MINUTE_MS } from '../../src/shared/dates/localDate';
import { getPhoneState, updatePhoneState } from '../phoneState';
import { getUnlockResult, setUnlockResult } from '../standIns/authenticator';
import { previewLifecycle } from '../standIns/lifecycle';

const simulateAbsence = (durationMs: number): void => {
  previewLifecycle.emitState('background');
  updatePhoneState({
    clockOffsetMs: getPhoneState().clockOffsetMs + durationMs,
  });
  previewLifecycle.emitState('active');
};

export const LockControls = (): ReactNode => (
  <section aria-label="Screen lock">
    <h3>Screen lock</h3>
    <label>
      Authentication
      <select
        defaultValue={getUnlockResult()}
        onChange={({ target }) =>
          setUnlockResult(target.value as AuthenticationResult)
        }
      >
        <option value="authenticated">Succeeds</option>
        <option value="failed">Fails</option>
        <option value="noPasscode">No passcode set</option>
      </select>
    </label>
    <button onClick={() => simulateAbsence(0)}>Leave briefly</button>
    <button onClick={() => simulateAbsence(MINUTE_MS)}>
      Leave for a minute
    </button>
  </section>
);
