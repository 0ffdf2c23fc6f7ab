import { createApiClient } from '@/lib/api/client';
import { createPinVerifier, isMatchingPin, MAX_FAILED_PIN_COUNT } from '@/lib/lock/pin';
import { reportError } from '@/lib/reportError';
import type { Cryptography } from '@/services/cryptography';

import type { AccountRegistry } from './accountRegistry';
import type { Account } from './accountStorage';

export type PinCheck = { isCorrect: true } | { isCorrect: false; remainingAttemptCount: number };

export function canUsePin({ token, pinVerifier, failedPinCount }: Account): boolean {
  return token !== null && pinVerifier !== null && failedPinCount < MAX_FAILED_PIN_COUNT;
}

/** Every enrolled finger or face passes, so biometrics identify a user only on a device that nobody shares. */
export function canOfferBiometrics(account: Account, deviceAccounts: Account[]): boolean {
  return canUsePin(account) && deviceAccounts.length === 1;
}

/** Rejects, and keeps the previous PIN, if the new one cannot be stored. */
export async function savePin(
  registry: AccountRegistry,
  cryptography: Cryptography,
  userId: string,
  pin: string,
) {
  const pinVerifier = await createPinVerifier(cryptography, pin);
  await registry.updateAccountOrRollBack(userId, { pinVerifier, failedPinCount: 0 });
}

function resetFailedPinCount(registry: AccountRegistry, userId: string): Promise<void> {
  return registry
    .updateAccount(userId, { failedPinCount: 0 })
    .catch((error: unknown) => reportError('resetFailedPinCount', error));
}

export async function checkPin(
  registry: AccountRegistry,
  cryptography: Cryptography,
  userId: string,
  pin: string,
): Promise<PinCheck> {
  const account = registry.getAccount(userId);
  if (!account.pinVerifier || !canUsePin(account)) return { isCorrect: false, remainingAttemptCount: 0 };

  // Stored before the comparison, so that ending the app or filling the disk gains no attempt.
  const failedPinCount = account.failedPinCount + 1;
  await registry.updateAccountOrRollBack(userId, { failedPinCount });
  if (!(await isMatchingPin(cryptography, account.pinVerifier, pin))) {
    return { isCorrect: false, remainingAttemptCount: MAX_FAILED_PIN_COUNT - failedPinCount };
  }
  await resetFailedPinCount(registry, userId);
  return { isCorrect: true };
}

/** Needs a connection. It leaves the session as it is, and restores the PIN's attempts. */
export async function verifyPassword(
  registry: AccountRegistry,
  apiUrl: string,
  userId: string,
  password: string,
) {
  const { email } = registry.getAccount(userId);
  await createApiClient({ baseUrl: apiUrl }).post('/auth/verify-password', { body: { email, password } });
  await resetFailedPinCount(registry, userId);
}
