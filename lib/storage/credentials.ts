import type { SecureStorage } from '@/services/secureStorage';

const CREDENTIALS_KEY = 'credentials';

export interface Credentials {
  userId: string;
  token: string;
}

export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const json = await secureStorage.getItem(CREDENTIALS_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function saveCredentials(secureStorage: SecureStorage, credentials: Credentials): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}
