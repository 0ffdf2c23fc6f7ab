import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

const RETRY_DELAY_MS = 50;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };

/** Returns the props that make a FlatList scroll to the row at `index`, unless that is -1 or wholly visible. */
export function useScrollToRow<Row>(index: number) {
  const listRef = useRef<FlatList<Row>>(null);
  const visibleIndices = useRef<(number | null)[]>([]);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (index === -1) return;
    const timer = setTimeout(() => {
      if (visibleIndices.current.includes(index)) return;
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index, failureCount]);

  // FlatList keeps the callback that it was mounted with.
  const recordVisibleIndices = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visibleIndices.current = viewableItems.map((item) => item.index);
  }, []);

  const listProps: Partial<FlatListProps<Row>> = {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: recordVisibleIndices,
    // The list knows the position only of rows that it has laid out. Scrolling towards the row lays out more.
    onScrollToIndexFailed({ averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
      setFailureCount((count) => count + 1);
    },
  };
  return { ref: listRef, ...listProps };
}
