import { randomUUID } from 'node:crypto';
import type { Answers } from '@tendline/clinical-rules';
import type { RequestContext } from '../../src/context';
import { amendEncounter } from '../../src/encounters/amendment';
import { signEncounter, submitEncounter, updateEncounter } from '../../src/encounters/editing';
import type { Encounter } from '../../src/encounters/schemas';
import { createEncounter } from '../../src/encounters/service';
import type { Patient } from '../../src/patients/schemas';
import { createVital } from '../../src/vitals/service';
import { rewindClock } from '../userContext';
import { NOTES, type DemoNote } from './noteContent';
import { findPatientByMrn } from './patients';

async function insertDraft(author: RequestContext, patientId: string, note: DemoNote): Promise<Encounter> {
  const template = await author.db
    .selectFrom('formTemplates')
    .select('id')
    .where('name', '=', note.templateName ?? 'General visit')
    .executeTakeFirstOrThrow();
  const { id, revision } = await createEncounter(author, { patientId, templateId: template.id });

  const answers: Answers = { ...note.answers };
  for (const entry of note.readings ?? []) {
    const reading = await createVital(author, { ...entry, patientId });
    // A starter form's vitals field has its type as its key.
    answers[reading.type] = { readingId: reading.id, value: reading.value };
  }
  return updateEncounter(author, id, { revision, answers });
}

export async function insertNotes(
  caregiver: RequestContext,
  clinician: RequestContext,
  patients: Patient[],
): Promise<void> {
  for (const note of NOTES) {
    const { mrn, hoursAgo, isDraft, signature, amendment } = note;
    const draft = await insertDraft(
      rewindClock(caregiver, hoursAgo + 0.1),
      findPatientByMrn(patients, mrn).id,
      note,
    );
    if (isDraft) continue;

    const { id, revision, answers } = await submitEncounter(rewindClock(caregiver, hoursAgo), draft.id, {
      revision: draft.revision,
    });
    if (!signature) continue;
    await signEncounter(rewindClock(clinician, hoursAgo - 0.4), id, { revision, ...signature });
    if (!amendment) continue;
    await amendEncounter(rewindClock(clinician, hoursAgo - 3), id, {
      ...signature,
      ...amendment,
      id: randomUUID(),
      answers: { ...answers, ...amendment.answers },
    });
  }
}
