import { useCallback, useMemo } from 'react';

import { useVitalThresholds } from '@/app/organization/queries';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useOutboxList, useOutboxSelector } from '@/hooks/useOutboxEntries';
import type { Chart, PatientListItem } from '@/lib/api/types';
import { getServerNow } from '@/lib/calls/serverClock';
import {
  addLocalReadings,
  buildLocalReadings,
  findAlertReading,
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
  // Each draft autosave changes the outbox, and must not render every chart and patient row again.
  const entries = useOutboxList(
    useCallback(
      (snapshot) =>
        snapshot.entries.filter(({ patient, write }) => write.type === 'reading' && patient.id === patientId),
      [patientId],
    ),
  );
  const uploadedReadings = useOutboxList(
    useCallback(
      (snapshot) =>
        snapshot.uploadedReadings.filter(
          ({ reading, uploadedAt }) => reading.patientId === patientId && Date.parse(uploadedAt) >= sinceMs,
        ),
      [patientId, sinceMs],
    ),
  );
  const isDelayed = useOutboxSelector((snapshot) => snapshot.isDelayed && entries.length > 0);
  return useMemo(
    () => buildLocalReadings({ entries, uploadedReadings, isDelayed }, context),
    [entries, uploadedReadings, isDelayed, context],
  );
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
