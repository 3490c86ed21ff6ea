import type { ComponentType } from 'react';
import { enableScreens } from 'react-native-screens';
import { createApp } from '../src/app/createApp';
import { createNotifeeAdapter } from '../src/services/reminders/notifeeAdapter';
import { registerNotifeeHandlers } from '../src/services/reminders/notifeeEvents';
import type { Services } from '../src/services/services';
import { createShareService } from '../src/services/sharing/shareService';
import { loadWebCryptography } from '../test/standIns/cryptography';
import { createSharePlatformStandIn } from '../test/standIns/sharePlatform';
import { getPhoneState, updatePhoneState } from './phoneState';
import { previewAuthenticator } from './standIns/authenticator';
import { previewClock } from './standIns/clock';
import { previewFiles } from './standIns/files';
import { previewLifecycle } from './standIns/lifecycle';
import { previewNotifications } from './standIns/notifications';
import type { PreviewStorage } from './standIns/storage';
import { previewViewPlatform } from './standIns/viewPlatform';

// Detaches inactive tabs, which is the default on phones only.
enableScreens();

const createServices = (storage: PreviewStorage): Services => ({
  ...storage,
  reminders: createNotifeeAdapter(previewNotifications.platform),
  sharing: createShareService(
    createSharePlatformStandIn({
      isMessengerInstalled: () => getPhoneState().messengerInstalled,
      onShare: message =>
        updatePhoneState({
          sharedMessages: [...getPhoneState().sharedMessages, message],
        }),
    }),
  ),
  files: previewFiles,
  authenticator: previewAuthenticator,
  loadCryptography: loadWebCryptography,
  clock: previewClock,
  lifecycle: previewLifecycle,
  createId: () => crypto.randomUUID(),
  getLanguageTags: () => navigator.languages,
});

/** The app on `storage` and the browser's stand-ins. */
export const createPreviewApp = (storage: PreviewStorage): ComponentType => {
  const { App, handleReminderEvent } = createApp(
    createServices(storage),
    previewViewPlatform,
  );
  registerNotifeeHandlers(previewNotifications.platform, handleReminderEvent);
  return App;
};
