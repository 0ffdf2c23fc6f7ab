import { afterAll, expect, test, vi } from 'vitest';
import { buildPatient, createPatient } from '../../test/builders';
import { buildError, buildFieldError } from '../../test/expectedErrors';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { Patient } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, facility, addFacility, orgId } = await createTestOrganization(server);
const facilityId = facility.id;

test('a patient with only the required fields claims no allergy or code status', async () => {
  expect(await createPatient(caregiver, { facilityId })).toMatchObject({
    allergyStatus: 'not_recorded',
    codeStatus: null,
    status: 'active',
    source: 'manual',
    room: null,
    revision: 1,
  });
});

test('every field reads back as it was written', async () => {
  const body = buildPatient({
    facilityId,
    givenName: 'Thị Lan',
    familyName: 'Nguyễn',
    birthDate: '1940-02-29',
    mrn: '000412',
    unit: 'East',
    room: '214B',
    allergies: ['Penicillin', 'Latex, "natural"'],
    medications: [{ name: 'Apixaban', dose: '2.5 mg', ndc: '0003-0893-21' }],
    problems: ['Heart failure'],
    codeStatus: 'dnr',
    precautions: ['Anticoagulant'],
    status: 'hospitalized',
    representative: { name: 'Minh Nguyễn', relationship: 'Son', phone: '(614) 555-0150' },
  });

  await caregiver.post('/patients', body);

  expect(await caregiver.get(`/patients/${body.id}`)).toMatchObject({ ...body, allergyStatus: 'recorded' });
});

test('a blank room is stored as null', async () => {
  expect(await createPatient(caregiver, { facilityId, room: ' ' })).toMatchObject({ room: null });
});

test.each([
  ['recorded', []],
  ['none_known', ['Penicillin']],
])('allergyStatus=%s contradicts allergies=%j', async (allergyStatus, allergies) => {
  const body = { ...buildPatient({ facilityId }), allergyStatus, allergies };

  expect(await caregiver.send('POST', '/patients', body)).toMatchObject(buildFieldError('allergies'));
});

test.each([
  [{ allergyStatus: 'none_known' as const }, { allergies: ['Latex'] }, 'recorded'],
  [{ allergyStatus: 'none_known' as const }, { allergies: [] }, 'none_known'],
  [{ allergyStatus: 'none_known' as const }, { room: '2' }, 'none_known'],
  [{ allergies: ['Latex'] }, { allergies: [] }, 'not_recorded'],
])('a patient with %j, edited with %j, has allergyStatus=%s', async (fields, changes, expectedStatus) => {
  const { id, revision } = await createPatient(caregiver, { facilityId, ...fields });

  expect(await caregiver.patch(`/patients/${id}`, { revision, ...changes })).toMatchObject({
    allergyStatus: expectedStatus,
  });
});

test('a record number is unique within a facility', async () => {
  const { mrn } = await createPatient(caregiver, { facilityId });

  expect(await caregiver.send('POST', '/patients', buildPatient({ facilityId, mrn }))).toMatchObject(
    buildError(409, 'mrn_taken'),
  );
});

test('another facility may use the same record number', async () => {
  const { mrn } = await createPatient(caregiver, { facilityId });

  expect(await createPatient(admin, { facilityId: (await addFacility()).id, mrn })).toMatchObject({ mrn });
});

test("an edit cannot take another patient's record number", async () => {
  const { mrn } = await createPatient(caregiver, { facilityId });
  const { id, revision } = await createPatient(caregiver, { facilityId });

  expect(await caregiver.send('PATCH', `/patients/${id}`, { revision, mrn })).toMatchObject(
    buildError(409, 'mrn_taken'),
  );
});

test('an edit changes only the fields that it names', async () => {
  const patient = await createPatient(caregiver, {
    facilityId,
    room: '1',
    unit: 'East',
    codeStatus: 'dnr',
    allergies: ['Latex'],
    medications: [{ name: 'Apixaban', dose: '' }],
    representative: { name: 'Elena', relationship: '', phone: '' },
  });

  const result = await caregiver.patch<Patient>(`/patients/${patient.id}`, { revision: 1, room: '2' });

  expect(result).toEqual({ ...patient, room: '2', revision: 2, updatedAt: result.updatedAt });
});

test('an edit clears a field with null', async () => {
  const { id, revision } = await createPatient(caregiver, { facilityId, codeStatus: 'dnr' });

  expect(await caregiver.patch(`/patients/${id}`, { revision, codeStatus: null })).toMatchObject({
    codeStatus: null,
  });
});

test('an edit of a stale revision is a conflict', async () => {
  const { id, revision } = await createPatient(caregiver, { facilityId });
  await admin.patch(`/patients/${id}`, { revision, room: '2' });

  expect(await caregiver.send('PATCH', `/patients/${id}`, { revision, room: '3' })).toMatchObject(
    buildError(409, 'revision_conflict'),
  );
});

test('exactly one of several simultaneous edits wins', async () => {
  const { id, revision } = await createPatient(caregiver, { facilityId });

  const responses = await Promise.all(
    ['1', '2', '3', '4'].map((room) => caregiver.send('PATCH', `/patients/${id}`, { revision, room })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test('an edit emits patientChanged', async () => {
  const { id, revision } = await createPatient(caregiver, { facilityId });
  const listener = vi.fn();
  server.context.events.once('patientChanged', listener);

  await caregiver.patch(`/patients/${id}`, { revision, room: '2' });

  expect(listener).toHaveBeenCalledWith({ orgId, facilityId, patientId: id });
});
