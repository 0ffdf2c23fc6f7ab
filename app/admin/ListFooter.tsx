import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getColumnStyle, useBottomInset } from '@/components/ScreenFrame';
import { createStylesHook } from '@/hooks/createStylesHook';

/** Holds the main action and its error below a virtualized list. */
export function ListFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.footer, { marginBottom: bottomInset }]}>
      <View style={[getColumnStyle(), styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { gap: 12 },
}));
