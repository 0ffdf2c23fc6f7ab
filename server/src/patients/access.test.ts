import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildPatient,
  buildReading,
  createOrganizationWithPatient,
  createSubmittedEncounter,
  createEncounter,
  NOTE,
} from '../../test/builders';
import { FORBIDDEN, NOT_FOUND } from '../../test/expectedErrors';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const organization = await createOrganizationWithPatient(server);
const patientId = organization.patient.id;
const encounterId = (await createSubmittedEncounter(organization.caregiver, patientId)).id;
const facilityIds = [(await organization.addFacility({ name: 'Other' })).id];
const otherOrganization = await createTestOrganization(server);
const otherFacilityCaregiver = await organization.addUser({ role: 'caregiver', facilityIds });
const otherFacilityClinician = await organization.addUser({ role: 'clinician', facilityIds });

describe.each([
  ["another facility's caregiver", otherFacilityCaregiver],
  ["another facility's clinician", otherFacilityClinician],
  ["another organization's admin", otherOrganization.admin],
])('%s', (_description, user) => {
  test.each([
    ['read the patient', 'GET', `/patients/${patientId}`, undefined],
    ['open the chart', 'GET', `/patients/${patientId}/chart`, undefined],
    ['edit the patient', 'PATCH', `/patients/${patientId}`, { revision: 1, room: '2' }],
    ['list readings', 'GET', `/vitals?patientId=${patientId}`, undefined],
    ['record a reading', 'POST', '/vitals', buildReading({ patientId })],
    ['list encounters', 'GET', `/encounters?patientId=${patientId}`, undefined],
    ['start an encounter', 'POST', '/encounters', { patientId }],
    ['read an encounter', 'GET', `/encounters/${encounterId}`, undefined],
    ['edit an encounter', 'PATCH', `/encounters/${encounterId}`, { revision: 2, answers: {} }],
  ])('cannot %s', async (_action, method, path, body) => {
    expect(await user.send(method, path, body)).toMatchObject(NOT_FOUND);
  });

  test('finds no patient by search', async () => {
    expect(await user.get('/patients?search=alvarez')).toMatchObject({ items: [] });
  });
});

test("another facility's clinician finds no patient by naming the facility", async () => {
  expect(await otherFacilityClinician.get(`/patients?facilityId=${organization.facility.id}`)).toMatchObject({
    items: [],
  });
});

test.each([
  ["another facility's caregiver", otherFacilityCaregiver],
  ["another organization's admin", otherOrganization.admin],
])('%s cannot filter by the facility', async (_description, user) => {
  expect(await user.send('GET', `/patients?facilityId=${organization.facility.id}`)).toMatchObject(NOT_FOUND);
});

test.each(['caregiver', 'clinician', 'admin'] as const)('the own %s opens the chart', async (role) => {
  expect(await organization[role].get(`/patients/${patientId}/chart`)).toMatchObject({
    patient: { id: patientId },
  });
});

test("another facility's clinician cannot sign an encounter", async () => {
  const response = await otherFacilityClinician.send('POST', `/encounters/${encounterId}/sign`, {
    revision: 2,
    ...NOTE,
  });

  expect(response).toMatchObject(NOT_FOUND);
});

test('an unknown patient is not found', async () => {
  expect(await organization.admin.send('GET', `/patients/${randomUUID()}/chart`)).toMatchObject(NOT_FOUND);
});

test('a clinician keeps access through an encounter after leaving the facility', async () => {
  const { clinician, patient, run } = await createOrganizationWithPatient(server);
  await createEncounter(clinician, patient.id);

  await run(({ db }) => db.deleteFrom('userFacilities').where('userId', '=', clinician.id).execute());

  expect(await clinician.get(`/patients/${patient.id}`)).toEqual(patient);
});

test('a caregiver loses access at once on leaving the facility, recent patients included', async () => {
  const { caregiver, run } = await createOrganizationWithPatient(server);

  await run(({ db }) => db.deleteFrom('userFacilities').where('userId', '=', caregiver.id).execute());

  expect(await caregiver.get('/patients/recent')).toMatchObject({ items: [] });
});

test('a clinician cannot create a patient', async () => {
  const body = buildPatient({ facilityId: organization.facility.id });

  expect(await organization.clinician.send('POST', '/patients', body)).toMatchObject(FORBIDDEN);
});

test('a caregiver cannot create a patient in a facility that is not theirs', async () => {
  const body = buildPatient({ facilityId: (await organization.addFacility()).id });

  expect(await organization.caregiver.send('POST', '/patients', body)).toMatchObject(NOT_FOUND);
});

test("an admin cannot move a patient to another organization's facility", async () => {
  const body = { revision: 1, facilityId: otherOrganization.facility.id };

  expect(await organization.admin.send('PATCH', `/patients/${patientId}`, body)).toMatchObject(NOT_FOUND);
});
