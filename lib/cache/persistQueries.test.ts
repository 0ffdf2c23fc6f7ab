import { QueryClient, type FetchQueryOptions } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/ApiError';
import { queryKeys } from '@/lib/api/queryKeys';
import { createCacheFixture } from '@/test/cacheFixture';

import { cacheKeys } from './cachePolicy';
import { persistQueries } from './persistQueries';

const queryKey = cacheKeys.chart('patient-1');
const SAVED_AT = Date.now() - 60_000;

async function createClient() {
  const { cache } = await createCacheFixture();
  await cache.writeEntry(queryKey, 'saved', { updatedAt: SAVED_AT });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  persistQueries(queryClient, cache);

  /** Also waits for the cache's writes, which run in order. */
  async function runQuery(options: FetchQueryOptions) {
    await queryClient.prefetchQuery(options);
    await cache.removeEntries(['unused']);
  }
  return { cache, queryClient, runQuery };
}

test('shows the saved data, with its own time, while the request hangs', async () => {
  const { queryClient } = await createClient();

  void queryClient.prefetchQuery({ queryKey, queryFn: () => new Promise(jest.fn()) });

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 'saved', dataUpdatedAt: SAVED_AT }),
  );
});

test('keeps the error of a request that failed before the saved data was read', async () => {
  const { queryClient, runQuery } = await createClient();

  await runQuery({ queryKey, queryFn: () => Promise.reject(new ApiError('network_error', null)) });

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 'saved', status: 'error' }),
  );
});

test('a response replaces the saved data, in memory and on disk', async () => {
  const { cache, queryClient, runQuery } = await createClient();

  await runQuery({ queryKey, queryFn: () => 'current' });

  expect(queryClient.getQueryData(queryKey)).toBe('current');
  expect(await cache.readEntry(queryKey)).toMatchObject({ data: 'current' });
});

test('shows a download that is newer than the data in memory', async () => {
  const { cache, queryClient } = await createClient();
  queryClient.setQueryData(queryKey, 'opened earlier', { updatedAt: SAVED_AT + 1 });
  await cache.writeEntry(queryKey, 'downloaded later', { updatedAt: SAVED_AT + 2 });

  void queryClient.prefetchQuery({ queryKey, queryFn: () => new Promise(jest.fn()) });

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('downloaded later'));
});

test('forgets a chart that the server no longer shows', async () => {
  const { cache, queryClient, runQuery } = await createClient();
  await runQuery({ queryKey, queryFn: () => 'current' });

  await runQuery({ queryKey, queryFn: () => Promise.reject(new ApiError('not_found', 404)) });

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(await cache.readEntry(queryKey)).toBeNull();
});

test.each([
  ['a call request', { queryKey: queryKeys.callRequest('request-1') }],
  ['a list of call requests', { queryKey: [...queryKeys.callRequestLists, 'active'] }],
  ['the count of available clinicians', { queryKey: [...queryKeys.queues, 'list'] }],
  ['a search', { queryKey: [...queryKeys.patientLists, 'search', { search: 'Rosa' }] }],
  ['a query with gcTime 0', { queryKey: queryKeys.templates, gcTime: 0 }],
])('does not store %s', async (_description, options) => {
  const { cache, runQuery } = await createClient();

  await runQuery({ ...options, queryFn: () => 'data' });

  expect(cache.getEntries(options.queryKey)).toEqual([]);
});
