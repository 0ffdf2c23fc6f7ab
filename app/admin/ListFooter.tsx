import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getColumnStyle, useBottomInset } from '@/components/ScreenFrame';
import { createStylesHook } from '@/hooks/createStylesHook';

/** Holds the main action below a `PagedList`. */
export function ListFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.footer, { marginBottom: bottomInset }]}>
      <View style={getColumnStyle()}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.divider },
}));
