import {
  buildCycle,
  buildEmbryoEntry,
  buildVisit,
} from '../test/support/records';
import { getField, selectTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { openNewVisit, saveVisit } from './support/visits';

const buildRecords = embryoEntries => ({
  cycles: [
    buildCycle({
      startDate: '2027-04-01',
      endDate: '2027-04-18',
      outcome: 'embryosFrozen',
    }),
    buildCycle({
      id: 'next',
      number: 2,
      startDate: '2027-04-19',
      treatmentType: 'FET',
    }),
  ],
  visits: [buildVisit({ date: '2027-04-13', visitType: 'retrieval' })],
  embryoEntries,
});

const getStorageRows = app =>
  app.getByRole('group', { name: 'Embryos in storage' }).getByRole('button');
const getPickerRows = app =>
  app.getByRole('group', { name: 'Pick from storage' }).getByRole('button');

test('a report entered in the next cycle is put on its retrieval', async ({
  page,
  app,
}) => {
  await openNewVisit(page, buildRecords([]));
  await tapButton(app, 'Embryos');
  await tapButton(app, 'Add embryo');
  await getField(app, 'Grade').fill('4AB');
  await getField(app, 'Count').fill('3');
  await app.getByRole('switch', { name: 'Put on the egg retrieval' }).click();
  await saveVisit(app);
  await selectTab(app, 'Cycles');
  await expect(getStorageRows(app)).toHaveText([
    /Day-5 embryo 4AB × 3.*Cycle 1 · IVF · 13 Apr 2027/,
  ]);
});

test('a transfer picked from storage leaves one fewer', async ({
  page,
  app,
}) => {
  await openNewVisit(page, buildRecords([buildEmbryoEntry({ count: 3 })]));
  await getField(app, 'Visit type').selectOption('Transfer');
  await getPickerRows(app).click();
  await saveVisit(app);
  await selectTab(app, 'Cycles');
  await expect(getStorageRows(app)).toHaveText([/4AA × 2/]);
});

test('the last stored embryo cannot be picked twice', async ({ page, app }) => {
  await openNewVisit(page, buildRecords([buildEmbryoEntry()]));
  await getField(app, 'Visit type').selectOption('Transfer');
  await getPickerRows(app).click();
  await expect(getPickerRows(app)).toHaveCount(0);
});

test('a transfer typed in a frozen-transfer cycle is taken from storage', async ({
  page,
  app,
}) => {
  await openNewVisit(page, buildRecords([buildEmbryoEntry({ count: 3 })]));
  await getField(app, 'Visit type').selectOption('Transfer');
  await tapButton(app, 'Add embryo');
  await getField(app, 'Grade').fill('4aa');
  await saveVisit(app);
  await selectTab(app, 'Cycles');
  await expect(getStorageRows(app)).toHaveText([/4AA × 2/]);
});

test('egg counts are not offered on a visit after the retrieval', async ({
  page,
  app,
}) => {
  await openNewVisit(page, buildRecords([]));
  await expect(
    app.getByRole('button', { name: /^(Egg counts|Embryos)$/ }),
  ).toHaveText(['Embryos']);
});

test('typed egg counts stay visible when the visit type changes', async ({
  page,
  app,
}) => {
  await openNewVisit(page, buildRecords([]));
  await getField(app, 'Visit type').selectOption('Egg retrieval');
  await getField(app, 'Eggs').fill('11');
  await getField(app, 'Visit type').selectOption('Consultation');
  await app.getByRole('button', { name: 'Egg counts' }).waitFor();
  await expect(getField(app, 'Eggs')).toHaveValue('11');
});

test('a transfer does not offer to repeat the retrieval before it', async ({
  page,
  app,
}) => {
  await openNewVisit(page, buildRecords([]));
  const repeatChip = app.getByRole('button', { name: 'Same as last visit' });
  await repeatChip.waitFor();
  await getField(app, 'Visit type').selectOption('Transfer');
  await expect(repeatChip).toBeHidden();
});
