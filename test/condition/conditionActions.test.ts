import { expect, test } from '@jest/globals';
import {
  removeCustomSymptom,
  saveConditionLog,
  saveMood,
  toggleLoggedSymptom,
} from '../../src/features/condition/conditionActions';
import { readPreferences } from '../../src/features/settings/preferences';
import { buildConditionLog } from '../support/records';
import { createTestApp } from '../support/testApp';

const { date } = buildConditionLog();

const createAppWithLog = fields =>
  createTestApp({ records: { conditionLogs: [buildConditionLog(fields)] } });
const readLog = app => app.repository.conditionLogs.get(date);
const readCustomSymptoms = async app =>
  (await readPreferences(app.repository)).customSymptoms;

test('a mood tap keeps the temperature and note', async () => {
  const app = await createAppWithLog({ temperature: 36.5, note: 'Slept well' });
  await app.runAction(saveMood, { date, mood: 4 });
  expect(await readLog(app)).toMatchObject({
    mood: 4,
    temperature: 36.5,
    note: 'Slept well',
  });
});

test('a symptom alone saves, without a mood', async () => {
  const app = await createTestApp();
  await app.runAction(toggleLoggedSymptom, { date, symptom: 'tired' });
  expect(await readLog(app)).toMatchObject({ mood: null, symptoms: ['tired'] });
});

test('concurrent taps are all kept', async () => {
  const app = await createTestApp();
  await Promise.all([
    app.runAction(toggleLoggedSymptom, { date, symptom: 'tired' }),
    app.runAction(saveMood, { date, mood: 2 }),
    app.runAction(toggleLoggedSymptom, { date, symptom: 'headache' }),
  ]);
  expect(await readLog(app)).toMatchObject({
    mood: 2,
    symptoms: ['tired', 'headache'],
  });
});

test('deselecting the only symptom deletes the row', async () => {
  const app = await createAppWithLog({ symptoms: ['tired'] });
  await app.runAction(toggleLoggedSymptom, { date, symptom: 'tired' });
  expect(await readLog(app)).toBeNull();
});

test('a custom symptom joins the list once', async () => {
  const app = await createTestApp();
  await app.runAction(
    saveConditionLog,
    buildConditionLog({ symptoms: ['tired', 'Dizzy'] }),
  );
  await app.runAction(
    saveConditionLog,
    buildConditionLog({ date: '2027-04-13', symptoms: ['Dizzy'] }),
  );
  expect(await readCustomSymptoms(app)).toEqual(['Dizzy']);
});

test('removing a custom symptom leaves recorded days unchanged', async () => {
  const app = await createTestApp();
  await app.runAction(
    saveConditionLog,
    buildConditionLog({ symptoms: ['Dizzy'] }),
  );
  await app.runAction(removeCustomSymptom, 'Dizzy');
  expect(await readCustomSymptoms(app)).toEqual([]);
  expect(await readLog(app)).toMatchObject({ symptoms: ['Dizzy'] });
});

test('editing an old day does not restore a removed symptom to the list', async () => {
  const app = await createAppWithLog({ symptoms: ['Dizzy'] });
  await app.runAction(
    saveConditionLog,
    buildConditionLog({ symptoms: ['Dizzy'], mood: 3 }),
  );
  expect(await readCustomSymptoms(app)).toEqual([]);
});

test('a log that fails its schema is not stored', async () => {
  const app = await createTestApp();
  await expect(
    app.runAction(saveConditionLog, buildConditionLog({ temperature: 50 })),
  ).rejects.toThrow();
  expect(await readLog(app)).toBeNull();
});
