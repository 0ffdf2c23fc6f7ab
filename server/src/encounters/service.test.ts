import { afterAll, expect, test } from 'vitest';
import {
  createEncounter,
  createOrganizationWithPatient,
  createSignedEncounter,
  createSubmittedEncounter,
} from '../../test/builders';
import { buildFieldError, NOT_FOUND } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import type { Encounter } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const AWAITING_SIGNATURE_PATH = '/encounters?awaitingSignature=true';

async function createEncounterWithRequiredField() {
  const { caregiver, patient, run } = await createOrganizationWithPatient(server);
  const fields = [
    { key: 'injury_site', sectionKey: 'fall', label: 'Injury site', type: 'text', required: true },
  ];
  const template = await run(({ db }) =>
    db
      .insertInto('formTemplates')
      .values({
        name: 'Fall',
        version: 1,
        status: 'published',
        sections: '[]',
        fields: JSON.stringify(fields),
      })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  const encounter = await caregiver.post<Encounter>('/encounters', {
    patientId: patient.id,
    templateId: template.id,
  });
  return { caregiver, submitPath: `/encounters/${encounter.id}/submit`, revision: encounter.revision };
}

test('a new encounter is a draft on the general visit template', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  const encounter = await createEncounter(caregiver, patient.id);

  expect(encounter).toMatchObject({
    status: 'draft',
    createdByName: caregiver.name,
    patient: { id: patient.id },
  });
  expect(await caregiver.get(`/templates/${encounter.templateId}`)).toMatchObject({ name: 'General visit' });
});

test("an encounter cannot use another organization's template", async () => {
  const other = await createOrganizationWithPatient(server);
  const { templateId } = await createEncounter(other.caregiver, other.patient.id);
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  expect(await caregiver.send('POST', '/encounters', { patientId: patient.id, templateId })).toMatchObject(
    NOT_FOUND,
  );
});

test("a colleague's draft is not found", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(caregiver, patient.id);

  expect(await clinician.send('GET', `/encounters/${id}`)).toMatchObject(NOT_FOUND);
});

test('a submit names a required field that is blank', async () => {
  const { caregiver, submitPath, revision } = await createEncounterWithRequiredField();

  expect(await caregiver.send('POST', submitPath, { revision, answers: { injury_site: ' ' } })).toMatchObject(
    buildFieldError('answers.injury_site'),
  );
});

test('answer keys keep their spelling', async () => {
  const { caregiver, submitPath, revision } = await createEncounterWithRequiredField();
  const answers = { injury_site: 'Left hip' };

  expect(await caregiver.post(submitPath, { revision, answers })).toMatchObject({ answers });
});

test("a submitted encounter awaits the facility's clinician", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await clinician.get(AWAITING_SIGNATURE_PATH)).toMatchObject({ items: [{ id }] });
});

test("a clinician's own draft awaits their signature", async () => {
  const { clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(clinician, patient.id);

  expect(await clinician.get(AWAITING_SIGNATURE_PATH)).toMatchObject({ items: [{ id }] });
});

test("signed encounters and a caregiver's drafts await no signature", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  await createEncounter(caregiver, patient.id);
  await createSignedEncounter(clinician, patient.id);

  expect(await clinician.get(AWAITING_SIGNATURE_PATH)).toMatchObject({ items: [] });
});

test('the list needs a patient or awaitingSignature', async () => {
  const { admin } = await createOrganizationWithPatient(server);

  expect(await admin.send('GET', '/encounters')).toMatchObject(buildFieldError('patientId'));
});
