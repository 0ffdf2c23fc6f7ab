import type { Clock } from './clock';

// A smaller difference may be the request's time in transit.
const CLOCK_SKEW_TOLERANCE_MS = 2 * 60_000;
const MAX_UPLOAD_DELAY_MS = 365 * 24 * 3_600_000;

/** If not, the clock was reset between the two times, and its skew at the capture is unknown. */
function isPlausibleDelay(capturedAt: Date, sentAt: Date): boolean {
  const delayMs = sentAt.getTime() - capturedAt.getTime();
  return delayMs >= 0 && delayMs <= MAX_UPLOAD_DELAY_MS;
}

/**
 * Converts a time on a device's clock to the server's clock. `sentAt` is the device's clock when it sent the
 * request. The result is never in the future, where it would outrank newer records as the latest one.
 */
export function resolveDeviceTime(
  clock: Clock,
  capturedAt: Date | undefined,
  sentAt: Date | undefined,
): Date {
  const now = clock.now();
  if (!capturedAt) return now;

  const skewMs = sentAt && isPlausibleDelay(capturedAt, sentAt) ? sentAt.getTime() - now.getTime() : 0;
  const correctionMs = Math.abs(skewMs) > CLOCK_SKEW_TOLERANCE_MS ? skewMs : 0;
  return new Date(Math.min(capturedAt.getTime() - correctionMs, now.getTime()));
}
