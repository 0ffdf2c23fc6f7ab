import { isAnswered, removeHiddenAnswers, type Answer, type Answers } from '@tendline/clinical-rules';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import type { Encounter } from '@/lib/api/types';

import {
  applyChanges,
  getDraftBase,
  getNoteContent,
  NOTE_TEXT_NAMES,
  updateBaseContent,
  type NoteConflict,
  type NoteContent,
  type NoteDraft,
} from './noteDraft';

/** Blank text is no answer, and the server trims the assessment and the plan. */
function normalizeValue(value: Answer | undefined): Answer | undefined {
  if (!isAnswered(value)) return undefined;
  return typeof value === 'string' ? value.trim() : value;
}

function isSameValue(first: Answer | undefined, second: Answer | undefined): boolean {
  return isEqual(normalizeValue(first), normalizeValue(second));
}

function getAnswerKeys(...contents: NoteContent[]): string[] {
  return [...new Set(contents.flatMap(({ answers }) => Object.keys(answers)))];
}

export function isSameContent(first: NoteContent, second: NoteContent): boolean {
  return (
    getAnswerKeys(first, second).every((key) => isSameValue(first.answers[key], second.answers[key])) &&
    NOTE_TEXT_NAMES.every((name) => isSameValue(first[name], second[name])) &&
    isSameValue(first.amendmentReason, second.amendmentReason)
  );
}

function replaceAnswer(answers: Answers, key: string, answer: Answer | undefined): Answers {
  return answer === undefined ? omit(answers, key) : { ...answers, [key]: answer };
}

/** A three-way merge by field. Where both sides changed a field, the local value stays and a conflict is listed. */
function mergeContent(draft: NoteDraft, remote: NoteContent) {
  const { content: local, conflicts: openConflicts } = draft;
  const base = draft.base.content;
  const content = { ...local };
  const conflicts: NoteConflict[] = [];

  function compareValues(
    type: NoteConflict['type'],
    key: string,
    read: (side: NoteContent) => Answer | undefined,
  ) {
    if (isSameValue(read(local), read(remote))) return 'local';
    // `base` already has the other user's value of an undecided conflict, which would look like no change.
    if (openConflicts.some((conflict) => conflict.type === type && conflict.key === key)) return 'conflict';
    if (isSameValue(read(local), read(base))) return 'remote';
    return isSameValue(read(remote), read(base)) ? 'local' : 'conflict';
  }

  for (const key of getAnswerKeys(local, remote)) {
    const outcome = compareValues('answer', key, ({ answers }) => answers[key]);
    if (outcome === 'remote') content.answers = replaceAnswer(content.answers, key, remote.answers[key]);
    if (outcome === 'conflict') conflicts.push({ type: 'answer', key, remoteValue: remote.answers[key] });
  }
  for (const key of NOTE_TEXT_NAMES) {
    const outcome = compareValues('text', key, (side) => side[key]);
    if (outcome === 'remote') content[key] = remote[key];
    if (outcome === 'conflict') conflicts.push({ type: 'text', key, remoteValue: remote[key] });
  }
  return { content, conflicts };
}

/** Returns `draft` itself unless someone else has changed `encounter` since the draft's base. */
export function mergeDraft(draft: NoteDraft, encounter: Encounter, createUuid: () => string): NoteDraft {
  const { version, revision } = draft.base;
  const isNewer = encounter.version === version ? encounter.revision > revision : encounter.version > version;
  if (!isNewer) return draft;
  const remote = getNoteContent(encounter);
  if (encounter.lastEditId === draft.edit.id) return updateBaseContent(draft, remote);

  const { content, conflicts } = mergeContent(draft, remote);
  return {
    ...draft,
    content,
    conflicts,
    base: getDraftBase(encounter),
    edit: { id: createUuid(), sequence: 1 },
    // Uploading what the server already has would make two open devices answer each other without end.
    status: isSameContent(content, remote) ? 'queued' : 'changed',
  };
}

/** `both` puts two texts one after the other. */
export type ConflictResolution = 'local' | 'remote' | 'both';

function resolveText(local: string, remote: string, resolution: ConflictResolution): string {
  return { local, remote, both: `${remote.trim()}\n\n${local.trim()}` }[resolution];
}

function getResolvedChanges(
  content: NoteContent,
  conflict: NoteConflict,
  resolution: ConflictResolution,
): Partial<NoteContent> {
  if (conflict.type === 'text')
    return { [conflict.key]: resolveText(content[conflict.key], conflict.remoteValue, resolution) };

  const { key, remoteValue } = conflict;
  const localValue = content.answers[key];
  if (typeof localValue === 'string' && typeof remoteValue === 'string') {
    return { answers: replaceAnswer(content.answers, key, resolveText(localValue, remoteValue, resolution)) };
  }
  return resolution === 'remote' ? { answers: replaceAnswer(content.answers, key, remoteValue) } : {};
}

export function resolveConflict(
  draft: NoteDraft,
  conflict: NoteConflict,
  resolution: ConflictResolution,
): NoteDraft {
  const conflicts = draft.conflicts.filter(({ type, key }) => type !== conflict.type || key !== conflict.key);
  return { ...applyChanges(draft, getResolvedChanges(draft.content, conflict, resolution)), conflicts };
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
