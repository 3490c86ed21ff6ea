import { buildCycle, buildVisit } from '../test/support/records';
import {
  chooseOption,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  getText,
  openApp,
  selectTab,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { composeText } from './support/ime';
import { getSharedMessages, setWritesFailing } from './support/phone';
import { countTaps } from './support/tapCounter';
import {
  APRIL_RECORDS,
  MONITORING_RECORDS,
  openLatestCycle,
  openNewVisit,
  openStoredVisit,
  saveVisit,
} from './support/visits';

const getMonthCosts = app =>
  app.getByRole('button', { name: /^Costs in April/ });

const tapAndType = async (field, text) => {
  await field.click();
  await field.pressSequentially(text);
};

test('acceptance 2: a transfer on the 5th is listed at DAY 5 with its grade', async ({
  page,
  app,
}) => {
  await openNewVisit(page, APRIL_RECORDS);
  await getField(app, 'Date').fill('2027-04-05');
  await getField(app, 'Visit type').selectOption('Transfer');
  await tapButton(app, 'Add embryo');
  await getField(app, 'Stage (day)').fill('5');
  await getField(app, 'Grade').fill('4AA');
  await saveVisit(app);
  await openLatestCycle(app);
  await expect(app.getByRole('button', { name: /DAY 5\b/ })).toContainText(
    'Day-5 embryo 4AA',
  );
});

test('acceptance 3: a visit before the cycle start shows an error and is not saved', async ({
  page,
  app,
}) => {
  await openNewVisit(page, APRIL_RECORDS);
  await getField(app, 'Date').fill('2027-03-20');
  await expect(app.getByRole('alert')).toHaveText(
    'This date is before the start of Cycle 1 (1 Apr 2027)',
  );
  await expect(getButton(app, 'Save')).toBeDisabled();
  await tapButton(app, 'Back');
  await tapButton(app, 'Discard');
  await selectTab(app, 'Cycles');
  await expect(app.getByRole('button', { name: /^Cycle 1/ })).toContainText(
    '0 visits',
  );
});

test('extending the previous cycle resolves the date and keeps the input', async ({
  page,
  app,
}) => {
  await openNewVisit(page, {
    cycles: [
      buildCycle({
        startDate: '2027-03-01',
        endDate: '2027-03-28',
        outcome: 'negative',
      }),
    ],
  });
  await getField(app, 'Cost').fill('4260');
  await getField(app, 'Date').fill('2027-04-03');
  await tapButton(app, 'Extend Cycle 1');
  await expect(getText(app, 'Cycle 1 · DAY 34')).toBeVisible();
  await saveVisit(app);
  await expect(getMonthCosts(app)).toContainText('¥4,260');
});

test('procedures are ticked only after "Same as last visit"', async ({
  page,
  app,
}) => {
  await openNewVisit(page);
  await expect(getCheckbox(app, 'Ultrasound')).not.toBeChecked();
  await tapButton(app, 'Same as last visit');
  await expect(getCheckbox(app, 'Ultrasound')).toBeChecked();
});

test('a repeat monitoring visit takes 5 taps, and sending it 2 more', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, { records: MONITORING_RECORDS });
  const entryTapCount = await countTaps(page, async () => {
    await tapButton(app, 'Add visit');
    await tapButton(app, 'Same as last visit');
    await tapAndType(getField(app, 'Hormone values'), 'E2 1,480 LH 2.1\n');
    await expect(getField(app, 'Follicle sizes and lining')).toBeFocused();
    await page.keyboard.type('R 18 16 EM 9.5');
    await tapAndType(getField(app, 'Cost'), '4260');
    await saveVisit(app);
  });
  const shareTapCount = await countTaps(page, async () => {
    await tapButton(app, 'Share');
    await tapButton(app, 'Send via messenger');
  });
  await expect(getSharedMessages(phone)).toContainText('Cost: ¥4,260');
  expect(entryTapCount).toBeLessThanOrEqual(5);
  expect(shareTapCount).toBeLessThanOrEqual(2);
});

test('a whole clinic day takes at most 13 taps', async ({ page, app }) => {
  await openApp(page, { records: MONITORING_RECORDS });
  const tapCount = await countTaps(page, async () => {
    await tapButton(app, 'Add visit');
    await tapButton(app, 'Same as last visit');
    await tapAndType(getField(app, 'Hormone values'), 'E2 612');
    await tapAndType(getField(app, 'Follicle sizes and lining'), 'R 14');
    await tapAndType(getField(app, 'Cost'), '4260');
    await chooseOption(app, 'Partner');
    await tapButton(app, 'Pharmacy');
    await expect(getField(app, 'Medication cost')).toBeFocused();
    await page.keyboard.type('1800');
    await tapButton(app, 'Fare ¥640');
    await saveVisit(app);
  });
  await expect(getMonthCosts(app)).toContainText('¥7,340');
  expect(tapCount).toBeLessThanOrEqual(13);
});

test('the payer is carried to a further cost line', async ({ page, app }) => {
  await openNewVisit(page);
  await chooseOption(app, 'Partner');
  await tapButton(app, 'Pharmacy');
  await expect(
    app
      .getByRole('group', { name: 'Cost 2' })
      .getByRole('radio', { name: 'Partner' }),
  ).toBeChecked();
});

test('removing an invalid cost line enables Save and keeps the later line', async ({
  page,
  app,
}) => {
  await openNewVisit(page, APRIL_RECORDS);
  await tapButton(app, 'Pharmacy');
  await getField(app, 'Medication cost').fill('1.5');
  await tapButton(app, 'Fare');
  await getField(app, 'Transport cost').fill('500');
  await expect(getButton(app, 'Save')).toBeDisabled();
  await tapButton(app, 'Remove Cost 2');
  await saveVisit(app);
  await expect(getMonthCosts(app)).toContainText('¥500');
});

test('kana composed through the IME is saved intact', async ({ page, app }) => {
  await openNewVisit(page, APRIL_RECORDS);
  await composeText(getField(app, 'Clinic'), [
    'き',
    'ぎ',
    'ぎん',
    'ぎんさ',
    'ぎんざ',
  ]);
  await saveVisit(app);
  await openStoredVisit(app, 20);
  await expect(getField(app, 'Clinic')).toHaveValue('ぎんざ');
});

test('a failed write shows "Could not save", and the same form saves afterwards', async ({
  page,
  app,
  phone,
}) => {
  await openNewVisit(page, APRIL_RECORDS);
  await getField(app, 'Cost').fill('4260');
  await setWritesFailing(phone, true);
  await tapButton(app, 'Save');
  await expect(app.getByRole('alert')).toHaveText('Could not save');
  await setWritesFailing(phone, false);
  await saveVisit(app);
  await expect(getMonthCosts(app)).toContainText('¥4,260');
});

test('a reload keeps every field of a saved visit', async ({ page, app }) => {
  const values = {
    Clinic: 'Sakura Clinic',
    'Hormone values': 'E2 1,480',
    'Follicle sizes and lining': 'R 18 L 15',
    Eggs: '11',
    Mature: '9',
    Fertilised: '6',
    'Stage (day)': '6',
    Grade: '4BB',
    Count: '2',
    Cost: '86,400',
    Name: 'Cabergoline',
    Dose: '0.25',
    'Appointment date': '2027-04-27',
    'Appointment time': '09:15',
    Note: 'Rest today\nNo bath',
  };
  await openNewVisit(page, APRIL_RECORDS);
  await getField(app, 'Visit type').selectOption('Egg retrieval');
  for (const name of [
    'Add embryo',
    'Prescribed medications',
    'Next appointment',
    'Note',
    'Results',
    'More procedures',
  ])
    await tapButton(app, name);
  await fillFields(app, values);
  await getField(app, 'Your own procedure').fill('PRP');
  await tapButton(app, 'Add');
  await saveVisit(app);

  await page.reload();
  await openStoredVisit(app, 20);
  for (const [label, value] of Object.entries(values))
    await expect(getField(app, label)).toHaveValue(value);
  await expect(getCheckbox(app, 'PRP')).toBeChecked();
});

test('a new visit on the day of an appointment offers to fill in that appointment', async ({
  page,
  app,
}) => {
  await openNewVisit(page, {
    ...APRIL_RECORDS,
    visits: [
      buildVisit({ date: '2027-04-20', time: '09:15', isAppointment: true }),
    ],
  });
  await tapButton(app, 'Fill in that visit');
  await expect(getField(app, 'Visit time')).toHaveValue('09:15');
});

for (const [choice, expectedTotal] of [
  ['Delete visit, keep costs', '¥640'],
  ['Delete visit and costs', '¥0'],
]) {
  test(`"${choice}" leaves a month total of ${expectedTotal}`, async ({
    page,
    app,
  }) => {
    await openApp(page, { records: MONITORING_RECORDS });
    await openStoredVisit(app, 3);
    await tapButton(app, 'Delete visit');
    await tapButton(app, choice);
    await expect(getText(app, 'Edit visit')).toBeHidden();
    await page.reload();
    await expect(getMonthCosts(app)).toContainText(expectedTotal);
  });
}
