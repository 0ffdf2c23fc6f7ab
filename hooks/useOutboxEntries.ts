import { useSyncExternalStore } from 'react';

import { useSession } from '@/context/SessionContext';
import type { OutboxEntry, OutboxSnapshot } from '@/lib/outbox/types';

/** Renders again when the selected value changes. `select` must not create an object. */
export function useOutboxSelector<Value>(select: (snapshot: OutboxSnapshot) => Value): Value {
  const { outbox } = useSession();
  return useSyncExternalStore(outbox.subscribe, () => select(outbox.getSnapshot()));
}

/** The user's pending and rejected entries, in capture order. */
export function useOutboxEntries(): OutboxEntry[] {
  return useOutboxSelector(({ entries }) => entries);
}
