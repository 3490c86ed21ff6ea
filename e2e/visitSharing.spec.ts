import { getField, openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getSharedMessages } from './support/phone';
import {
  MONITORING_RECORDS,
  openNewVisit,
  openStoredVisit,
} from './support/visits';

const sendStoredVisit = async app => {
  await openStoredVisit(app, 3);
  await tapButton(app, 'Share');
  await tapButton(app, 'Send via messenger');
};

test('acceptance 9: sharing a visit opens the messenger with its summary', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, { records: MONITORING_RECORDS });
  await sendStoredVisit(app);
  await expect(getSharedMessages(phone)).toHaveText([
    /^line.*12 Apr 2027.*DAY 3.*Monitoring.*¥640.*Ultrasound, Hormone test/is,
  ]);
});

test('acceptance 10: without the messenger, sharing opens the system share sheet', async ({
  page,
  app,
  phone,
}) => {
  await openApp(page, { records: MONITORING_RECORDS });
  await phone.getByLabel('Messenger installed').uncheck();
  await sendStoredVisit(app);
  await expect(getSharedMessages(phone)).toHaveText([/^system.*DAY 3/is]);
});

test('results are previewed only when switched on', async ({ page, app }) => {
  await openNewVisit(page);
  await getField(app, 'Hormone values').fill('E2 612');
  await tapButton(app, 'Share');
  const preview = app.getByRole('region', { name: 'Message preview' });
  await expect(preview).not.toContainText('E2 612');
  await app.getByRole('switch', { name: 'Include notes and results' }).click();
  await expect(preview).toContainText('E2 612');
});
