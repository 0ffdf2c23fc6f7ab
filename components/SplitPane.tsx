import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';

interface SplitPaneProps {
  /** Without a list, `detail` takes the whole width and stays mounted. */
  list?: ReactNode;
  detail: ReactNode;
}

/** The tablet layout of a list beside the selected item. Each side is a `Screen` or a `ScreenFrame`. */
export function SplitPane({ list, detail }: SplitPaneProps) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      {list ? <View style={styles.list}>{list}</View> : null}
      <View style={styles.detail}>{detail}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '36%', minWidth: 324, maxWidth: 384, borderRightWidth: 1, borderRightColor: colors.divider },
  detail: { flex: 1 },
}));
