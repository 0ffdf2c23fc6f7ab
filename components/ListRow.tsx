import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Shares the title's line, which leaves `subtitle` the row's whole width. */
  titleTag?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
}

export function ListRow({
  title,
  titleTag,
  subtitle,
  leading,
  trailing,
  onPress,
  isSelected,
  ...props
}: ListRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="item" style={styles.title}>
            {title}
          </Text>
          {titleTag}
        </View>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color={colors.secondaryText} />)}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selected]} {...props}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  selected: { backgroundColor: colors.selectedSurface },
  text: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
}));
