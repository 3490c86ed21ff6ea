import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type {
  DateTimeInputProps,
  ViewPlatform,
} from '../../src/shared/ui/viewPlatform';
import { usePhoneState } from '../phoneState';
import { previewScreenReader } from './screenReader';

const DATE_BOUNDS = { min: '1900-01-01', max: '2099-12-31' };

const DateTimeInput = ({
  mode,
  label,
  value,
  onChange,
  children,
}: DateTimeInputProps): ReactNode => (
  <View>
    {children}
    <input
      className="date-time-input"
      type={mode}
      aria-label={label}
      {...(mode === 'date' && DATE_BOUNDS)}
      value={value ?? ''}
      onChange={({ target }) => {
        // A phone's picker never reports an empty or partial value.
        if (target.value !== '' && target.validity.valid)
          onChange(target.value);
      }}
    />
  </View>
);

export const previewViewPlatform: ViewPlatform = {
  DateTimeInput,
  SheetTextInput: TextInput,
  screenReader: previewScreenReader,
  useTextScale: () => usePhoneState(({ largeText }) => (largeText ? 2 : 1)),
};
