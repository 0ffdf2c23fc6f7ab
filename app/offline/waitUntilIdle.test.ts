import { QueryClient } from '@tanstack/react-query';

import type { OutboxSnapshot } from '@/lib/outbox/types';

import { waitUntilIdle } from './waitUntilIdle';

const EMPTY_OUTBOX: OutboxSnapshot = {
  entries: [],
  unreadableSequences: [],
  uploadedReadings: [],
  failureCode: null,
  isDelayed: false,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A wait that begins during a request of 5 s. */
function startWaiting() {
  const queryClient = new QueryClient();
  const stopper = new AbortController();
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 5_000, 'chart'));
  void queryClient.prefetchQuery({ queryKey: ['chart'], queryFn });

  const onIdle = jest.fn();
  const onStop = jest.fn();
  const outbox = { getSnapshot: () => EMPTY_OUTBOX };
  waitUntilIdle({ queryClient, outbox, signal: stopper.signal }).then(onIdle, onStop);
  return { stopper, onIdle, onStop };
}

test.each([
  [4_900, 0],
  [5_300, 1],
])("after %i ms of a user's 5 s request, it has resolved %i time(s)", async (elapsedMs, expectedCount) => {
  const { onIdle } = startWaiting();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onIdle).toHaveBeenCalledTimes(expectedCount);
});

test('rejects when the download is stopped', async () => {
  const { stopper, onStop } = startWaiting();

  stopper.abort();
  await jest.advanceTimersByTimeAsync(300);

  expect(onStop).toHaveBeenCalled();
});
