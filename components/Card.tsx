import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

interface CardProps extends ViewProps {
  isCritical?: boolean;
}

export function Card({ isCritical = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isCritical && styles.critical, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 8,
    padding: 16,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
  critical: { backgroundColor: colors.criticalSurface, borderColor: colors.tones.critical.border },
}));
