import { useDeferredValue } from 'react';

import { useCachedViewAudit } from '@/app/offline/useCachedViewAudit';
import { usePatientChart, usePatientSummary } from '@/app/patients/queries';
import { QueryBoundary, useIsUnavailable } from '@/components/QueryBoundary';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { useIsSustained } from '@/hooks/useIsSustained';
import { SLOW_REQUEST_MS } from '@/hooks/useStaleReason';

import { ChartContent } from './ChartContent';
import { ChartSkeleton } from './ChartSkeleton';
import { SummaryChart } from './SummaryChart';

/**
 * One audited view of a chart in every state. Without the chart, it shows what the saved patient list holds.
 * Give it a `key` if `patientId` can change.
 */
export function ChartBoundary({ patientId }: { patientId: string }) {
  const query = usePatientChart(patientId);
  // The chart stays mounted below "Take vitals", where drawing it again must not delay a save.
  const deferredChart = useDeferredValue(query.data);
  const summaryQuery = usePatientSummary(patientId);
  const isUnavailable = useIsUnavailable(query);
  const isSlow = useIsSustained(query.data === undefined, SLOW_REQUEST_MS);
  const summary = isUnavailable || isSlow ? summaryQuery.data : undefined;
  useCachedViewAudit(
    { action: 'chart.view', entityId: patientId, patient: query.data?.patient ?? summary },
    query,
  );

  if (summary) {
    return (
      <>
        <StaleDataBanner query={summaryQuery} />
        <SummaryChart patient={summary} isLoading={!isUnavailable} />
      </>
    );
  }
  return (
    <QueryBoundary query={query} skeleton={<ChartSkeleton />}>
      {(chart) => <ChartContent chart={deferredChart ?? chart} />}
    </QueryBoundary>
  );
}
