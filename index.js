import { registerRootComponent } from 'expo';
import { App } from './src/navigation/App.js';
import { keepOffline } from './src/utils/platform/device.js';

registerRootComponent(App);
keepOffline();
