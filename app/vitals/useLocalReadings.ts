import { useCallback, useMemo } from 'react';

import { useVitalThresholds } from '@/app/organization/queries';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useOutboxEntries, useOutboxSelector } from '@/hooks/useOutboxEntries';
import type { Chart, PatientListItem } from '@/lib/api/types';
import { getServerNow } from '@/lib/calls/serverClock';
import {
  addLocalReadings,
  findAlertReading,
  getLocalReadings,
  type AlertReading,
  type DisplayedReading,
  type ReadingContext,
} from '@/lib/vitals/localReadings';

const ALERT_REFRESH_INTERVAL_MS = 60_000;

export function useReadingContext(): ReadingContext {
  const { id, name } = useCurrentUser();
  const thresholds = useVitalThresholds();
  return useMemo(() => ({ author: { id, name }, thresholds }), [id, name, thresholds]);
}

/** The patient's readings that this user saved on this device, newest first: unsent, or uploaded since `sinceMs`. */
export function useLocalReadings(patientId: string, sinceMs = 0): DisplayedReading[] {
  const context = useReadingContext();
  const entries = useOutboxEntries();
  const allUploadedReadings = useOutboxSelector((snapshot) => snapshot.uploadedReadings);
  const isDelayed = useOutboxSelector((snapshot) => snapshot.isDelayed);
  return useMemo(() => {
    const uploadedReadings = allUploadedReadings.filter(
      ({ uploadedAt }) => Date.parse(uploadedAt) >= sinceMs,
    );
    return getLocalReadings({ entries, uploadedReadings, isDelayed }, patientId, context);
  }, [entries, allUploadedReadings, isDelayed, patientId, sinceMs, context]);
}

/** The `select` of a chart query. It adds the local readings to `vitals` and `latestVitals`. */
export function useReadingOverlay(patientId: string): (chart: Chart) => Chart {
  const localReadings = useLocalReadings(patientId);
  return useCallback((chart) => addLocalReadings(chart, localReadings), [localReadings]);
}

/**
 * The row's alert with the local readings taken into account. A row does not list its readings, so an
 * uploaded one counts only if the row, received at `receivedAtMs`, is too old to include it.
 */
export function useAlertReading(patient: PatientListItem, receivedAtMs: number): AlertReading | null {
  const localReadings = useLocalReadings(patient.id, receivedAtMs);
  const nowMs = getServerNow(useNow(ALERT_REFRESH_INTERVAL_MS));
  return findAlertReading(patient.alertReading, localReadings, nowMs);
}
