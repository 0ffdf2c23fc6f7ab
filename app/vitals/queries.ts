import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { VitalType } from '@tendline/clinical-rules';

import { getChartKey } from '@/app/patients/queries';
import { useSession } from '@/context/SessionContext';
import { fetchAllPages } from '@/lib/api/paging';
import { invalidatePatient } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Chart, Schemas } from '@/lib/api/types';
import { addReadingToChart } from '@/lib/vitals/readingLists';
import { getRangeStartMs, type TrendRange } from '@/lib/vitals/trendRange';

/** Every reading of one type in `range`, newest first. */
export function useVitalHistory(patientId: string, type: VitalType, range: TrendRange) {
  const { api } = useSession();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...queryKeys.patient(patientId), 'vitals', type, range],
    queryFn: () => {
      const since = new Date(getRangeStartMs(range, Date.now())).toISOString();
      return fetchAllPages((page) => api.get('/vitals', { query: { patientId, type, since, ...page } }));
    },
    // A chart stays mounted below "Take vitals", where each save would refetch every page of its trend.
    subscribed: isFocused,
  });
}

export function useCreateReading() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['CreateVitalRequest']) => api.post('/vitals', { body }),
    onSuccess: (reading) => {
      queryClient.setQueryData<Chart>(
        getChartKey(reading.patientId),
        (chart) => chart && addReadingToChart(chart, reading),
      );
      invalidatePatient(queryClient, reading.patientId);
    },
  });
}
