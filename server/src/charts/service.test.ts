import { afterAll, expect, test } from 'vitest';
import {
  createEncounter,
  createOrganizationWithPatient,
  createPatient,
  createReading,
  createSignedEncounter,
} from '../../test/builders';
import { startTestServer } from '../../test/testServer';
import type { Chart } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

test("a new patient's chart is empty, whatever other patients have", async () => {
  const { caregiver, clinician, facility, patient } = await createOrganizationWithPatient(server);
  const otherPatient = await createPatient(caregiver, { facilityId: facility.id });
  await createReading(caregiver, { patientId: otherPatient.id });
  await createSignedEncounter(clinician, otherPatient.id);

  expect(await caregiver.get(`/patients/${patient.id}/chart`)).toEqual({
    patient,
    latestVitals: [],
    vitals: [],
    encounters: [],
  });
});

test('the latest reading is the one taken last, not the one uploaded last', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);
  const newerReading = await createReading(caregiver, { patientId: patient.id });
  const olderReading = await createReading(caregiver, {
    patientId: patient.id,
    takenAt: '2020-01-01T00:00:00Z',
  });

  const chart = await caregiver.get<Chart>(`/patients/${patient.id}/chart`);

  expect(chart.latestVitals).toEqual([newerReading]);
  expect(chart.vitals).toEqual([newerReading, olderReading]);
});

test('the latest readings include a type that is older than the newest 50', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);
  const weight = await createReading(caregiver, {
    patientId: patient.id,
    type: 'weight',
    takenAt: '2020-01-01T00:00:00Z',
  });
  await Promise.all(Array.from({ length: 50 }, () => createReading(caregiver, { patientId: patient.id })));

  const chart = await caregiver.get<Chart>(`/patients/${patient.id}/chart`);

  expect(chart.vitals.map(({ type }) => type)).toEqual(Array(50).fill('spo2'));
  expect(chart.latestVitals).toEqual([chart.vitals[0], weight]);
});

test("the chart shows a clinician's signed note", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  const { id, assessment, signedAt } = await createSignedEncounter(clinician, patient.id);

  expect(await caregiver.get(`/patients/${patient.id}/chart`)).toMatchObject({
    encounters: [{ id, assessment, signedAt, status: 'signed', signedByName: 'Priya Nair, NP' }],
  });
});

test("the chart lists the user's own draft and not a colleague's", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(caregiver, patient.id);
  await createEncounter(clinician, patient.id);

  expect(await caregiver.get(`/patients/${patient.id}/chart`)).toMatchObject({ encounters: [{ id }] });
});
