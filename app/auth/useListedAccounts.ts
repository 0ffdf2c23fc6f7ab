import sortBy from 'lodash/sortBy';

import { useStoredAccounts, useUnsentCounts } from '@/context/AuthenticationContext';
import type { Account } from '@/lib/accounts/accountStorage';

/** Whoever is signed in or has unsent items: the active user, then the others by name. */
export function useListedAccounts(): Account[] {
  const { accounts, activeUserId } = useStoredAccounts();
  const getUnsentCount = useUnsentCounts();
  const listedAccounts = accounts.filter(({ userId, token }) => token !== null || getUnsentCount(userId) > 0);
  return sortBy(listedAccounts, [({ userId }) => userId !== activeUserId, 'name']);
}
