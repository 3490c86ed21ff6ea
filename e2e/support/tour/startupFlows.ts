import { buildCycle } from '../../../test/support/records';

export const tourOnboarding = async driver => {
  const { launchApp, tapControl, goBack, inspectStop } = driver;
  await launchApp({});
  await inspectStop('onboarding.privacyTitle');
  await tapControl('settings.dataStatement.title');
  await inspectStop('settings.dataStatement.device.title');
  await goBack();
  await tapControl('settings.terms.title');
  await inspectStop('settings.terms.advice.title');
  await goBack();
  await tapControl('onboarding.continue');
  await inspectStop('onboarding.cycleTitle');
  await tapControl('vocabulary.treatmentType.timing', 'radio');
  await tapControl('cycles.startFirst');

  await tapControl('vocabulary.cycleName');
  await inspectStop('cycles.timeline.emptyTitle');
  await driver.selectTab('cycles.view.results');
  await inspectStop('results.emptyTitle');
  await driver.selectTab('cycles.view.doses');
  await inspectStop('doses.cycle.emptyTitle');
};

export const tourEmptyLog = async driver => {
  const { launchApp, tapControl, selectTab, goBack, inspectStop } = driver;
  await launchApp({ records: {} });
  await inspectStop('home.noCycle');
  await tapControl('condition.history');
  await inspectStop('condition.emptyTitle');
  await goBack();
  await tapControl('home.addVisit');
  await inspectStop('visits.newTitle');
  await goBack();
  await selectTab('common.tabs.Cycles');
  await inspectStop('cycles.emptyMessage');
  await selectTab('common.tabs.Meds');
  await inspectStop('medications.emptyTitle');
  await tapControl('doses.history.title');
  await inspectStop('doses.history.emptyTitle');
  await goBack();
  await selectTab('common.tabs.Costs');
  await inspectStop('costs.empty.title');
  for (const sheet of ['subsidy', 'tax']) {
    await tapControl('paperwork.title');
    await tapControl(`paperwork.${sheet}.title`);
    await inspectStop(`paperwork.${sheet}.emptyTitle`);
    await goBack();
  }
  await selectTab('costs.view.cycle');
  await inspectStop('costs.noCycles.message');
};

export const tourLock = async driver => {
  const { page, launchApp, tapControl, selectTab, inspectStop } = driver;
  const setAuthentication = result =>
    page.getByLabel('Authentication').selectOption(result, { force: true });
  await launchApp({
    records: { preferences: [{ id: 'lockEnabled', value: true }] },
  });
  await setAuthentication('failed');
  await driver.relaunchApp();
  await inspectStop('lock.failed');
  await setAuthentication('noPasscode');
  await tapControl('lock.unlock');

  await selectTab('common.tabs.Settings');
  await tapControl('lock.setting', 'switch');
  await driver.app
    .getByRole('switch', { name: driver.t('lock.setting'), checked: false })
    .click();
  await inspectStop('lock.notEnabled.noPasscode');
};

export const tourErrorScreens = async driver => {
  const { page, launchApp, selectTab, inspectStop } = driver;
  // React logs each error that a boundary catches, which would fail the page fixture.
  page.removeAllListeners('console');
  const unrenderableCycle = buildCycle({
    id: 'unrenderable',
    startDate: '2027-01-01',
    endDate: 'not a date',
  });
  await launchApp({
    records: { cycles: [unrenderableCycle, buildCycle({ number: 2 })] },
  });
  await selectTab('common.tabs.Cycles');
  await inspectStop('settings.renderError.title');

  // This key holds the database's first page, which starts with the file header.
  await page.evaluate(key => {
    localStorage[key] = `FFFF${localStorage[key].slice(4)}`;
  }, 'kvvfs-local-1');
  await driver.relaunchApp();
  await inspectStop('common.startup.unreadableTitle');
};
