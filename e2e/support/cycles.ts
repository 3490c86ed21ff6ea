import { chooseOption, getField, selectTab, tapButton } from './app';

export const getCycleCard = (app, cycleNumber) =>
  app.getByRole('button', {
    name: new RegExp(`^Cycle ${cycleNumber} ·.* visit`),
  });

export const openCycleDetail = async (app, cycleNumber) => {
  await selectTab(app, 'Cycles');
  await getCycleCard(app, cycleNumber).click();
};

export const getTimelineVisit = (app, cycleDay) =>
  app.getByRole('button', { name: new RegExp(`^DAY ${cycleDay} `) });

/** Starts from the open cycle's detail screen, and ends on the new cycle's. */
export const startNextCycle = async (
  app,
  { startDate, treatmentType, outcome },
) => {
  await tapButton(app, 'Start next cycle');
  const sheet = app.getByRole('dialog');
  if (startDate) await getField(sheet, 'Start date').fill(startDate);
  await chooseOption(sheet, treatmentType);
  await chooseOption(sheet, outcome);
  await tapButton(sheet, 'Start next cycle');
  await sheet.waitFor({ state: 'detached' });
};
