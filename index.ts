// The entry point on phones and in the browser.
import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
