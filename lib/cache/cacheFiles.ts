import type { Services } from '@/services';

export type CacheServices = Pick<Services, 'cryptography' | 'files' | 'secureStorage'>;

const getDirectory = (userId: string) => `cache/${userId}`;
const getKeyName = (userId: string) => `cache-key.${userId}`;

/** One user's directory of encrypted JSON files. */
export async function openCacheFiles({ cryptography, files, secureStorage }: CacheServices, userId: string) {
  const directory = getDirectory(userId);
  const getPath = (fileName: string) => `${directory}/${fileName}`;

  const storedKey = await secureStorage.getItem(getKeyName(userId));
  const encryptionKey = storedKey ?? (await cryptography.generateKey());
  if (storedKey === null) {
    await files.removeDirectory(directory);
    await secureStorage.setItem(getKeyName(userId), encryptionKey);
  }

  return {
    async readJson<Value>(fileName: string): Promise<Value | null> {
      const ciphertext = await files.readText(getPath(fileName));
      if (ciphertext === null) return null;
      return JSON.parse(await cryptography.decryptText(ciphertext, encryptionKey)) as Value;
    },
    async writeJson(fileName: string, value: unknown): Promise<void> {
      const ciphertext = await cryptography.encryptText(JSON.stringify(value), encryptionKey);
      await files.writeText(getPath(fileName), ciphertext);
    },
    removeFile: (fileName: string) => files.removeFile(getPath(fileName)),
    listFiles: () => files.listFiles(directory),
  };
}

export type CacheFiles = Awaited<ReturnType<typeof openCacheFiles>>;

/** The key goes first, so that whatever an interrupted removal leaves behind cannot be read. */
export async function removeCacheFiles({ files, secureStorage }: CacheServices, userId: string) {
  await secureStorage.removeItem(getKeyName(userId));
  await files.removeDirectory(getDirectory(userId));
}
