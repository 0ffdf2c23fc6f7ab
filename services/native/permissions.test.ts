import * as Linking from 'expo-linking';

import { nativePermissions } from './permissions';

const mockGetNotificationPermission = jest.fn();
const mockRequestMediaPermission = jest.fn();
const mockRequestNotificationPermission = jest.fn();

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: () => mockGetNotificationPermission(),
  requestPermissionsAsync: () => mockRequestNotificationPermission(),
}));
jest.mock('react-native-webrtc', () => ({
  permissions: { request: (descriptor: unknown) => mockRequestMediaPermission(descriptor) },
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

  expect(await nativePermissions.hasNotificationPermission()).toBe(granted);
});

test("opens the app's page in the system settings", async () => {
  await nativePermissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
