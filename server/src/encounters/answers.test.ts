import { randomUUID } from 'node:crypto';
import type { Answers } from '@tendline/clinical-rules';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildAmendment,
  createOrganizationWithPatient,
  createPatient,
  createReading,
  NOTE,
} from '../../test/builders';
import { buildFieldError } from '../../test/expectedErrors';
import { buildFormField, createPublishedTemplate } from '../../test/templateBuilders';
import { startTestServer } from '../../test/testServer';
import type { VitalReading } from '../vitals/schemas';
import type { Encounter } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, clinician, facility } = await createOrganizationWithPatient(server);
const showIf = { fieldKey: 'hasFallen', op: 'eq', value: true } as const;
const { id: templateId } = await createPublishedTemplate(admin, {
  fields: [
    buildFormField({ key: 'hasFallen', type: 'yesno', required: true }),
    buildFormField({ key: 'injury_site', required: true, showIf }),
    buildFormField({ key: 'painScore', type: 'number', min: 0, max: 10 }),
    buildFormField({ key: 'spo2', type: 'vitals', vitalType: 'spo2', showIf }),
  ],
});
const FALL = { hasFallen: true, injury_site: 'Left hip' };

async function createPatientId(): Promise<string> {
  return (await createPatient(caregiver, { facilityId: facility.id })).id;
}

async function createDraftPath(user = caregiver, patientId?: string): Promise<string> {
  const { id } = await user.post<Encounter>('/encounters', {
    patientId: patientId ?? (await createPatientId()),
    templateId,
  });
  return `/encounters/${id}`;
}

async function saveDraft(answers: Answers, patientId?: string) {
  return caregiver.send<Encounter>('PATCH', await createDraftPath(caregiver, patientId), {
    revision: 1,
    answers,
  });
}

async function submitAnswers(answers: Answers, patientId?: string) {
  return caregiver.send<Encounter>('POST', `${await createDraftPath(caregiver, patientId)}/submit`, {
    revision: 1,
    answers,
  });
}

async function editSubmitted(answers: Answers) {
  const { id, revision } = (await submitAnswers(FALL)).body;
  return clinician.send<Encounter>('PATCH', `/encounters/${id}`, { revision, answers });
}

async function signAnswers(answers: Answers) {
  return clinician.send<Encounter>('POST', `${await createDraftPath(clinician)}/sign`, {
    revision: 1,
    answers,
    ...NOTE,
  });
}

async function amendAnswers(answers: Answers) {
  const { body } = await signAnswers(FALL);
  return clinician.send<Encounter>('POST', `/encounters/${body.id}/amend`, buildAmendment({ answers }));
}

function referTo({ id, value }: VitalReading) {
  return { readingId: id, value };
}

describe.each([
  ['a submit', submitAnswers],
  ["a clinician's edit after the submit", editSubmitted],
  ['a signature', signAnswers],
  ['an amendment', amendAnswers],
])('%s', (_description, send) => {
  test('clears a hidden answer', async () => {
    expect((await send({ ...FALL, hasFallen: false })).body.answers).toEqual({ hasFallen: false });
  });

  test('names a visible required field that is blank', async () => {
    expect(await send({ ...FALL, injury_site: ' ' })).toMatchObject(buildFieldError('answers.injury_site'));
  });

  test('names a number that is out of range', async () => {
    expect(await send({ ...FALL, painScore: 11 })).toMatchObject(buildFieldError('answers.painScore'));
  });

  test('names a reading that was never uploaded', async () => {
    expect(await send({ ...FALL, spo2: { readingId: randomUUID(), value: 96 } })).toMatchObject(
      buildFieldError('answers.spo2'),
    );
  });
});

test('a submit without answers checks those of the draft', async () => {
  const { body } = await saveDraft({ hasFallen: true });

  expect(
    await caregiver.send('POST', `/encounters/${body.id}/submit`, { revision: body.revision }),
  ).toMatchObject(buildFieldError('answers.injury_site'));
});

test('answer keys keep their spelling', async () => {
  expect((await submitAnswers(FALL)).body.answers).toEqual(FALL);
});

test('a draft may hold hidden answers, numbers out of range and readings that are not uploaded', async () => {
  const answers = { ...FALL, hasFallen: false, painScore: 11, spo2: { readingId: randomUUID(), value: 96 } };

  expect((await saveDraft(answers)).body.answers).toEqual(answers);
});

test('a draft refuses an answer of the wrong type', async () => {
  expect(await saveDraft({ hasFallen: 'yes' })).toMatchObject(buildFieldError('answers.hasFallen'));
});

test('more answers than a template can have fields are refused with one error', async () => {
  const answers = Object.fromEntries(Array.from({ length: 301 }, (_, index) => [`field${index}`, true]));

  expect(await saveDraft(answers)).toMatchObject(buildFieldError('answers'));
});

describe('a vitals answer', () => {
  test('brings an earlier reading and its flag into the encounter', async () => {
    const reading = await createReading(caregiver, { patientId: await createPatientId(), value: 88 });

    expect((await submitAnswers({ ...FALL, spo2: referTo(reading) }, reading.patientId)).body).toMatchObject({
      vitals: [reading],
      worstFlag: 'low',
    });
  });

  test('that is hidden brings no reading', async () => {
    const reading = await createReading(caregiver, { patientId: await createPatientId() });

    expect(
      (await saveDraft({ hasFallen: false, spo2: referTo(reading) }, reading.patientId)).body.vitals,
    ).toEqual([]);
  });

  test("in a draft does not reveal another patient's reading", async () => {
    const reading = await createReading(caregiver, { patientId: await createPatientId(), value: 82 });

    expect((await saveDraft({ ...FALL, spo2: referTo(reading) })).body).toMatchObject({
      vitals: [],
      worstFlag: null,
    });
  });

  test("cannot be another patient's reading", async () => {
    const reading = await createReading(caregiver, { patientId: await createPatientId() });

    expect(await submitAnswers({ ...FALL, spo2: referTo(reading) })).toMatchObject(
      buildFieldError('answers.spo2'),
    );
  });

  test('cannot be a reading of another type', async () => {
    const reading = await createReading(caregiver, { patientId: await createPatientId(), type: 'hr' });

    expect(await submitAnswers({ ...FALL, spo2: referTo(reading) }, reading.patientId)).toMatchObject(
      buildFieldError('answers.spo2'),
    );
  });

  test("cannot differ from its reading's value", async () => {
    const { id, patientId } = await createReading(caregiver, {
      patientId: await createPatientId(),
      value: 82,
    });

    expect(await submitAnswers({ ...FALL, spo2: { readingId: id, value: 96 } }, patientId)).toMatchObject(
      buildFieldError('answers.spo2'),
    );
  });
});
