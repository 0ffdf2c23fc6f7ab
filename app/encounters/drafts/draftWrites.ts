import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';

import {
  buildAutosaveEntry,
  buildSubmissionEntry,
  getEncounterEntries,
  type EncounterEntry,
} from '@/lib/drafts/draftEntries';
import { applyChanges, type NoteDraft } from '@/lib/drafts/noteDraft';
import type { Outbox } from '@/lib/outbox/types';
import { reportError } from '@/lib/reportError';
import type { UserStore } from '@/store';
import { deleteNoteDraft, selectNoteDraft, storeNoteDraft } from '@/store/noteDraftsSlice';

// A draft and its outbox entries are separate writes to the device. The draft is always written first,
// and its status last, so that an app killed in between loses nothing and repeats the rest.

export interface DraftStores {
  store: UserStore;
  outbox: Outbox;
}

async function removeEntries(
  outbox: Outbox,
  encounterId: string,
  shouldRemove: (entry: EncounterEntry) => boolean,
) {
  const entries = getEncounterEntries(outbox.getEntries(), encounterId).filter(shouldRemove);
  await Promise.all(entries.map(({ id }) => outbox.removeEntry(id)));
}

function hasContentOf({ write }: EncounterEntry, draft: NoteDraft): boolean {
  return 'body' in write && isEqual(write.body.edit, draft.edit);
}

async function storeStatus(store: UserStore, { encounterId, edit }: NoteDraft, status: NoteDraft['status']) {
  const draft = selectNoteDraft(store.getState(), encounterId);
  // The user can have typed on while the outbox was written.
  if (draft?.edit === edit) await store.dispatch(storeNoteDraft({ ...draft, status }));
}

async function queueAutosave({ store, outbox }: DraftStores, draft: NoteDraft, isClinician: boolean) {
  const isSubmitted = getEncounterEntries(outbox.getEntries(), draft.encounterId).some(
    (entry) => entry.write.type === 'encounter_submit' && hasContentOf(entry, draft),
  );
  // An autosave with the submission's edit token would make the server skip the submission as a duplicate.
  if (!isSubmitted) await outbox.addEntry(buildAutosaveEntry(draft, isClinician));
  await storeStatus(store, draft, isSubmitted ? 'submitted' : 'queued');
}

/** Stores `draft` on the device and, if it autosaves, gives its changes to the outbox. */
export async function saveDraft(stores: DraftStores, draft: NoteDraft, isClinician: boolean): Promise<void> {
  const { encounterId, kind, status } = draft;
  const isUnchanged = isEqual(draft.content, draft.base.content) && isEmpty(draft.unparsedTexts);
  if (isUnchanged && kind !== 'autosave' && !draft.seenContent) return removeDraft(stores, encounterId);

  const updatedAt = status === 'changed' ? new Date().toISOString() : draft.updatedAt;
  await stores.store.dispatch(storeNoteDraft({ ...draft, updatedAt }));
  // An upload would overwrite the other user's side of a conflict.
  if (status === 'submitted' || draft.conflicts.length > 0) return;
  if (kind === 'autosave' && status === 'changed') await queueAutosave(stores, draft, isClinician);
  // A Retry of an entry that the draft has superseded would send outdated content.
  await removeEntries(
    stores.outbox,
    encounterId,
    (entry) => entry.state.status === 'rejected' && !hasContentOf(entry, draft),
  );
}

/** Resolves once the submission is in the outbox. */
export async function submitDraft({ store, outbox }: DraftStores, savedDraft: NoteDraft): Promise<void> {
  const draft = applyChanges(savedDraft, {});
  await store.dispatch(storeNoteDraft(draft));
  await removeEntries(outbox, draft.encounterId, ({ state }) => state.status === 'rejected');
  await outbox.addEntry(buildSubmissionEntry(draft, new Date().toISOString()));
  // The submission is stored, so a failure here must not make the user submit it again.
  await storeStatus(store, draft, 'submitted').catch((error: unknown) => reportError('saveNoteDraft', error));
}

/** Removes a draft from this device, with its unsent autosave and submission. */
export async function removeDraft({ store, outbox }: DraftStores, encounterId: string): Promise<void> {
  await removeEntries(outbox, encounterId, ({ write }) => write.type !== 'encounter_discard');
  await store.dispatch(deleteNoteDraft(encounterId));
}
