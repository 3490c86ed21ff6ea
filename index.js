import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app/createApp';
import { createDeviceServices } from './src/device/createDeviceServices';
import { notifeePlatform } from './src/device/notifications';
import { deviceViewPlatform } from './src/device/viewPlatform';
import { createNotifeeAdapter } from './src/services/reminders/notifeeAdapter';
import { registerNotifeeHandlers } from './src/services/reminders/notifeeEvents';

const { App, handleReminderEvent } = createApp(
  {
    ...createDeviceServices(),
    reminders: createNotifeeAdapter(notifeePlatform),
  },
  deviceViewPlatform,
);

registerNotifeeHandlers(notifeePlatform, handleReminderEvent);
AppRegistry.registerComponent(appName, () => App);
