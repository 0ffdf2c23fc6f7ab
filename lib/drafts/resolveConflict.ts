import {
  applyChanges,
  replaceAnswer,
  type NoteConflict,
  type NoteContent,
  type NoteDraft,
} from './noteDraft';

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
