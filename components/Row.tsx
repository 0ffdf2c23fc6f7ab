import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
  /** Pushes the first and last child to opposite edges. */
  isSpread?: boolean;
}

export function Row({ gap = 8, isWrapping, isSpread, style, ...props }: RowProps) {
  return (
    <View
      style={[styles.row, { gap }, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
