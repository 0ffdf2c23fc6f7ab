import { lruMemoize } from '@reduxjs/toolkit';
import { notifyManager } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { useSession } from '@/context/SessionContext';
import type { OutboxEntry, OutboxSnapshot } from '@/lib/outbox/types';

/** Renders again when the selected value changes. `select` must not create an object. */
export function useOutboxSelector<Value>(select: (snapshot: OutboxSnapshot) => Value): Value {
  const { outbox } = useSession();
  // Batched like a query's changes. Otherwise a save would render every mounted screen before it says "Saved".
  const subscribe = useCallback(
    (listener: () => void) => outbox.subscribe(notifyManager.batchCalls(listener)),
    [outbox],
  );
  return useSyncExternalStore(subscribe, () => select(outbox.getSnapshot()));
}

/** Renders again only when the selected items change. `select` must be memoized. */
export function useOutboxList<Item>(select: (snapshot: OutboxSnapshot) => Item[]): Item[] {
  return useOutboxSelector(
    useMemo(() => lruMemoize(select, { resultEqualityCheck: shallowEqual }), [select]),
  );
}

/** The user's pending and rejected entries, in capture order. */
export function useOutboxEntries(): OutboxEntry[] {
  return useOutboxSelector(({ entries }) => entries);
}
