import type { Patient } from '@/lib/api/types';
import { buildPatient } from '@/test/builders';

import { buildSavedPatient, searchSavedPatients, type PatientSearch } from './savedPatients';

function buildList(facilityId: string, updatedAt: number, patients: Partial<Patient>[]) {
  const savedPatients = patients.map((fields) =>
    buildSavedPatient({ ...buildPatient({ ...fields, facilityId }), alertReading: null }),
  );
  return { data: { facilityId, patients: savedPatients }, updatedAt };
}

const LISTS = [
  buildList('maple', 200, [
    { givenName: 'Rosa', familyName: 'Alvarez', mrn: '20418', unit: 'East' },
    { givenName: 'Thomas', familyName: 'O’Neill', mrn: 'MR-5521', unit: 'West' },
  ]),
  buildList('oak', 100, [{ givenName: 'Lan', familyName: 'Nguyễn', mrn: '61003', room: '118B' }]),
];

test.each<[string, PatientSearch, string[]]>([
  ['no search lists everyone in name order', { search: '' }, ['Rosa', 'Lan', 'Thomas']],
  ['accents are ignored', { search: 'nguyen' }, ['Lan']],
  ['an apostrophe is optional', { search: 'oneil' }, ['Thomas']],
  ['each word must match', { search: 'Alvarez, Ro' }, ['Rosa']],
  ['a record number matches', { search: 'mr-55' }, ['Thomas']],
  ['a room matches', { search: '118b' }, ['Lan']],
  ['the middle of a word does not match', { search: 'varez' }, []],
  ['punctuation alone matches nobody', { search: '%' }, []],
  ['a facility filters', { search: '', facilityId: 'oak' }, ['Lan']],
  ['a unit filters', { search: '', facilityId: 'maple', unit: 'West' }, ['Thomas']],
])('%s', (_description, search, expectedNames) => {
  expect(searchSavedPatients(LISTS, search)?.data.map(({ givenName }) => givenName)).toEqual(expectedNames);
});

test('a result is as old as the oldest list that it covers', () => {
  expect(searchSavedPatients(LISTS, { search: 'Rosa' })?.updatedAt).toBe(100);
});

test('a facility that is not saved has no result, which differs from an empty one', () => {
  expect(searchSavedPatients(LISTS, { search: '', facilityId: 'riverbend' })).toBeNull();
});
