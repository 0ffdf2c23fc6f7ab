import { getSearchTerms, getSearchWords, getSortName, matchesSearchWords } from '@tendline/clinical-rules';
import sortBy from 'lodash/sortBy';

import type { PatientListItem } from '@/lib/api/types';

import { cacheKeys } from './cachePolicy';
import type { CachedData, UserCache } from './userCache';

/** The terms are stored, because deriving them for thousands of patients would delay the first search. */
export interface SavedPatient {
  patient: PatientListItem;
  sortName: string;
  terms: string[];
}

export interface FacilityPatients {
  facilityId: string;
  /** In the server's order. */
  patients: SavedPatient[];
}

/** The patient lists on the device, one for each facility. */
export type SavedPatientLists = CachedData<FacilityPatients>[];

export interface PatientSearch {
  search: string;
  facilityId?: string;
  unit?: string;
}

export function buildSavedPatient(patient: PatientListItem): SavedPatient {
  return { patient, sortName: getSortName(patient), terms: getSearchTerms(patient) };
}

export async function readSavedPatientLists(cache: UserCache): Promise<SavedPatientLists> {
  const entries = cache.getEntries(cacheKeys.patientDirectory);
  const lists = await Promise.all(entries.map(({ key }) => cache.readEntry<FacilityPatients>(key)));
  return lists.filter((list) => list !== null);
}

export function getSavedPatients(lists: SavedPatientLists): PatientListItem[] {
  return lists.flatMap(({ data }) => data.patients.map(({ patient }) => patient));
}

/** What `GET /patients` would answer. Null if the device has no list that the search covers. */
export function searchSavedPatients(
  allLists: SavedPatientLists,
  { search, facilityId, unit }: PatientSearch,
): CachedData<PatientListItem[]> | null {
  const lists = allLists.filter(({ data }) => !facilityId || data.facilityId === facilityId);
  if (lists.length === 0) return null;

  const words = search.trim() ? getSearchWords(search) : null;
  const matches = lists.flatMap(({ data }) =>
    data.patients.filter(
      ({ patient, terms }) =>
        (!unit || patient.unit === unit) && (!words || matchesSearchWords(terms, words)),
    ),
  );
  const sortedMatches = lists.length > 1 ? sortBy(matches, ({ sortName }) => sortName) : matches;
  return {
    data: sortedMatches.map(({ patient }) => patient),
    updatedAt: Math.min(...lists.map(({ updatedAt }) => updatedAt)),
  };
}

export function findSavedPatient(
  lists: SavedPatientLists,
  patientId: string,
): CachedData<PatientListItem> | null {
  for (const { data, updatedAt } of lists) {
    const match = data.patients.find(({ patient }) => patient.id === patientId);
    if (match) return { data: match.patient, updatedAt };
  }
  return null;
}
