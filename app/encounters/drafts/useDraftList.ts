import isEqual from 'lodash/isEqual';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { getDraftListItems, summarizeDraft, type DraftListItem } from '@/lib/drafts/draftList';
import { useAppSelector } from '@/store';
import { selectNoteDrafts } from '@/store/noteDraftsSlice';

import { useOwnDrafts } from '../queries';

/** The user's unfinished forms, last edited first. Those on this device are listed without a network. */
export function useDraftList(patientId?: string): DraftListItem[] {
  const isClinician = useCurrentUser().role === 'clinician';
  const entries = useOutboxEntries();
  const { data: ownDrafts = [] } = useOwnDrafts();
  const localDrafts = useAppSelector(
    (state) =>
      selectNoteDrafts(state)
        .filter(({ kind }) => kind === 'autosave')
        .map(summarizeDraft),
    isEqual,
  );
  // A clinician finds the note of a call among their assigned visits.
  const serverDrafts = ownDrafts.filter(({ callRequestId }) => !isClinician || !callRequestId);
  const items = getDraftListItems(localDrafts, serverDrafts, entries);
  return patientId ? items.filter(({ patient }) => patient.id === patientId) : items;
}
