import { DEFAULT_VITAL_THRESHOLDS } from '@tendline/clinical-rules';
import { afterAll, expect, test } from 'vitest';
import {
  buildReading,
  createEncounter,
  createOrganizationWithPatient,
  createPatient,
  createReading,
  createSignedEncounter,
} from '../../test/builders';
import { buildFieldError } from '../../test/expectedErrors';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { Page } from '../database/pagination';
import type { VitalReading } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

async function setUpPatient() {
  const organization = await createOrganizationWithPatient(server);
  return { ...organization, patientId: organization.patient.id };
}

test.each([
  [84, 'critical'],
  [85, 'low'],
  [89, 'low'],
  [90, 'normal'],
])('flags SpO2 %i as %s', async (value, expectedFlag) => {
  const { caregiver, patientId } = await setUpPatient();

  expect(await createReading(caregiver, { patientId, value })).toMatchObject({ flag: expectedFlag });
});

test("flags with the organization's own thresholds", async () => {
  const spo2 = { ...DEFAULT_VITAL_THRESHOLDS.spo2, lowBelow: 95 };
  const vitalThresholds = JSON.stringify({ ...DEFAULT_VITAL_THRESHOLDS, spo2 });
  const { caregiver, facility } = await createTestOrganization(server, { vitalThresholds });
  const patient = await createPatient(caregiver, { facilityId: facility.id });

  expect(await createReading(caregiver, { patientId: patient.id, value: 94 })).toMatchObject({ flag: 'low' });
});

test('stores a Fahrenheit temperature in Celsius and keeps the entry', async () => {
  const { caregiver, patientId } = await setUpPatient();

  expect(await createReading(caregiver, { patientId, type: 'temp', value: 100.4, unit: '°F' })).toMatchObject(
    {
      value: 38,
      unit: '°C',
      enteredValue: 100.4,
      enteredUnit: '°F',
      flag: 'high',
    },
  );
});

test('the list returns a reading as its create did', async () => {
  const { caregiver, patientId } = await setUpPatient();

  const reading = await createReading(caregiver, { patientId, oxygenFlowLpm: 0, method: 'device' });

  expect(await caregiver.get(`/vitals?patientId=${patientId}`)).toEqual({
    items: [reading],
    nextCursor: null,
  });
});

test.each([
  ['value', { type: 'temp', value: 50 }],
  ['value', { type: 'spo2', value: 1e308 }],
  ['value2', { type: 'bp', value: 120 }],
  ['value2', { type: 'bp', value: 120, value2: 120 }],
  ['value2', { type: 'hr', value: 70, value2: 60 }],
  ['unit', { type: 'hr', value: 70, unit: 'lb' }],
  ['oxygenFlowLpm', { type: 'hr', value: 70, oxygenFlowLpm: 2 }],
] as const)('names %s when refusing %j', async (expectedField, entry) => {
  const { caregiver, patientId } = await setUpPatient();

  expect(await caregiver.send('POST', '/vitals', buildReading({ patientId, ...entry }))).toMatchObject(
    buildFieldError(expectedField),
  );
});

test('keeps the capture time of a reading that is uploaded later', async () => {
  const { caregiver, patientId } = await setUpPatient();

  const reading = await createReading(caregiver, { patientId, takenAt: '2020-06-01T08:30:00-04:00' });

  expect(reading.takenAt).toBe('2020-06-01T12:30:00.000Z');
});

test("stores a reading from a clock that runs ahead at the server's time", async () => {
  const { caregiver, patientId } = await setUpPatient();
  const earliestTime = server.clock.now().getTime();

  const reading = await createReading(caregiver, { patientId, takenAt: '2999-01-01T00:00:00Z' });

  expect(Date.parse(reading.takenAt)).toBeGreaterThanOrEqual(earliestTime);
  expect(Date.parse(reading.takenAt)).toBeLessThanOrEqual(server.clock.now().getTime());
});

test('recognizes the retry of a reading from a clock that runs ahead', async () => {
  const { caregiver, patientId } = await setUpPatient();
  const body = buildReading({ patientId, takenAt: '2999-01-01T00:00:00Z' });
  const reading = await caregiver.post('/vitals', body);

  server.clock.advance(60_000);

  expect(await caregiver.post('/vitals', body)).toEqual(reading);
});

test("attaches a reading to its author's draft", async () => {
  const { caregiver, patientId } = await setUpPatient();
  const draft = await createEncounter(caregiver, patientId);

  const reading = await createReading(caregiver, { patientId });

  expect(await caregiver.get(`/encounters/${draft.id}`)).toMatchObject({ vitals: [reading] });
});

test('attaches a reading to the older of two drafts that draftId names', async () => {
  const { caregiver, patientId } = await setUpPatient();
  const { id: draftId } = await createEncounter(caregiver, patientId);
  await createEncounter(caregiver, patientId);

  expect(await createReading(caregiver, { patientId, draftId })).toMatchObject({ encounterId: draftId });
});

test("ignores a draftId that names a colleague's draft", async () => {
  const { caregiver, clinician, patientId } = await setUpPatient();
  const { id: draftId } = await createEncounter(clinician, patientId);

  expect(await createReading(caregiver, { patientId, draftId })).toMatchObject({ encounterId: null });
});

test("does not attach a reading to a colleague's draft", async () => {
  const { caregiver, clinician, patientId } = await setUpPatient();
  await createEncounter(clinician, patientId);

  expect(await createReading(caregiver, { patientId })).toMatchObject({ encounterId: null });
});

test('does not attach a reading to a signed encounter', async () => {
  const { clinician, patientId } = await setUpPatient();
  await createSignedEncounter(clinician, patientId);

  expect(await createReading(clinician, { patientId })).toMatchObject({ encounterId: null });
});

test('the list filters by type and start time', async () => {
  const { caregiver, patientId } = await setUpPatient();
  await createReading(caregiver, { patientId, takenAt: '2020-01-01T00:00:00Z' });
  await createReading(caregiver, { patientId, takenAt: '2020-01-02T00:00:00Z', type: 'hr' });
  const expectedReading = await createReading(caregiver, { patientId, takenAt: '2020-01-02T00:00:00Z' });

  const page = await caregiver.get(`/vitals?patientId=${patientId}&type=spo2&since=2020-01-02T00:00:00Z`);

  expect(page).toMatchObject({ items: [expectedReading] });
});

test('the list pages from the newest reading to the oldest', async () => {
  const { caregiver, patientId } = await setUpPatient();
  for (const day of [2, 1, 3]) {
    await createReading(caregiver, { patientId, value: 90 + day, takenAt: `2020-01-0${day}T00:00:00Z` });
  }

  const firstPage = await caregiver.get<Page<VitalReading>>(`/vitals?patientId=${patientId}&limit=2`);
  const lastPage = await caregiver.get<Page<VitalReading>>(
    `/vitals?patientId=${patientId}&cursor=${firstPage.nextCursor}`,
  );

  expect([...firstPage.items, ...lastPage.items].map(({ value }) => value)).toEqual([93, 92, 91]);
});
