import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { playHaptic } from '@/lib/haptics';

const MARK_SIZE = 22;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A row of a `ListCard` with a radio or checkbox mark, for an option that does not fit a chip. */
export function OptionRow({ role, label, isSelected, onPress, children }: OptionRowProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.mark, role === 'radio' && styles.roundMark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="check" size={14} color={colors.onPrimary} />}
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selectedRow: { backgroundColor: colors.selectedSurface },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.placeholder,
    borderRadius: 6,
  },
  roundMark: { borderRadius: MARK_SIZE / 2 },
  selectedMark: { backgroundColor: colors.primary, borderColor: colors.primary },
  content: { flex: 1, gap: 1 },
}));
