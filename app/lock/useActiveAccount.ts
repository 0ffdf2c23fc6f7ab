import { useStoredAccounts } from '@/context/AuthenticationContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Account } from '@/lib/accounts/accountStorage';

/** The account of the mounted session's user. */
export function useActiveAccount(): Account {
  const { id } = useCurrentUser();
  const account = useStoredAccounts().accounts.find(({ userId }) => userId === id);
  if (!account) throw new Error(`No account has userId=${id}`);
  return account;
}
