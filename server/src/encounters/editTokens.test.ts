import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import type { ApiClient } from '../../test/apiClient';
import { createEncounter, createOrganizationWithPatient, NOTE } from '../../test/builders';
import { createAcceptedCall } from '../../test/callBuilders';
import { buildError } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import type { Encounter } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
const REVISION_CONFLICT = buildError(409, 'revision_conflict');

/** One device's run of changes from `revision`. */
function startEditRun(
  user: ApiClient,
  encounterId: string | null,
  { revision = 1, editId = randomUUID() } = {},
) {
  const buildBody = (sequence: number, concern: string) => ({
    revision,
    edit: { id: editId, sequence },
    answers: { concern },
  });
  return {
    editId,
    save: (sequence: number, concern: string) =>
      user.send<Encounter>('PATCH', `/encounters/${encounterId}`, buildBody(sequence, concern)),
    submit: (sequence: number, concern: string) =>
      user.send('POST', `/encounters/${encounterId}/submit`, buildBody(sequence, concern)),
    sign: (sequence: number, concern: string) =>
      user.send('POST', `/encounters/${encounterId}/sign`, { ...buildBody(sequence, concern), ...NOTE }),
  };
}

async function createDraftId(user = caregiver): Promise<string> {
  return (await createEncounter(user, patient.id)).id;
}

test('changes of one run all name its base revision', async () => {
  const run = startEditRun(caregiver, await createDraftId());
  await run.save(1, 'S');
  await run.save(2, 'Short');

  expect(await run.save(5, 'Short of breath')).toMatchObject({
    body: { answers: { concern: 'Short of breath' }, revision: 4, lastEditId: run.editId },
  });
});

test('a retry after a lost response changes nothing', async () => {
  const run = startEditRun(caregiver, await createDraftId());
  const { body } = await run.save(1, 'Cough');

  expect((await run.save(1, 'Cough')).body).toEqual(body);
});

test('a late duplicate does not undo a later change', async () => {
  const run = startEditRun(caregiver, await createDraftId());
  await run.save(1, 'Cough');
  await run.save(2, 'Cough and fever');

  expect(await run.save(1, 'Cough')).toMatchObject({
    status: 200,
    body: { answers: { concern: 'Cough and fever' } },
  });
});

test('simultaneous changes of one run end with the highest sequence', async () => {
  const id = await createDraftId();
  const run = startEditRun(caregiver, id);

  await Promise.all([3, 5, 1, 4, 2].map((sequence) => run.save(sequence, `Text ${sequence}`)));

  expect(await caregiver.get(`/encounters/${id}`)).toMatchObject({ answers: { concern: 'Text 5' } });
});

test('a submit continues the run', async () => {
  const run = startEditRun(caregiver, await createDraftId());
  await run.save(1, 'Cough');

  expect(await run.submit(2, 'Cough')).toMatchObject({ body: { status: 'submitted' } });
});

test('a submit with the sequence of the last autosave still submits', async () => {
  const run = startEditRun(caregiver, await createDraftId());
  await run.save(1, 'Cough');

  expect(await run.submit(1, 'Cough')).toMatchObject({ body: { status: 'submitted' } });
});

test('an autosave that arrives after its submit changes nothing', async () => {
  const run = startEditRun(caregiver, await createDraftId());
  await run.submit(2, 'Cough and fever');

  expect(await run.save(1, 'Cough')).toMatchObject({
    status: 200,
    body: { status: 'submitted', answers: { concern: 'Cough and fever' } },
  });
});

test('a late submit does not undo a later change', async () => {
  const run = startEditRun(caregiver, await createDraftId());
  await run.save(3, 'No chest pain');

  expect(await run.submit(2, 'Chest pain')).toMatchObject(REVISION_CONFLICT);
});

test('a late signature does not undo a later change', async () => {
  const run = startEditRun(clinician, await createDraftId(clinician));
  await run.save(3, 'No chest pain');

  expect(await run.sign(2, 'Chest pain')).toMatchObject(REVISION_CONFLICT);
});

test('a signature continues the run', async () => {
  const run = startEditRun(clinician, await createDraftId(clinician));
  await run.save(1, 'Cough');

  expect(await run.sign(2, 'Cough')).toMatchObject({ body: { status: 'signed' } });
});

test("a user's second device conflicts with the first", async () => {
  const id = await createDraftId();
  await startEditRun(caregiver, id).save(1, 'From the tablet');

  expect(await startEditRun(caregiver, id).save(1, 'From the phone')).toMatchObject(REVISION_CONFLICT);
});

test('a run conflicts once another run has written in between', async () => {
  const id = await createDraftId();
  const run = startEditRun(caregiver, id);
  await run.save(1, 'From the tablet');
  await startEditRun(caregiver, id, { revision: 2 }).save(1, 'From the phone');

  expect(await run.save(2, 'From the tablet again')).toMatchObject(REVISION_CONFLICT);
});

test('a run conflicts once a change without a token was made in between', async () => {
  const id = await createDraftId();
  const run = startEditRun(caregiver, id);
  await run.save(1, 'Cough');
  await caregiver.patch(`/encounters/${id}`, { revision: 2, answers: {} });

  expect(await run.save(2, 'Cough and fever')).toMatchObject(REVISION_CONFLICT);
});

test.each([1, 9])('a run from revision 2 cannot name revision %i', async (revision) => {
  const id = await createDraftId();
  await caregiver.patch(`/encounters/${id}`, { revision: 1, answers: {} });
  const run = startEditRun(caregiver, id, { revision: 2 });
  await run.save(1, 'Cough');

  expect(await startEditRun(caregiver, id, { revision, editId: run.editId }).save(2, 'Fever')).toMatchObject(
    REVISION_CONFLICT,
  );
});

test('exactly one of two simultaneous writers wins', async () => {
  const { call, caregiver, admin } = await createAcceptedCall(server);

  const responses = await Promise.all(
    [caregiver, admin].map((user) => startEditRun(user, call.encounterId).save(1, user.name)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('another user cannot continue a run', async () => {
  const { call, caregiver, admin } = await createAcceptedCall(server);
  const run = startEditRun(caregiver, call.encounterId);
  await run.save(1, 'Cough');

  expect(await startEditRun(admin, call.encounterId, { editId: run.editId }).save(2, 'Fever')).toMatchObject(
    REVISION_CONFLICT,
  );
});
