import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PaneStackProps {
  children: ReactNode;
  /** A `Screen` or a `ScreenFrame` that covers `children`, which keeps its state and scroll position. */
  topPane: ReactNode;
}

export function PaneStack({ children, topPane }: PaneStackProps) {
  return (
    <View style={styles.pane}>
      <View aria-hidden={Boolean(topPane)} style={styles.pane}>
        {children}
      </View>
      {topPane ? <View style={StyleSheet.absoluteFill}>{topPane}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
