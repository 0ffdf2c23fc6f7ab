import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { removePatients, storePatient } from '@/app/offline/patientCopies';
import { useSavedPatientLists } from '@/app/offline/queries';
import { useReadingOverlay } from '@/app/vitals/useLocalReadings';
import { useSession, type Session } from '@/context/SessionContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { hasErrorCode, isTransientError } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import { getPagingOptions } from '@/lib/api/paging';
import { invalidatePatient } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';
import type { QueryState } from '@/lib/api/queryState';
import type { Patient, PatientSummary, Schemas } from '@/lib/api/types';
import { cacheKeys } from '@/lib/cache/cachePolicy';
import { findSavedPatient, searchSavedPatients, type PatientSearch } from '@/lib/cache/savedPatients';
import type { CachedData } from '@/lib/cache/userCache';

const SEARCH_DEBOUNCE_MS = 200;

/** `query` with `saved` in place of its data. */
function substituteSavedData<Data>(query: QueryState<unknown>, saved: CachedData<Data>): QueryState<Data> {
  const { error, isFetching, refetch } = query;
  return {
    data: saved.data,
    dataUpdatedAt: saved.updatedAt,
    isFetchedAfterMount: false,
    error,
    isFetching,
    refetch,
  };
}

/**
 * Searches the saved list at once and the server after a pause in typing, and shows the server's rows when
 * they arrive. Without a saved list, the previous rows stay on screen until then.
 */
export function usePatients({ search, facilityId, unit }: PatientSearch) {
  const { api } = useSession();
  const isOffline = useIsOffline();
  const savedLists = useSavedPatientLists().data;
  const [serverSearch] = useDebounce(search, SEARCH_DEBOUNCE_MS);
  const parameters = { search: serverSearch || undefined, facilityId, unit };
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.patientLists, 'search', parameters],
    ...getPagingOptions((cursor) => api.get('/patients', { query: { ...parameters, cursor } })),
    placeholderData: keepPreviousData,
  });

  const isTyping = search !== serverSearch;
  const isAwaitingRows = query.isPending || query.isPlaceholderData;
  // Earlier rows from the server may be only a first page, which cannot be continued without it.
  const needsSavedRows = isTyping || isAwaitingRows || isOffline || isTransientError(query.error);
  const savedRows = useMemo(
    () => needsSavedRows && savedLists && searchSavedPatients(savedLists, { search, facilityId, unit }),
    [needsSavedRows, savedLists, search, facilityId, unit],
  );

  if (!savedRows) return { query, isSearching: isTyping || query.isPlaceholderData, isSavedList: false };
  return {
    query: substituteSavedData(query, savedRows),
    isSearching: isAwaitingRows && !isTyping && !isOffline,
    isSavedList: true,
  };
}

export function getRecentPatientsOptions(api: ApiClient) {
  return queryOptions({
    queryKey: cacheKeys.recentPatients,
    queryFn: async () => (await api.get('/patients/recent')).items,
  });
}

export function useRecentPatients() {
  return useQuery(getRecentPatientsOptions(useSession().api));
}

function getChartOptions({ api, cache }: Session, patientId: string) {
  return queryOptions({
    queryKey: cacheKeys.chart(patientId),
    queryFn: async ({ client: queryClient }) => {
      // The server derives the recent patients from chart views, among the patients that it still shows.
      const refetchRecentPatients = () =>
        queryClient.invalidateQueries({ queryKey: cacheKeys.recentPatients });
      try {
        const chart = await api.get('/patients/{id}/chart', { path: { id: patientId } });
        void refetchRecentPatients();
        return chart;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          void refetchRecentPatients();
          void removePatients({ cache, queryClient }, [patientId]);
        }
        throw error;
      }
    },
  });
}

/** Includes the readings that wait in the outbox. */
export function usePatientChart(patientId: string) {
  return useQuery({ ...getChartOptions(useSession(), patientId), select: useReadingOverlay(patientId) });
}

/** The patient from the chart, or from the saved list while there is no chart. */
export function usePatientSummary(patientId: string): QueryState<PatientSummary> {
  const query = useQuery({ ...getChartOptions(useSession(), patientId), select: (chart) => chart.patient });
  const savedLists = useSavedPatientLists().data;
  const needsSavedRow = query.data === undefined && !hasErrorCode(query.error, 'not_found');
  const savedRow = useMemo(
    () => needsSavedRow && savedLists && findSavedPatient(savedLists, patientId),
    [needsSavedRow, savedLists, patientId],
  );
  return savedRow ? substituteSavedData(query, savedRow) : query;
}

export type SaveRequest =
  | { type: 'create'; patientId: string; body: Schemas['CreatePatientRequest'] }
  | { type: 'update'; patientId: string; body: Schemas['UpdatePatientRequest'] };

/** On a conflict, `patient` is the record that the server has. */
type SaveResult = { status: 'saved' | 'conflict'; patient: Patient };

export function useSavePatient() {
  const { api, cache } = useSession();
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
    onSuccess: ({ patient }, { type }) => {
      void storePatient({ cache, queryClient }, patient, type === 'create');
      invalidatePatient(queryClient, patient.id);
    },
  });
}

/** Refetches the chart and its vitals trend, for pull to refresh. */
export function useRefreshPatient(patientId: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.patient(patientId) });
}
