import { hashKey, type QueryKey } from '@tanstack/react-query';

import { reportError } from '@/lib/reportError';

import type { CacheFiles } from './cacheFiles';
import { CACHE_FORMAT_VERSION, hasExpired } from './cachePolicy';

const INDEX_FILE_NAME = 'index';

export interface CacheEntry {
  key: QueryKey;
  /** Random, so that a directory listing tells nothing about the content. */
  fileName: string;
  /** When the server last sent or confirmed the data. */
  updatedAt: number;
  /** The server's hash of the data, if it came from a background download. */
  version?: string;
  /** When a screen last loaded the data. */
  usedAt?: number;
}

/** By `hashKey(entry.key)`. */
export type CacheIndex = Map<string, CacheEntry>;

interface IndexFile {
  formatVersion: number;
  entries: CacheEntry[];
}

/** Reads only the index, and removes each file that is expired, of another format or not in the index. */
export async function loadIndex(cacheFiles: CacheFiles): Promise<CacheIndex> {
  const indexFile = await cacheFiles.readJson<IndexFile>(INDEX_FILE_NAME).catch((error: unknown) => {
    reportError('readCacheIndex', error);
    return null;
  });
  const storedEntries = indexFile?.formatVersion === CACHE_FORMAT_VERSION ? indexFile.entries : [];
  const fileNames = new Set(await cacheFiles.listFiles());
  const entries = storedEntries.filter(
    (entry) => fileNames.has(entry.fileName) && !hasExpired(entry, Date.now()),
  );

  const keptNames = new Set([INDEX_FILE_NAME, ...entries.map(({ fileName }) => fileName)]);
  await Promise.all([...fileNames].filter((name) => !keptNames.has(name)).map(cacheFiles.removeFile));
  return new Map(entries.map((entry) => [hashKey(entry.key), entry]));
}

export function saveIndex(cacheFiles: CacheFiles, index: CacheIndex): Promise<void> {
  const indexFile: IndexFile = { formatVersion: CACHE_FORMAT_VERSION, entries: [...index.values()] };
  return cacheFiles.writeJson(INDEX_FILE_NAME, indexFile);
}
