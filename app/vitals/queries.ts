import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { VitalType } from '@tendline/clinical-rules';

import { useSession } from '@/context/SessionContext';
import { fetchAllPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';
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
