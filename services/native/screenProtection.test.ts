import { Platform } from 'react-native';

import { setAppState } from '@/test/appState';

import { createNativeScreenProtection } from './screenProtection';

// expo-screen-capture's own JavaScript runs here, over this native module.
const mockWindow = { isOnScreen: true, isSecure: false, blurIntensity: 0 };
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  async preventScreenCapture() {
    if (!mockWindow.isOnScreen) throw new Error('The app has no key window yet');
    mockWindow.isSecure = true;
  },
  allowScreenCapture: async () => (mockWindow.isSecure = false),
  enableAppSwitcherProtection: async (intensity: number) => (mockWindow.blurIntensity = intensity),
}));

let stopProtection: () => void;

async function startProtection(system: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  await setAppState('active');
  const screenProtection = createNativeScreenProtection();
  stopProtection = screenProtection.startProtection();
  return screenProtection;
}

afterEach(() => {
  stopProtection();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test.each(['ios', 'android'] as const)('blocks screenshots on %s', async (system) => {
  await startProtection(system);

  expect(mockWindow.isSecure).toBe(true);
});

test('blurs the app fully in the iOS app switcher', async () => {
  mockWindow.blurIntensity = 0;

  await startProtection('ios');

  expect(mockWindow.blurIntensity).toBe(1);
});

test.each([
  ['ios', true],
  ['android', false],
] as const)('during video on %s, the window has isSecure=%s', async (system, isSecure) => {
  const screenProtection = await startProtection(system);

  screenProtection.allowVideo();

  expect(mockWindow.isSecure).toBe(isSecure);
});

test('protects Android again after video', async () => {
  const restoreProtection = (await startProtection('android')).allowVideo();

  restoreProtection();

  expect(mockWindow.isSecure).toBe(true);
});

test('protects Android while a visit is in the background', async () => {
  (await startProtection('android')).allowVideo();

  await setAppState('background');

  expect(mockWindow.isSecure).toBe(true);
});

test('protects the new window of a recreated Android activity', async () => {
  const screenProtection = await startProtection('android');
  stopProtection();
  mockWindow.isSecure = false;

  stopProtection = screenProtection.startProtection();

  expect(mockWindow.isSecure).toBe(true);
});

test('retries in the foreground when iOS had no window at launch', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  mockWindow.isOnScreen = false;
  await startProtection('ios');
  mockWindow.isOnScreen = true;

  await setAppState('active');

  expect(mockWindow.isSecure).toBe(true);
});
