import { readFile } from 'node:fs/promises';
import { buildCycle, buildExpense } from '../test/support/records';
import {
  getButton,
  getField,
  getText,
  selectTab,
  tapButton,
} from './support/app';
import {
  addCost,
  addMoneyReceived,
  getFigure,
  openCosts,
  tapRow,
} from './support/costs';
import { expect, test } from './support/fixtures';
import { setWritesFailing } from './support/phone';

const namedRecords = {
  expenses: [buildExpense({ payee: 'Aoba Clinic' })],
  preferences: [{ id: 'myLegalName', value: '青葉 花' }],
};

const choosePaperwork = async (app, title) => {
  await tapButton(app, 'Paperwork');
  await tapRow(app, title);
};

const downloadLines = async (page, startDownload) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
};

test("a year's costs become the tax file", async ({ page, app }) => {
  await openCosts(page);
  for (const cost of [
    {
      date: '2026-01-10',
      amount: '30000',
      isEligible: true,
      payee: 'あおばクリニック',
    },
    { date: '2026-03-02', amount: '40000', isEligible: true, payer: 'Partner' },
    {
      date: '2026-05-20',
      amount: '5000',
      category: 'Medication',
      payee: 'A, "B"',
    },
    {
      date: '2026-07-07',
      amount: '8000',
      category: 'Test',
      payee: '=1+1',
      patient: 'Partner',
    },
    { date: '2026-09-01', amount: '3000', category: 'Other' },
    { date: '2026-12-31', amount: '640', category: 'Transport' },
    { date: '2027-01-01', amount: '999' },
  ])
    await addCost(app, cost);
  await selectTab(app, 'Year');
  await tapButton(app, 'Previous year');
  await expect(getFigure(app, 'Total: ¥86,640')).toBeVisible();
  await addMoneyReceived(app, '50000');

  await choosePaperwork(app, 'Tax sheet');
  await expect(getFigure(app, 'Paid: ¥83,640')).toBeVisible();
  await expect(getFigure(app, 'Reimbursed: ¥50,000')).toBeVisible();
  await tapButton(app, 'Save tax file');
  await getField(app, 'Full name (Me)').fill('青葉 花');
  await getField(app, 'Full name (Partner)').fill('青葉 健');
  await getField(app, 'Payee (Transport)').fill('JR');

  expect(
    await downloadLines(page, () => tapButton(app, 'Save and continue')),
  ).toEqual([
    '\uFEFF医療を受けた人,病院・薬局などの名称,診療・治療,医薬品購入,介護保険サービス,その他の医療費,支払った医療費の金額,左のうち、補填される金額,支払年月日',
    '青葉 花,あおばクリニック,該当する,,,,30000,30000,2026/01/10',
    '青葉 花,あおばクリニック,該当する,,,,40000,20000,2026/03/02',
    '青葉 花,"A, ""B""",,該当する,,,5000,,2026/05/20',
    `青葉 健,"'=1+1",該当する,,,,8000,,2026/07/07`,
    '青葉 花,JR,,,,該当する,640,,2026/12/31',
    '',
  ]);
});

test('a payee that is too long must be shortened before the tax file is written', async ({
  page,
  app,
}) => {
  const payee = 'Aoba Reproductive Medicine Centre';
  await openCosts(page, {
    ...namedRecords,
    expenses: [buildExpense({ payee })],
  });
  await choosePaperwork(app, 'Tax sheet');
  await tapButton(app, 'Save tax file');
  await expect(app.getByRole('alert')).toHaveText('Use 20 characters or fewer');
  await expect(getButton(app, 'Save and continue')).toBeDisabled();
  await getField(app, `Shorter name for ${payee}`).fill('Aoba Centre');
  const [, row] = await downloadLines(page, () =>
    tapButton(app, 'Save and continue'),
  );
  expect(row).toContain(',Aoba Centre,');
});

for (const [category, isChecked, expected] of [
  ['other', true, 'Paid: ¥5,000'],
  ['treatment', false, 'Paid: ¥0'],
]) {
  test(`toggling a cost in the category ${category} changes the tax sheet`, async ({
    page,
    app,
  }) => {
    await openCosts(page, { expenses: [buildExpense({ category })] });
    await choosePaperwork(app, 'Tax sheet');
    await app
      .getByRole('checkbox', { name: '¥5,000', checked: !isChecked })
      .click();
    await expect(getFigure(app, expected)).toBeVisible();
  });
}

test('a tick that cannot be stored is reverted', async ({
  page,
  app,
  phone,
}) => {
  await openCosts(page, namedRecords);
  await choosePaperwork(app, 'Tax sheet');
  await setWritesFailing(phone, true);
  await app.getByRole('checkbox').click();
  await expect(getText(app, 'Could not save')).toBeVisible();
  await expect(app.getByRole('checkbox')).toBeChecked();
});

test("a period's costs are saved as CSV", async ({ page, app }) => {
  await openCosts(page, namedRecords);
  expect(
    await downloadLines(page, () => choosePaperwork(app, 'Save costs as CSV')),
  ).toEqual([
    '\uFEFFDate,Amount,Category,Payee,Payer,Who was treated,Coverage,Subsidy-eligible,Cycle,Note',
    '2027-04-12,5000,Treatment,Aoba Clinic,Me,Me,,,,',
    '',
  ]);
});

test('a cancelled save dialog shows no message', async ({
  page,
  app,
  phone,
}) => {
  await openCosts(page, namedRecords);
  await phone.getByLabel('Dismiss the file dialog').check();
  await choosePaperwork(app, 'Save costs as CSV');
  await expect(app.getByRole('dialog')).toBeHidden();
  // A retrying assertion would pass once a toast had expired.
  expect(await app.getByText(/File saved|Could not save/).count()).toBe(0);
});

test('a failed file save says so', async ({ page, app, phone }) => {
  await openCosts(page, namedRecords);
  await choosePaperwork(app, 'Tax sheet');
  await setWritesFailing(phone, true);
  await tapButton(app, 'Save tax file');
  await expect(app.getByRole('alert')).toContainText('Could not save the file');
});

test('the subsidy sheet sums the eligible costs of the chosen cycles', async ({
  page,
  app,
}) => {
  const fields = {
    subsidyEligible: true,
    payee: 'Aoba Clinic',
    coverage: 'advanced',
  };
  await openCosts(page, {
    cycles: [
      buildCycle({
        id: 'first',
        startDate: '2027-02-01',
        endDate: '2027-02-27',
        outcome: 'embryosFrozen',
      }),
      buildCycle({ number: 2 }),
    ],
    expenses: [
      buildExpense({
        ...fields,
        id: 'earlier',
        date: '2027-02-14',
        amount: 35_000,
        cycleId: 'first',
      }),
      buildExpense({ ...fields, cycleId: 'cycle' }),
    ],
  });
  await selectTab(app, 'Cycle');
  await choosePaperwork(app, 'Subsidy sheet');
  await expect(getFigure(app, 'Eligible total: ¥5,000')).toBeVisible();
  await tapRow(app, 'Cycle 2');
  await app.getByRole('checkbox', { name: 'Cycle 1' }).click();
  await tapButton(app, 'Done');
  await expect(getFigure(app, 'Aoba Clinic: ¥40,000')).toBeVisible();
  await expect(getText(app, '14 Feb – 12 Apr 2027')).toBeVisible();
});
