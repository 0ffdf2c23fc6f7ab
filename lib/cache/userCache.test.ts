import range from 'lodash/range';

import { queryKeys } from '@/lib/api/queryKeys';
import { createCacheFixture, silenceErrorReports } from '@/test/cacheFixture';

import { openCacheFiles } from './cacheFiles';
import { CACHE_FORMAT_VERSION, CACHE_LIMITS, cacheKeys } from './cachePolicy';
import { openUserCache, removeUserCache } from './userCache';

const KEY = cacheKeys.chart('patient-1');
const NOW = { updatedAt: Date.now() };
const EXPIRED = { updatedAt: Date.now() - CACHE_LIMITS.patientDataAgeMs - 1 };

afterEach(() => jest.restoreAllMocks());

async function createFilledCache() {
  const fixture = await createCacheFixture();
  await fixture.cache.writeEntry(KEY, 'chart', { ...NOW, version: 'v1' });
  return fixture;
}

test('reads an entry and its time after a restart', async () => {
  const { reopenCache } = await createFilledCache();

  expect(await (await reopenCache()).readEntry(KEY)).toEqual({ data: 'chart', ...NOW });
});

test('decrypts only the index when it opens', async () => {
  const { services, reopenCache } = await createFilledCache();
  const decryptText = jest.spyOn(services.cryptography, 'decryptText');

  await reopenCache();

  expect(decryptText).toHaveBeenCalledTimes(1);
});

test("does not read another user's entry", async () => {
  const { services } = await createFilledCache();

  expect(await (await openUserCache(services, 'other-user')).readEntry(KEY)).toBeNull();
});

test('names no file after its key', async () => {
  const { services } = await createFilledCache();

  expect([...services.files.contents.keys()].join()).not.toContain('patient-1');
});

test('keeps the version when a screen loads the same data', async () => {
  const { cache } = await createFilledCache();

  await cache.writeEntry(KEY, 'chart', NOW);

  expect(cache.getEntries(KEY)[0]?.version).toBe('v1');
});

test('drops the version when a screen loads other data', async () => {
  const { cache } = await createFilledCache();

  await cache.writeEntry(KEY, 'newer chart', NOW);

  expect(cache.getEntries(KEY)[0]?.version).toBeUndefined();
});

test('keeps its data when a response from before it arrives late', async () => {
  const { cache } = await createFilledCache();

  await cache.writeEntry(KEY, 'older chart', { updatedAt: NOW.updatedAt - 1, version: 'v0' });

  expect(await cache.readEntry(KEY)).toEqual({ data: 'chart', ...NOW });
});

test('replaces its data after the clock was set back', async () => {
  const { cache } = await createFilledCache();
  jest.spyOn(Date, 'now').mockReturnValue(NOW.updatedAt - 3_600_000);

  await cache.writeEntry(KEY, 'newer chart', { updatedAt: Date.now() });

  expect(await cache.readEntry(KEY)).toMatchObject({ data: 'newer chart' });
});

test('removes patient data past the age limit', async () => {
  const { cache, services } = await createCacheFixture();

  await cache.writeEntry(KEY, 'chart', EXPIRED);

  expect([...services.files.contents.keys()]).toEqual([expect.stringMatching(/index$/)]);
});

test('keeps fallback numbers past the age limit', async () => {
  const { cache, reopenCache } = await createCacheFixture();

  await cache.writeEntry(cacheKeys.queueDirectory, 'queues', EXPIRED);

  expect(await (await reopenCache()).readEntry(cacheKeys.queueDirectory)).not.toBeNull();
});

test('removes the oldest entry past the count limit', async () => {
  const { cache } = await createCacheFixture();
  const getKey = (index: number) => [...queryKeys.encounters, index];

  await Promise.all(
    range(CACHE_LIMITS.entryCount + 1).map((index) =>
      cache.writeEntry(getKey(index), 'note', { updatedAt: NOW.updatedAt + index }),
    ),
  );

  expect(cache.getEntries([])).toHaveLength(CACHE_LIMITS.entryCount);
  expect(await cache.readEntry(getKey(0))).toBeNull();
});

test('drops a cache of another format', async () => {
  const { cache, services, userId, reopenCache } = await createFilledCache();
  const cacheFiles = await openCacheFiles(services, userId);
  await cacheFiles.writeJson('index', {
    formatVersion: CACHE_FORMAT_VERSION - 1,
    entries: cache.getEntries([]),
  });

  await reopenCache();

  expect(await cacheFiles.listFiles()).toEqual(['index']);
});

test('starts empty when its key is missing', async () => {
  const { services, reopenCache } = await createFilledCache();
  services.secureStorage.items.clear();

  expect((await reopenCache()).getEntries([])).toEqual([]);
});

test('treats a damaged file as missing, and due for download', async () => {
  silenceErrorReports();
  const { cache, services } = await createFilledCache();
  services.files.contents.forEach((_text, path) => services.files.contents.set(path, 'damaged'));

  expect(await cache.readEntry(KEY)).toBeNull();
  expect(cache.getEntries(KEY)[0]?.version).toBeUndefined();
});

test('keeps the older data and its time when the disk is full', async () => {
  silenceErrorReports();
  const { cache, services } = await createFilledCache();
  services.files.isDiskFull = true;

  await cache.writeEntry(KEY, 'newer chart', { updatedAt: NOW.updatedAt + 1 });

  expect(await cache.readEntry(KEY)).toEqual({ data: 'chart', ...NOW });
});

test('opens without a keychain, and stores nothing', async () => {
  silenceErrorReports();
  const { services } = await createCacheFixture();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('keychain locked'));

  await (await openUserCache(services, 'other-user')).writeEntry(KEY, 'chart', NOW);

  expect(services.files.contents.size).toBe(0);
});

test('leaves no file after its removal, whatever is written before or after', async () => {
  const { cache, services, userId } = await createFilledCache();

  await Promise.all([
    cache.writeEntry(KEY, 'earlier response', NOW),
    removeUserCache(services, userId),
    cache.writeEntry(KEY, 'late response', NOW),
  ]);

  expect(services.files.contents.size).toBe(0);
});
