import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PinVerifier } from '@/lib/lock/pin';
import type { SecureStorage } from '@/services/secureStorage';

const INDEX_KEY = 'accounts';

/** One keychain value, which must stay under 2 KB. */
export interface Account {
  userId: string;
  name: string;
  credential: string | null;
  email: string;
  /** Null after a sign-out or a 401. */
  token: string | null;
  /** Tokens that the device has given up, and that the server may still accept. */
  tokensToRevoke: string[];
  signedOutAtMs: number | null;
  pinVerifier: PinVerifier | null;
  failedPinCount: number;
  isBiometricsEnabled: boolean;
}

export interface StoredAccounts {
  accounts: Account[];
  activeUserId: string | null;
}

interface AccountIndex {
  userIds: string[];
  activeUserId: string | null;
}

const getAccountKey = (userId: string) => `account.${userId}`;

/**
 * The iOS keychain outlives the app. The index is in AsyncStorage, which does not, so a new installation
 * finds no account. A backup restores the index without the keychain, which also finds none.
 */
export async function loadAccounts(secureStorage: SecureStorage): Promise<StoredAccounts> {
  const indexJson = await AsyncStorage.getItem(INDEX_KEY);
  if (indexJson === null) return { accounts: [], activeUserId: null };

  const { userIds, activeUserId } = JSON.parse(indexJson) as AccountIndex;
  const values = await Promise.all(userIds.map((userId) => secureStorage.getItem(getAccountKey(userId))));
  const accounts = values.filter((json) => json !== null).map((json) => JSON.parse(json) as Account);
  const isActiveSignedIn = accounts.some(({ userId, token }) => userId === activeUserId && token !== null);
  return { accounts, activeUserId: isActiveSignedIn ? activeUserId : null };
}

export function saveAccountIndex({ accounts, activeUserId }: StoredAccounts): Promise<void> {
  const index: AccountIndex = { userIds: accounts.map(({ userId }) => userId), activeUserId };
  return AsyncStorage.setItem(INDEX_KEY, JSON.stringify(index));
}

export function saveAccount(secureStorage: SecureStorage, account: Account): Promise<void> {
  return secureStorage.setItem(getAccountKey(account.userId), JSON.stringify(account));
}

export function removeAccount(secureStorage: SecureStorage, userId: string): Promise<void> {
  return secureStorage.removeItem(getAccountKey(userId));
}
