import {
  buildCycle,
  buildExpense,
  buildReimbursement,
  buildRepayment,
} from '../test/support/records';
import { getButton, getField, getText, tapButton } from './support/app';
import {
  addCost,
  addMoneyReceived,
  getFigure,
  openCosts,
  saveAmountForm,
  tapRow,
} from './support/costs';
import { expect, test } from './support/fixtures';
import { composeText } from './support/ime';
import { getSharedMessages } from './support/phone';

const expenses = [buildExpense({ amount: 100_000 })];

const getPanel = app => app.getByRole('region', { name: 'Settlement' });

test('acceptance 8: the partner owes half of the difference', async ({
  page,
  app,
}) => {
  await openCosts(page);
  await addCost(app, { amount: '50000', payer: 'Me' });
  await addCost(app, { amount: '10000', payer: 'Partner' });
  await expect(getText(getPanel(app), 'Partner owes ¥20,000')).toBeVisible();
});

test('nothing reads as owed after settling in full', async ({ page, app }) => {
  await openCosts(page, { expenses });
  await tapButton(app, 'Settle up');
  await saveAmountForm(app);
  await expect(getPanel(app)).toContainText('All even');
  await expect(getPanel(app)).not.toContainText('owes');
});

test('shared totals ask for the remainder after a partial repayment', async ({
  page,
  app,
  phone,
}) => {
  await openCosts(page, { expenses });
  await tapButton(app, 'Settle up');
  await getField(app, 'Amount').fill('３万');
  await saveAmountForm(app);
  await tapButton(app, 'Share totals');
  await tapButton(app, 'Send via messenger');
  await expect(getSharedMessages(phone)).toContainText(
    'To even up: ¥20,000, Partner → Me',
  );
});

test('closing a changed repayment asks first', async ({ page, app }) => {
  await openCosts(page, { expenses });
  await tapButton(app, 'Settle up');
  await composeText(getField(app, 'Note'), ['け', 'げ', 'げんきん']);
  await tapButton(app, 'Close');
  await tapButton(app, 'Keep editing');
  await expect(getField(app, 'Note')).toHaveValue('げんきん');
});

test('money received gives a net cost and is shared equally', async ({
  page,
  app,
}) => {
  await openCosts(page, { expenses });
  await addMoneyReceived(app, '40000');
  await expect(getFigure(app, 'Total: ¥100,000')).toBeVisible();
  await expect(getFigure(app, 'Net cost: ¥60,000')).toBeVisible();
  await expect(getText(app, 'Partner owes ¥30,000')).toBeVisible();
});

test('reversed covered dates disable Save until they are corrected', async ({
  page,
  app,
}) => {
  await openCosts(page, { reimbursements: [buildReimbursement()] });
  await tapButton(app, 'Repayments and money received');
  await tapRow(app, 'Subsidy');
  await getField(app, 'Start date').fill('2027-05-01');
  await expect(app.getByRole('alert')).toContainText(
    'on or after the start date',
  );
  await expect(getButton(app, 'Save')).toBeDisabled();
  await getField(app, 'Start date').fill('2027-04-30');
  await expect(getButton(app, 'Save')).toBeEnabled();
});

test("a cycle's payment can be changed to cover dates", async ({
  page,
  app,
}) => {
  await openCosts(page, {
    cycles: [buildCycle()],
    reimbursements: [
      buildReimbursement({
        cycleId: 'cycle',
        coversFrom: null,
        coversTo: null,
      }),
    ],
  });
  await tapButton(app, 'Repayments and money received');
  await tapRow(app, 'Subsidy');
  await getField(app, 'Covers').selectOption('Costs between two dates');
  await getField(app, 'Start date').fill('2027-04-05');
  await saveAmountForm(app);
  await expect(getText(app, '5 – 30 Apr 2027 · Me')).toBeVisible();
});

for (const { rowText, records, deleteLabel, expectedAfterEdit } of [
  {
    rowText: 'Partner → Me',
    records: { repayments: [buildRepayment()] },
    deleteLabel: 'Delete repayment',
    expectedAfterEdit: 'I owe ¥10,000',
  },
  {
    rowText: 'Subsidy',
    records: { reimbursements: [buildReimbursement()] },
    deleteLabel: 'Delete payment',
    expectedAfterEdit: 'Partner owes ¥20,000',
  },
]) {
  test.describe(`the listed payment "${rowText}"`, () => {
    test.beforeEach(async ({ page, app }) => {
      await openCosts(page, { expenses, ...records });
      await tapButton(app, 'Repayments and money received');
      await tapRow(app, rowText);
    });

    test('can be edited', async ({ app }) => {
      await getField(app, 'Amount').fill('60000');
      await saveAmountForm(app);
      await expect(getText(app, expectedAfterEdit)).toBeVisible();
    });

    test('can be deleted', async ({ app }) => {
      await tapButton(app, deleteLabel);
      await tapButton(app, 'Delete');
      await expect(getText(app, 'Partner owes ¥50,000')).toBeVisible();
    });
  });
}
