import type { Answer, Answers } from '@tendline/clinical-rules';
import omit from 'lodash/omit';

import type { Encounter, FormTemplate, PatientSummary } from '@/lib/api/types';
import type { EditToken } from '@/lib/encounters/encounterWrites';

export const NOTE_TEXT_NAMES = ['assessment', 'plan'] as const;
export type NoteTextName = (typeof NOTE_TEXT_NAMES)[number];

export interface NoteContent {
  answers: Answers;
  assessment: string;
  plan: string;
  /** Stays on the device until the amendment is signed. */
  amendmentReason: string;
}

/** A part of the note that both this user and someone else changed. The draft's content holds this user's value. */
export type NoteConflict =
  | { type: 'answer'; key: string; remoteValue: Answer | undefined }
  | { type: 'text'; key: NoteTextName; remoteValue: string };

/** What the user has written into a note on this device. */
export interface NoteDraft {
  encounterId: string;
  patient: PatientSummary;
  /** The version that the draft began with, kept so that it opens offline and after a newer one is published. */
  template: FormTemplate;
  createdAt: string;
  updatedAt: string;
  /** Where the form resumes. Null is the review step. */
  sectionKey?: string | null;
  content: NoteContent;
  /** The text of each number field that does not parse, by field key. */
  unparsedTexts: Record<string, string>;
  /** The version and revision that `edit` started from, and the last content that the server was seen to have. */
  base: { version: number; revision: number; content: NoteContent };
  edit: EditToken;
  conflicts: NoteConflict[];
  /** The server's content before the changes by others that the user has not read. Absent if there are none. */
  seenContent?: NoteContent;
  /** `autosave` goes to the server as it is typed. The others stay on the device until they are signed. */
  kind: 'autosave' | 'signature' | 'amendment';
  /** `queued` and `submitted` mean that the outbox has been given the current content. */
  status: 'changed' | 'queued' | 'submitted';
}

export function getNoteContent(encounter: Encounter | undefined): NoteContent {
  return {
    answers: encounter?.answers ?? {},
    assessment: encounter?.assessment ?? '',
    plan: encounter?.plan ?? '',
    amendmentReason: '',
  };
}

/** Without `encounter`, what the server will have once it has created it. */
export function getDraftBase(encounter: Encounter | undefined): NoteDraft['base'] {
  return {
    version: encounter?.version ?? 1,
    revision: encounter?.revision ?? 1,
    content: getNoteContent(encounter),
  };
}

/** Records that the server has `content`, so that a later merge does not take it for someone else's change. */
export function updateBaseContent(draft: NoteDraft, content: Partial<NoteContent>): NoteDraft {
  return { ...draft, base: { ...draft.base, content: { ...draft.base.content, ...content } } };
}

/** Marks `draft` as holding `changes` that the outbox has not been given. */
export function applyChanges(draft: NoteDraft, changes: Partial<NoteContent>): NoteDraft {
  return {
    ...draft,
    content: { ...draft.content, ...changes },
    edit: { id: draft.edit.id, sequence: draft.edit.sequence + 1 },
    status: 'changed',
  };
}

export function replaceAnswer(answers: Answers, key: string, answer: Answer | undefined): Answers {
  return answer === undefined ? omit(answers, key) : { ...answers, [key]: answer };
}
