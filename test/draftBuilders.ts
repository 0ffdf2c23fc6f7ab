import type { Answers } from '@tendline/clinical-rules';

import { getDraftBase, getNoteContent, type NoteDraft } from '@/lib/drafts/noteDraft';

import { buildPatient } from './builders';
import { buildTemplate } from './encounterBuilders';
import { buildField } from './templateBuilders';

/** The text fields `first` and `second`. */
export const TWO_FIELD_TEMPLATE = buildTemplate({
  sections: [{ key: 'first', title: 'What happened' }],
  fields: [buildField('first', { type: 'text' }), buildField('second', { type: 'text' })],
});

/** A draft of a new encounter, which the outbox has not been given. */
export function buildDraft(answers: Answers = {}, overrides: Partial<NoteDraft> = {}): NoteDraft {
  const now = new Date().toISOString();
  return {
    encounterId: 'encounter-1',
    patient: buildPatient(),
    template: TWO_FIELD_TEMPLATE,
    createdAt: now,
    updatedAt: now,
    content: { ...getNoteContent(undefined), answers },
    unparsedTexts: {},
    base: getDraftBase(undefined),
    edit: { id: 'edit-1', sequence: 1 },
    conflicts: [],
    kind: 'autosave',
    status: 'changed',
    ...overrides,
  };
}
