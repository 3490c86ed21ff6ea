import { buildCycle, buildExpense, buildVisit } from '../test/support/records';
import {
  chooseOption,
  getButton,
  getField,
  getText,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import {
  addCost,
  getFigure,
  openCosts,
  saveAmountForm,
  tapRow,
} from './support/costs';
import { expect, test } from './support/fixtures';
import { expectFailedSave } from './support/phone';
import { countTaps } from './support/tapCounter';

const records = {
  cycles: [
    buildCycle({
      id: 'march',
      startDate: '2027-03-01',
      endDate: '2027-03-28',
      outcome: 'negative',
    }),
    buildCycle({ number: 2 }),
  ],
  visits: [buildVisit()],
  expenses: [
    buildExpense({
      id: 'lone',
      date: '2027-03-05',
      amount: 3000,
      cycleId: 'march',
    }),
    buildExpense({ cycleId: 'cycle', visitId: 'visit', coverage: 'advanced' }),
  ],
};

test('acceptance 7: month and year totals, with the eligible subtotal', async ({
  page,
  app,
}) => {
  await openApp(page, { now: '2027-02-20T12:00', records: {} });
  await selectTab(app, 'Costs');
  await addCost(app, {
    amount: '30,000',
    date: '2027-01-15',
    isEligible: true,
  });
  await addCost(app, { amount: '20000' });
  await expect(getFigure(app, 'Total: ¥20,000')).toBeVisible();
  await tapButton(app, 'Previous month');
  await expect(getFigure(app, 'Total: ¥30,000')).toBeVisible();
  await expect(getText(app, 'Subsidy-eligible ¥30,000')).toBeVisible();
  await selectTab(app, 'Year');
  await expect(getFigure(app, 'Total: ¥50,000')).toBeVisible();
});

test('a lone expense takes at most 3 taps from Home', async ({ page, app }) => {
  await openApp(page, { records: {} });
  const tapCount = await countTaps(page, async () => {
    await tapButton(app, 'Add cost');
    await expect(getField(app, 'Amount')).toBeFocused();
    await page.keyboard.type('1200');
    await saveAmountForm(app);
  });
  await expect(getButton(app, 'Costs in April ¥1,200')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(3);
});

test("Home's total opens the current month", async ({ page, app }) => {
  await openCosts(page, records);
  await selectTab(app, 'Year');
  await tapButton(app, 'Previous year');
  await selectTab(app, 'Home');
  await tapRow(app, 'Costs in April');
  await expect(getButton(app, 'April 2027')).toBeVisible();
});

test('the previous cycle is one tap away', async ({ page, app }) => {
  await openCosts(page, records);
  await selectTab(app, 'Cycle');
  await tapButton(app, 'Previous cycle');
  await expect(getFigure(app, 'Total: ¥3,000')).toBeVisible();
});

test("the period's title opens a list of periods", async ({ page, app }) => {
  await openCosts(page, records);
  await tapButton(app, 'April 2027');
  await tapButton(app, 'March 2027 ¥3,000');
  await expect(getFigure(app, 'Total: ¥3,000')).toBeVisible();
});

test('Year has a labelled bar for each month', async ({ page, app }) => {
  await openCosts(page, records);
  await selectTab(app, 'Year');
  await expect(app.getByRole('img', { name: '2027: ¥' })).toHaveCount(12);
});

test('a fiscal year starts in April', async ({ page, app }) => {
  await openCosts(page, records);
  await selectTab(app, 'Year');
  await chooseOption(app, 'Fiscal year');
  await tapButton(app, 'Previous fiscal year');
  await expect(getFigure(app, 'Total: ¥3,000')).toBeVisible();
});

test('any date range can be totalled', async ({ page, app }) => {
  await openCosts(page, records);
  await selectTab(app, 'Year');
  await chooseOption(app, 'Any dates');
  await getField(app, 'End date').fill('2027-03-05');
  await expect(getFigure(app, 'Total: ¥3,000')).toBeVisible();
});

test('the breakdown switches to coverage', async ({ page, app }) => {
  await openCosts(page, records);
  await chooseOption(app, 'By coverage');
  await expect(getFigure(app, 'Advanced care: ¥5,000')).toBeVisible();
});

test("a lone expense's cycle follows its date", async ({ page, app }) => {
  await openCosts(page, records);
  await tapButton(app, 'Add cost');
  await getField(app, 'Date').fill('2027-03-10');
  await expect(getField(app, 'Cycle')).toHaveValue('march');
});

test('a chosen cycle stays when the date changes', async ({ page, app }) => {
  await openCosts(page, records);
  await tapButton(app, 'Add cost');
  await getField(app, 'Cycle').selectOption('march');
  await getField(app, 'Date').fill('2027-04-15');
  await expect(getField(app, 'Cycle')).toHaveValue('march');
});

test("a visit's expense is edited without a date field", async ({
  page,
  app,
}) => {
  await openCosts(page, records);
  await tapRow(app, 'Monitoring');
  await getField(app, 'Amount').fill('6000');
  await expect(getField(app, 'Date')).toHaveCount(0);
  await saveAmountForm(app);
  await expect(getFigure(app, 'Total: ¥6,000')).toBeVisible();
});

test('a cost is deleted after confirmation', async ({ page, app }) => {
  await openCosts(page, records);
  await tapRow(app, 'Monitoring');
  await tapButton(app, 'Delete cost');
  await tapButton(app, 'Delete');
  await expect(getText(app, 'No costs in this period')).toBeVisible();
});

test('an invalid amount names its cause and disables Save', async ({
  page,
  app,
}) => {
  await openCosts(page);
  await tapButton(app, 'Add cost');
  await getField(app, 'Amount').fill('10000000');
  await expect(app.getByRole('alert')).toHaveText(
    'Enter a number from 1 to 9,999,999',
  );
  await expect(getButton(app, 'Save')).toBeDisabled();
});

test('a failed save keeps the form', async ({ page, app, phone }) => {
  await openCosts(page);
  await tapButton(app, 'Add cost');
  await getField(app, 'Amount').fill('4200');
  await expectFailedSave(app, phone);
  await expect(getField(app, 'Amount')).toHaveValue('4200');
});

test('a double tap on Save stores one expense', async ({ page, app }) => {
  await openCosts(page);
  await tapButton(app, 'Add cost');
  await getField(app, 'Amount').fill('4200');
  await getButton(app, 'Save').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(getFigure(app, 'Total: ¥4,200')).toBeVisible();
});
