import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { getNoteChanges, type NoteChange } from '@/lib/encounters/noteChanges';

import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';
import { useDraftSelector } from '../drafts/useNoteDraft';

/** What others have changed in the note since the clinician opened it, or last read the changes. */
export function useUnseenChanges(
  editor: DraftEditor,
  { encounter, template }: DraftTarget,
  readings: VitalReading[],
): NoteChange[] {
  const { unitSystem } = useCurrentUser();
  const seenContent = useDraftSelector(editor, ({ getSeenContent }) => getSeenContent());
  // After a restart, the cached encounter can be older than the one that the draft was merged with.
  const serverContent = useDraftSelector(editor, ({ getDraft }) => getDraft()?.base.content) ?? encounter;
  if (!seenContent || !serverContent) return [];
  return getNoteChanges(template, seenContent, serverContent, { unitSystem, readings });
}
