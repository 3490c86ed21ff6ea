import { getCalendarMonthRange } from '../src/shared/dates/localDate';
import { buildCycle, buildVisit } from '../test/support/records';
import { openApp, selectTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getSharedMessages } from './support/phone';

const cycles = Array.from({ length: 21 }, (_, index) => {
  const { from, to } = getCalendarMonthRange('2025-01-01', index);
  return buildCycle({
    id: `cycle-${index}`,
    number: index + 1,
    startDate: from,
    endDate: to,
    outcome: 'noResult',
  });
});
const visits = [
  buildVisit({
    cycleId: 'cycle-0',
    date: '2025-01-13',
    visitType: 'retrieval',
  }),
];

test.beforeEach(async ({ page, app }) => {
  await openApp(page, { records: { cycles, visits } });
  await selectTab(app, 'Cycles');
  await app.getByRole('button', { name: 'Treatment history' }).click();
});

test('cycles beyond the latest 20 are added on request', async ({ app }) => {
  await expect(app.getByRole('columnheader')).toHaveCount(20);
  await tapButton(app, 'Add earlier cycles to the table');
  await expect(app.getByRole('columnheader')).toHaveCount(21);
});

test('the comparison can be limited to retrieval cycles', async ({ app }) => {
  await selectTab(app, 'Retrievals');
  await expect(app.getByRole('columnheader')).toHaveText([/1 – 31 Jan 2025/]);
});

test('the history is shared as text', async ({ app, phone }) => {
  await tapButton(app, 'Share treatment history');
  await tapButton(app, 'Other apps');
  await expect(getSharedMessages(phone)).toContainText(
    'IVF × 21\nRetrievals: 1',
  );
});
