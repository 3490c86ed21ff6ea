import { expect, test } from '@jest/globals';
import {
  createVisitDraft,
  readUnfinishedVisits,
  saveVisitDraft,
} from '../../src/features/visits/visitDrafts';
import { buildVisit } from '../support/records';
import { launchApp } from '../support/testApp';
import {
  BLANK_VALUES,
  buildCostLine,
  buildPrescriptionRow,
  createVisitTestApp,
  openForm,
  submitForm,
} from './visitFormDriver';

const storeDraft = async (app, edits, visitId = undefined) => {
  const { initialValues } = await openForm(app, { visitId });
  await app.runAction(
    saveVisitDraft,
    createVisitDraft(visitId, { ...initialValues, ...edits }, initialValues),
  );
};

test('a blank prescription row does not make a draft', () => {
  const values = { ...BLANK_VALUES, prescriptions: [buildPrescriptionRow()] };
  expect(createVisitDraft(undefined, values, BLANK_VALUES)).toBeNull();
});

test('invalid input survives a restart', async () => {
  const app = await createVisitTestApp();
  const costLines = [buildCostLine({ amount: '12x' })];
  await storeDraft(app, { costLines });
  const { draft } = await openForm(await launchApp(app.device));
  expect(draft.changedValues).toMatchObject({ costLines });
});

test('a draft restored on a later day keeps its date', async () => {
  const app = await createVisitTestApp();
  await storeDraft(app, { note: 'Unfinished' });
  app.device.now = new Date('2027-04-22T09:00');
  expect((await openForm(app)).draft.changedValues.date).toBe('2027-04-20');
});

test('the draft of a stored visit holds only the edited fields', async () => {
  const app = await createVisitTestApp({ visits: [buildVisit()] });
  await storeDraft(app, { note: 'Unfinished' }, 'visit');
  expect(
    (await openForm(app, { visitId: 'visit' })).draft.changedValues,
  ).toEqual({ note: 'Unfinished' });
});

test('saving a visit removes its own draft only', async () => {
  const app = await createVisitTestApp({ visits: [buildVisit()] });
  await storeDraft(app, { note: 'New' });
  await storeDraft(app, { note: 'Edited' }, 'visit');
  await submitForm(app, {});
  expect(await readUnfinishedVisits(app.repository)).toEqual([
    { visitId: 'visit', date: '2027-04-12' },
  ]);
});

test('a draft with an unknown shape is ignored', async () => {
  const app = await createVisitTestApp({
    drafts: [{ id: 'visit/new', value: { changedValues: { embryos: 3 } } }],
  });
  expect((await openForm(app)).draft).toBeNull();
});

test('the draft of a visit deleted with its cycle is not offered', async () => {
  const app = await createVisitTestApp({ visits: [buildVisit()] });
  await storeDraft(app, { date: '2027-04-13' }, 'visit');
  await app.repository.cycles.delete('cycle');
  expect(await readUnfinishedVisits(app.repository)).toEqual([]);
});
