import { CHART_DOWNLOAD_BATCH_SIZE } from '@tendline/clinical-rules';
import chunk from 'lodash/chunk';

import { cacheKeys } from './cachePolicy';
import type { DownloadContext } from './downloadContext';

/** Stores the charts that are missing or have changed. Returns the patients whom the server does not show. */
export async function downloadCharts(context: DownloadContext, patientIds: string[]): Promise<string[]> {
  const { api, cache, waitUntilIdle } = context;
  const getVersion = (patientId: string) => cache.getEntry(cacheKeys.chart(patientId))?.version;
  const unavailableIds: string[] = [];

  for (const batch of chunk(patientIds, CHART_DOWNLOAD_BATCH_SIZE)) {
    await waitUntilIdle();
    const versions = new Map(batch.map((patientId) => [patientId, getVersion(patientId)]));
    const charts = [...versions].map(([patientId, version]) => ({ patientId, version }));
    // The time of the request, so that a chart that a screen loads before the response counts as newer.
    const updatedAt = Date.now();
    const download = await api.post('/chart-downloads', { body: { charts } });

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
