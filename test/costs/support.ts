import fc from 'fast-check';
import { MAX_AMOUNT, PEOPLE } from '../../src/domain/records/fields';
import { COVERAGES, EXPENSE_CATEGORIES } from '../../src/domain/records/money';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { costPeriodSlice } from '../../src/features/costs/costPeriodSlice';
import { readCostReport } from '../../src/features/costs/costReport';
import { createFormatter } from '../../src/features/localisation/formatter';
import { shiftDate } from '../../src/shared/dates/localDate';
import {
  buildCycle,
  buildExpense,
  buildReimbursement,
  buildRepayment,
} from '../support/records';
import { createTestApp } from '../support/testApp';

export const TODAY = '2027-04-20';
export const YEAR_2027 = { from: '2027-01-01', to: '2027-12-31' };

export const createEnglishFormatter = (settings = {}) =>
  createFormatter('en', {
    ...DEFAULT_SETTINGS,
    ...settings,
  });

export const readReport = (app, selection = {}) =>
  readCostReport(
    app.repository,
    { ...costPeriodSlice.getInitialState(), ...selection },
    TODAY,
  );

const buildRows = (buildRow, fieldsList) =>
  fieldsList.map((fields, index) =>
    buildRow({ id: `row-${index}`, ...fields }),
  );

/** Ids are `row-0`, `row-1` and so on. */
export const buildExpenses = (...fieldsList) =>
  buildRows(buildExpense, fieldsList);

// Dates run from November 2026 to February 2028, across both ends of 2027.
const date = fc.nat(480).map(dayCount => shiftDate('2026-11-01', dayCount));
const amount = fc.integer({ min: 1, max: MAX_AMOUNT });
const person = fc.constantFrom(...PEOPLE);
const cycleId = fc.constantFrom(null, 'cycle');

const createRowsArbitrary = (buildRow, maxLength, fields) =>
  fc
    .array(fc.record(fields), { maxLength, size: 'max' })
    .map(fieldsList => buildRows(buildRow, fieldsList));

export const recordsArbitrary = fc.record({
  cycles: fc.constant([buildCycle()]),
  expenses: createRowsArbitrary(buildExpense, 25, {
    date,
    amount,
    cycleId,
    payer: person,
    patient: person,
    category: fc.constantFrom(...EXPENSE_CATEGORIES),
    coverage: fc.constantFrom(null, ...COVERAGES),
    payee: fc.constantFrom('', 'あおば', '=1+1', 'A, "B"'),
    note: fc.constantFrom('', 'first line\nsecond, line'),
    subsidyEligible: fc.boolean(),
    taxIncluded: fc.constantFrom(null, true, false),
  }),
  repayments: createRowsArbitrary(buildRepayment, 3, {
    date,
    amount,
    payer: person,
  }),
  reimbursements: createRowsArbitrary(
    ({ dayCount, ...fields }) =>
      buildReimbursement({
        ...fields,
        coversTo: shiftDate(fields.coversFrom, dayCount),
      }),
    4,
    {
      date,
      amount,
      cycleId,
      recipient: person,
      coversFrom: date,
      dayCount: fc.nat(200),
    },
  ),
});

/** Runs `checkProperty(app, records)` on generated records stored in SQLite. */
export const assertStoredProperty = checkProperty =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, async records => {
      const app = await createTestApp({ records });
      await checkProperty(app, records);
      app.device.database.close();
    }),
    { numRuns: 40 },
  );
