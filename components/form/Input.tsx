import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies } from '@/constants/typography';
import { useIsCovered, useRecordActivity } from '@/context/LockContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from '../Icon';
import { useInputStyles } from './useInputStyles';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The accessible name. `TextField` also shows it. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({ label, icon, trailing, isInvalid, onFocus, onBlur, ...props }: InputProps) {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const recordActivity = useRecordActivity();
  // A hardware keyboard can still reach an input below the lock screen.
  const isCovered = useIsCovered();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        props.readOnly && inputStyles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={colors.primary} />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        onChange={recordActivity}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
        readOnly={props.readOnly || isCovered}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 14,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
