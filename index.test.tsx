import '@/test/mockCallNativeModules';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { startSentryCrashReporter } from './services/native/crashReporter';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('./services/native/crashReporter', () => ({ startSentryCrashReporter: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
// jest-expo has no mock of the native classes that expo-audio extends at import.
jest.mock('expo-audio', () => ({}));

test('refuses to start without EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(() => jest.requireActual('./index')).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test('renders the sign-in screen on the native services', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test';
  jest.requireActual('./index');
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall ?? [];
  if (!Root) throw new Error('index.ts did not call registerRootComponent');

  render(createElement(Root));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  ['', []],
  ['https://key@sentry.example.test/1', [['https://key@sentry.example.test/1']]],
])('with EXPO_PUBLIC_SENTRY_DSN="%s", starts Sentry with %j', (dsn, expectedCalls) => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test';
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;

  jest.isolateModules(() => jest.requireActual('./index'));

  expect(jest.mocked(startSentryCrashReporter).mock.calls).toEqual(expectedCalls);
});
