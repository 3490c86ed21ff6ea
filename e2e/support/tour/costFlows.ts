import { MAX_AMOUNT } from './records';

const openCosts = async driver => {
  await driver.launchApp();
  await driver.selectTab('common.tabs.Costs');
};

export const tourCosts = async driver => {
  const { tapControl, getField, inspectStop, inspectSheet } = driver;
  await openCosts(driver);
  await inspectStop('costs.net');
  await tapControl('costs.share.button');
  await inspectSheet('sharing.sendViaMessenger');
  await driver.selectTab('costs.view.cycle');
  await tapControl('vocabulary.cycleName');
  await inspectSheet('costs.period.choose');
  await driver.selectTab('costs.view.year');
  await tapControl('costs.yearBasis.fiscalYear', 'radio');
  await inspectStop('costs.period.fiscalYear');

  await tapControl('costs.expense.add');
  await tapControl('costs.expense.details');
  await getField('costs.field.payee').fill(driver.longName);
  await getField('costs.field.amount').fill('1.5');
  await inspectStop('validation.notInteger');
  await getField('costs.field.amount').fill(String(MAX_AMOUNT));
  await tapControl('common.save');
  await inspectStop('costs.expense.saved');
};

export const tourSettlement = async driver => {
  const { t, tapControl, tapNamed, inspectStop, inspectDialog } = driver;
  await openCosts(driver);
  await tapControl('costs.history.title');
  await inspectStop('costs.history.explanation');
  await tapNamed(t('costs.reimbursement.kind.subsidy'));
  await inspectStop('costs.reimbursement.edit');
  await tapControl('costs.reimbursement.delete');
  await inspectDialog('costs.reimbursement.deleteTitle');
  await tapControl('common.save');

  await tapNamed('→');
  await inspectStop('costs.repayment.edit');
  await tapControl('costs.repayment.delete');
  await inspectDialog('costs.repayment.deleteTitle');
  await tapControl('common.save');
  await tapControl('costs.settlement.settleUp');
  await tapControl('common.save');
  await inspectStop('costs.settlement.even');
};

export const tourPaperwork = async driver => {
  const { tapControl, inspectStop, inspectSheet } = driver;
  await openCosts(driver);
  await tapControl('paperwork.title');
  await inspectStop('paperwork.file.saveCosts');
  await tapControl('paperwork.subsidy.title');
  await inspectStop('paperwork.subsidy.byPayee');
  await driver.selectTab('paperwork.subsidy.basis.cycles');
  await inspectSheet('common.done');
  await driver.goBack();

  await tapControl('paperwork.title');
  await tapControl('paperwork.tax.title');
  await inspectStop('paperwork.tax.listTitle');
  await tapControl('paperwork.tax.saveFile');
  await inspectSheet('paperwork.names.saveAndContinue');
  await tapControl('paperwork.tax.editCost');
  await inspectStop('costs.expense.edit');
  await tapControl('costs.expense.delete');
  await driver.inspectDialog('costs.expense.deleteTitle');
};
