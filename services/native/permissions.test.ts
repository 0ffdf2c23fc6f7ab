import * as Linking from 'expo-linking';

import { nativePermissions } from './permissions';

const mockGetNotificationPermission = jest.fn();
const mockQueryMediaPermission = jest.fn();
const mockRequestMediaPermission = jest.fn();
const mockRequestNotificationPermission = jest.fn();

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: () => mockGetNotificationPermission(),
  requestPermissionsAsync: () => mockRequestNotificationPermission(),
}));
jest.mock('react-native-webrtc', () => ({
  permissions: {
    RESULT: { GRANTED: 'granted' },
    query: (descriptor: unknown) => mockQueryMediaPermission(descriptor),
    request: (descriptor: unknown) => mockRequestMediaPermission(descriptor),
  },
}));

test.each([
  ['camera', true],
  ['microphone', false],
] as const)('resolves %s to %s when only the camera is granted', async (name, isGranted) => {
  mockRequestMediaPermission.mockImplementation(
    async (descriptor: { name: string }) => descriptor.name === 'camera',
  );

  expect(await nativePermissions.requestPermission(name)).toBe(isGranted);
});

test.each([true, false])('resolves notifications to granted=%s', async (granted) => {
  mockRequestNotificationPermission.mockResolvedValue({ granted });

  expect(await nativePermissions.requestPermission('notifications')).toBe(granted);
});

test.each([true, false])('reads the notification permission as granted=%s', async (granted) => {
  mockGetNotificationPermission.mockResolvedValue({ granted });

  expect(await nativePermissions.hasPermission('notifications')).toBe(granted);
});

test.each([
  ['granted', true],
  ['prompt', false],
  ['denied', false],
])('reads a camera permission in the state %s as %s', async (state, isGranted) => {
  mockQueryMediaPermission.mockResolvedValue(state);

  expect(await nativePermissions.hasPermission('camera')).toBe(isGranted);
});

test("opens the app's page in the system settings", async () => {
  await nativePermissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
