import type { ReactNode } from 'react';
import { usePhoneState } from '../phoneState';

export const SharedMessages = (): ReactNode => (
  <section aria-label="Shared">
    <h3>Shared</h3>
    <ul>
      {usePhoneState(state => state.sharedMessages).map(
        ({ target, text }, index) => (
          <li key={index}>
            <strong>{target}</strong>
            <div>{text}</div>
          </li>
        ),
      )}
    </ul>
  </section>
);
