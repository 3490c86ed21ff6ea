import type { ReactNode } from 'react';
import { usePhoneState } from '../phoneState';
import { PhoneSwitch } from './PhoneSwitch';

export const SpokenTexts = (): ReactNode => (
  <section aria-label="Spoken">
    <h3>Spoken</h3>
    <PhoneSwitch name="screenReaderEnabled" label="Screen reader" />
    <ul>
      {usePhoneState(state => state.spokenTexts).map((text, index) => (
        <li key={index}>{text}</li>
      ))}
    </ul>
  </section>
);
