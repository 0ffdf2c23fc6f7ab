import { getServerNow, setEstimatedOffset } from '@/lib/calls/serverClock';
import { createCacheFixture } from '@/test/cacheFixture';

import { restoreClockOffset, saveClockOffset } from './savedClockOffset';

const HOUR_MS = 3_600_000;

afterEach(() => setEstimatedOffset(0));

test('restores the offset after a restart', async () => {
  const { cache, reopenCache } = await createCacheFixture();
  await saveClockOffset(cache, new Date(Date.now() + 3 * HOUR_MS).toISOString());
  setEstimatedOffset(0);

  await restoreClockOffset(await reopenCache());

  expect(getServerNow(0) / HOUR_MS).toBeCloseTo(3);
});

test('ignores a time that does not parse', async () => {
  const { cache } = await createCacheFixture();

  await saveClockOffset(cache, '');

  expect(getServerNow(0)).toBe(0);
});
