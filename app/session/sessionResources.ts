import type { QueryClient } from '@tanstack/react-query';
import type { Persistor } from 'redux-persist';

import type { DeviceAccounts } from '@/lib/accounts/deviceAccounts';
import { createQueryClient } from '@/lib/api/queryClient';
import { persistQueries } from '@/lib/cache/persistQueries';
import { openUserCache, type UserCache } from '@/lib/cache/userCache';
import { openIdleLock, type IdleLock } from '@/lib/lock/idleLock';
import type { Outbox } from '@/lib/outbox/types';
import type { Services } from '@/services';
import { openUserStore, type UserStore } from '@/store';

/** What belongs to the active user. None of it is reused for the next user of the device. */
export interface SessionResources {
  userId: string;
  token: string;
  store: UserStore;
  persistor: Persistor;
  queryClient: QueryClient;
  cache: UserCache;
  idleLock: IdleLock;
  /** Belongs to the account, and keeps uploading after the session has closed. */
  outbox: Outbox;
}

export async function openSessionResources(
  services: Services,
  deviceAccounts: DeviceAccounts,
  { userId, token }: Pick<SessionResources, 'userId' | 'token'>,
): Promise<SessionResources> {
  const { storage, outbox } = await deviceAccounts.data.openData(userId);
  const [{ store, persistor }, cache, idleLock] = await Promise.all([
    openUserStore(storage),
    openUserCache(services, userId),
    openIdleLock(services.secureStorage, userId),
  ]);
  const queryClient = createQueryClient();
  persistQueries(queryClient, cache);
  return { userId, token, store, persistor, queryClient, cache, idleLock, outbox };
}
