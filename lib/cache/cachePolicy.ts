import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';

/** Raise it when a cached response changes its shape. A cache of any other version is dropped. */
export const CACHE_FORMAT_VERSION = 1;

export const CACHE_LIMITS = {
  chartCount: 200,
  patientCount: 5_000,
  facilityCount: 20,
  entryCount: 500,
  patientDataAgeMs: 7 * 24 * 3_600_000,
} as const;

export const cacheKeys = {
  /** The prefix of `queryKeys.patient` for every patient. */
  patients: ['patient'],
  chart: (patientId: string) => [...queryKeys.patient(patientId), 'chart'],
  recentPatients: [...queryKeys.patientLists, 'recent'],
  /** The prefix of `facilityPatients`. These entries belong to no query. */
  patientDirectory: ['patientDirectory'],
  facilityPatients: (facilityId: string) => ['patientDirectory', facilityId],
  /** The server's clock minus the device's, in milliseconds. This entry belongs to no query. */
  clockOffset: ['clockOffset'],
  queueDirectory: [...queryKeys.queues, 'directory'],
} as const;

const PATIENT_DATA_PREFIXES: QueryKey[] = [
  cacheKeys.patients,
  cacheKeys.recentPatients,
  cacheKeys.patientDirectory,
  queryKeys.encounters,
];

// Call requests and counts of available clinicians are absent: from disk they would look live.
const REFERENCE_DATA_PREFIXES: QueryKey[] = [
  queryKeys.organization,
  queryKeys.facilities,
  queryKeys.templates,
  cacheKeys.queueDirectory,
];

export function hasKeyPrefix(key: QueryKey, prefix: QueryKey): boolean {
  return prefix.every((part, index) => key[index] === part);
}

export function isPersistedKey(key: QueryKey): boolean {
  return [...PATIENT_DATA_PREFIXES, ...REFERENCE_DATA_PREFIXES].some((prefix) => hasKeyPrefix(key, prefix));
}

/** Reference data never expires, because an old fallback number is better than none. */
export function hasExpired({ key, updatedAt }: { key: QueryKey; updatedAt: number }, nowMs: number): boolean {
  const isPatientData = PATIENT_DATA_PREFIXES.some((prefix) => hasKeyPrefix(key, prefix));
  return isPatientData && nowMs - updatedAt > CACHE_LIMITS.patientDataAgeMs;
}

/** A time in the future is from before the clock was set back, so it is not the newer one. */
export function isNewer(updatedAt: number, otherUpdatedAt: number): boolean {
  return updatedAt > otherUpdatedAt && updatedAt <= Date.now();
}
