import { getSearchTerms, getSearchWords, getSortName, matchesSearchWords } from '@tendline/clinical-rules';
import sortBy from 'lodash/sortBy';

import type { PatientListItem, PatientSummary } from '@/lib/api/types';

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

export type SavedPatientList = CachedData<FacilityPatients>;

/** The patient lists on the device, one for each facility. */
export type SavedPatientLists = SavedPatientList[];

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

function replacePatients(list: SavedPatientList, patients: SavedPatient[]): SavedPatientList {
  return { ...list, data: { ...list.data, patients } };
}

/** A list without any of `patientIds` keeps its identity. */
export function removeSavedPatients(lists: SavedPatientLists, patientIds: string[]): SavedPatientLists {
  const removedIds = new Set(patientIds);
  return lists.map((list) => {
    const patients = list.data.patients.filter(({ patient }) => !removedIds.has(patient.id));
    return patients.length === list.data.patients.length ? list : replacePatients(list, patients);
  });
}

/** Adds or replaces the patient's row, in the list of their facility. Other lists keep their identity. */
export function upsertSavedPatient(lists: SavedPatientLists, patient: PatientSummary): SavedPatientLists {
  const alertReading = findSavedPatient(lists, patient.id)?.data.alertReading ?? null;
  const savedPatient = buildSavedPatient({ ...patient, alertReading });
  return removeSavedPatients(lists, [patient.id]).map((list) =>
    list.data.facilityId === patient.facilityId
      ? replacePatients(list, sortBy([...list.data.patients, savedPatient], 'sortName'))
      : list,
  );
}
