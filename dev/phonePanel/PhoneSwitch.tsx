import type { ReactNode } from 'react';
import {
  updatePhoneState,
  usePhoneState,
  type PhoneSwitchName,
} from '../phoneState';
import { previewLifecycle } from '../standIns/lifecycle';

type PhoneSwitchProps = { name: PhoneSwitchName; label: string };

export const PhoneSwitch = ({ name, label }: PhoneSwitchProps): ReactNode => (
  <label>
    <input
      type="checkbox"
      checked={usePhoneState(state => state[name])}
      onChange={({ target }) => {
        updatePhoneState({ [name]: target.checked });
        // On a phone, the app returns to the foreground after a system setting changes.
        previewLifecycle.emitState('active');
      }}
    />
    {label}
  </label>
);
