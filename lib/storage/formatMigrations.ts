import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UserStorage } from './userStorage';

/** Raises the format by one version. It runs again if the app is killed first, so it must be repeatable. */
export type FormatMigration = (storage: UserStorage) => Promise<void>;

/** The first entry converts version 1 to version 2. Append one whenever a stored value changes its shape. */
export const FORMAT_MIGRATIONS: readonly FormatMigration[] = [];

export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';

  constructor(storedVersion: number, currentVersion: number) {
    super(`storedVersion=${storedVersion} is newer than this app's currentVersion=${currentVersion}`);
  }
}

const getVersionKey = (userId: string) => `format-version/${userId}`;

/** Rejects for data of a newer app, which this one would misread and then overwrite. */
export async function loadFormatVersion(userId: string, migrations: readonly FormatMigration[]) {
  const currentVersion = migrations.length + 1;
  const storedText = await AsyncStorage.getItem(getVersionKey(userId));
  if (storedText === null) {
    await AsyncStorage.setItem(getVersionKey(userId), String(currentVersion));
    return currentVersion;
  }

  const storedVersion = Number(storedText);
  if (storedVersion > currentVersion) throw new NewerFormatError(storedVersion, currentVersion);
  return storedVersion;
}

interface MigrationRun {
  userId: string;
  storage: UserStorage;
  storedVersion: number;
  migrations: readonly FormatMigration[];
}

/** Records each version as it is reached, so an interrupted run resumes with the unfinished migration. */
export async function runMigrations({ userId, storage, storedVersion, migrations }: MigrationRun) {
  let version = storedVersion;
  for (const migrate of migrations.slice(storedVersion - 1)) {
    await migrate(storage);
    version += 1;
    await AsyncStorage.setItem(getVersionKey(userId), String(version));
  }
}
