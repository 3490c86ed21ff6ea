export const tourHome = async driver => {
  const { t, longName, tapControl, getField, goBack, inspectStop } = driver;
  await driver.launchApp();
  await inspectStop('doses.today');

  await tapControl('condition.more');
  await tapControl('condition.editOwnSymptoms');
  await getField('condition.temperature').fill('99');
  await inspectStop('validation.outOfRange');
  await driver.tapNamed(t('common.removeItem', { item: longName }));
  await driver.inspectDialog('condition.removeSymptomTitle');
  await tapControl('condition.deleteEntry');
  await driver.inspectDialog('condition.deleteTitle');
  await goBack();
  await driver.inspectDialog('common.discard.title');
  await getField('condition.temperature').fill('36.85');
  await tapControl('common.save');

  await tapControl('condition.history');
  await tapControl('condition.temperatureTable');
  await inspectStop('condition.symptomsAndNotes');
  await goBack();

  await tapControl('search.title');
  await inspectStop('search.promptTitle');
  await getField('search.field').fill('zzz');
  await inspectStop('search.emptyTitle');
  await getField('search.field').fill(longName);
  await inspectStop('search.resultCount_other');
};
