// The entry point on phones and in the browser.
import '@/services/configureZod';

import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
