import { useMemo } from 'react';

import { usePatientChart } from '@/app/patients/queries';
import { useLocalReadings } from '@/app/vitals/useLocalReadings';
import type { VitalReading } from '@/lib/api/types';
import type { DisplayedReading } from '@/lib/vitals/localReadings';
import { mergeReadings } from '@/lib/vitals/readingLists';

/** The patient's readings in the chart, in the note and on this device, newest first. */
export function useKnownReadings(
  patientId: string,
  noteReadings: VitalReading[] | undefined,
): DisplayedReading[] {
  const chart = usePatientChart(patientId).data;
  const localReadings = useLocalReadings(patientId);
  return useMemo(() => {
    const chartReadings = chart ? [...chart.vitals, ...chart.latestVitals] : [];
    return mergeReadings([...(noteReadings ?? []), ...chartReadings, ...localReadings]);
  }, [noteReadings, chart, localReadings]);
}
