import type { ReactElement, Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

import { CardSegment } from './CardSegment';
import { getColumnStyle } from './ScreenFrame';

/** In viewport heights: the visible rows, and one viewport above and below them. */
export const LIST_WINDOW_SIZE = 3;

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<Item>>;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/**
 * A virtualized list drawn as one card. It is not a FlashList, which throws on a late layout event for a
 * removed row (Shopify/flash-list#2291), as a search or an upload can cause.
 */
export function CardList<Item>({ items, renderRow, ...listProps }: CardListProps<Item>) {
  return (
    <FlatList
      data={items}
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => (
        <View style={getColumnStyle()}>
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardSegment>
        </View>
      )}
      {...listProps}
    />
  );
}
