import type { ReactNode } from 'react';
import { MINUTE_MS } from '../../src/shared/dates/localDate';
import { usePhoneState } from '../phoneState';
import { setClockOffset } from '../standIns/notifications';

export const PreviewStatus = (): ReactNode => {
  const offsetMinutes = usePhoneState(state =>
    Math.ceil(state.clockOffsetMs / MINUTE_MS),
  );
  const isAwaitingPermission = usePhoneState(
    state => state.settingsOpenCount > 0 && !state.allowNotifications,
  );
  return (
    <>
      {isAwaitingPermission && (
        <p>The app opened the system settings. Tick the first box above.</p>
      )}
      {offsetMinutes > 0 && (
        <p>
          The clock is {Math.floor(offsetMinutes / 60)} h {offsetMinutes % 60}{' '}
          min ahead.{' '}
          <button onClick={() => setClockOffset(0)}>Reset clock</button>
        </p>
      )}
    </>
  );
};
