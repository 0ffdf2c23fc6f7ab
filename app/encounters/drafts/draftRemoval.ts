import { getEncounterEntries, type EncounterEntry } from '@/lib/drafts/draftEntries';
import type { Outbox } from '@/lib/outbox/types';
import type { UserStore } from '@/store';
import { deleteNoteDraft } from '@/store/noteDraftsSlice';

export async function removeEntries(
  outbox: Outbox,
  encounterId: string,
  shouldRemove: (entry: EncounterEntry) => boolean,
): Promise<void> {
  const entries = getEncounterEntries(outbox.getEntries(), encounterId).filter(shouldRemove);
  await Promise.all(entries.map(({ id }) => outbox.removeEntry(id)));
}

/** Removes a draft from this device, with its unsent autosave and submission. */
export async function removeDraft(store: UserStore, outbox: Outbox, encounterId: string): Promise<void> {
  await removeEntries(outbox, encounterId, ({ write }) => write.type !== 'encounter_discard');
  await store.dispatch(deleteNoteDraft(encounterId));
}
