import { expect, test } from '@jest/globals';
import {
  countStoredEmbryos,
  listStoredEmbryos,
} from '../../src/domain/embryos/embryoStorage';
import { readEmbryoStorage } from '../../src/features/embryos/embryoStorage';
import { buildCycle, buildEmbryoEntry, buildVisit } from '../support/records';
import { createTestApp } from '../support/testApp';

const TODAY = '2027-04-20';
const VISITS = [
  buildVisit({ id: 'earlierTransfer', date: '2027-04-10' }),
  buildVisit({ id: 'retrieval', date: '2027-04-12' }),
  buildVisit({ id: 'transfer', date: '2027-04-18' }),
  buildVisit({ id: 'planned', date: '2027-04-25' }),
];

const buildFrozenEntry = fields =>
  buildEmbryoEntry({ id: 'frozen', visitId: 'retrieval', ...fields });

const buildWithdrawal = (fields = {}) =>
  buildEmbryoEntry({
    id: 'withdrawal',
    visitId: 'transfer',
    status: 'transferred',
    fromStorage: true,
    ...fields,
  });

const countRemaining = entries =>
  countStoredEmbryos(listStoredEmbryos(entries, VISITS, TODAY));

const listRemainingIds = entries =>
  listStoredEmbryos(entries, VISITS, TODAY).map(({ entry }) => entry.id);

test('freezing 3 and transferring 1 leaves 2', () => {
  const entries = [
    buildFrozenEntry({ count: 3 }),
    buildWithdrawal({ sourceEntryId: 'frozen' }),
  ];
  expect(countRemaining(entries)).toBe(2);
});

test('an embryo lost at thaw leaves storage', () => {
  const entries = [
    buildFrozenEntry({ count: 3 }),
    buildWithdrawal(),
    buildWithdrawal({ id: 'lost', status: 'discarded' }),
  ];
  expect(countRemaining(entries)).toBe(1);
});

test('a fresh transfer and embryos not continued do not reduce storage', () => {
  const entries = [
    buildWithdrawal({ fromStorage: false }),
    buildFrozenEntry({ count: 2 }),
    buildWithdrawal({ status: 'discarded', count: 3, fromStorage: false }),
  ];
  expect(countRemaining(entries)).toBe(2);
});

test('entries on a planned visit are ignored', () => {
  const entries = [
    buildFrozenEntry({ count: 3 }),
    buildFrozenEntry({ id: 'future', visitId: 'planned', count: 5 }),
    buildWithdrawal({ visitId: 'planned' }),
  ];
  expect(countRemaining(entries)).toBe(3);
});

test('a typed withdrawal matches a grade regardless of case and width', () => {
  const entries = [
    buildFrozenEntry({ id: 'first', grade: '4AA' }),
    buildFrozenEntry({ id: 'second', grade: '4BB', sortIndex: 1 }),
    buildWithdrawal({ grade: '４ｂｂ' }),
  ];
  expect(listRemainingIds(entries)).toEqual(['first']);
});

test('a typed withdrawal with an unknown grade matches by stage', () => {
  const entries = [
    buildFrozenEntry({ id: 'day3', dayStage: 3, grade: 'G1' }),
    buildFrozenEntry({ id: 'day5', sortIndex: 1 }),
    buildWithdrawal({ grade: '5AA' }),
  ];
  expect(listRemainingIds(entries)).toEqual(['day3']);
});

test('a typed withdrawal does not take an embryo that was picked elsewhere', () => {
  const entries = [
    buildFrozenEntry({ id: 'first' }),
    buildFrozenEntry({ id: 'second', grade: '3BC', dayStage: 6, sortIndex: 1 }),
    buildFrozenEntry({ id: 'third', grade: '4BB', sortIndex: 2 }),
    buildWithdrawal({ id: 'typed' }),
    buildWithdrawal({ id: 'picked', sourceEntryId: 'first', grade: '3BC' }),
  ];
  expect(listRemainingIds(entries)).toEqual(['second']);
});

test('a withdrawal does not reduce embryos that were frozen after it', () => {
  const entries = [
    buildWithdrawal({ visitId: 'earlierTransfer' }),
    buildFrozenEntry({ count: 2 }),
  ];
  expect(countRemaining(entries)).toBe(2);
});

test('withdrawing more than was frozen leaves 0', () => {
  const entries = [buildFrozenEntry({}), buildWithdrawal({ count: 4 })];
  expect(countRemaining(entries)).toBe(0);
});

test('readEmbryoStorage returns each stored entry with its source cycle', async () => {
  const { repository } = await createTestApp({
    records: {
      cycles: [buildCycle()],
      visits: VISITS,
      embryoEntries: [buildFrozenEntry({ count: 3 }), buildWithdrawal()],
    },
  });
  expect(await readEmbryoStorage(repository, TODAY)).toMatchObject({
    totalCount: 2,
    embryos: [
      { entry: { id: 'frozen' }, cycle: { id: 'cycle' }, remainingCount: 2 },
    ],
  });
});
