import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import type { Services } from '@/services';

import { getApiUrl } from './getApiUrl';
import { createBrowserServices } from './stand-ins/browserServices';

function createServices(apiUrl: string): Services {
  if (Platform.OS === 'web') return createBrowserServices(apiUrl);
  // A static import would evaluate react-native-webrtc, which throws in a browser.
  const { createNativeServices } = require('@/services/native') as typeof import('@/services/native');
  return createNativeServices(apiUrl);
}

const services = createServices(getApiUrl());

registerRootComponent(() => <App services={services} />);
