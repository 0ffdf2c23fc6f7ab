import { translate } from '@/lib/i18n';

import { getPendingItems } from './countItems';
import type { OutboxSnapshot } from './types';

/** "2 readings and 1 note", or null when none is pending. */
export function describePendingItems(snapshot: OutboxSnapshot): string | null {
  const items = getPendingItems(snapshot);
  if (items.length === 0) return null;

  const readingCount = items.filter(({ write }) => write.type === 'reading').length;
  const readings = translate('sync.readingCount', { count: readingCount });
  if (readingCount === items.length) return readings;
  const notes = translate('sync.noteCount', { count: items.length - readingCount });
  return readingCount === 0 ? notes : translate('sync.readingsAndNotes', { readings, notes });
}

/** "2 readings will upload when you reconnect", or undefined when none is pending. */
export function describePendingUploads(snapshot: OutboxSnapshot): string | undefined {
  const items = describePendingItems(snapshot);
  return items === null ? undefined : translate('sync.willUpload', { items });
}
