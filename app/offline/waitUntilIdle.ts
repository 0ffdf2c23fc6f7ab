import type { QueryClient } from '@tanstack/react-query';

import type { Outbox } from '@/lib/outbox/types';

const POLL_INTERVAL_MS = 200;

interface IdleSources {
  queryClient: QueryClient;
  outbox: Pick<Outbox, 'getSnapshot'>;
  signal: AbortSignal;
}

function hasRequestUnderWay({ queryClient, outbox }: IdleSources): boolean {
  const { entries, failureCode } = outbox.getSnapshot();
  const isUploading = failureCode === null && entries.some(({ state }) => state.status === 'pending');
  return isUploading || queryClient.isFetching() > 0 || queryClient.isMutating() > 0;
}

/** Resolves when no read, write or upload of the user's is under way. Rejects once `signal` is aborted. */
export async function waitUntilIdle(sources: IdleSources): Promise<void> {
  while (!sources.signal.aborted && hasRequestUnderWay(sources)) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (sources.signal.aborted) throw new Error('The background download was stopped');
}
