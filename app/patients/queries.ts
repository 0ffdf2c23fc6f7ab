import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getPagingOptions } from '@/lib/api/paging';
import { invalidatePatient } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Patient, Schemas } from '@/lib/api/types';

const RECENT_PATIENTS_KEY = [...queryKeys.patientLists, 'recent'];

interface PatientSearch {
  search: string;
  facilityId?: string;
  unit?: string;
}

/** Keeps the previous rows on screen until those of a new search arrive. */
export function usePatients({ search, facilityId, unit }: PatientSearch) {
  const { api } = useSession();
  const query = { search: search || undefined, facilityId, unit };
  return useInfiniteQuery({
    queryKey: [...queryKeys.patientLists, 'search', query],
    ...getPagingOptions((cursor) => api.get('/patients', { query: { ...query, cursor } })),
    placeholderData: keepPreviousData,
  });
}

export function useRecentPatients() {
  const { api } = useSession();
  return useQuery({
    queryKey: RECENT_PATIENTS_KEY,
    queryFn: async () => (await api.get('/patients/recent')).items,
  });
}

export function getChartKey(patientId: string) {
  return [...queryKeys.patient(patientId), 'chart'];
}

export function usePatientChart(patientId: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: getChartKey(patientId),
    queryFn: async ({ client }) => {
      const chart = await api.get('/patients/{id}/chart', { path: { id: patientId } });
      // The server derives the recent patients from chart views.
      void client.invalidateQueries({ queryKey: RECENT_PATIENTS_KEY });
      return chart;
    },
  });
}

export type SaveRequest =
  | { type: 'create'; patientId: string; body: Schemas['CreatePatientRequest'] }
  | { type: 'update'; patientId: string; body: Schemas['UpdatePatientRequest'] };

/** On a conflict, `patient` is the record that the server has. */
type SaveResult = { status: 'saved' | 'conflict'; patient: Patient };

export function useSavePatient() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ type, patientId, body }: SaveRequest): Promise<SaveResult> => {
      const path = { id: patientId };
      try {
        const patient = await (type === 'create'
          ? api.post('/patients', { body: { ...body, id: patientId } })
          : api.patch('/patients/{id}', { path, body }));
        return { status: 'saved', patient };
      } catch (error) {
        if (!hasErrorCode(error, 'revision_conflict') && !hasErrorCode(error, 'id_conflict')) throw error;
        return { status: 'conflict', patient: await api.get('/patients/{id}', { path }) };
      }
    },
    onSuccess: ({ patient }) => invalidatePatient(queryClient, patient.id),
  });
}

/** Refetches the chart and its vitals trend, for pull to refresh. */
export function useRefreshPatient(patientId: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.patient(patientId) });
}
