import { expect, test } from '@jest/globals';
import { truncateShareText } from '../../src/domain/sharing/truncateShareText';
import { createFormatter } from '../../src/features/localisation/formatter';
import { buildVisitShareText } from '../../src/features/visits/visitShareText';
import { buildCycle } from '../support/records';
import {
  BLANK_VALUES,
  buildAppointment,
  buildCostLine,
  buildEmbryoRow,
  buildPrescriptionRow,
  visitFormSchema,
} from './visitFormDriver';

const TRANSFER_VALUES = {
  ...BLANK_VALUES,
  visitType: 'transfer',
  clinic: 'Aoba Clinic',
  procedures: ['frozenTransfer', 'seet'],
  resultTexts: { hormones: 'P4 14.2', follicles: '' },
  embryos: [buildEmbryoRow({ status: 'transferred' })],
  prescriptions: [buildPrescriptionRow({ name: 'Lutinus', dose: '1' })],
  costLines: [
    buildCostLine({ amount: '36000' }),
    buildCostLine({ amount: '640' }),
  ],
  appointment: buildAppointment({
    date: '2027-04-30',
    time: '09:15',
    visitType: 'bloodTest',
  }),
  note: 'Felt nervous',
};

const buildText = (edits = {}, includeDetails = false) =>
  buildVisitShareText(
    createFormatter('en', { currency: '¥' }),
    {
      visit: visitFormSchema.parse({ ...TRANSFER_VALUES, ...edits }),
      cycle: buildCycle(),
    },
    { includeDetails, today: '2027-04-20' },
  );

test('the summary lists the visit without its note and results', () => {
  expect(buildText().split('\n')).toEqual([
    'Tue, 20 Apr 2027',
    'Cycle 1 · DAY 11',
    'Transfer · Aoba Clinic',
    '',
    'Transferred: Day-5 embryo 4AA',
    'Cost: ¥36,640',
    'Next appointment: Fri, 30 Apr 2027 09:15 · Blood test',
    '',
    'Procedures: Frozen transfer, SEET',
    'Medications: Lutinus 1 tablet',
  ]);
});

test('the note and results are appended when switched on', () => {
  expect(buildText({}, true)).toBe(
    `${buildText()}\n\nHormone values: P4 14.2\nNote: Felt nervous`,
  );
});

test('the cost survives the truncation of a long note', () => {
  expect(
    truncateShareText(buildText({ note: 'あ'.repeat(5000) }, true)),
  ).toMatch(/¥36,640.*…$/s);
});

test('a future visit is marked as planned', () => {
  expect(buildText({ date: '2027-04-22', time: '10:00' })).toMatch(
    /^Thu, 22 Apr 2027 10:00 · Planned\n/,
  );
});
