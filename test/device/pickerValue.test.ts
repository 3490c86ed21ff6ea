import { expect, test } from '@jest/globals';
import {
  formatPickerValue,
  getPickerOptions,
} from '../../src/device/dateTimeInput/pickerValue';
import { setTimeZone } from '../support/timeZone';

const confirmUnchanged = props =>
  formatPickerValue(props.mode, getPickerOptions(props).value);

test.each([
  ['Asia/Tokyo', 'date', '2027-01-01'],
  ['Pacific/Kiritimati', 'date', '2027-12-31'],
  ['America/Santiago', 'date', '2027-09-05'],
  ['America/New_York', 'time', '02:30'],
  ['Asia/Tokyo', 'time', '00:00'],
])('in %s, the %s %s survives a round trip', (timeZone, mode, value) => {
  setTimeZone(timeZone);
  expect(confirmUnchanged({ mode, value })).toBe(value);
});

test('an unset field opens at initialValue', () => {
  expect(
    confirmUnchanged({ mode: 'time', value: null, initialValue: '09:00' }),
  ).toBe('09:00');
});
