import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';

interface VisitFrameProps {
  children: ReactNode;
  sidePanel?: ReactNode;
}

export function VisitFrame({ children, sidePanel }: VisitFrameProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.call, { paddingBottom: bottom }]}>{children}</View>
      {sidePanel}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.callBackground },
  call: { flex: 1 },
}));
