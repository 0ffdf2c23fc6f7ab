import { afterAll, expect, test } from 'vitest';
import { createOrganizationWithPatient, createPatient, createReading } from '../../test/builders';
import { NOT_FOUND } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

type Organization = Awaited<ReturnType<typeof createOrganizationWithPatient>>;
type Change = [string, (organization: Organization) => Promise<unknown>];

const getPath = (facilityId: string) => `/facilities/${facilityId}/patient-list-version`;

async function hasNewVersionAfter(change: Change[1]): Promise<boolean> {
  const organization = await createOrganizationWithPatient(server);
  const getVersion = () => organization.caregiver.get<{ version: string }>(getPath(organization.facility.id));
  const { version } = await getVersion();
  await change(organization);
  return (await getVersion()).version !== version;
}

test.each<Change>([
  ['a new patient', ({ caregiver, facility }) => createPatient(caregiver, { facilityId: facility.id })],
  [
    'an edit',
    ({ caregiver, patient }) => caregiver.patch(`/patients/${patient.id}`, { revision: 1, room: '2' }),
  ],
  [
    'a flagged reading',
    ({ caregiver, patient }) => createReading(caregiver, { patientId: patient.id, value: 82 }),
  ],
  [
    'a move to another facility',
    async ({ admin, patient, addFacility }) =>
      admin.patch(`/patients/${patient.id}`, { revision: 1, facilityId: (await addFacility()).id }),
  ],
])('the version changes with %s', async (_description, change) => {
  expect(await hasNewVersionAfter(change)).toBe(true);
});

test.each<Change>([
  ['a normal reading', ({ caregiver, patient }) => createReading(caregiver, { patientId: patient.id })],
  [
    'a new patient of another facility',
    async ({ admin, addFacility }) => createPatient(admin, { facilityId: (await addFacility()).id }),
  ],
])('the version stays with %s', async (_description, change) => {
  expect(await hasNewVersionAfter(change)).toBe(false);
});

test("a facility outside the user's scope is not found", async () => {
  const { caregiver, addFacility } = await createOrganizationWithPatient(server);

  expect(await caregiver.send('GET', getPath((await addFacility()).id))).toMatchObject(NOT_FOUND);
});
