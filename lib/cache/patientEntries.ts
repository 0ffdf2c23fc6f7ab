import sortBy from 'lodash/sortBy';

import { queryKeys } from '@/lib/api/queryKeys';

import { cacheKeys } from './cachePolicy';
import type { UserCache } from './userCache';

function getChartEntries(cache: UserCache) {
  const entries = cache.getEntries(cacheKeys.patients).filter(({ key }) => key.at(-1) === 'chart');
  return entries.map((entry) => ({ ...entry, patientId: String(entry.key[1]) }));
}

export function getSavedChartIds(cache: UserCache): string[] {
  return getChartEntries(cache).map(({ patientId }) => patientId);
}

/** The patients whose saved charts were opened on this device, the last opened first. */
export function getOpenedChartIds(cache: UserCache): string[] {
  const openedEntries = getChartEntries(cache).filter(({ usedAt }) => usedAt !== undefined);
  return sortBy(openedEntries, ({ usedAt = 0 }) => -usedAt).map(({ patientId }) => patientId);
}

/** Removes the patients' charts, and each saved note or list of notes that mentions one of them. */
export async function removePatientEntries(cache: UserCache, patientIds: string[]): Promise<void> {
  await Promise.all(patientIds.map((patientId) => cache.removeEntries(queryKeys.patient(patientId))));
  for (const { key } of cache.getEntries(queryKeys.encounters)) {
    const json = JSON.stringify(await cache.readEntry(key));
    if (patientIds.some((patientId) => json.includes(patientId))) await cache.removeEntries(key);
  }
}
