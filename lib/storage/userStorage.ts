import AsyncStorage from '@react-native-async-storage/async-storage';

import { reportError } from '@/lib/reportError';
import type { Services } from '@/services';

import { FORMAT_MIGRATIONS, loadFormatVersion, runMigrations } from './formatMigrations';
import { createTaskQueue } from './taskQueue';

/** Keys are stored in plaintext, so they must hold no patient data. */
export interface UserStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** The keys that start with `prefix`, sorted, in the form that `getItem` takes. */
  getKeys(prefix: string): Promise<string[]>;
}

type StorageServices = Pick<Services, 'cryptography' | 'secureStorage'>;

// Two overlapping first opens would otherwise generate two keys, or migrate the same data twice.
const enqueueOpen = createTaskQueue();

const getUserPrefix = (userId: string) => `user/${userId}/`;

/**
 * AsyncStorage for one user, encrypted with a key of their own that stays in the keychain, and migrated
 * to the current format. Rejects with `NewerFormatError` if a newer app wrote it.
 */
export function openUserStorage(
  services: StorageServices,
  userId: string,
  migrations = FORMAT_MIGRATIONS,
): Promise<UserStorage> {
  return enqueueOpen(async () => {
    const storedVersion = await loadFormatVersion(userId, migrations);
    const storage = createStorage(services, userId, await getOrCreateEncryptionKey(services, userId));
    await runMigrations({ userId, storage, storedVersion, migrations });
    return storage;
  });
}

function createStorage(
  { cryptography }: StorageServices,
  userId: string,
  encryptionKey: string,
): UserStorage {
  const userPrefix = getUserPrefix(userId);
  // Encryption is asynchronous, so without a queue an older value could be stored after a newer one.
  const enqueueWrite = createTaskQueue();

  return {
    async getItem(key) {
      const ciphertext = await AsyncStorage.getItem(userPrefix + key);
      return ciphertext === null ? null : cryptography.decryptText(ciphertext, encryptionKey);
    },
    setItem: (key, value) =>
      enqueueWrite(async () => {
        await AsyncStorage.setItem(userPrefix + key, await cryptography.encryptText(value, encryptionKey));
      }),
    removeItem: (key) => enqueueWrite(() => AsyncStorage.removeItem(userPrefix + key)),
    async getKeys(prefix) {
      const storageKeys = await getStorageKeys(userPrefix + prefix);
      return storageKeys.map((storageKey) => storageKey.slice(userPrefix.length)).sort();
    },
  };
}

async function getStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
}

async function getOrCreateEncryptionKey({ cryptography, secureStorage }: StorageServices, userId: string) {
  const keyName = `storage-key.${userId}`;
  const storedKey = await secureStorage.getItem(keyName);
  if (storedKey) return storedKey;

  // A backup restores the values but not their key. They can never be read again, and would fail every start.
  const unreadableKeys = await getStorageKeys(getUserPrefix(userId));
  if (unreadableKeys.length > 0) {
    await AsyncStorage.multiRemove(unreadableKeys);
    reportError('openUserStorage', new Error(`Removed valueCount=${unreadableKeys.length} without a key`));
  }

  const newKey = await cryptography.generateKey();
  await secureStorage.setItem(keyName, newKey);
  return newKey;
}
