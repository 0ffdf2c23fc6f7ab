import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';

export interface UserStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

type StorageServices = Pick<Services, 'cryptography' | 'secureStorage'>;

/** AsyncStorage for one user, encrypted with a key of their own that stays in the keychain. */
export async function openUserStorage(services: StorageServices, userId: string): Promise<UserStorage> {
  const { cryptography } = services;
  const encryptionKey = await getOrCreateEncryptionKey(services, userId);
  const getStorageKey = (key: string) => `user/${userId}/${key}`;
  let lastWrite: Promise<unknown> = Promise.resolve();

  // Encryption is asynchronous, so without a queue an older value could be stored after a newer one.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = Promise.allSettled([result]);
    return result;
  }

  return {
    async getItem(key) {
      const ciphertext = await AsyncStorage.getItem(getStorageKey(key));
      return ciphertext === null ? null : cryptography.decryptText(ciphertext, encryptionKey);
    },
    setItem: (key, value) =>
      enqueueWrite(async () => {
        await AsyncStorage.setItem(getStorageKey(key), await cryptography.encryptText(value, encryptionKey));
      }),
    removeItem: (key) => enqueueWrite(() => AsyncStorage.removeItem(getStorageKey(key))),
  };
}

async function getOrCreateEncryptionKey({ cryptography, secureStorage }: StorageServices, userId: string) {
  const keyName = `storage-key.${userId}`;
  const storedKey = await secureStorage.getItem(keyName);
  if (storedKey) return storedKey;

  const newKey = await cryptography.generateKey();
  await secureStorage.setItem(keyName, newKey);
  return newKey;
}
