import { afterAll, expect, test } from 'vitest';
import { createPatient } from '../../test/builders';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { Page } from '../database/pagination';
import type { PatientListItem } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const { caregiver, facility } = await createTestOrganization(server);
const facilityId = facility.id;

for (const [givenName, familyName, mrn, room] of [
  ['Rosa', 'Alvarez', '20418', '214'],
  ['Miguel', 'Álvarez', '000731', '118B'],
  ['Thomas', 'O’Neill', 'MR-5521', null],
  ['Margaret', 'Smith-Reyes', '61001', null],
  ['Carmen', 'De La Cruz', '61002', null],
  ['Lan', 'Nguyễn', '61003', null],
  ['Søren', 'Łukasz', '61004', null],
  ['小明', '王', '61005', null],
] as const) {
  await createPatient(caregiver, { facilityId, givenName, familyName, mrn, room });
}

async function searchGivenNames(search: string): Promise<string[]> {
  const { items } = await caregiver.get<Page<PatientListItem>>(
    `/patients?search=${encodeURIComponent(search)}`,
  );
  return items.map((patient) => patient.givenName);
}

test.each([
  ['the start of a name', 'ros', ['Rosa']],
  ['another case', 'ROSA', ['Rosa']],
  ['accents in the name', 'alvarez', ['Miguel', 'Rosa']],
  ['accents in the search', 'Álvarez', ['Miguel', 'Rosa']],
  ['stacked accents', 'nguyen', ['Lan']],
  ['letters with a stroke', 'soren lukasz', ['Søren']],
  ['another script', '王', ['小明']],
  ['a straight apostrophe', "O'Neill", ['Thomas']],
  ['no apostrophe', 'oneil', ['Thomas']],
  ['the part after an apostrophe', 'neill', ['Thomas']],
  ['a hyphenated name', 'smith-re', ['Margaret']],
  ['the part after a hyphen', 'reyes', ['Margaret']],
  ['a space for a hyphen', 'smith reyes', ['Margaret']],
  ['a name of several words', 'de la cr', ['Carmen']],
  ['such a name without spaces', 'delacruz', ['Carmen']],
  ['given and family name', 'rosa alv', ['Rosa']],
  ['family name, comma, given name', 'Alvarez, Rosa', ['Rosa']],
  ['a record number', '2041', ['Rosa']],
  ['leading zeros', '0007', ['Miguel']],
  ['a record number with punctuation', 'mr-55', ['Thomas']],
  ['a room', '118b', ['Miguel']],
])('search matches with %s', async (_description, search, expectedNames) => {
  expect(await searchGivenNames(search)).toEqual(expectedNames);
});

test.each([
  ['the middle of a word', 'varez'],
  ['words of two different patients', 'rosa nguyen'],
  ['a percent sign', '%'],
  ['a percent sign inside a word', 'a%z'],
  ['an underscore', 'r_sa'],
  ['a backslash', '\\'],
])('search matches nothing with %s', async (_description, search) => {
  expect(await searchGivenNames(search)).toEqual([]);
});

test('a patient with several matching terms is listed once', async () => {
  expect(await searchGivenNames('de')).toEqual(['Carmen']);
});

test('the next page of a search continues in name order', async () => {
  const path = '/patients?search=alvarez&limit=1';
  const { nextCursor } = await caregiver.get<Page<PatientListItem>>(path);

  expect(await caregiver.get(`${path}&cursor=${nextCursor}`)).toMatchObject({
    items: [{ givenName: 'Rosa' }],
    nextCursor: null,
  });
});

test('a blank search lists everyone by family name, then given name, ignoring accents', async () => {
  expect(await searchGivenNames(' ')).toEqual([
    'Miguel',
    'Rosa',
    'Carmen',
    'Søren',
    'Lan',
    'Thomas',
    'Margaret',
    '小明',
  ]);
});

test('search follows a change of name', async () => {
  const { admin, facility: otherFacility } = await createTestOrganization(server);
  const { id, revision } = await createPatient(admin, { facilityId: otherFacility.id, familyName: 'Before' });

  await admin.patch(`/patients/${id}`, { revision, familyName: 'After' });

  expect(await admin.get('/patients?search=before')).toMatchObject({ items: [] });
  expect(await admin.get('/patients?search=after')).toMatchObject({ items: [{ id }] });
});
