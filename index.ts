// uuid reads crypto.getRandomValues, which this polyfill must define first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { App } from './App';
import { phoneServices } from './src/services/phoneServices';

// App hides the splash screen once the fonts and the settings have loaded.
void preventAutoHideAsync();

function PhoneApp(): ReactElement {
  return createElement(App, { services: phoneServices });
}

registerRootComponent(PhoneApp);
