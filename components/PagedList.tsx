import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { QueryState } from '@/lib/api/queryState';
import { translate } from '@/lib/i18n';

import { CardList } from './CardList';
import { ListSkeleton } from './ListSkeleton';
import { QueryBoundary } from './QueryBoundary';
import { getColumnStyle, useBottomInset } from './ScreenFrame';
import { StaleDataBanner } from './StaleDataBanner';

interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  /** The result of `useInfiniteQuery` with `getPagingOptions`, or of `useQuery` for a list loaded whole. */
  query: PagedQueryState<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** The list returns to its first row whenever this changes, as after a new search. */
  scrollResetKey?: string;
}

/** A virtualized list drawn as one card, with paging, pull to refresh and every query state. Goes in a `ScreenFrame`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
  scrollResetKey,
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data ?? [];
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  return (
    <CardList
      ref={listRef}
      items={items}
      keyExtractor={(item) => item.id}
      refreshControl={refreshControl}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
      }}
      renderRow={renderRow}
      ListHeaderComponent={
        <View style={[getColumnStyle(), styles.header]}>
          {header}
          {items.length > 0 ? (
            <StaleDataBanner query={query} />
          ) : (
            <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={6} />}>
              {() => emptyState}
            </QueryBoundary>
          )}
          {/* An empty last child makes the gap separate any banner from the first row. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label={translate('common.loading')} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4 },
  footer: { paddingVertical: 12 },
});
