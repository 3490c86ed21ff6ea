import { MAX_AMOUNT } from './records';

export const tourCycleList = async driver => {
  const { tapControl, getField, inspectStop } = driver;
  await driver.launchApp();
  await driver.selectTab('common.tabs.Cycles');
  await inspectStop('visits.storage.title');
  await tapControl('history.title');
  await inspectStop('history.comparison');
  await tapControl('history.share');
  await driver.inspectSheet('sharing.sendViaMessenger');
  await driver.goBack();

  await tapControl('cycles.new');
  await tapControl('cycles.next.addPast');
  await getField('cycles.field.startDate').fill('2027-02-01');
  await getField('cycles.field.endDate').fill('2027-03-05');
  await inspectStop('cycles.error.overlap');
  await getField('cycles.field.endDate').fill('2027-02-25');
  await tapControl('vocabulary.outcome.negative', 'radio');
  await tapControl('common.save');
  await inspectStop('history.description');
};

export const tourCycleDetail = async driver => {
  const { tapControl, selectTab, inspectStop, inspectSheet } = driver;
  await driver.launchApp();
  await tapControl('vocabulary.cycleName');
  await inspectStop('cycles.view.timeline');
  await selectTab('cycles.view.results');
  await inspectStop('results.hormones');
  await selectTab('cycles.view.doses');
  await inspectStop('doses.cycle.legend');
  await tapControl('cycles.share.title');
  await inspectSheet('sharing.includeDetails');
  await tapControl('cycles.delete.title');
  await inspectSheet('cycles.delete.question');
  await tapControl('cycles.end.title');
  await inspectSheet('cycles.end.openVisit');

  await tapControl('cycles.next.title');
  await inspectStop('cycles.next.moveHint');
  await tapControl('vocabulary.outcome.embryosFrozen', 'radio');
  await tapControl('cycles.next.title');
  await tapControl('cycles.edit');
  await inspectStop('cycles.edit');
};

export const tourNewVisit = async driver => {
  const { t, longName, tapControl, getField, inspectStop } = driver;
  await driver.launchApp();
  await tapControl('visits.draft.continue');
  await getField('visits.visitType').selectOption('transfer');
  await getField('visits.clinic').fill(longName);
  await tapControl('visits.procedures.more');
  await tapControl('vocabulary.embryo');
  await getField('visits.cost.label').fill(String(MAX_AMOUNT));
  await tapControl('visits.cost.pharmacy');
  await tapControl('visits.section.prescriptions');
  await getField('visits.prescriptions.dose').fill('187.5');
  await tapControl('visits.prescriptions.schedule', 'switch');
  await tapControl('common.save');
  await inspectStop('visits.checkFields');
  await driver.tapNamed(t('common.removeItem', { item: longName }));
  await driver.inspectDialog('visits.procedures.removeTitle');
  await getField('visits.prescriptions.name').fill(longName);
  await tapControl('common.save');
  await inspectStop('visits.saved');
};

export const tourStoredVisit = async driver => {
  const { t, tapControl, tapNamed, inspectStop, inspectDialog } = driver;
  await driver.launchApp();
  await driver.selectTab('common.tabs.Cycles');
  await tapControl('vocabulary.embryo');
  await inspectStop('visits.delete.button');
  await tapControl('common.share');
  await driver.inspectSheet('sharing.otherApps');
  await tapNamed(
    t('common.removeItem', { item: t('visits.appointment.date') }),
  );
  await inspectDialog('visits.appointment.removeTitle');
  await tapNamed(
    t('common.removeItem', {
      item: t('visits.prescriptions.numbered', { number: 1 }),
    }),
  );
  await inspectDialog('visits.prescriptions.removeTitle');
  await tapControl('visits.delete.button');
  await inspectDialog('visits.delete.title');
  await tapControl('common.save');
  await inspectStop('visits.saved');
};
