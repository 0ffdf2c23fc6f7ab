import { randomUUID } from 'node:crypto';

import { openUserCache } from '@/lib/cache/userCache';

import { createFakeServices } from './fakeServices';

/** An empty cache on a new device. `reopenCache` stands for a restart of the app. */
export async function createCacheFixture() {
  const services = createFakeServices('http://127.0.0.1');
  const userId = randomUUID();
  const reopenCache = () => openUserCache(services, userId);
  return { services, userId, cache: await reopenCache(), reopenCache };
}

/** For a test whose background work is expected to report a failure. */
export function silenceErrorReports(): void {
  jest.spyOn(console, 'warn').mockImplementation(jest.fn());
}
