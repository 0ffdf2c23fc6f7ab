import { createHash } from 'node:crypto';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import type { Chart, ChartDownload, ChartDownloadRequest } from './schemas';
import { findChart } from './service';

// A hash of the content, unlike a counter, cannot miss a write to any of the tables behind a chart.
function getChartVersion(chart: Chart): string {
  return createHash('sha256').update(JSON.stringify(chart)).digest('base64url');
}

/** Only a chart that leaves the server is audited, and not as a view: nobody has looked at it yet. */
export async function downloadCharts(
  context: RequestContext,
  request: ChartDownloadRequest,
): Promise<ChartDownload> {
  const download: ChartDownload = { changed: [], unchangedPatientIds: [], unavailablePatientIds: [] };
  const deviceVersions = new Map(request.charts.map(({ patientId, version }) => [patientId, version]));

  for (const [patientId, deviceVersion] of deviceVersions) {
    const chart = await findChart(context, patientId);
    if (!chart) {
      download.unavailablePatientIds.push(patientId);
      continue;
    }
    const version = getChartVersion(chart);
    if (version === deviceVersion) {
      download.unchangedPatientIds.push(patientId);
    } else {
      await insertAuditEvent(context, { action: 'chart.download', entityId: patientId });
      download.changed.push({ chart, version });
    }
  }
  return download;
}
