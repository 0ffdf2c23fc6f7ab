import type { ApiClient } from '@/lib/api/client';

import type { UserCache } from './userCache';

export interface DownloadContext {
  api: ApiClient;
  cache: UserCache;
  /** Awaited before each request. Resolves when the user has no request under way, and rejects to end the pass. */
  waitUntilIdle: () => Promise<void>;
}
