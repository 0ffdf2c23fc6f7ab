import AsyncStorage from '@react-native-async-storage/async-storage';
import union from 'lodash/union';

import type { PinVerifier } from '@/lib/lock/pin';
import { reportError } from '@/lib/reportError';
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
  /** Accounts whose keychain read failed. They stay in the index, so that a later load finds them. */
  unreadableUserIds: string[];
}

export const NO_ACCOUNTS: StoredAccounts = { accounts: [], activeUserId: null, unreadableUserIds: [] };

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
  if (indexJson === null) return NO_ACCOUNTS;

  const { userIds, activeUserId } = JSON.parse(indexJson) as AccountIndex;
  const accounts: Account[] = [];
  const unreadableUserIds: string[] = [];
  for (const userId of userIds) {
    try {
      const json = await secureStorage.getItem(getAccountKey(userId));
      if (json !== null) accounts.push(JSON.parse(json) as Account);
    } catch (error) {
      reportError('loadAccount', error);
      unreadableUserIds.push(userId);
    }
  }
  const isActiveSignedIn = accounts.some(({ userId, token }) => userId === activeUserId && token !== null);
  return { accounts, activeUserId: isActiveSignedIn ? activeUserId : null, unreadableUserIds };
}

export function saveAccountIndex({
  accounts,
  activeUserId,
  unreadableUserIds,
}: StoredAccounts): Promise<void> {
  const readableUserIds = accounts.map(({ userId }) => userId);
  const index: AccountIndex = { userIds: union(readableUserIds, unreadableUserIds), activeUserId };
  return AsyncStorage.setItem(INDEX_KEY, JSON.stringify(index));
}

export function saveAccount(secureStorage: SecureStorage, account: Account): Promise<void> {
  return secureStorage.setItem(getAccountKey(account.userId), JSON.stringify(account));
}

export function removeAccount(secureStorage: SecureStorage, userId: string): Promise<void> {
  return secureStorage.removeItem(getAccountKey(userId));
}
