import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

/** Decorative: the text beside it states the progress. `fraction` is clamped to 0..1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, Math.max(0, fraction)) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, backgroundColor: colors.track, borderRadius: radii.round },
  fill: { height: 8, backgroundColor: colors.accent, borderRadius: radii.round },
}));
