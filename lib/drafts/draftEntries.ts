import { removeHiddenAnswers } from '@tendline/clinical-rules';

import type { EncounterWrite } from '@/lib/encounters/encounterWrites';
import type { NewOutboxEntry, OutboxEntry, OutboxWrite, Rejection } from '@/lib/outbox/types';
import { formatFullName } from '@/lib/patients/formatPatient';

import type { NoteDraft } from './noteDraft';

export type EncounterEntry = OutboxEntry & { write: EncounterWrite };

function isEncounterWrite(write: OutboxWrite): write is EncounterWrite {
  return 'encounterId' in write;
}

export function isEncounterEntry(entry: OutboxEntry): entry is EncounterEntry {
  return isEncounterWrite(entry.write);
}

export function getEncounterEntries(entries: OutboxEntry[], encounterId: string): EncounterEntry[] {
  return entries.filter(isEncounterEntry).filter(({ write }) => write.encounterId === encounterId);
}

export function findRejection(
  entries: OutboxEntry[],
  encounterId: string,
  type: EncounterWrite['type'],
): Rejection | undefined {
  const state = getEncounterEntries(entries, encounterId).findLast(({ write }) => write.type === type)?.state;
  return state?.status === 'rejected' ? state : undefined;
}

/** Whether the server has acknowledged the draft's current content. */
export function isDraftUploaded({ encounterId, kind, status }: NoteDraft, entries: OutboxEntry[]): boolean {
  return (
    kind === 'autosave' && status !== 'changed' && getEncounterEntries(entries, encounterId).length === 0
  );
}

function getTarget({ encounterId, patient, template, createdAt }: NoteDraft) {
  return {
    encounterId,
    patientId: patient.id,
    templateId: template.id,
    templateName: template.name,
    createdAt,
  };
}

function getPatient({ patient }: NoteDraft) {
  return { id: patient.id, displayName: formatFullName(patient) };
}

/** Each autosave replaces the last in its position, which is ahead of the readings that belong to the draft. */
function getAutosaveKey({ encounterId }: NoteDraft): string {
  return `encounter-draft/${encounterId}`;
}

export function buildAutosaveEntry(draft: NoteDraft, isClinician: boolean): NewOutboxEntry {
  const { answers, assessment, plan } = draft.content;
  const changes = { revision: draft.base.revision, edit: draft.edit, answers };
  const body = isClinician ? { ...changes, assessment, plan } : changes;
  return {
    patient: getPatient(draft),
    write: { ...getTarget(draft), type: 'encounter_draft', body },
    replacementKey: getAutosaveKey(draft),
  };
}

/** It replaces nothing, so that it follows every reading that its answers refer to. */
export function buildSubmissionEntry(draft: NoteDraft, submittedAt: string): NewOutboxEntry {
  const answers = removeHiddenAnswers(draft.template.fields, draft.content.answers);
  const body = { revision: draft.base.revision, edit: draft.edit, answers, submittedAt };
  return { patient: getPatient(draft), write: { ...getTarget(draft), type: 'encounter_submit', body } };
}

export function buildDiscardEntry(draft: NoteDraft): NewOutboxEntry {
  return {
    patient: getPatient(draft),
    write: { ...getTarget(draft), type: 'encounter_discard' },
    replacementKey: getAutosaveKey(draft),
  };
}
