import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app/createApp';
import { createDeviceServices } from './src/device/createDeviceServices';
import { deviceViewPlatform } from './src/device/viewPlatform';

const { App } = createApp(createDeviceServices(), deviceViewPlatform);

AppRegistry.registerComponent(appName, () => App);
