import { isAnswered, removeHiddenAnswers, type Answer } from '@tendline/clinical-rules';
import isEqual from 'lodash/isEqual';

import type { Encounter } from '@/lib/api/types';

import { getNoteContent, NOTE_TEXT_NAMES, type NoteContent, type NoteDraft } from './noteDraft';

/** Blank text is no answer, and the server trims the assessment and the plan. */
function normalizeValue(value: Answer | undefined): Answer | undefined {
  if (!isAnswered(value)) return undefined;
  return typeof value === 'string' ? value.trim() : value;
}

export function isSameValue(first: Answer | undefined, second: Answer | undefined): boolean {
  return isEqual(normalizeValue(first), normalizeValue(second));
}

export function getAnswerKeys(...contents: NoteContent[]): string[] {
  return [...new Set(contents.flatMap(({ answers }) => Object.keys(answers)))];
}

export function isSameContent(first: NoteContent, second: NoteContent): boolean {
  return (
    getAnswerKeys(first, second).every((key) => isSameValue(first.answers[key], second.answers[key])) &&
    NOTE_TEXT_NAMES.every((name) => isSameValue(first[name], second[name])) &&
    isSameValue(first.amendmentReason, second.amendmentReason)
  );
}

/** Returns `previous` if `remote` differs from it, and undefined if there is no change to read. */
export function getSeenContent(previous: NoteContent, remote: NoteContent): NoteContent | undefined {
  return isSameContent(previous, remote) ? undefined : previous;
}

/** What the user wrote that a note which they can no longer change does not hold. */
export function getUnsentContent(draft: NoteDraft, encounter: Encounter): NoteContent {
  const { content, base, template } = draft;
  const stored = getNoteContent(encounter);
  const isUnsent = (read: (side: NoteContent) => Answer | undefined) =>
    !isSameValue(read(content), read(base.content)) && !isSameValue(read(content), read(stored));
  const visibleAnswers = Object.entries(removeHiddenAnswers(template.fields, content.answers));
  return {
    answers: Object.fromEntries(visibleAnswers.filter(([key]) => isUnsent(({ answers }) => answers[key]))),
    assessment: isUnsent(({ assessment }) => assessment) ? content.assessment : '',
    plan: isUnsent(({ plan }) => plan) ? content.plan : '',
    amendmentReason: '',
  };
}
