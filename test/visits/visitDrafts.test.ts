import { describe, expect, test } from '@jest/globals';
import { deleteCycle } from '../../src/features/cycles/cycleActions';
import {
  createVisitDraft,
  readUnfinishedVisits,
  saveVisitDraft,
} from '../../src/features/visits/visitDrafts';
import { buildEmbryoEntry, buildExpense, buildVisit } from '../support/records';
import { launchApp } from '../support/testApp';
import {
  BLANK_VALUES,
  buildAppointment,
  buildCostLine,
  buildEmbryoRow,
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

test('deleting a cycle deletes the drafts of its visits', async () => {
  const app = await createVisitTestApp({ visits: [buildVisit()] });
  await storeDraft(app, { date: '2027-04-13' }, 'visit');
  await app.runAction(deleteCycle, { cycleId: 'cycle' });
  expect(await app.repository.drafts.list()).toEqual([]);
});

test('removing an appointment deletes its draft', async () => {
  const app = await createVisitTestApp({
    visits: [
      buildVisit(),
      buildVisit({ id: 'next', date: '2027-04-23', bookedAtVisitId: 'visit' }),
    ],
  });
  await storeDraft(app, { note: 'Ask about PGT' }, 'next');
  await submitForm(
    app,
    { appointment: buildAppointment({ date: null }) },
    { visitId: 'visit' },
  );
  expect(await app.repository.drafts.list()).toEqual([]);
});

describe('a draft restored after its rows changed on another screen', () => {
  const BILL = buildExpense({ visitId: 'visit' });
  const FARE_LINE = buildCostLine({ id: 'fare', amount: '640' });

  const submitDraft = async app => {
    const { draft } = await openForm(app, { visitId: 'visit' });
    await submitForm(app, draft.changedValues, { visitId: 'visit' });
  };

  const createAppWithCostDraft = async billEdits => {
    const app = await createVisitTestApp({
      visits: [buildVisit()],
      expenses: [BILL],
    });
    const billLine = buildCostLine({ amount: '5,000', ...billEdits });
    await storeDraft(app, { costLines: [billLine, FARE_LINE] }, 'visit');
    return app;
  };

  test('keeps an embryo report that was added to the retrieval', async () => {
    const app = await createVisitTestApp({
      visits: [buildVisit({ visitType: 'retrieval' })],
    });
    await storeDraft(app, { embryos: [buildEmbryoRow()] }, 'visit');
    await app.repository.embryoEntries.save(buildEmbryoEntry());
    await submitDraft(app);
    expect(await app.repository.embryoEntries.count()).toBe(2);
  });

  test('keeps both edits of one expense', async () => {
    const app = await createAppWithCostDraft({ payer: 'partner' });
    await app.repository.expenses.save({ ...BILL, amount: 6000 });
    await submitDraft(app);
    expect(await app.repository.expenses.get(BILL.id)).toMatchObject({
      amount: 6000,
      payer: 'partner',
    });
  });

  test('does not recreate a deleted expense', async () => {
    const app = await createAppWithCostDraft();
    await app.repository.expenses.delete(BILL.id);
    await submitDraft(app);
    expect(await app.repository.expenses.list()).toMatchObject([
      { id: 'fare' },
    ]);
  });

  test('still deletes the row that the draft removed', async () => {
    const app = await createVisitTestApp({
      visits: [buildVisit()],
      embryoEntries: [buildEmbryoEntry()],
    });
    await storeDraft(app, { embryos: [] }, 'visit');
    await app.repository.embryoEntries.save(buildEmbryoEntry({ id: 'report' }));
    await submitDraft(app);
    expect(await app.repository.embryoEntries.list()).toMatchObject([
      { id: 'report' },
    ]);
  });
});

test('a restored draft keeps its one blank bill above a fare', async () => {
  const app = await createVisitTestApp({ visits: [buildVisit()] });
  const { initialValues } = await openForm(app, { visitId: 'visit' });
  const costLines = [
    ...initialValues.costLines,
    buildCostLine({ amount: '640' }),
  ];
  await app.runAction(
    saveVisitDraft,
    createVisitDraft('visit', { ...initialValues, costLines }, initialValues),
  );
  const { draft } = await openForm(app, { visitId: 'visit' });
  expect(draft.changedValues).toEqual({ costLines });
});
