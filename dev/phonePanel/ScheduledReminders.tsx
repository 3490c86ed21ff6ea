import type { ReactNode } from 'react';
import { joinParts } from '../../src/features/localisation/formatter';
import { toLocalDateTime } from '../../src/shared/dates/localDate';
import { usePhoneState } from '../phoneState';
import { setClockOffset } from '../standIns/notifications';

export const ScheduledReminders = (): ReactNode => (
  <section aria-label="Scheduled reminders">
    <h3>Scheduled reminders</h3>
    <ul>
      {usePhoneState(state => state.scheduledReminders).map(
        ({ id, title, body, fireAt, repeats, hasSound }) => (
          <li key={id}>
            <strong>{title} </strong>
            <div>{body} </div>
            <div>
              {joinParts(
                toLocalDateTime(new Date(fireAt)).replace('T', ' '),
                repeats ? 'repeats daily' : 'once',
                !hasSound && 'silent',
              )}{' '}
              <button onClick={() => setClockOffset(fireAt - Date.now())}>
                Fire
              </button>
            </div>
          </li>
        ),
      )}
    </ul>
  </section>
);
