import type { Answer } from '@tendline/clinical-rules';

import type { Encounter } from '@/lib/api/types';

import { getAnswerKeys, getSeenContent, isSameContent, isSameValue } from './compareContent';
import {
  getDraftBase,
  getNoteContent,
  NOTE_TEXT_NAMES,
  replaceAnswer,
  updateBaseContent,
  type NoteConflict,
  type NoteContent,
  type NoteDraft,
} from './noteDraft';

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
    seenContent: draft.seenContent ?? getSeenContent(draft.base.content, remote),
    base: getDraftBase(encounter),
    edit: { id: createUuid(), sequence: 1 },
    // Uploading what the server already has would make two open devices answer each other without end.
    status: isSameContent(content, remote) ? 'queued' : 'changed',
  };
}
