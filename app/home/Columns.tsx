import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';

/** Two sections: side by side on a tablet, stacked on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={isTablet ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  row: { flexDirection: 'row', gap: 20 },
  column: { flex: 1 },
});
