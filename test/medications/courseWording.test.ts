import { expect, test } from '@jest/globals';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { formatCourseProgress } from '../../src/features/medications/courseWording';
import { buildMedication } from '../support/records';

const formatPatchProgress = (today, endDate = null) =>
  formatCourseProgress(
    createLanguageFormatter('en'),
    buildMedication({
      frequency: 'interval',
      intervalDays: 2,
      startDate: '2027-04-12',
      endDate,
    }),
    today,
  );

test('a day without a dose names the date of the next one', () => {
  expect(formatPatchProgress('2027-04-13')).toBe('Next on Wed, 14 Apr');
});

test('a day with a dose shows the day of the course', () => {
  expect(formatPatchProgress('2027-04-14')).toBe('Day 3 · no end date');
});

test('a course with no dose left shows its end date', () => {
  expect(formatPatchProgress('2027-04-15', '2027-04-15')).toBe(
    'Day 4 of 4 · until 15 Apr',
  );
});
