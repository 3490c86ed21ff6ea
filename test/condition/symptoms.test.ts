import { expect, test } from '@jest/globals';
import {
  listSymptomOptions,
  selectQuickSymptoms,
} from '../../src/domain/condition/symptoms';
import { buildConditionLog } from '../support/records';

const OPTIONS = listSymptomOptions(['Dizzy']);

test('without logs, the quick symptoms are the first standard ones', () => {
  expect(selectQuickSymptoms(OPTIONS, [])).toEqual([
    'bloating',
    'tired',
    'headache',
  ]);
});

test('the most frequent recent symptoms come first', () => {
  const logs = [['nausea', 'Dizzy'], ['Dizzy']].map(symptoms =>
    buildConditionLog({ symptoms }),
  );
  expect(selectQuickSymptoms(OPTIONS, logs)).toEqual([
    'Dizzy',
    'nausea',
    'bloating',
  ]);
});
