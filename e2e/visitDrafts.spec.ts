import { getButton, getField, getText, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { openNewVisit, saveVisit } from './support/visits';

/** Longer than the draft's debounce. */
const IDLE_DURATION_MS = 2000;

const enterUnfinishedVisit = async (page, app) => {
  await openNewVisit(page);
  await getField(app, 'Hormone values').fill('E2 612');
  await page.clock.runFor(IDLE_DURATION_MS);
};

const expectNoDraftAfterRestart = async (page, app) => {
  await page.clock.runFor(IDLE_DURATION_MS);
  await page.reload();
  await tapButton(app, 'Add visit');
  await expect(getField(app, 'Hormone values')).toHaveValue('');
  await expect(getButton(app, 'Start again')).toBeHidden();
};

test('Home offers to continue an unfinished visit after a restart', async ({
  page,
  app,
}) => {
  await enterUnfinishedVisit(page, app);
  await page.reload();
  await expect(getText(app, 'Unfinished visit')).toBeVisible();
  await tapButton(app, 'Continue');
  await expect(getField(app, 'Hormone values')).toHaveValue('E2 612');
});

test('a row added with one tap is part of the draft', async ({ page, app }) => {
  await openNewVisit(page);
  await tapButton(app, 'Fare ¥640');
  await page.clock.runFor(IDLE_DURATION_MS);
  await page.reload();
  await tapButton(app, 'Continue');
  await expect(getField(app, 'Transport cost')).toHaveValue('640');
});

test('leaving the foreground stores the draft without waiting for the debounce', async ({
  page,
  app,
}) => {
  await openNewVisit(page);
  await getField(app, 'Cost').waitFor();
  await page.clock.pauseAt(new Date('2027-04-20T13:00'));
  await getField(app, 'Cost').fill('4260');
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.reload();
  await page.clock.resume();
  await tapButton(app, 'Continue');
  await expect(getField(app, 'Cost')).toHaveValue('4260');
});

test('saving removes the draft', async ({ page, app }) => {
  await enterUnfinishedVisit(page, app);
  await getField(app, 'Cost').fill('4260');
  await saveVisit(app);
  await expectNoDraftAfterRestart(page, app);
});

test('discarding removes the draft', async ({ page, app }) => {
  await enterUnfinishedVisit(page, app);
  await tapButton(app, 'Back');
  await tapButton(app, 'Discard');
  await expectNoDraftAfterRestart(page, app);
});

test('"Start again" clears a restored draft', async ({ page, app }) => {
  await enterUnfinishedVisit(page, app);
  await page.reload();
  await tapButton(app, 'Add visit');
  await tapButton(app, 'Start again');
  await tapButton(app, 'Discard');
  await expect(getField(app, 'Hormone values')).toHaveValue('');
});

test('expanding sections is not an unsaved change', async ({ page, app }) => {
  await openNewVisit(page);
  for (const name of [
    'Prescribed medications',
    'Next appointment',
    'Note',
    'Embryos',
  ])
    await tapButton(app, name);
  await tapButton(app, 'Back');
  await expect(getButton(app, 'Add visit')).toBeVisible();
  await expectNoDraftAfterRestart(page, app);
});
