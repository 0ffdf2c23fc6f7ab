import { afterAll, describe, expect, test } from 'vitest';
import {
  buildAmendment,
  createOrganizationWithPatient,
  createSignedEncounter,
  NOTE,
} from '../../test/builders';
import { NOT_FOUND } from '../../test/expectedErrors';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { clinician, patient, addFacility, addUser } = await createOrganizationWithPatient(server);
const { id } = await createSignedEncounter(clinician, patient.id);
const facilityIds = [(await addFacility({ name: 'Oak Terrace' })).id];
const otherFacility = {
  caregiver: await addUser({ role: 'caregiver', facilityIds }),
  clinician: await addUser({ role: 'clinician', facilityIds }),
};

describe.each([
  ['facility', otherFacility],
  ['organization', await createTestOrganization(server)],
])('for a user of another %s', (_description, users) => {
  test.each([
    ['caregiver', 'GET', '', undefined],
    ['caregiver', 'GET', '/versions', undefined],
    ['caregiver', 'GET', '/pdf', undefined],
    ['caregiver', 'PATCH', '', { revision: 2 }],
    ['caregiver', 'POST', '/submit', { revision: 2 }],
    ['caregiver', 'POST', '/discard', undefined],
    ['clinician', 'GET', '/pdf', undefined],
    ['clinician', 'POST', '/review', undefined],
    ['clinician', 'POST', '/sign', { revision: 2, ...NOTE }],
    ['clinician', 'POST', '/amend', buildAmendment()],
  ] as const)("a %s's %s /encounters/{id}%s is not found", async (role, method, suffix, body) => {
    expect(await users[role].send(method, `/encounters/${id}${suffix}`, body)).toMatchObject(NOT_FOUND);
  });
});
