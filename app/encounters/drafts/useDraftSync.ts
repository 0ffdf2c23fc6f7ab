import { hashKey, useQueryClient } from '@tanstack/react-query';
import difference from 'lodash/difference';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { invalidatePatient } from '@/lib/api/queryClient';
import type { EncounterSummary } from '@/lib/api/types';
import { isDraftUploaded, isEncounterEntry } from '@/lib/drafts/draftEntries';
import { applyChanges, type NoteDraft } from '@/lib/drafts/noteDraft';
import { reportError } from '@/lib/reportError';
import { useAppStore, type UserStore } from '@/store';
import { deleteNoteDraft, selectNoteDraft, selectNoteDrafts, storeNoteDraft } from '@/store/noteDraftsSlice';

import { getOwnDraftsOptions, useOwnDrafts } from '../queries';

/** `draft` had left the outbox before `serverDrafts` was requested, so that list says what became of it. */
async function reconcileDraft(store: UserStore, draft: NoteDraft, serverDrafts: EncounterSummary[]) {
  const { encounterId, edit, status } = draft;
  if (selectNoteDraft(store.getState(), encounterId)?.edit !== edit) return;
  if (!serverDrafts.some(({ id }) => id === encounterId)) return store.dispatch(deleteNoteDraft(encounterId));
  // It is still a draft, so its submission was rejected and then removed from the outbox.
  if (status === 'submitted') return store.dispatch(storeNoteDraft(applyChanges(draft, {})));
}

/** Keeps the local drafts in step with the outbox and the server. Mounted once per session. */
export function useDraftSync(): void {
  const { api, outbox } = useSession();
  const store = useAppStore();
  const queryClient = useQueryClient();

  // An accepted autosave tells the app nothing new. Any other outcome changes what screens show.
  useEffect(() => {
    let previousEntries = outbox.getEntries();
    return outbox.subscribe(() => {
      const entries = outbox.getEntries();
      const rejectedEntries = difference(entries, previousEntries).filter(
        ({ state }) => state.status === 'rejected',
      );
      const finishedEntries = difference(previousEntries, entries).filter(
        ({ write }) => write.type !== 'encounter_draft',
      );
      previousEntries = entries;
      for (const { patient } of [...rejectedEntries, ...finishedEntries].filter(isEncounterEntry)) {
        invalidatePatient(queryClient, patient.id);
      }
    });
  }, [outbox, queryClient]);

  // Acknowledgements cannot drive this: they also arrive while another user has the device.
  useEffect(() => {
    const { queryKey } = getOwnDraftsOptions(api);
    let uploadedDrafts: NoteDraft[] = [];
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.query.queryHash !== hashKey(queryKey)) return;
      const { action } = event;
      if (action.type === 'fetch') {
        uploadedDrafts = selectNoteDrafts(store.getState()).filter((draft) =>
          isDraftUploaded(draft, outbox.getEntries()),
        );
      }
      const serverDrafts = queryClient.getQueryData(queryKey);
      if (action.type !== 'success' || action.manual || !serverDrafts) return;
      for (const draft of uploadedDrafts) {
        reconcileDraft(store, draft, serverDrafts).catch((error: unknown) =>
          reportError('reconcileNoteDraft', error),
        );
      }
    });
  }, [api, outbox, store, queryClient]);

  useOwnDrafts();
}
