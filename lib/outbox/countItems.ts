import type { OutboxEntry, OutboxSnapshot } from './types';

/** Whether the app made the write by itself. Users did not save these, so no count includes them. */
function isBackgroundEntry({ write }: OutboxEntry): boolean {
  return write.type !== 'reading' && write.type !== 'encounter_submit';
}

/** The readings and submitted notes that will upload by themselves. */
export function getPendingItems({ entries }: Pick<OutboxSnapshot, 'entries'>): OutboxEntry[] {
  return entries.filter((entry) => entry.state.status === 'pending' && !isBackgroundEntry(entry));
}

/** The readings, submitted notes and unreadable entries that will not upload until the user acts. */
export function countRejectedItems({ entries, unreadableSequences }: OutboxSnapshot): number {
  const rejectedItems = entries.filter(
    (entry) => entry.state.status === 'rejected' && !isBackgroundEntry(entry),
  );
  return rejectedItems.length + unreadableSequences.length;
}

/** The one count that users see: what they saved and the server does not have. */
export function countUnsentItems(snapshot: OutboxSnapshot): number {
  return getPendingItems(snapshot).length + countRejectedItems(snapshot);
}
