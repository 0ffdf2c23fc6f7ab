import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { buildPatient, buildReading, createOrganizationWithPatient } from '../../test/builders';
import { buildError, buildFieldError, NOT_FOUND } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import { createPatientSchema } from '../patients/schemas';
import { createVitalSchema } from '../vitals/schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, facility, patient } = await createOrganizationWithPatient(server);
const MALFORMED_REQUEST = buildError(400, 'malformed_request');
const UNSUPPORTED_MEDIA_TYPE = buildError(415, 'unsupported_media_type');

async function postRawBody(body: string, headers: Record<string, string> = {}) {
  const response = await fetch(`${server.url}/patients`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${caregiver.token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

test.each([
  ['malformed JSON', '{"givenName": ', {}, MALFORMED_REQUEST],
  ['JSON null', 'null', {}, MALFORMED_REQUEST],
  ['an array', '[]', {}, buildFieldError('body')],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), {}, buildFieldError('body')],
  ['no content', '', {}, buildFieldError('givenName')],
  [
    'more than 1 MB',
    JSON.stringify({ room: 'x'.repeat(1_100_000) }),
    {},
    buildError(413, 'payload_too_large'),
  ],
  ['another media type', '{}', { 'Content-Type': 'text/plain' }, UNSUPPORTED_MEDIA_TYPE],
  ['another charset', '{}', { 'Content-Type': 'application/json; charset=latin1' }, UNSUPPORTED_MEDIA_TYPE],
  ['corrupt compression', '{}', { 'Content-Encoding': 'gzip' }, MALFORMED_REQUEST],
])('a body with %s is refused with its cause', async (_description, body, headers, expectedError) => {
  expect(await postRawBody(body, headers)).toMatchObject(expectedError);
});

test.each([
  ['a number for text', { givenName: 7 }, 'givenName'],
  ['null for required text', { familyName: null }, 'familyName'],
  ['blank text', { givenName: '  ' }, 'givenName'],
  ['text that is too long', { mrn: '1'.repeat(65) }, 'mrn'],
  ['text for a list', { allergies: 'Penicillin' }, 'allergies'],
  ['a list that is too long', { problems: Array(101).fill('Pain') }, 'problems'],
  ['an unknown enum value', { sex: 'f' }, 'sex'],
  ['a malformed ID', { facilityId: '12' }, 'facilityId'],
  ['a NUL character', { givenName: 'Ro\0sa' }, 'givenName'],
  ['a nested NUL character', { medications: [{ name: 'A', dose: '\0' }] }, 'medications.0.dose'],
  ['an unpaired surrogate', { problems: ['\ud800'] }, 'problems.0'],
  ['February 30', { birthDate: '1941-02-30' }, 'birthDate'],
  ['February 29 of a common year', { birthDate: '1941-02-29' }, 'birthDate'],
  ['the year 0', { birthDate: '0000-01-01' }, 'birthDate'],
  ['a future birth date', { birthDate: '2999-01-01' }, 'birthDate'],
])('a patient with %s is refused with the field', async (_description, fields, expectedField) => {
  const body = { ...buildPatient({ facilityId: facility.id }), ...fields };

  expect(await caregiver.send('POST', '/patients', body)).toMatchObject(buildFieldError(expectedField));
});

test.each(['2020-02-30T00:00:00Z', '0000-01-01T00:00:00Z', '2020-01-01T00:00:00', 'yesterday'])(
  'takenAt=%s is refused',
  async (takenAt) => {
    const body = buildReading({ patientId: patient.id, takenAt });

    expect(await caregiver.send('POST', '/vitals', body)).toMatchObject(buildFieldError('takenAt'));
  },
);

test('a NUL character in an answer key is refused', async () => {
  const body = { patientId: patient.id, answers: { 'a\0': 'b' } };

  expect(await caregiver.send('POST', '/encounters', body)).toMatchObject(buildFieldError('answers.a\0'));
});

test('a start time that an offset moves past the year 9999 is refused', async () => {
  const path = `/vitals?patientId=${patient.id}&since=9999-12-31T23:59:59-12:00`;

  expect(await caregiver.send('GET', path)).toMatchObject(buildFieldError('since'));
});

test.each([
  ['/patients?cursor=garbage', buildFieldError('cursor')],
  ['/patients?limit=201', buildFieldError('limit')],
  ['/patients?limit=0', buildFieldError('limit')],
  ['/patients?limit=many', buildFieldError('limit')],
  ['/patients?search=a&search=b', buildFieldError('search')],
  ['/patients?search=%00', buildFieldError('search')],
  ['/patients?search=%E0%A4%A', MALFORMED_REQUEST],
  ['/patients/%E0%A4%A', MALFORMED_REQUEST],
  ['/patients/12', buildFieldError('id')],
  ['/vitals', buildFieldError('patientId')],
  ['/no-such-route', NOT_FOUND],
])('GET %s is refused with its cause', async (path, expectedError) => {
  expect(await caregiver.send('GET', path)).toMatchObject(expectedError);
});

test.each(['/patients?', '/call-requests?view=active&'])(
  '%scursor= naming no row is refused',
  async (path) => {
    expect(await caregiver.send('GET', `${path}cursor=${randomUUID()}`)).toMatchObject(
      buildFieldError('cursor'),
    );
  },
);

test.each([
  ['/patients', createPatientSchema.keyof().options, () => buildPatient({ facilityId: facility.id })],
  ['/vitals', createVitalSchema.keyof().options, () => buildReading({ patientId: patient.id })],
])('no arbitrary field value makes POST %s fail with a 5xx', async (path, fieldNames, buildBody) => {
  const values = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom<string>(...fieldNames), values, async (fieldName, value) => {
      const response = await caregiver.send('POST', path, { ...buildBody(), [fieldName]: value });
      expect(response.status).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['/audit-events?', '/call-requests?view=active&'])(
  '%spatientId= naming no patient is not found',
  async (path) => {
    expect(await admin.send('GET', `${path}patientId=${randomUUID()}`)).toMatchObject(NOT_FOUND);
  },
);

test('a coverage check with an unknown member is refused', async () => {
  const body = { memberIds: [randomUUID()] };

  expect(await admin.send('POST', '/queues/coverage', body)).toMatchObject(buildFieldError('memberIds'));
});

test('a name that expands under Unicode normalization still fits the index', async () => {
  const name = Array.from({ length: 100 }, (_, index) => String.fromCodePoint(0x3300 + (index % 88))).join(
    '',
  );
  const body = buildPatient({
    facilityId: facility.id,
    givenName: name,
    familyName: [...name].reverse().join(''),
  });

  expect(await caregiver.send('POST', '/patients', body)).toMatchObject({ status: 201 });
});
