import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { findCycleError } from '../../src/domain/cycles/cycleValidation';
import {
  applyBackup,
  ignoreNotificationIds,
  openBackup,
  readRecords,
  saveBackup,
} from '../support/backup';
import { setTimeZone } from '../support/timeZone';
import { createVisitTestApp } from '../visits/visitFormDriver';
import { runStep, stepArbitrary } from './userSteps';

const sequenceArbitrary = fc.array(stepArbitrary, {
  maxLength: 80,
  size: 'max',
});

const assertAfterAnySequence = assertState =>
  fc.assert(
    fc.asyncProperty(sequenceArbitrary, async steps => {
      setTimeZone('Asia/Tokyo');
      const app = await createVisitTestApp();
      for (const step of steps) await runStep(app, step);
      await assertState(await readRecords(app.repository), app);
    }),
    { numRuns: 15 },
  );

test('any sequence of actions leaves a log that backs up and restores', () =>
  assertAfterAnySequence(async (records, app) => {
    await applyBackup(app, await openBackup(await saveBackup(app)));
    expect(await readRecords(app.repository)).toEqual(
      ignoreNotificationIds(records),
    );
  }));

test('any sequence of actions leaves valid cycles that contain their visits', () =>
  assertAfterAnySequence(({ cycles, visits }) => {
    expect(
      cycles.flatMap(cycle => findCycleError(cycle, cycles, visits) ?? []),
    ).toEqual([]);
  }));

test("any sequence of actions leaves each expense on its visit's date and cycle", () =>
  assertAfterAnySequence(({ visits, expenses }) => {
    const linkedExpenses = expenses.filter(({ visitId }) => visitId !== null);
    expect(
      linkedExpenses.map(({ visitId }) =>
        visits.find(({ id }) => id === visitId),
      ),
    ).toMatchObject(
      linkedExpenses.map(({ date, cycleId }) => ({ date, cycleId })),
    );
  }));
