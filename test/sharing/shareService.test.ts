import { expect, jest, test } from '@jest/globals';
import { createShareService } from '../../src/services/sharing/shareService';
import { createSharePlatformStandIn } from '../standIns/sharePlatform';

const TEXT = 'DAY 5 採卵 & 50% #1?';

const createPlatform = isMessengerInstalled => {
  const onShare = jest.fn();
  return {
    onShare,
    ...createSharePlatformStandIn({
      isMessengerInstalled: () => isMessengerInstalled,
      onShare,
    }),
  };
};

test.each([
  ['line', 'LINE'],
  ['whatsapp', 'WhatsApp'],
])('%s receives the text unchanged', async (messenger, target) => {
  const platform = createPlatform(true);
  await createShareService(platform).send(TEXT, messenger);
  expect(platform.onShare.mock.calls).toEqual([[{ target, text: TEXT }]]);
});

test('no link is opened when the messenger is absent', async () => {
  const platform = createPlatform(false);
  await createShareService(platform).send(TEXT, 'line');
  expect(platform.onShare.mock.calls).toEqual([
    [{ target: 'System share sheet', text: TEXT }],
  ]);
});

test('a failed link falls back to the share sheet', async () => {
  const platform = createPlatform(true);
  platform.linking.openURL = () => Promise.reject(new Error('openURL failed'));
  await createShareService(platform).send(TEXT, 'line');
  expect(platform.onShare.mock.calls).toEqual([
    [{ target: 'System share sheet', text: TEXT }],
  ]);
});
