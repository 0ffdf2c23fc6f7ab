import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

test('stores an item for this device only, readable after the first unlock', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', EXPECTED_OPTIONS);
});

test('reads an item from the keychain', async () => {
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => `value of ${key}`);

  expect(await nativeSecureStorage.getItem('session')).toBe('value of session');
});

test('deletes an item from the keychain', async () => {
  await nativeSecureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', EXPECTED_OPTIONS);
});
