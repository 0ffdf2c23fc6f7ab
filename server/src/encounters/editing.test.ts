import { afterAll, expect, test, vi } from 'vitest';
import {
  createEncounter,
  createOrganizationWithPatient,
  createSignedEncounter,
  createSubmittedEncounter,
  NOTE,
} from '../../test/builders';
import { buildError, buildFieldError, FORBIDDEN } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, clinician, patient, facility, addUser, run } =
  await createOrganizationWithPatient(server);
const otherClinician = await addUser({ role: 'clinician', facilityIds: [facility.id] });
const ENCOUNTER_SIGNED = buildError(409, 'encounter_signed');

test('a caregiver saves answers in a draft', async () => {
  const { id, revision } = await createEncounter(caregiver, patient.id);
  const answers = { concern: 'Short of breath' };

  expect(await caregiver.patch(`/encounters/${id}`, { revision, answers })).toMatchObject({
    answers,
    status: 'draft',
    revision: revision + 1,
  });
});

test.each([
  ['a private draft', caregiver, createEncounter, 0],
  ['a submitted encounter', clinician, createSubmittedEncounter, 1],
])(
  'saving %s announces a change to the patient only if others can see it',
  async (_description, writer, createNote, expectedCount) => {
    const { id, revision } = await createNote(caregiver, patient.id);
    const listener = vi.fn();
    server.context.events.once('patientChanged', listener);

    await writer.patch(`/encounters/${id}`, { revision, answers: {} });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test('an answer to a field that the template lacks is refused', async () => {
  const { id, revision } = await createEncounter(caregiver, patient.id);

  expect(
    await caregiver.send('PATCH', `/encounters/${id}`, { revision, answers: { unknown: 'x' } }),
  ).toMatchObject(buildFieldError('answers.unknown'));
});

test.each(['assessment', 'plan'])('a caregiver cannot write the %s', async (field) => {
  const { id, revision } = await createEncounter(caregiver, patient.id);

  expect(await caregiver.send('PATCH', `/encounters/${id}`, { revision, [field]: 'x' })).toMatchObject(
    FORBIDDEN,
  );
});

test('a caregiver cannot edit after submitting', async () => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await caregiver.send('PATCH', `/encounters/${id}`, { revision, answers: {} })).toMatchObject(
    buildError(409, 'encounter_submitted'),
  );
});

test('a retried submit returns the submitted encounter', async () => {
  const { id, revision } = await createEncounter(caregiver, patient.id);
  const body = { revision, answers: { concern: 'Fall' } };
  const encounter = await caregiver.post(`/encounters/${id}/submit`, body);

  expect(await caregiver.post(`/encounters/${id}/submit`, body)).toEqual(encounter);
});

test('a submit that is retried after the signature succeeds', async () => {
  const { id, revision } = await createEncounter(caregiver, patient.id);
  const body = { revision, answers: { concern: 'Fall' } };
  await caregiver.post(`/encounters/${id}/submit`, body);
  await clinician.post(`/encounters/${id}/sign`, {
    revision: revision + 1,
    answers: { concern: 'Slip' },
    ...NOTE,
  });

  expect(await caregiver.post(`/encounters/${id}/submit`, body)).toMatchObject({ status: 'signed' });
});

test('a second submit with other answers is a conflict', async () => {
  const { id } = await createSubmittedEncounter(caregiver, patient.id);

  expect(
    await caregiver.send('POST', `/encounters/${id}/submit`, { revision: 1, answers: { concern: 'Fall' } }),
  ).toMatchObject(buildError(409, 'encounter_submitted'));
});

test('a review names the clinician and keeps the revision', async () => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await clinician.post(`/encounters/${id}/review`)).toMatchObject({
    status: 'in_review',
    reviewerName: clinician.name,
    revision,
  });
});

test('a second clinician sees who has the encounter in review', async () => {
  const { id } = await createSubmittedEncounter(caregiver, patient.id);
  await clinician.post(`/encounters/${id}/review`);

  expect(await otherClinician.post(`/encounters/${id}/review`)).toMatchObject({
    reviewerName: clinician.name,
  });
});

test('a clinician may sign an encounter that a colleague has in review', async () => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);
  await clinician.post(`/encounters/${id}/review`);

  expect(await otherClinician.post(`/encounters/${id}/sign`, { revision, ...NOTE })).toMatchObject({
    signedBy: otherClinician.id,
  });
});

test('a late review leaves a signed encounter unchanged', async () => {
  const encounter = await createSignedEncounter(clinician, patient.id);

  expect(await otherClinician.post(`/encounters/${encounter.id}/review`)).toEqual(encounter);
});

test("a clinician's edit of a submitted encounter starts the review", async () => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await clinician.patch(`/encounters/${id}`, { revision, plan: 'Fluids' })).toMatchObject({
    status: 'in_review',
  });
});

test('a signature records the signer with their credential', async () => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await clinician.post(`/encounters/${id}/sign`, { revision, ...NOTE })).toMatchObject({
    ...NOTE,
    status: 'signed',
    createdBy: caregiver.id,
    signedBy: clinician.id,
    signedByName: 'Priya Nair, NP',
  });
});

test.each([
  ['a caregiver', caregiver],
  ['an admin', admin],
])('%s cannot sign', async (_description, user) => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await user.send('POST', `/encounters/${id}/sign`, { revision, ...NOTE })).toMatchObject(FORBIDDEN);
});

test.each(['assessment', 'plan'])('a signature needs the %s', async (field) => {
  const { id, revision } = await createEncounter(clinician, patient.id);

  expect(
    await clinician.send('POST', `/encounters/${id}/sign`, { revision, ...NOTE, [field]: ' ' }),
  ).toMatchObject(buildFieldError(field));
});

test('a signature of a revision that has changed since is a conflict', async () => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);
  await otherClinician.patch(`/encounters/${id}`, { revision, answers: { concern: 'Changed' } });

  expect(await clinician.send('POST', `/encounters/${id}/sign`, { revision, ...NOTE })).toMatchObject(
    buildError(409, 'revision_conflict'),
  );
});

test('a retried signature returns the signed encounter', async () => {
  const encounter = await createSignedEncounter(clinician, patient.id);

  expect(await clinician.post(`/encounters/${encounter.id}/sign`, { revision: 1, ...NOTE })).toEqual(
    encounter,
  );
});

test('a submit of a signed encounter is a conflict', async () => {
  const { id, revision } = await createSignedEncounter(clinician, patient.id);

  expect(await caregiver.send('POST', `/encounters/${id}/submit`, { revision })).toMatchObject(
    ENCOUNTER_SIGNED,
  );
});

test('signing again with other content is a conflict', async () => {
  const { id, revision } = await createSignedEncounter(clinician, patient.id);

  expect(
    await clinician.send('POST', `/encounters/${id}/sign`, { revision, ...NOTE, plan: 'Other' }),
  ).toMatchObject(ENCOUNTER_SIGNED);
});

test('exactly one of two simultaneous signers wins', async () => {
  const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);

  const responses = await Promise.all(
    [clinician, otherClinician].map((user) =>
      user.send('POST', `/encounters/${id}/sign`, { revision, ...NOTE }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('the API refuses to edit a signed encounter', async () => {
  const { id, revision } = await createSignedEncounter(clinician, patient.id);

  expect(await clinician.send('PATCH', `/encounters/${id}`, { revision, plan: 'Other' })).toMatchObject(
    ENCOUNTER_SIGNED,
  );
});

test('the database refuses to update a signed encounter', async () => {
  const { id } = await createSignedEncounter(clinician, patient.id);

  const update = run(({ db }) =>
    db.updateTable('encounters').set({ plan: 'Other' }).where('id', '=', id).execute(),
  );

  await expect(update).rejects.toThrow('the row is immutable');
});

test('the database refuses to delete a signed encounter, even for the table owner', async () => {
  const { id } = await createSignedEncounter(clinician, patient.id);

  const deletion = server.context.systemDb.deleteFrom('encounters').where('id', '=', id).execute();

  await expect(deletion).rejects.toThrow('the row is immutable');
});
