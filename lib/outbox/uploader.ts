import { ApiError, isTransientError, type ApiErrorCode } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { VitalReading } from '@/lib/api/types';
import { reportError } from '@/lib/reportError';
import type { Connectivity } from '@/services/connectivity';

import { sendWrite } from './sendWrite';
import type { Outbox, OutboxEntry, Rejection } from './types';

const DELAY_THRESHOLD_MS = 2_000;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_INTERNAL_ERROR_COUNT = 5;

const INTERNAL_ERROR_OUTCOME = {
  status: 'rejected',
  rejection: { code: 'internal_error', fieldErrors: {} },
} as const;

type SendOutcome =
  | { status: 'acknowledged'; reading: VitalReading | null }
  | { status: 'rejected'; rejection: Rejection }
  | { status: 'failed'; code: ApiErrorCode };

/** Whether the failure is not the entry's own, so that it would meet every later entry too. */
function isRetryable(error: ApiError): boolean {
  const { status, code } = error;
  return isTransientError(error) || status === 401 || status === 429 || code === 'organization_suspended';
}

async function sendEntry(api: ApiClient, entry: OutboxEntry): Promise<SendOutcome> {
  try {
    return { status: 'acknowledged', reading: await sendWrite(api, entry.write) };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      reportError('sendOutboxEntry', error);
      return INTERNAL_ERROR_OUTCOME;
    }
    const { code, fieldErrors } = error;
    return isRetryable(error)
      ? { status: 'failed', code }
      : { status: 'rejected', rejection: { code, fieldErrors } };
  }
}

/** Whether the server can authenticate the author and read its database. */
async function isServerHealthy(api: ApiClient): Promise<boolean> {
  try {
    await api.get('/organization');
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) reportError('checkServerHealth', error);
    return false;
  }
}

/** Jitter keeps a site's tablets from retrying at the same moment. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.75 + Math.random() / 4);
}

/**
 * Uploads the pending entries in order: at once, when one is added, when the connection returns and on a
 * timer with backoff. `api` must hold the author's token. Returns the function that stops it for good.
 */
export function startUploader(outbox: Outbox, api: ApiClient, connectivity: Connectivity): () => void {
  let isStopped = false;
  let isUploading = false;
  let currentPass = Promise.resolve();
  let failureCount = 0;
  let internalErrorCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let delayTimer: ReturnType<typeof setTimeout> | undefined;

  // An encounter write makes up to three requests, and `stop` can come between them.
  const stoppableApi = new Proxy(api, {
    get(target, method: keyof ApiClient) {
      if (isStopped) throw new ApiError('network_error', null);
      return target[method];
    },
  });

  const recorder = outbox.attachUploader({ requestUpload, flush, stop });
  const unsubscribe = connectivity.subscribe((isConnected) => {
    if (isConnected) void flush();
  });

  /** An entry that keeps failing on a healthy server is rejected, so that it cannot block the rest for good. */
  async function attemptUpload(entry: OutboxEntry): Promise<SendOutcome> {
    const outcome = await sendEntry(stoppableApi, entry);
    if (outcome.status !== 'failed' || outcome.code !== 'internal_error') return outcome;
    internalErrorCount += 1;
    if (internalErrorCount < MAX_INTERNAL_ERROR_COUNT) return outcome;
    if (await isServerHealthy(stoppableApi)) return INTERNAL_ERROR_OUTCOME;
    internalErrorCount = 0;
    return outcome;
  }

  async function uploadPendingEntries() {
    isUploading = true;
    clearTimeout(retryTimer);
    delayTimer = setTimeout(() => recorder.recordProgress({ isDelayed: true }), DELAY_THRESHOLD_MS);
    while (!isStopped) {
      const entry = outbox.getEntries().find(({ state }) => state.status === 'pending');
      if (!entry) {
        recorder.recordProgress({ failureCode: null, isDelayed: false });
        break;
      }

      const outcome = await attemptUpload(entry);
      if (isStopped) break;
      if (outcome.status === 'failed') {
        // Later entries must not overtake this one.
        failureCount += 1;
        retryTimer = setTimeout(requestUpload, getRetryDelayMs(failureCount));
        recorder.recordProgress({ failureCode: outcome.code, isDelayed: true });
        break;
      }

      failureCount = 0;
      internalErrorCount = 0;
      if (outcome.status === 'rejected') await recorder.recordRejection(entry, outcome.rejection);
      else await recorder.recordAcknowledgement({ entry, reading: outcome.reading });
    }
    clearTimeout(delayTimer);
    isUploading = false;
  }

  function requestUpload() {
    if (!isUploading && !isStopped) currentPass = uploadPendingEntries();
  }

  // A running pass may be waiting on a request that left before the connection returned, so a new one follows.
  async function flush() {
    if (isUploading) await currentPass;
    failureCount = 0;
    requestUpload();
    await currentPass;
  }

  function stop() {
    if (isStopped) return;
    isStopped = true;
    clearTimeout(retryTimer);
    clearTimeout(delayTimer);
    unsubscribe();
  }

  requestUpload();
  return stop;
}
