import { INPUT_LIMITS } from '@tendline/clinical-rules';

import { hasErrorCode } from '@/lib/api/ApiError';

import { CACHE_LIMITS, cacheKeys } from './cachePolicy';
import type { DownloadContext } from './downloadContext';
import { saveClockOffset } from './savedClockOffset';
import {
  buildSavedPatient,
  type SavedPatient,
  type SavedPatientList,
  type SavedPatientLists,
} from './savedPatients';

/** Brings the saved lists up to date and returns them. Past a limit, the earlier of `facilityIds` are kept. */
export async function downloadPatientLists(
  context: DownloadContext,
  facilityIds: string[],
  savedLists: SavedPatientLists,
): Promise<SavedPatientLists> {
  const lists: SavedPatientLists = [];
  let remainingCount: number = CACHE_LIMITS.patientCount;

  for (const facilityId of facilityIds.slice(0, CACHE_LIMITS.facilityCount)) {
    if (remainingCount === 0) break;
    const savedList = savedLists.find(({ data }) => data.facilityId === facilityId);
    try {
      const list = await downloadList(context, { facilityId, maxCount: remainingCount, savedList });
      lists.push(list);
      remainingCount -= list.data.patients.length;
    } catch (error) {
      // The user has left the facility, so its list is removed below.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }

  const keptIds = new Set<unknown>(lists.map(({ data }) => data.facilityId));
  for (const { key } of context.cache.getEntries(cacheKeys.patientDirectory)) {
    if (!keptIds.has(key.at(-1))) await context.cache.removeEntries(key);
  }
  return lists;
}

interface ListRequest {
  facilityId: string;
  maxCount: number;
  savedList: SavedPatientList | undefined;
}

async function downloadList(context: DownloadContext, request: ListRequest): Promise<SavedPatientList> {
  const { api, cache, waitUntilIdle } = context;
  const { facilityId, maxCount, savedList } = request;
  const key = cacheKeys.facilityPatients(facilityId);

  // The version is read before the pages, so a change in between causes another download instead of being missed.
  await waitUntilIdle();
  const { version, serverTime } = await api.get('/facilities/{id}/patient-list-version', {
    path: { id: facilityId },
  });
  const updatedAt = Date.now();
  void saveClockOffset(cache, serverTime);
  // A list that was cut short stays valid only for the same `maxCount`.
  const truncatedVersion = `${version}/${maxCount}`;

  const savedVersion = cache.getEntry(key)?.version;
  const isUnchanged = savedVersion === version || savedVersion === truncatedVersion;
  if (savedList && isUnchanged && savedList.data.patients.length <= maxCount) {
    await cache.confirmEntry(key, { version: savedVersion, updatedAt });
    return { data: savedList.data, updatedAt };
  }

  const { patients, isComplete } = await fetchPatients(context, request);
  const data = { facilityId, patients };
  await cache.writeEntry(key, data, { updatedAt, version: isComplete ? version : truncatedVersion });
  return { data, updatedAt };
}

async function fetchPatients({ api, waitUntilIdle }: DownloadContext, { facilityId, maxCount }: ListRequest) {
  const patients: SavedPatient[] = [];
  let cursor: string | undefined;
  do {
    await waitUntilIdle();
    const limit = Math.min(INPUT_LIMITS.pageSize, maxCount - patients.length);
    const page = await api.get('/patients', { query: { facilityId, cursor, limit } });
    patients.push(...page.items.map(buildSavedPatient));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && patients.length < maxCount);
  return { patients, isComplete: cursor === undefined };
}
