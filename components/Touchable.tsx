import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useIsCovered, useRecordActivity } from '@/context/LockContext';
import { useColors } from '@/hooks/useColors';

interface TouchableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, and the platform's pressed state clipped to the control's shape. */
export function Touchable({ children, onPress, isDisabled, role = 'button', ...props }: TouchableProps) {
  const colors = useColors();
  // A hardware keyboard can still reach a control below the lock screen.
  const isCovered = useIsCovered();
  const recordActivity = useRecordActivity();
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled || isCovered}
      onPress={() => {
        recordActivity();
        onPress();
      }}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
