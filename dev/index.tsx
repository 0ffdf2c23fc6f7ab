import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { AppErrorBoundary } from '@/app/recovery/AppErrorBoundary';
import type { Services } from '@/services';

import { getApiUrl } from './getApiUrl';
import { createBrowserServices } from './stand-ins/browserServices';
import { FakeSubscriptionStatus } from './stand-ins/FakeSubscriptionStatus';

function createServices(apiUrl: string): Services {
  if (Platform.OS === 'web') return createBrowserServices(apiUrl);
  // A static import would evaluate react-native-webrtc, which throws in a browser.
  const { createNativeServices } = require('@/services/native') as typeof import('@/services/native');
  return createNativeServices(apiUrl);
}

function renderApp(services: Services) {
  return (
    <AppErrorBoundary>
      <App services={services} />
    </AppErrorBoundary>
  );
}

const services = createServices(getApiUrl());

// Only `npm run dev` and `npm run dev:fake` set this, so an export for Playwright does not contain the panel.
if (process.env.EXPO_PUBLIC_HAS_FAULT_PROXY === 'true') {
  const { PanelLayout } = require('./panel/PanelLayout') as typeof import('./panel/PanelLayout');
  const subscriptionStatus = new FakeSubscriptionStatus();
  const app = renderApp({ ...services, subscriptionStatus });
  registerRootComponent(() => (
    <PanelLayout apiUrl={services.apiUrl} subscriptionStatus={subscriptionStatus}>
      {app}
    </PanelLayout>
  ));
} else {
  registerRootComponent(() => renderApp(services));
}
