import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/test/fakeServices';

import { openUserStorage } from './userStorage';

const services = createFakeServices('http://127.0.0.1');

beforeEach(async () => {
  await AsyncStorage.clear();
  await (await openUserStorage(services, 'first-user')).setItem('draft', 'Rosa Nguyễn');
});

test('reads a value back after it is opened again', async () => {
  const storage = await openUserStorage(services, 'first-user');

  expect(await storage.getItem('draft')).toBe('Rosa Nguyễn');
});

test('writes no plaintext to the device', async () => {
  const storedValue = await AsyncStorage.getItem('user/first-user/draft');

  expect(storedValue).toEqual(expect.any(String));
  expect(storedValue).not.toContain('Rosa');
});

test("does not return another user's value", async () => {
  const storage = await openUserStorage(services, 'second-user');

  expect(await storage.getItem('draft')).toBeNull();
});

test('gives each user a different key', async () => {
  await openUserStorage(services, 'second-user');

  expect(new Set(services.secureStorage.items.values()).size).toBe(2);
});

test('keeps the last of two overlapping writes', async () => {
  const storage = await openUserStorage(services, 'first-user');
  const { encryptText } = services.cryptography;
  jest.spyOn(services.cryptography, 'encryptText').mockImplementationOnce(async (plaintext, key) => {
    await new Promise(setImmediate);
    return encryptText(plaintext, key);
  });

  await Promise.all([storage.setItem('draft', 'older'), storage.setItem('draft', 'newer')]);

  expect(await storage.getItem('draft')).toBe('newer');
});

test("lists the user's keys with a prefix", async () => {
  const storage = await openUserStorage(services, 'first-user');
  await Promise.all(['outbox/2', 'outbox/1'].map((key) => storage.setItem(key, 'entry')));
  await (await openUserStorage(services, 'second-user')).setItem('outbox/3', 'entry');

  expect(await storage.getKeys('outbox/')).toEqual(['outbox/1', 'outbox/2']);
});

test('starts empty when a backup has restored the values without their key', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  services.secureStorage.items.clear();

  const storage = await openUserStorage(services, 'first-user');

  expect(await storage.getItem('draft')).toBeNull();
});

test('keeps the values when the keychain fails to answer', async () => {
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain locked'));
  await expect(openUserStorage(services, 'first-user')).rejects.toThrow('keychain locked');

  const storage = await openUserStorage(services, 'first-user');

  expect(await storage.getItem('draft')).toBe('Rosa Nguyễn');
});

test('two overlapping first opens share one key', async () => {
  const [first, second] = await Promise.all([
    openUserStorage(services, 'new-user'),
    openUserStorage(services, 'new-user'),
  ]);

  await first.setItem('draft', 'text');

  expect(await second.getItem('draft')).toBe('text');
});
