import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Cards side by side at equal height, stacked where they do not fit. A fragment's cards share a column. */
export function CardColumns({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (card) => (
        <View style={styles.column}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 12 },
});
