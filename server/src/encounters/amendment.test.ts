import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildAmendment,
  createAmendment,
  createEncounter,
  createOrganizationWithPatient,
  createReading,
  createSignedEncounter,
  createSubmittedEncounter,
  listAuditActions,
  NOTE,
} from '../../test/builders';
import { buildError, buildFieldError, FORBIDDEN } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import { runInSession } from '../auth/sessions';
import { amendEncounter } from './amendment';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, clinician, patient, facility, addUser, run } =
  await createOrganizationWithPatient(server);
const otherClinician = await addUser({
  role: 'clinician',
  name: 'Marcus Hale',
  credential: 'MD',
  facilityIds: [facility.id],
});

test('an amendment is a signed next version with its reason', async () => {
  const original = await createSignedEncounter(clinician, patient.id);

  expect(
    await createAmendment(otherClinician, original.id, { reason: 'Wrong dose', plan: 'Half the dose.' }),
  ).toMatchObject({
    status: 'amended',
    version: 2,
    previousVersionId: original.id,
    amendmentReason: 'Wrong dose',
    plan: 'Half the dose.',
    signedByName: 'Marcus Hale, MD',
    createdBy: original.createdBy,
    createdAt: original.createdAt,
  });
});

test('the earlier version stays unchanged and points to the amendment', async () => {
  const original = await createSignedEncounter(clinician, patient.id);

  const { id } = await createAmendment(clinician, original.id);

  expect(await caregiver.get(`/encounters/${original.id}`)).toEqual({ ...original, nextVersionId: id });
});

test('a retried amendment is stored and audited once', async () => {
  const original = await createSignedEncounter(clinician, patient.id);
  const id = randomUUID();
  const amendment = await createAmendment(clinician, original.id, { id });

  expect(await createAmendment(clinician, original.id, { id })).toEqual(amendment);
  expect(await listAuditActions(admin, id)).toEqual(['encounter.view', 'encounter.amend']);
});

test("an amendment's ID cannot be reused for other content", async () => {
  const original = await createSignedEncounter(clinician, patient.id);
  const { id } = await createAmendment(clinician, original.id);

  expect(
    await clinician.send('POST', `/encounters/${original.id}/amend`, buildAmendment({ id, plan: 'Other' })),
  ).toMatchObject(buildError(409, 'id_conflict'));
});

test('a failed transaction leaves neither the version nor its audit event', async () => {
  const original = await createSignedEncounter(clinician, patient.id);
  const request = buildAmendment();

  const transaction = runInSession(server.context, clinician.token, async (context) => {
    await amendEncounter(context, original.id, request);
    throw new Error('Simulated failure');
  });

  await expect(transaction).rejects.toThrow('Simulated failure');
  expect(await clinician.get(`/encounters/${original.id}`)).toEqual(original);
  expect(await listAuditActions(admin, request.id)).toEqual([]);
});

test('only the newest version can be amended', async () => {
  const { id } = await createSignedEncounter(clinician, patient.id);
  await createAmendment(clinician, id);

  expect(await clinician.send('POST', `/encounters/${id}/amend`, buildAmendment())).toMatchObject(
    buildError(409, 'encounter_superseded'),
  );
});

test('exactly one of several simultaneous amendments wins', async () => {
  const { id } = await createSignedEncounter(clinician, patient.id);

  const responses = await Promise.all(
    [clinician, otherClinician, clinician].map((user) =>
      user.send('POST', `/encounters/${id}/amend`, buildAmendment()),
    ),
  );

  const superseded = buildError(409, 'encounter_superseded');
  expect(responses.sort((first, second) => first.status - second.status)).toMatchObject([
    { status: 201 },
    superseded,
    superseded,
  ]);
});

test('an unsigned encounter cannot be amended', async () => {
  const { id } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await clinician.send('POST', `/encounters/${id}/amend`, buildAmendment())).toMatchObject(
    buildError(409, 'encounter_not_signed'),
  );
});

test.each([
  ['a reason', { reason: ' ' }, 'reason'],
  ['a change', { ...NOTE, answers: { concern: ' ' } }, 'body'],
])('an amendment needs %s', async (_description, fields, expectedField) => {
  const { id } = await createSignedEncounter(clinician, patient.id);

  expect(await clinician.send('POST', `/encounters/${id}/amend`, buildAmendment(fields))).toMatchObject(
    buildFieldError(expectedField),
  );
});

test.each([
  ['a caregiver', caregiver],
  ['an admin', admin],
])('%s cannot amend', async (_description, user) => {
  const { id } = await createSignedEncounter(clinician, patient.id);

  expect(await user.send('POST', `/encounters/${id}/amend`, buildAmendment())).toMatchObject(FORBIDDEN);
});

test('an amendment keeps the readings', async () => {
  const { id, revision } = await createEncounter(clinician, patient.id);
  const reading = await createReading(clinician, { patientId: patient.id });
  await clinician.post(`/encounters/${id}/sign`, { revision, ...NOTE });

  expect(await createAmendment(clinician, id)).toMatchObject({ vitals: [reading] });
});

test('any version lists all versions, oldest first', async () => {
  const first = await createSignedEncounter(clinician, patient.id);
  const second = await createAmendment(clinician, first.id);
  const third = await createAmendment(clinician, second.id, { plan: 'Stop oxygen.' });

  expect(await caregiver.get(`/encounters/${second.id}/versions`)).toMatchObject({
    items: [{ id: first.id }, { id: second.id }, { id: third.id }],
  });
});

test('the list and the chart show only the newest version', async () => {
  const { clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createAmendment(clinician, (await createSignedEncounter(clinician, patient.id)).id);

  expect(await clinician.get(`/encounters?patientId=${patient.id}`)).toMatchObject({ items: [{ id }] });
  expect(await clinician.get(`/patients/${patient.id}/chart`)).toMatchObject({
    encounters: [{ id, version: 2 }],
  });
});

describe('the database refuses', () => {
  test.each(['previousVersionId', 'id'] as const)(
    "to update the row with an amendment's %s",
    async (column) => {
      const amendment = await createAmendment(
        clinician,
        (await createSignedEncounter(clinician, patient.id)).id,
      );

      const update = run(({ db }) =>
        db.updateTable('encounters').set({ plan: 'Other' }).where('id', '=', amendment[column]).execute(),
      );

      await expect(update).rejects.toThrow('the row is immutable');
    },
  );

  test('a second amendment of one version', async () => {
    const { id } = await createAmendment(clinician, (await createSignedEncounter(clinician, patient.id)).id);

    const insert = run(async ({ db }) => {
      const row = await db
        .selectFrom('encounters')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      await db
        .insertInto('encounters')
        .values({ ...row, id: randomUUID(), answers: '{}', version: 3 })
        .execute();
    });

    await expect(insert).rejects.toMatchObject({ code: '23505' });
  });
});
