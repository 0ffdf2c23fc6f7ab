import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Encounter } from '@/lib/api/types';
import { isSameContent } from '@/lib/drafts/compareContent';
import { getAmendmentDraftId, isAmendmentSigned } from '@/lib/encounters/amendment';
import { reportError } from '@/lib/reportError';
import { useAppDispatch, useAppSelector } from '@/store';
import { deleteNoteDraft, selectNoteDraft } from '@/store/noteDraftsSlice';

/** The state of this device's amendment of the note. Deletes the draft once `encounter` is its signed form. */
export function useAmendmentDraft(encounter: Encounter): 'none' | 'unsigned' | 'signed' {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const draftId = getAmendmentDraftId(encounter);
  const status = useAppSelector((state) => {
    const draft = selectNoteDraft(state, draftId);
    if (!draft || isSameContent(draft.content, draft.base.content)) return 'none';
    return isAmendmentSigned(draft, encounter, userId) ? 'signed' : 'unsigned';
  });

  useEffect(() => {
    if (status !== 'signed') return;
    dispatch(deleteNoteDraft(draftId)).catch((error: unknown) => reportError('removeNoteDraft', error));
  }, [status, dispatch, draftId]);

  return status;
}
