import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

import { Card } from './Card';

/** The raised card with soft circles that opens a screen. */
export function HeroCard({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...props}>
      <View style={styles.decoration}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 12, padding: 20, borderRadius: radii.heroCard, boxShadow: `0 6px 16px ${colors.shadow}` },
  decoration: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: radii.heroCard - 1,
    pointerEvents: 'none',
  },
  circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.decoration },
  topCircle: { top: -40, right: -28, width: 130, height: 130 },
  bottomCircle: { bottom: -36, left: -28, width: 84, height: 84 },
}));
