import { expect, test } from '@jest/globals';
import { buildEmbryoEntry, buildVisit } from '../support/records';
import {
  buildEmbryoRow,
  createVisitTestApp,
  submitForm,
} from './visitFormDriver';

const createAppWithRetrieval = () =>
  createVisitTestApp({
    visits: [
      buildVisit({
        id: 'retrieval',
        cycleId: 'march',
        date: '2027-03-25',
        visitType: 'retrieval',
      }),
    ],
    embryoEntries: [buildEmbryoEntry({ visitId: 'retrieval' })],
  });
const buildPickedRow = sourceEntryId =>
  buildEmbryoRow({
    id: 'picked',
    status: 'transferred',
    fromStorage: true,
    sourceEntryId,
  });

test('a report is appended to the preceding retrieval', async () => {
  const app = await createAppWithRetrieval();
  await submitForm(app, {
    embryos: [buildEmbryoRow({ count: '3' })],
    isEmbryoReport: true,
  });
  expect(
    await app.repository.embryoEntries.list({
      where: { visitId: 'retrieval' },
      orderBy: ['sortIndex'],
    }),
  ).toMatchObject([{ id: 'embryo' }, { id: 'row', count: 3 }]);
});

test('a transfer entered beside a report stays on its own visit', async () => {
  const app = await createAppWithRetrieval();
  await submitForm(app, {
    id: 'visit',
    embryos: [buildEmbryoRow(), buildPickedRow('embryo')],
    isEmbryoReport: true,
  });
  expect(await app.repository.embryoEntries.get('picked')).toMatchObject({
    visitId: 'visit',
  });
});

test('editing a retrieval keeps the source of a later transfer', async () => {
  const app = await createAppWithRetrieval();
  await submitForm(app, { embryos: [buildPickedRow('embryo')] });
  await submitForm(app, { note: 'Edited' }, { visitId: 'retrieval' });
  expect(await app.repository.embryoEntries.get('picked')).toMatchObject({
    sourceEntryId: 'embryo',
  });
});

test('a row whose source is removed in the same save is saved without one', async () => {
  const app = await createVisitTestApp({
    visits: [buildVisit()],
    embryoEntries: [buildEmbryoEntry()],
  });
  const embryos = [
    buildEmbryoRow({
      status: 'transferred',
      fromStorage: true,
      sourceEntryId: 'embryo',
    }),
  ];
  await submitForm(app, { embryos }, { visitId: 'visit' });
  expect(await app.repository.embryoEntries.list()).toMatchObject([
    { sourceEntryId: null },
  ]);
});

test('a row whose source was deleted is saved without one', async () => {
  const app = await createAppWithRetrieval();
  await submitForm(app, { embryos: [buildPickedRow('deleted')] });
  expect(await app.repository.embryoEntries.get('picked')).toMatchObject({
    sourceEntryId: null,
    fromStorage: true,
  });
});
