import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createApp } from '../src/app/createApp';
import type { Services } from '../src/services/services';
import { createShareService } from '../src/services/sharing/shareService';
import { loadWebCryptography } from '../test/standIns/cryptography';
import { createSharePlatformStandIn } from '../test/standIns/sharePlatform';
import { openStorage } from './openStorage';
import { PhonePanel } from './phonePanel/PhonePanel';
import { getPhoneState, updatePhoneState } from './phoneState';
import { previewAuthenticator } from './standIns/authenticator';
import { previewFiles } from './standIns/files';
import { previewLifecycle } from './standIns/lifecycle';
import { previewViewPlatform } from './standIns/viewPlatform';

// Detaches inactive tabs, which is the default on phones only.
enableScreens();

const services: Services = {
  ...(await openStorage()),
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
  clock: {
    getNow: () => new Date(),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  lifecycle: previewLifecycle,
  createId: () => crypto.randomUUID(),
  getLanguageTags: () => navigator.languages,
};

const { App } = createApp(services, previewViewPlatform);

createRoot(document.getElementById('app')!).render(<App />);
createRoot(document.getElementById('phone-panel')!).render(<PhonePanel />);
