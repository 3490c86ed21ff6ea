import {
  buildConditionLog,
  buildCycle,
  buildVisit,
} from '../test/support/records';
import {
  getButton,
  getCheckbox,
  getField,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { composeText } from './support/ime';
import { expectFailedSave } from './support/phone';

const TODAY = '2027-04-20';

const getMood = (app, mood) => app.getByRole('radio', { name: `Mood ${mood}` });
const getCalendarDay = (app, date) => app.getByRole('button', { name: date });

const openWithLogs = (page, ...logs) =>
  openApp(page, {
    records: {
      cycles: [buildCycle()],
      visits: [buildVisit()],
      conditionLogs: logs.map(buildConditionLog),
    },
  });

test.describe('quick entry', () => {
  test('a mood keeps the temperature and note', async ({ page, app }) => {
    await openWithLogs(page, {
      date: TODAY,
      temperature: 36.5,
      note: 'Slept well',
    });
    await getMood(app, 4).click();
    await expect(getMood(app, 4)).toBeChecked();
    await expect(getText(app, '36.5 °C · Slept well')).toBeVisible();
  });

  test('taps made before the first is saved are all kept', async ({
    page,
    app,
  }) => {
    await openWithLogs(page);
    const symptoms = app.getByRole('group', { name: 'Symptoms' });
    await symptoms.waitFor();
    await symptoms
      .getByRole('checkbox')
      .evaluateAll(chips => chips.forEach(chip => chip.click()));
    await expect(symptoms.getByRole('checkbox', { checked: true })).toHaveCount(
      3,
    );
  });

  test('a symptom alone survives a reload, without a mood', async ({
    page,
    app,
  }) => {
    await openWithLogs(page);
    await getCheckbox(app, 'Tired').click();
    await expect(getCheckbox(app, 'Tired')).toBeChecked();
    await page.reload();
    await expect(getCheckbox(app, 'Tired')).toBeChecked();
    await expect(app.getByRole('radio', { checked: true })).toHaveCount(0);
  });

  test('a deselected symptom stays on screen', async ({ page, app }) => {
    await openWithLogs(page, { date: TODAY, symptoms: ['nausea'] });
    await getCheckbox(app, 'Nausea').click();
    await expect(getCheckbox(app, 'Nausea')).not.toBeChecked();
  });
});

test.describe('day editor', () => {
  test.beforeEach(async ({ page, app }) => {
    await openWithLogs(page, { date: TODAY, mood: 3 });
    await tapButton(app, 'More');
  });

  const saveAndWaitForHome = async app => {
    await tapButton(app, 'Save');
    await getButton(app, 'More').waitFor();
  };

  test('a full-width temperature with its unit saves', async ({ app }) => {
    await getField(app, 'Temperature').fill('３６．５℃');
    await saveAndWaitForHome(app);
    await expect(getText(app, '36.5 °C')).toBeVisible();
  });

  test('a temperature out of range names the limits and disables Save', async ({
    app,
  }) => {
    await getField(app, 'Temperature').fill('42.1');
    await expect(getText(app, 'Enter a number from 34 to 42')).toBeVisible();
    await expect(getButton(app, 'Save')).toBeDisabled();
  });

  test('a mood can be cleared', async ({ app }) => {
    await tapButton(app, 'Clear');
    await saveAndWaitForHome(app);
    await expect(getMood(app, 3)).not.toBeChecked();
  });

  test('a custom symptom is offered on other days', async ({ app }) => {
    await composeText(getField(app, 'Your own symptom'), [
      'と',
      'ど',
      'どうき',
    ]);
    await tapButton(app, 'Add symptom');
    await expect(getCheckbox(app, 'どうき')).toBeChecked();
    await saveAndWaitForHome(app);

    await tapButton(app, 'History');
    await getCalendarDay(app, 'Mon, 19 Apr').click();
    await expect(getCheckbox(app, 'どうき')).not.toBeChecked();
  });

  test('a symptom that was typed but not added is saved', async ({ app }) => {
    await getField(app, 'Your own symptom').fill('Dizzy');
    await saveAndWaitForHome(app);
    await expect(getCheckbox(app, 'Dizzy')).toBeChecked();
  });

  test('a failed save keeps the form', async ({ app, phone }) => {
    await getField(app, 'Note').fill('Long day');
    await expectFailedSave(app, phone);
    await expect(getField(app, 'Note')).toHaveValue('Long day');
  });

  test('leaving with changes asks first', async ({ app }) => {
    await getCheckbox(app, 'Cramps').click();
    await tapButton(app, 'Back');
    await expect(getText(app, 'Discard changes?')).toBeVisible();
  });

  test('an entry is deleted after confirmation', async ({ app }) => {
    await tapButton(app, 'Delete this entry');
    await tapButton(app, 'Delete');
    await expect(getMood(app, 3)).not.toBeChecked();
  });

  test('an open form keeps its date after midnight', async ({ page, app }) => {
    await getCheckbox(app, 'Cramps').click();
    await page.clock.fastForward('13:00:00');
    await saveAndWaitForHome(app);
    await tapButton(app, 'History');
    await expect(
      getButton(app, 'Tue, 20 Apr · DAY 11 · Okay · Cramps'),
    ).toBeVisible();
  });
});

test.describe('calendar', () => {
  test('a day shows its DAY, mood, symptoms and visit', async ({
    page,
    app,
  }) => {
    await openWithLogs(page, {
      date: '2027-04-12',
      mood: 2,
      symptoms: ['tired'],
    });
    await tapButton(app, 'History');
    await expect(
      getButton(app, 'Mon, 12 Apr · DAY 3 · Low · Tired · Visit: Monitoring'),
    ).toBeVisible();
  });

  test('a day in an earlier month shows its edit', async ({ page, app }) => {
    await openWithLogs(page);
    await tapButton(app, 'History');
    await tapButton(app, 'Previous month');
    await getCalendarDay(app, 'Wed, 31 Mar').click();
    await getMood(app, 5).click();
    await tapButton(app, 'Save');
    await expect(getButton(app, 'Wed, 31 Mar · Very good')).toBeVisible();
  });

  test("the temperature chart holds only its cycle's days", async ({
    page,
    app,
  }) => {
    await openWithLogs(
      page,
      { date: '2027-04-09', temperature: 36.9 },
      { date: '2027-04-10', temperature: 36.35 },
      { date: '2027-04-12', temperature: 37 },
    );
    await tapButton(app, 'History');
    await expect(
      app.getByRole('img', { name: 'Chart of Temperature by DAY' }),
    ).toBeVisible();
    await tapButton(app, 'Show as a table');
    await expect(app.getByRole('cell')).toHaveText(['36.35 °C', '37.0 °C']);
  });
});
