import { setEstimatedOffset } from '@/lib/calls/serverClock';

import { cacheKeys } from './cachePolicy';
import type { UserCache } from './userCache';

/** Call it as soon as the response with `serverTime` arrives. */
export async function saveClockOffset(cache: UserCache, serverTime: string): Promise<void> {
  const offsetMs = Date.parse(serverTime) - Date.now();
  // With an offset of NaN, no reading could be given a time.
  if (Number.isNaN(offsetMs)) return;
  setEstimatedOffset(offsetMs);
  await cache.writeEntry(cacheKeys.clockOffset, offsetMs, { updatedAt: Date.now() });
}

/** After an offline start on a slow clock, a new reading would otherwise sort behind the chart's older ones. */
export async function restoreClockOffset(cache: UserCache): Promise<void> {
  const saved = await cache.readEntry<number>(cacheKeys.clockOffset);
  if (saved) setEstimatedOffset(saved.data);
}
