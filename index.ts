import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createNativeServices } from './services/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error(
    'EXPO_PUBLIC_API_URL is not set. Set it to the URL of the Tendline server and rebuild the app.',
  );
}

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
