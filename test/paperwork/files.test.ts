import { expect, test } from '@jest/globals';
import { parse } from 'papaparse';
import {
  buildTaxFileRows,
  selectTaxFileLayout,
} from '../../src/domain/paperwork/taxFile';
import { buildTaxSheet } from '../../src/domain/paperwork/taxSheet';
import { createCsvFile } from '../../src/features/paperwork/csvFile';
import { readExpenseFile } from '../../src/features/paperwork/expenseFile';
import {
  readTaxFile,
  readTaxYear,
} from '../../src/features/paperwork/taxSheet';
import {
  assertStoredProperty,
  createEnglishFormatter,
  readReport,
  YEAR_2027,
} from '../costs/support';
import { buildExpense } from '../support/records';

const EXPENSE_AMOUNT_COLUMN = 1;
const PAID_COLUMN = 6;
const REIMBURSED_COLUMN = 7;
const LEGAL_NAMES = { me: '青葉 花', partner: '青葉 健' };

const decodeFile = ({ bytes }) => Buffer.from(bytes).toString('utf8');
const parseDataRows = file =>
  parse(decodeFile(file), {
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data.slice(1);
const sumColumn = (rows, columnIndex) =>
  rows.reduce((total, row) => total + Number(row[columnIndex]), 0);

const buildLargeSheet = (rowCount, getFields = () => ({})) =>
  buildTaxSheet(
    Array.from({ length: rowCount }, (_, index) => ({
      ...buildExpense({ amount: 10, payee: 'Aoba', ...getFields(index) }),
      reimbursed: 1,
    })),
  );

test('a file is UTF-8 with a byte order mark and CRLF', () => {
  expect(
    decodeFile(
      createCsvFile('name', [
        ['薬', 1],
        ['', 2],
      ]),
    ),
  ).toBe('\uFEFF薬,1\r\n,2\r\n');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['＝１＋１', `"'＝１＋１"`],
  ['@home', `"'@home"`],
  ['-1\n+2', `"'-1\n+2"`],
  ['A, "B"', '"A, ""B"""'],
])('the cell %j stays text', (cell, expected) => {
  expect(decodeFile(createCsvFile('name', [[cell]]))).toBe(
    `\uFEFF${expected}\r\n`,
  );
});

test.each(['month', 'cycle', 'year'])(
  "the expense file's rows sum to the %s total",
  view =>
    assertStoredProperty(async app => {
      const { period, totals } = await readReport(app, { view });
      const rows = parseDataRows(
        await readExpenseFile(app.repository, createEnglishFormatter(), period),
      );
      expect(sumColumn(rows, EXPENSE_AMOUNT_COLUMN)).toBe(totals.total);
    }),
);

test("the tax file's rows sum to the tax sheet's figures", () =>
  assertStoredProperty(async ({ repository }) => {
    const rows = parseDataRows(await readTaxFile(repository, YEAR_2027));
    expect(await readTaxYear(repository, YEAR_2027)).toMatchObject({
      paid: sumColumn(rows, PAID_COLUMN),
      reimbursed: sumColumn(rows, REIMBURSED_COLUMN),
    });
  }));

test("a row's reimbursement never exceeds its cost", () =>
  assertStoredProperty(async ({ repository }) => {
    const rows = parseDataRows(await readTaxFile(repository, YEAR_2027));
    expect(
      rows.filter(
        row => Number(row[REIMBURSED_COLUMN]) > Number(row[PAID_COLUMN]),
      ),
    ).toEqual([]);
  }));

test('995 expenses get a row each', () => {
  expect(
    buildTaxFileRows(buildLargeSheet(995), LEGAL_NAMES).slice(1),
  ).toHaveLength(995);
});

test('996 expenses are summed by person and payee', () => {
  const sheet = buildLargeSheet(996, index => ({
    category: index === 0 ? 'medication' : 'test',
  }));
  expect(buildTaxFileRows(sheet, LEGAL_NAMES).slice(1)).toEqual([
    ['青葉 花', 'Aoba', '該当する', '該当する', '', '', 9960, 996, ''],
  ]);
});

test('996 payees do not fit the workbook', () => {
  expect(
    selectTaxFileLayout(
      buildLargeSheet(996, index => ({ payee: `Payee ${index}` })),
    ),
  ).toBe('tooManyRows');
});
