import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { playHaptic } from '@/lib/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` when the control switches the content below it, `radio` when it sets a value. */
  role?: 'radio' | 'tab';
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            isDisabled={isDisabled}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'secondaryText'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    backgroundColor: colors.selectedSurface,
    borderRadius: 25,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.primary },
}));
