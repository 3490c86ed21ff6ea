import { CYCLES, MARCH_CYCLE, OPEN_CYCLE } from '../test/cycles/fixtures';
import {
  buildExpense,
  buildMedication,
  buildVisit,
} from '../test/support/records';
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
  getCycleCard,
  getTimelineVisit,
  openCycleDetail,
  startNextCycle,
} from './support/cycles';
import { expect, test } from './support/fixtures';
import { getScheduledReminders, getSharedMessages } from './support/phone';
import { countTaps } from './support/tapCounter';

const records = {
  cycles: CYCLES,
  visits: [buildVisit({ results: 'E2 1,480', note: 'Felt dizzy' })],
  expenses: [
    buildExpense({ cycleId: OPEN_CYCLE.id, visitId: 'visit', amount: 30_000 }),
  ],
  medications: [buildMedication({ name: 'Lutinus', times: ['21:00'] })],
};

test.describe('list and form', () => {
  test('a card names a pregnancy loss only as ended', async ({ page, app }) => {
    await openApp(page, {
      records: { cycles: [{ ...MARCH_CYCLE, outcome: 'pregnancyLoss' }] },
    });
    await selectTab(app, 'Cycles');
    await expect(getCycleCard(app, 1)).toHaveAccessibleName(
      'Cycle 1 · IUI 1 – 28 Mar 2027 · 0 visits 1st IUI Ended ¥0',
    );
  });

  test('a past cycle can be added while one is open', async ({ page, app }) => {
    await openApp(page, { records });
    await selectTab(app, 'Cycles');
    await tapButton(app, 'New cycle');
    await tapButton(app, 'Add a past cycle instead');
    await app.getByRole('heading', { name: 'New cycle' }).waitFor();
    await getField(app, 'Start date').fill('2027-02-01');
    await getField(app, 'End date').fill('2027-02-26');
    await chooseOption(app, 'Negative');
    await tapButton(app, 'Save');
    await expect(getCycleCard(app, 1)).toContainText('1 – 26 Feb 2027');
    await expect(getCycleCard(app, 3)).toContainText('From 10 Apr 2027');
  });

  test('an overlap names the other cycle and disables Save until it is fixed', async ({
    page,
    app,
  }) => {
    await openApp(page, { records });
    await selectTab(app, 'Cycles');
    await tapButton(app, 'Edit Cycle 2');
    await getField(app, 'Start date').fill('2027-03-20');
    await expect(
      getText(app, 'These dates overlap Cycle 1 (1 – 28 Mar 2027)'),
    ).toBeVisible();
    await expect(getButton(app, 'Save')).toBeDisabled();
    await getField(app, 'Start date').fill('2027-03-29');
    await expect(getButton(app, 'Save')).toBeEnabled();
  });

  test('a new start date changes the DAY of the visits', async ({
    page,
    app,
  }) => {
    await openApp(page, { records });
    await openCycleDetail(app, 2);
    await tapButton(app, 'Edit cycle');
    await getField(app, 'Start date').fill('2027-04-11');
    await tapButton(app, 'Save');
    await expect(getTimelineVisit(app, 2)).toContainText('12 Apr');
  });
});

test.describe('starting the next cycle', () => {
  test('takes at most 5 taps from Home', async ({ page, app }) => {
    await openApp(page, { records });
    const tapCount = await countTaps(page, async () => {
      await tapButton(app, 'Cycle 2 · IVF DAY 11');
      await startNextCycle(app, {
        treatmentType: 'FET',
        outcome: 'Embryos frozen',
      });
    });
    await expect(
      app.getByRole('heading', { name: 'Cycle 3 · FET' }),
    ).toBeVisible();
    expect(tapCount).toBeLessThanOrEqual(5);
  });

  test('requires an outcome for the open cycle', async ({ page, app }) => {
    await openApp(page, { records });
    await selectTab(app, 'Cycles');
    await tapButton(app, 'New cycle');
    await tapButton(app, 'Start next cycle');
    await expect(app.getByRole('dialog').getByRole('alert')).toContainText(
      'Choose an outcome',
    );
    await chooseOption(app, 'Cancelled');
    await tapButton(app, 'Start next cycle');
    await expect(getCycleCard(app, 2)).toContainText('Cancelled');
  });
});

test.describe('ending a cycle', () => {
  test('keeps the reminders by default', async ({ page, app, phone }) => {
    await openApp(page, { records });
    await openCycleDetail(app, 2);
    await tapButton(app, 'End cycle');
    await chooseOption(app, 'Positive');
    await tapButton(app.getByRole('dialog'), 'End cycle');
    await expect(getText(app, '10 – 20 Apr 2027')).toBeVisible();
    await expect(getScheduledReminders(phone)).toContainText([
      '2027-04-20 21:00',
    ]);
  });

  test('stops an unticked medication', async ({ page, app, phone }) => {
    await openApp(page, { records });
    await openCycleDetail(app, 2);
    await tapButton(app, 'End cycle');
    await chooseOption(app, 'Negative');
    await app.getByRole('checkbox', { name: 'Lutinus' }).uncheck();
    await tapButton(app.getByRole('dialog'), 'End cycle');
    await expect(getText(app, 'Lutinus stopped')).toBeVisible();
    await expect(getScheduledReminders(phone)).toHaveCount(0);
  });

  test('leads to a planned visit that would fall outside it', async ({
    page,
    app,
  }) => {
    await openApp(page, { records, now: '2027-04-11T12:00' });
    await openCycleDetail(app, 2);
    await tapButton(app, 'End cycle');
    await tapButton(app, 'Open that visit');
    await expect(getField(app, 'Date')).toHaveValue('2027-04-12');
  });
});

test("a deleted cycle's costs stay in the month total", async ({
  page,
  app,
}) => {
  await openApp(page, { records });
  await openCycleDetail(app, 2);
  await tapButton(app, 'Delete cycle');
  await expect(app.getByRole('dialog')).toContainText('1 visit');
  await tapButton(app, 'Delete');
  await expect(getCycleCard(app, 1)).toBeVisible();
  await expect(getCycleCard(app, 2)).toBeHidden();
  await selectTab(app, 'Home');
  await expect(
    app.getByRole('button', { name: 'Costs in April' }),
  ).toContainText('¥30,000');
});

test.describe('sharing a cycle', () => {
  const getPreview = app =>
    app.getByRole('region', { name: 'Message preview' });

  test.beforeEach(async ({ page, app }) => {
    await openApp(page, { records });
    await openCycleDetail(app, 2);
    await tapButton(app, 'Share cycle summary');
  });

  test('the messenger receives the previewed text', async ({ app, phone }) => {
    const previewText = await getPreview(app).textContent();
    await tapButton(app, 'Send via messenger');
    await expect(getSharedMessages(phone)).toHaveText(`LINE${previewText}`);
  });

  test('notes and results go only when switched on', async ({ app, phone }) => {
    await expect(getPreview(app)).not.toContainText(/E2|dizzy/);
    await app
      .getByRole('switch', { name: 'Include notes and results' })
      .click();
    await tapButton(app, 'Other apps');
    await expect(getSharedMessages(phone)).toContainText(
      /^System share sheet.*E2 1,480\sFelt dizzy/s,
    );
  });
});
