import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { buildPatient, buildReading, createOrganizationWithPatient } from '../../test/builders';
import { buildError } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import type { Patient } from '../patients/schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const ID_CONFLICT = buildError(409, 'id_conflict');

describe.each([
  {
    path: '/patients',
    buildBody: ({ facilityId }: Patient) => buildPatient({ facilityId }),
    otherContent: { givenName: 'Other' },
  },
  {
    path: '/vitals',
    buildBody: ({ id }: Patient) => buildReading({ patientId: id }),
    otherContent: { value: 70 },
  },
  {
    path: '/encounters',
    buildBody: ({ id }: Patient) => ({ id: randomUUID(), patientId: id }),
    otherContent: { answers: { concern: 'Other' } },
  },
])('POST $path', ({ path, buildBody, otherContent }) => {
  test('a retry returns the first result', async () => {
    const { caregiver, patient } = await createOrganizationWithPatient(server);
    const body = buildBody(patient);

    const firstResult = await caregiver.post(path, body);

    expect(await caregiver.post(path, body)).toEqual(firstResult);
  });

  test('concurrent retries all succeed and are audited once', async () => {
    const { caregiver, patient, run } = await createOrganizationWithPatient(server);
    const body = buildBody(patient);

    const results = await Promise.all(Array.from({ length: 12 }, () => caregiver.post(path, body)));

    expect(results).toEqual(results.map(() => results[0]));
    const events = await run(({ db }) =>
      db.selectFrom('auditEvents').select('id').where('entityId', '=', body.id).execute(),
    );
    expect(events).toHaveLength(1);
  });

  test('the same ID with other content is a conflict', async () => {
    const { caregiver, patient } = await createOrganizationWithPatient(server);
    const body = buildBody(patient);
    await caregiver.post(path, body);

    expect(await caregiver.send('POST', path, { ...body, ...otherContent })).toMatchObject(ID_CONFLICT);
  });

  test("another user's ID is a conflict", async () => {
    const { admin, caregiver, patient } = await createOrganizationWithPatient(server);
    const body = buildBody(patient);
    await caregiver.post(path, body);

    expect(await admin.send('POST', path, body)).toMatchObject(ID_CONFLICT);
  });

  test("another organization's ID is a conflict", async () => {
    const other = await createOrganizationWithPatient(server);
    const { id } = await other.caregiver.post<{ id: string }>(path, buildBody(other.patient));
    const { caregiver, patient } = await createOrganizationWithPatient(server);

    expect(await caregiver.send('POST', path, { ...buildBody(patient), id })).toMatchObject(ID_CONFLICT);
  });
});

test('a retried create does not undo an edit made in between', async () => {
  const { caregiver, facility } = await createOrganizationWithPatient(server);
  const body = buildPatient({ facilityId: facility.id, room: '1' });
  await caregiver.post('/patients', body);
  await caregiver.patch(`/patients/${body.id}`, { revision: 1, room: '2' });

  expect(await caregiver.post('/patients', body)).toMatchObject({ room: '2', revision: 2 });
});
