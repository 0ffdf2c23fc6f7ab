import { isTransientError } from '@/lib/api/ApiError';
import { reportError } from '@/lib/reportError';

// Lets the screen's own requests start first, and merges triggers that arrive together.
const START_DELAY_MS = 1_000;
const MIN_PASS_INTERVAL_MS = 30_000;
const FULL_PASS_INTERVAL_MS = 5 * 60_000;

export interface DownloadPass {
  /** A full pass checks everything. Another checks only the lists and the charts of `changedPatientIds`. */
  isFull: boolean;
  changedPatientIds: Set<string>;
  signal: AbortSignal;
}

/** Runs one pass at a time, beginning with a full one. The work of a failed pass waits for the next trigger. */
export function startDownloadScheduler(runPass: (pass: DownloadPass) => Promise<void>) {
  const stopper = new AbortController();
  let isFullPassDue = false;
  let changedPatientIds = new Set<string>();
  let isRunning = false;
  let wasTriggeredWhileRunning = false;
  let nextPassAllowedAt = 0;
  let passTimer: ReturnType<typeof setTimeout> | undefined;

  function schedulePass() {
    if (isRunning) wasTriggeredWhileRunning = true;
    if (isRunning || passTimer !== undefined || stopper.signal.aborted) return;
    // The upper bound holds when the clock is set back.
    const remainingMs = Math.min(nextPassAllowedAt - Date.now(), MIN_PASS_INTERVAL_MS);
    passTimer = setTimeout(() => void runDuePass(), Math.max(START_DELAY_MS, remainingMs));
  }

  async function runDuePass() {
    const pass = { isFull: isFullPassDue, changedPatientIds, signal: stopper.signal };
    isFullPassDue = false;
    changedPatientIds = new Set();
    passTimer = undefined;
    isRunning = true;
    wasTriggeredWhileRunning = false;
    try {
      await runPass(pass);
      nextPassAllowedAt = Date.now() + MIN_PASS_INTERVAL_MS;
    } catch (error) {
      isFullPassDue = true;
      if (!stopper.signal.aborted && !isTransientError(error)) reportError('downloadForOffline', error);
    }
    isRunning = false;
    if (wasTriggeredWhileRunning) schedulePass();
  }

  function requestFullPass() {
    isFullPassDue = true;
    schedulePass();
  }

  const intervalTimer = setInterval(requestFullPass, FULL_PASS_INTERVAL_MS);
  requestFullPass();

  return {
    requestFullPass,
    requestPatientPass(patientId: string) {
      changedPatientIds.add(patientId);
      schedulePass();
    },
    stop() {
      stopper.abort();
      clearTimeout(passTimer);
      clearInterval(intervalTimer);
    },
  };
}
