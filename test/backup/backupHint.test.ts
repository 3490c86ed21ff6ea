import { expect, test } from '@jest/globals';
import { getBackupHintRange } from '../../src/domain/backup/backupHint';

const getRangeOnFirstOfMay = preferences =>
  getBackupHintRange(
    { lastBackupAt: null, backupHintDismissedAt: null, ...preferences },
    '2027-05-01',
  );

test('without a backup, any record that is 30 days old counts', () => {
  expect(getRangeOnFirstOfMay({})).toEqual({ to: '2027-04-01' });
});

test('records up to the last backup do not count', () => {
  expect(
    getRangeOnFirstOfMay({ lastBackupAt: '2027-02-10T03:00:00.000Z' }),
  ).toEqual({ from: '2027-02-11', to: '2027-04-01' });
});

test.each(['lastBackupAt', 'backupHintDismissedAt'])(
  'there is no hint 29 days after %s',
  key => {
    expect(
      getRangeOnFirstOfMay({ [key]: '2027-04-02T03:00:00.000Z' }),
    ).toBeNull();
  },
);

test('a dismissal expires after 30 days', () => {
  expect(
    getRangeOnFirstOfMay({ backupHintDismissedAt: '2027-04-01T03:00:00.000Z' }),
  ).toEqual({ to: '2027-04-01' });
});
