import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/test/fakeServices';

import { NewerFormatError, type FormatMigration } from './formatMigrations';
import { openUserStorage } from './userStorage';

const services = createFakeServices('http://127.0.0.1');
const openStorage = (migrations: FormatMigration[]) => openUserStorage(services, 'user', migrations);

function createAppender(suffix: string): FormatMigration {
  return async (storage) => storage.setItem('draft', `${await storage.getItem('draft')} ${suffix}`);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await (await openStorage([])).setItem('draft', 'v1');
});

test('runs the missing migrations in order', async () => {
  const storage = await openStorage([createAppender('v2'), createAppender('v3')]);

  expect(await storage.getItem('draft')).toBe('v1 v2 v3');
});

test('runs a migration once', async () => {
  await openStorage([createAppender('v2')]);

  const storage = await openStorage([createAppender('v2')]);

  expect(await storage.getItem('draft')).toBe('v1 v2');
});

test('runs no migration for a new user', async () => {
  const migration = jest.fn();

  await openUserStorage(services, 'new-user', [migration]);

  expect(migration).not.toHaveBeenCalled();
});

test('resumes with the migration that was interrupted', async () => {
  const failMigration = () => Promise.reject(new Error('killed'));
  await expect(openStorage([createAppender('v2'), failMigration])).rejects.toThrow('killed');

  const storage = await openStorage([createAppender('v2'), createAppender('v3')]);

  expect(await storage.getItem('draft')).toBe('v1 v2 v3');
});

test("refuses a newer app's data and leaves it unchanged", async () => {
  await openStorage([createAppender('v2')]);

  await expect(openStorage([])).rejects.toThrow(NewerFormatError);

  expect(await (await openStorage([createAppender('v2')])).getItem('draft')).toBe('v1 v2');
});
