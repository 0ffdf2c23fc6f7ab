import { hashKey, type QueryKey } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import { reportError } from '@/lib/reportError';
import { createTaskQueue } from '@/lib/storage/taskQueue';

import { openCacheFiles, removeCacheFiles, type CacheFiles, type CacheServices } from './cacheFiles';
import { loadIndex, saveIndex, type CacheEntry, type CacheIndex } from './cacheIndex';
import { CACHE_LIMITS, hasExpired, hasKeyPrefix, isNewer } from './cachePolicy';

export interface CachedData<Data> {
  data: Data;
  updatedAt: number;
}

type EntryDetails = Pick<CacheEntry, 'updatedAt' | 'version' | 'usedAt'>;

/** Copies of server data, one encrypted file each. No method rejects: a failure only makes a copy missing or older. */
export interface UserCache {
  /** Reads no file. */
  getEntry(key: QueryKey): CacheEntry | undefined;
  /** Reads no file. */
  getEntries(prefix: QueryKey): CacheEntry[];
  readEntry<Data>(key: QueryKey): Promise<CachedData<Data> | null>;
  /** Does nothing if the stored data is newer. */
  writeEntry(key: QueryKey, data: unknown, details: EntryDetails): Promise<void>;
  /** Records that the server still had the data of `version` at `updatedAt`. */
  confirmEntry(key: QueryKey, details: Omit<EntryDetails, 'usedAt'>): Promise<void>;
  removeEntries(prefix: QueryKey): Promise<void>;
}

const UNAVAILABLE_CACHE: UserCache = {
  getEntry: () => undefined,
  getEntries: () => [],
  readEntry: () => Promise.resolve(null),
  writeEntry: () => Promise.resolve(),
  confirmEntry: () => Promise.resolve(),
  removeEntries: () => Promise.resolve(),
};

// One queue for the device, so that a removal follows every earlier write and precedes the next sign-in's.
const enqueueTask = createTaskQueue();
const closersByUserId = new Map<string, AbortController>();

/** Never rejects: without a cache the app still works online. Closes the user's previous cache, if it is open. */
export async function openUserCache(services: CacheServices, userId: string): Promise<UserCache> {
  const closer = new AbortController();
  closersByUserId.get(userId)?.abort();
  closersByUserId.set(userId, closer);
  try {
    return await enqueueTask(async () => {
      const cacheFiles = await openCacheFiles(services, userId);
      return createUserCache(services, cacheFiles, await loadIndex(cacheFiles), closer.signal);
    });
  } catch (error) {
    reportError('openUserCache', error);
    return UNAVAILABLE_CACHE;
  }
}

/** From this call on, the user's open cache reads and writes nothing. Drafts and the outbox are not touched. */
export function removeUserCache(services: CacheServices, userId: string): Promise<void> {
  closersByUserId.get(userId)?.abort();
  closersByUserId.delete(userId);
  return enqueueTask(() => removeCacheFiles(services, userId));
}

function createUserCache(
  { cryptography }: CacheServices,
  cacheFiles: CacheFiles,
  index: CacheIndex,
  closeSignal: AbortSignal,
): UserCache {
  let queuedChangeCount = 0;

  const isReadable = (entry: CacheEntry) => !closeSignal.aborted && !hasExpired(entry, Date.now());
  const findEntries = (prefix: QueryKey) =>
    [...index.values()].filter(({ key }) => hasKeyPrefix(key, prefix));
  const reportFailure = (error: unknown) => reportError('changeUserCache', error);

  function getEntry(key: QueryKey): CacheEntry | undefined {
    const entry = index.get(hashKey(key));
    return entry && isReadable(entry) ? entry : undefined;
  }

  /** A burst of changes saves the index once, after the last of them. */
  function enqueueChange(change: () => Promise<void> | void): Promise<void> {
    queuedChangeCount += 1;
    return enqueueTask(async () => {
      queuedChangeCount -= 1;
      if (closeSignal.aborted) return;
      await Promise.resolve(change()).catch(reportFailure);
      if (queuedChangeCount === 0) await saveIndex(cacheFiles, index).catch(reportFailure);
    });
  }

  async function removeFiles(entries: CacheEntry[]): Promise<void> {
    entries.forEach(({ key }) => index.delete(hashKey(key)));
    await Promise.all(entries.map(({ fileName }) => cacheFiles.removeFile(fileName)));
  }

  function findExcessEntries(): CacheEntry[] {
    const newestFirst = sortBy([...index.values()], ({ updatedAt }) => -updatedAt);
    return newestFirst.filter(
      (entry, rank) => rank >= CACHE_LIMITS.entryCount || hasExpired(entry, Date.now()),
    );
  }

  /** Keeping the version when a screen loads the same data spares the next download. */
  async function getRetainedVersion(entry: CacheEntry | undefined, data: unknown) {
    if (entry?.version === undefined) return undefined;
    const storedData = await readFile(entry);
    return JSON.stringify(storedData) === JSON.stringify(data) ? entry.version : undefined;
  }

  async function readFile<Data>(entry: CacheEntry): Promise<Data | null> {
    const data = await cacheFiles.readJson<Data>(entry.fileName).catch((error: unknown) => {
      reportError('readUserCache', error);
      return null;
    });
    // Without its version, a damaged or missing file is downloaded again.
    if (data === null) entry.version = undefined;
    return data;
  }

  return {
    getEntry,
    getEntries: (prefix) => findEntries(prefix).filter(isReadable),

    async readEntry<Data>(key: QueryKey) {
      const entry = getEntry(key);
      if (!entry) return null;
      const { updatedAt } = entry;
      const data = await readFile<Data>(entry);
      return data === null ? null : { data, updatedAt };
    },

    writeEntry: (key, data, details) =>
      enqueueChange(async () => {
        const previous = index.get(hashKey(key));
        if (previous && isNewer(previous.updatedAt, details.updatedAt)) return;
        const fileName = previous?.fileName ?? cryptography.createUuid();
        const version = details.version ?? (await getRetainedVersion(previous, data));
        await cacheFiles.writeJson(fileName, data);
        index.set(hashKey(key), { ...previous, ...details, key, fileName, version });
        await removeFiles(findExcessEntries());
      }),

    confirmEntry: (key, { version, updatedAt }) =>
      enqueueChange(() => {
        const entry = index.get(hashKey(key));
        if (entry && entry.version === version) entry.updatedAt = updatedAt;
      }),

    removeEntries: (prefix) => enqueueChange(() => removeFiles(findEntries(prefix))),
  };
}
