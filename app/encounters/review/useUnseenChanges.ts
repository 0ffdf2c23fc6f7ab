import { useState } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { getNoteChanges, type ComparedContent } from '@/lib/encounters/noteChanges';

import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';

/** What others have changed in the note since the clinician opened it, or last looked at the changes. */
export function useUnseenChanges(
  editor: DraftEditor,
  { encounter, template }: DraftTarget,
  readings: VitalReading[],
) {
  const { unitSystem } = useCurrentUser();
  const [seenContent, setSeenContent] = useState<ComparedContent>(
    () => editor.getDraft()?.base.content ?? editor.getContent(),
  );
  const isOwnAutosave = encounter?.lastEditId === editor.getDraft()?.edit.id;
  return {
    changes:
      encounter && !isOwnAutosave
        ? getNoteChanges(template, seenContent, encounter, { unitSystem, readings })
        : [],
    markSeen: () => setSeenContent(encounter ?? seenContent),
  };
}
