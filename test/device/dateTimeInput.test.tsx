import { describe, expect, jest, test } from '@jest/globals';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AndroidDateTimeInput } from '../../src/device/dateTimeInput/AndroidDateTimeInput';
import { IosDateTimeInput } from '../../src/device/dateTimeInput/IosDateTimeInput';
import { getI18n } from '../../src/features/localisation/i18n';
import { createUiStore } from '../../src/features/store/store';
import { ThemeNameContext } from '../../src/shared/theme/theme';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);
// The sheet's mock renders no animated backdrop.
jest.mock('react-native-reanimated', () => ({}));

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders a date field, presses it, and returns its onChange mock. */
const openPicker = (Input, { language = 'en', themeName = 'light' } = {}) => {
  const onChange = jest.fn();
  render(
    <Provider store={createUiStore()}>
      <I18nextProvider i18n={getI18n(language)}>
        <ThemeNameContext value={themeName}>
          <SafeAreaInsetsContext value={INSETS}>
            <Input
              mode="date"
              label="Date"
              value="2027-04-20"
              onChange={onChange}
            >
              <Text>Date</Text>
            </Input>
          </SafeAreaInsetsContext>
        </ThemeNameContext>
      </I18nextProvider>
    </Provider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return onChange;
};

describe('iOS', () => {
  const selectDate = date => {
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(`${date}T12:00`),
    );
  };

  test('Done reports the selected date', () => {
    const onChange = openPicker(IosDateTimeInput);
    selectDate('2027-05-01');
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([['2027-05-01']]);
  });

  test('Close keeps the previous date', () => {
    const onChange = openPicker(IosDateTimeInput);
    selectDate('2027-05-01');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onChange).not.toHaveBeenCalled();
  });

  test('the picker follows the app’s language and theme', () => {
    openPicker(IosDateTimeInput, { language: 'ja', themeName: 'dark' });
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      locale: 'ja-JP',
      themeVariant: 'dark',
    });
  });
});

test('the Android dialog reports the selected date', () => {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) =>
      onValueChange({}, new Date('2027-05-01T12:00')),
    );
  expect(openPicker(AndroidDateTimeInput).mock.calls).toEqual([['2027-05-01']]);
});
