import {
  buildCycle,
  buildExpense,
  buildVisit,
} from '../../test/support/records';
import { getText, openApp, selectTab, tapButton } from './app';

/** An open cycle from 10 April with one monitoring visit and its fare. */
export const MONITORING_RECORDS = {
  cycles: [buildCycle()],
  visits: [buildVisit({ procedures: ['ultrasound', 'hormoneTest'] })],
  expenses: [
    buildExpense({
      visitId: 'visit',
      cycleId: 'cycle',
      category: 'transport',
      amount: 640,
    }),
  ],
};

export const APRIL_RECORDS = {
  cycles: [buildCycle({ startDate: '2027-04-01' })],
};

export const openNewVisit = async (page, records = MONITORING_RECORDS) => {
  await openApp(page, { records });
  await tapButton(page, 'Add visit');
};

export const saveVisit = async app => {
  await tapButton(app, 'Save');
  await app
    .getByRole('heading', { name: /^(New|Edit) visit$/ })
    .waitFor({ state: 'hidden' });
};

export const openLatestCycle = async app => {
  await selectTab(app, 'Cycles');
  await app
    .getByRole('button', { name: /^Cycle \d/ })
    .first()
    .click();
};

/** Opens the visit on cycle day `day` of the latest cycle. */
export const openStoredVisit = async (app, day) => {
  await openLatestCycle(app);
  await app.getByRole('button', { name: new RegExp(`DAY ${day}\\b`) }).click();
  await getText(app, 'Edit visit').waitFor();
};
