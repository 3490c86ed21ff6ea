import type { ReactNode } from 'react';
import { usePhoneState } from '../phoneState';
import { previewNotifications } from '../standIns/notifications';

export const DeliveredReminders = (): ReactNode => (
  <section aria-label="Delivered">
    <h3>Delivered</h3>
    <ul>
      {usePhoneState(state => state.deliveredReminders).map(
        ({ id, title, body, actions }) => (
          <li key={id}>
            <button
              className="notification"
              onClick={() => previewNotifications.pressNotification(id)}
            >
              <strong>{title}</strong>
              {`\n${body}`}
            </button>
            {actions.map(action => (
              <button
                key={action.id}
                onClick={() =>
                  previewNotifications.pressNotification(id, action.id)
                }
              >
                {action.title}
              </button>
            ))}
          </li>
        ),
      )}
    </ul>
  </section>
);
