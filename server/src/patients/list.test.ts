import { afterAll, expect, test } from 'vitest';
import { createOrganizationWithPatient, createPatient, createReading } from '../../test/builders';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { Page } from '../database/pagination';
import type { PatientListItem } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

function getTimeHoursAgo(hourCount: number): string {
  return new Date(server.clock.now().getTime() - hourCount * 3_600_000).toISOString();
}

function getIds(items: { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

test('a new organization has no patients', async () => {
  const { admin } = await createTestOrganization(server);

  expect(await admin.get('/patients')).toEqual({ items: [], nextCursor: null });
});

test('pages cover patients of the same name exactly once', async () => {
  const { caregiver, facility } = await createTestOrganization(server);
  const patients = await Promise.all(
    [1, 2, 3, 4].map(() => createPatient(caregiver, { facilityId: facility.id })),
  );

  const firstPage = await caregiver.get<Page<PatientListItem>>('/patients?limit=2');
  const lastPage = await caregiver.get<Page<PatientListItem>>(
    `/patients?limit=2&cursor=${firstPage.nextCursor}`,
  );

  expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(getIds(patients).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('the list filters by facility', async () => {
  const { admin, addFacility } = await createOrganizationWithPatient(server);
  const { id, facilityId } = await createPatient(admin, { facilityId: (await addFacility()).id });

  expect(await admin.get(`/patients?facilityId=${facilityId}`)).toMatchObject({ items: [{ id }] });
});

test('the list filters by unit', async () => {
  const { admin, facility } = await createOrganizationWithPatient(server);
  const { id } = await createPatient(admin, { facilityId: facility.id, unit: 'Rehab' });

  expect(await admin.get('/patients?unit=Rehab')).toMatchObject({ items: [{ id }] });
});

test('the alert is the worst latest reading, not the newest', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);
  const takenAt = getTimeHoursAgo(2);

  await createReading(caregiver, { patientId: patient.id, type: 'spo2', value: 82, takenAt });
  await createReading(caregiver, { patientId: patient.id, type: 'hr', value: 124 });

  expect(await caregiver.get('/patients')).toMatchObject({
    items: [{ alertReading: { type: 'spo2', value: 82, value2: null, flag: 'critical', takenAt } }],
  });
});

test('a newer normal reading of the same type clears the alert', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  await createReading(caregiver, { patientId: patient.id, value: 82, takenAt: getTimeHoursAgo(1) });
  await createReading(caregiver, { patientId: patient.id, value: 96 });

  expect(await caregiver.get('/patients')).toMatchObject({ items: [{ alertReading: null }] });
});

test.each([
  [23.9, { value: 82 }],
  [24.1, null],
])('a critical reading taken %f hours ago gives the alert %j', async (hourCount, expectedAlert) => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  await createReading(caregiver, { patientId: patient.id, value: 82, takenAt: getTimeHoursAgo(hourCount) });

  expect(await caregiver.get('/patients')).toMatchObject({ items: [{ alertReading: expectedAlert }] });
});

test('recent patients are the last five opened or created, each once', async () => {
  const { caregiver, facility, patient } = await createOrganizationWithPatient(server);
  for (const room of ['1', '2', '3', '4', '5']) {
    await createPatient(caregiver, { facilityId: facility.id, room });
    server.clock.advance(1000);
  }

  await caregiver.get(`/patients/${patient.id}/chart`);
  await caregiver.get(`/patients/${patient.id}/chart`);

  expect(await caregiver.get('/patients/recent')).toMatchObject({
    items: [{ id: patient.id }, { room: '5' }, { room: '4' }, { room: '3' }, { room: '2' }],
  });
});

test("recent patients exclude a colleague's", async () => {
  const { admin } = await createOrganizationWithPatient(server);

  expect(await admin.get('/patients/recent')).toMatchObject({ items: [] });
});
