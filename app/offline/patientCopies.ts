import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import type { Chart, Patient } from '@/lib/api/types';
import { cacheKeys } from '@/lib/cache/cachePolicy';
import { removePatientEntries } from '@/lib/cache/patientEntries';
import { removeSavedPatients, upsertSavedPatient, type SavedPatientLists } from '@/lib/cache/savedPatients';
import type { UserCache } from '@/lib/cache/userCache';

import { getSavedPatientListsOptions } from './queries';

/** Where the device keeps copies of server data: on disk and in memory. */
interface CopyStores {
  cache: UserCache;
  queryClient: QueryClient;
}

/** `update` must return an unchanged list as the same object. A changed list keeps its time. */
async function updateSavedLists(
  { cache, queryClient }: CopyStores,
  update: (lists: SavedPatientLists) => SavedPatientLists,
): Promise<void> {
  const options = getSavedPatientListsOptions(cache);
  const previousLists = await queryClient.ensureQueryData(options);
  const lists = update(previousLists);
  queryClient.setQueryData(options.queryKey, lists);

  for (const { data, updatedAt } of lists.filter((list) => !previousLists.includes(list))) {
    await cache.writeEntry(cacheKeys.facilityPatients(data.facilityId), data, { updatedAt });
  }
}

/** Puts the response to a save into the chart and the list, because the connection can fail before a refetch. */
export function storePatient(stores: CopyStores, patient: Patient, isNew: boolean): Promise<void> {
  const chartKey = cacheKeys.chart(patient.id);
  const chartState = stores.queryClient.getQueryState<Chart>(chartKey);
  if (chartState?.data) {
    const { data: chart, dataUpdatedAt: updatedAt } = chartState;
    stores.queryClient.setQueryData<Chart>(chartKey, { ...chart, patient }, { updatedAt });
  } else if (isNew) {
    stores.queryClient.setQueryData<Chart>(chartKey, {
      patient,
      latestVitals: [],
      vitals: [],
      encounters: [],
    });
  }
  return updateSavedLists(stores, (lists) => upsertSavedPatient(lists, patient));
}

/** Removes every copy that no screen is showing, for patients whom the server no longer shows to the user. */
export async function removePatients(stores: CopyStores, patientIds: string[]): Promise<void> {
  if (patientIds.length === 0) return;
  await removePatientEntries(stores.cache, patientIds);
  await updateSavedLists(stores, (lists) => removeSavedPatients(lists, patientIds));
  // The key of a note does not name its patient.
  for (const queryKey of [queryKeys.encounters, ...patientIds.map(queryKeys.patient)]) {
    stores.queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  }
}
