import { registerRootComponent } from 'expo';
import { App } from './src/navigation/App.js';

registerRootComponent(App);
