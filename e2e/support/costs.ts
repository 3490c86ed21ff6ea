import { chooseOption, getField, openApp, selectTab, tapButton } from './app';

export const openCosts = async (page, records = {}) => {
  await openApp(page, { records });
  await selectTab(page.getByRole('main'), 'Costs');
};

/** A labelled figure, such as "Total: ¥30,000". */
export const getFigure = (app, name) =>
  app.getByRole('group', { name, exact: true });

/** Taps the list row whose text contains `text`. */
export const tapRow = (app, text) =>
  app.getByRole('button', { name: text }).click();

/** Saves the open money form and waits for it to close. */
export const saveAmountForm = async app => {
  await tapButton(app, 'Save');
  await getField(app, 'Amount').waitFor({ state: 'hidden' });
};

export const addCost = async (
  app,
  { amount, date, category, payer, isEligible, payee, patient },
) => {
  await tapButton(app, 'Add cost');
  await getField(app, 'Amount').fill(amount);
  if (date) await getField(app, 'Date').fill(date);
  if (category) await getField(app, 'Category').selectOption(category);
  if (payer) await getField(app, 'Payer').selectOption(payer);
  if (isEligible)
    await app.getByRole('checkbox', { name: 'Subsidy-eligible' }).check();
  if (payee || patient) await tapRow(app, 'Payee and coverage');
  if (payee) await getField(app, 'Payee').fill(payee);
  if (patient) await chooseOption(app, patient);
  await saveAmountForm(app);
};

/** Records a subsidy that covers the period on display. */
export const addMoneyReceived = async (app, amount) => {
  await tapButton(app, 'Repayments and money received');
  await tapButton(app, 'Add money received');
  await getField(app, 'Amount').fill(amount);
  await saveAmountForm(app);
  await tapButton(app, 'Back');
};
