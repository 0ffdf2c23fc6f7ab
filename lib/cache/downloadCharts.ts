import { CHART_DOWNLOAD_BATCH_SIZE } from '@tendline/clinical-rules';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import { queryKeys } from '@/lib/api/queryKeys';

import { cacheKeys } from './cachePolicy';
import type { DownloadContext } from './downloadContext';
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

/** Stores the charts that are missing or have changed. Returns the patients whom the server does not show. */
export async function downloadCharts(context: DownloadContext, patientIds: string[]): Promise<string[]> {
  const { api, cache, waitUntilIdle } = context;
  const getVersion = (patientId: string) => cache.getEntries(cacheKeys.chart(patientId))[0]?.version;
  const unavailableIds: string[] = [];

  for (const batch of chunk(patientIds, CHART_DOWNLOAD_BATCH_SIZE)) {
    await waitUntilIdle();
    const versions = new Map(batch.map((patientId) => [patientId, getVersion(patientId)]));
    const charts = [...versions].map(([patientId, version]) => ({ patientId, version }));
    const download = await api.post('/chart-downloads', { body: { charts } });
    const updatedAt = Date.now();

    await Promise.all([
      ...download.changed.map(({ chart, version }) =>
        cache.writeEntry(cacheKeys.chart(chart.patient.id), chart, { version, updatedAt }),
      ),
      ...download.unchangedPatientIds.map((patientId) =>
        cache.confirmEntry(cacheKeys.chart(patientId), { version: versions.get(patientId), updatedAt }),
      ),
    ]);
    unavailableIds.push(...download.unavailablePatientIds);

    // On a full disk, each further batch would be downloaded and audited for nothing.
    const storedCount = download.changed.filter(({ chart }) => getVersion(chart.patient.id)).length;
    if (download.changed.length > 0 && storedCount === 0) break;
  }
  return unavailableIds;
}

/** Removes the patients' charts, and each saved note or list of notes that mentions one of them. */
export async function removePatients(cache: UserCache, patientIds: string[]): Promise<void> {
  if (patientIds.length === 0) return;
  await Promise.all(patientIds.map((patientId) => cache.removeEntries(queryKeys.patient(patientId))));
  for (const { key } of cache.getEntries(queryKeys.encounters)) {
    const json = JSON.stringify(await cache.readEntry(key));
    if (patientIds.some((patientId) => json.includes(patientId))) await cache.removeEntries(key);
  }
}
