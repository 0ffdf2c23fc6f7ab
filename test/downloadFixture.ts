import { QueryClient } from '@tanstack/react-query';

import { runDownloadPass } from '@/app/offline/runDownloadPass';
import type { FakeRecords } from '@/dev/fake-api/records';
import { startFakeApi, type FakeApi } from '@/dev/fake-api/server';
import { createApiClient } from '@/lib/api/client';
import type { DownloadPass } from '@/lib/cache/downloadScheduler';
import { persistQueries } from '@/lib/cache/persistQueries';

import { buildRecords, buildUser, FACILITY_ID } from './builders';
import { createCacheFixture } from './cacheFixture';

export const DOWNLOAD_USER = buildUser();

const runningApis: FakeApi[] = [];
afterEach(() => Promise.all(runningApis.splice(0).map((api) => api.stop())));

/** The background download of a caregiver on the East unit, against the fake API and without screens. */
export async function createDownloadFixture(records: Partial<FakeRecords>) {
  const userIdsByToken = new Map([['token', DOWNLOAD_USER.id]]);
  const api = await startFakeApi(buildRecords({ ...records, users: [DOWNLOAD_USER], userIdsByToken }));
  runningApis.push(api);
  const fixture = await createCacheFixture();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  persistQueries(queryClient, fixture.cache);

  const context = {
    api: createApiClient({ baseUrl: api.url, token: 'token' }),
    cache: fixture.cache,
    queryClient,
    facilityIds: [FACILITY_ID],
    location: { facilityId: FACILITY_ID, unit: 'East' },
    waitUntilIdle: () => Promise.resolve(),
  };

  async function runPass(overrides: Partial<DownloadPass> = {}) {
    const { signal } = new AbortController();
    await runDownloadPass(context, { isFull: true, changedPatientIds: new Set(), signal, ...overrides });
    // Changes run in order, so this waits for those that the queries began.
    await fixture.cache.removeEntries(['unused']);
  }
  return { ...fixture, api, context, runPass };
}
