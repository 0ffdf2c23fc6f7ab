import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { AppErrorBoundary } from './app/recovery/AppErrorBoundary';
import { setCrashReporter } from './lib/reportError';
import { createNativeServices } from './services/native';
import { startSentryCrashReporter } from './services/native/crashReporter';

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
if (sentryDsn) setCrashReporter(startSentryCrashReporter(sentryDsn));

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error(
    'EXPO_PUBLIC_API_URL is not set. Set it to the URL of the Tendline server and rebuild the app.',
  );
}

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(AppErrorBoundary, null, createElement(App, { services })));
