import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createApp } from '../src/app/createApp';
import { createNotifeeAdapter } from '../src/services/reminders/notifeeAdapter';
import { registerNotifeeHandlers } from '../src/services/reminders/notifeeEvents';
import type { Services } from '../src/services/services';
import { createShareService } from '../src/services/sharing/shareService';
import { loadWebCryptography } from '../test/standIns/cryptography';
import { createSharePlatformStandIn } from '../test/standIns/sharePlatform';
import { openStorage } from './openStorage';
import { PhonePanel } from './phonePanel/PhonePanel';
import { getPhoneState, updatePhoneState } from './phoneState';
import { previewAuthenticator } from './standIns/authenticator';
import { previewClock } from './standIns/clock';
import { previewFiles } from './standIns/files';
import { previewLifecycle } from './standIns/lifecycle';
import { previewNotifications } from './standIns/notifications';
import { previewViewPlatform } from './standIns/viewPlatform';

// Detaches inactive tabs, which is the default on phones only.
enableScreens();

const services: Services = {
  ...(await openStorage()),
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
};

const { App, handleReminderEvent } = createApp(services, previewViewPlatform);
registerNotifeeHandlers(previewNotifications.platform, handleReminderEvent);

createRoot(document.getElementById('app')!).render(<App />);
createRoot(document.getElementById('phone-panel')!).render(<PhonePanel />);
