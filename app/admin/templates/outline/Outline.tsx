import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LIST_WINDOW_SIZE } from '@/components/CardList';
import { getColumnStyle, useBottomInset } from '@/components/ScreenFrame';
import { getRowKey, type OutlineRow } from '@/lib/templates/outlineRows';

import { FieldOutlineRow } from './FieldOutlineRow';
import type { OutlineControls } from './RowControls';
import { SectionEnd } from './SectionEnd';
import { SectionOutlineRow } from './SectionOutlineRow';
import { useScrollToRow } from './useScrollToRow';

interface OutlineProps {
  rows: OutlineRow[];
  header: ReactNode;
  footer?: ReactNode;
  /** Without them, the outline is read-only. */
  controls?: OutlineControls;
  /** The field or section to scroll into view. A field is also marked. */
  highlightedKey?: string;
}

/** A form's sections and fields as a virtualized list. Goes in a `ScreenFrame`. */
export function Outline({ rows, header, footer, controls, highlightedKey }: OutlineProps) {
  const bottomInset = useBottomInset();
  const highlightedIndex = rows.findIndex(
    (row) => row.type !== 'section_end' && getRowKey(row) === highlightedKey,
  );
  const scrollProps = useScrollToRow<OutlineRow>(highlightedIndex);

  function renderRow(row: OutlineRow) {
    switch (row.type) {
      case 'section':
        return <SectionOutlineRow row={row} controls={controls} />;
      case 'field':
        return (
          <FieldOutlineRow row={row} controls={controls} isHighlighted={row.field.key === highlightedKey} />
        );
      case 'section_end':
        return <SectionEnd row={row} controls={controls} />;
    }
  }

  return (
    <FlatList
      {...scrollProps}
      windowSize={LIST_WINDOW_SIZE}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={getColumnStyle()}>{renderRow(item)}</View>}
      ListHeaderComponent={<View style={[getColumnStyle(), styles.header]}>{header}</View>}
      ListFooterComponent={
        <View style={[getColumnStyle(), styles.footer, { marginBottom: bottomInset }]}>{footer}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4 },
  footer: { paddingVertical: 16 },
});
