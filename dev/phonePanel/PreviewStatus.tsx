import type { ReactNode } from 'react';
import { HOUR_MS, MINUTE_MS } from '../../src/shared/dates/localDate';
import { usePhoneState } from '../phoneState';
import { setClockOffset } from '../standIns/notifications';

export const PreviewStatus = (): ReactNode => {
  const offsetMs = usePhoneState(state => state.clockOffsetMs);
  const isAwaitingPermission = usePhoneState(
    state => state.settingsOpenCount > 0 && !state.allowNotifications,
  );
  return (
    <>
      {isAwaitingPermission && (
        <p>The app opened the system settings. Tick the first box above.</p>
      )}
      {offsetMs !== 0 && (
        <p>
          The clock is {Math.floor(offsetMs / HOUR_MS)} h{' '}
          {Math.floor((offsetMs % HOUR_MS) / MINUTE_MS)} min ahead.{' '}
          <button onClick={() => setClockOffset(0)}>Reset clock</button>
        </p>
      )}
    </>
  );
};
