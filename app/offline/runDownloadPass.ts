import type { QueryClient } from '@tanstack/react-query';
import difference from 'lodash/difference';

import {
  getEncounterOptions,
  getOwnDraftsOptions,
  getPublishedTemplatesOptions,
} from '@/app/encounters/queries';
import { getRecentPatientsOptions } from '@/app/patients/queries';
import { queryKeys } from '@/lib/api/queryKeys';
import type { PatientSummary } from '@/lib/api/types';
import { cacheKeys } from '@/lib/cache/cachePolicy';
import { downloadCharts } from '@/lib/cache/downloadCharts';
import type { DownloadContext } from '@/lib/cache/downloadContext';
import { downloadPatientLists } from '@/lib/cache/downloadPatientLists';
import type { DownloadPass } from '@/lib/cache/downloadScheduler';
import { getOpenedChartIds, getSavedChartIds } from '@/lib/cache/patientEntries';
import { getSavedPatients } from '@/lib/cache/savedPatients';
import { selectChartPatientIds, type WorkLocation } from '@/lib/cache/selectCharts';

import { removePatients } from './patientCopies';
import { getSavedPatientListsOptions } from './queries';

const REFERENCE_DATA_AGE_MS = 60_000;
const MOUNTED_REFERENCE_KEYS = [queryKeys.organization, queryKeys.facilities, cacheKeys.queueDirectory];

interface PassContext extends DownloadContext {
  queryClient: QueryClient;
  /** Most needed first. */
  facilityIds: string[];
  location: WorkLocation;
}

const getIds = (records: { id: string }[]) => records.map(({ id }) => id);

/** Brings the device's copies up to date, one request at a time, the small and essential ones first. */
export async function runDownloadPass(context: PassContext, pass: DownloadPass): Promise<void> {
  if (pass.isFull) await refreshReferenceData(context);
  const patients = await refreshPatientLists(context);
  await refreshCharts(context, patients, pass);
  if (pass.isFull) await refreshOwnDrafts(context);
}

async function refreshReferenceData({ api, queryClient, waitUntilIdle }: PassContext): Promise<void> {
  for (const queryKey of MOUNTED_REFERENCE_KEYS) {
    await waitUntilIdle();
    await queryClient.refetchQueries({
      queryKey,
      predicate: (query) => query.isStaleByTime(REFERENCE_DATA_AGE_MS),
    });
  }
  await waitUntilIdle();
  await queryClient.prefetchQuery({ ...getPublishedTemplatesOptions(api), staleTime: REFERENCE_DATA_AGE_MS });
}

async function refreshPatientLists(context: PassContext): Promise<PatientSummary[]> {
  const { cache, queryClient, facilityIds } = context;
  const listsOptions = getSavedPatientListsOptions(cache);
  const previousLists = await queryClient.ensureQueryData(listsOptions);
  const lists = await downloadPatientLists(context, facilityIds, previousLists);
  queryClient.setQueryData(listsOptions.queryKey, lists);

  const patients = getSavedPatients(lists);
  await revokePatients(context, difference(getIds(getSavedPatients(previousLists)), getIds(patients)));
  return patients;
}

async function refreshCharts(context: PassContext, patients: PatientSummary[], pass: DownloadPass) {
  const { api, cache, queryClient, location, waitUntilIdle } = context;
  await waitUntilIdle();
  const recentPatients = await queryClient.fetchQuery(getRecentPatientsOptions(api));
  const recentPatientIds = [...getIds(recentPatients), ...getOpenedChartIds(cache)];
  const patientIds = selectChartPatientIds({ patients, recentPatientIds, location });

  const savedIds = getSavedChartIds(cache);
  await Promise.all(difference(savedIds, patientIds).map((id) => cache.removeEntries(queryKeys.patient(id))));

  const dueIds = patientIds.filter(
    (id) => pass.isFull || pass.changedPatientIds.has(id) || !savedIds.includes(id),
  );
  await revokePatients(context, await downloadCharts(context, dueIds));
}

/** For patients whom the server no longer shows to the user. An open chart refetches, and is refused. */
async function revokePatients(context: PassContext, patientIds: string[]): Promise<void> {
  await removePatients(context, patientIds);
  for (const patientId of patientIds) {
    void context.queryClient.invalidateQueries({ queryKey: queryKeys.patient(patientId) });
  }
}

/** The server audits each draft that it sends, so one is fetched only when its summary has changed. */
async function refreshOwnDrafts({ api, cache, queryClient, waitUntilIdle }: PassContext): Promise<void> {
  await waitUntilIdle();
  for (const { id, updatedAt } of await queryClient.fetchQuery(getOwnDraftsOptions(api))) {
    const options = getEncounterOptions(api, id);
    const saved = await cache.readEntry<{ encounter: { updatedAt: string } }>(options.queryKey);
    if (saved?.data.encounter.updatedAt === updatedAt) {
      await cache.confirmEntry(options.queryKey, { updatedAt: Date.now() });
    } else {
      await waitUntilIdle();
      await queryClient.prefetchQuery(options);
    }
  }
}
