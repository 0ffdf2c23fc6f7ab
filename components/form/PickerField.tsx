import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({ valueLabel, icon, isDisabled, onPress, ...fieldProps }: PickerFieldProps) {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const text = valueLabel ?? translate('common.select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[
          inputStyles.box,
          styles.box,
          Boolean(fieldProps.error) && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
        ]}
      >
        <Text color={valueLabel ? 'text' : 'placeholder'} style={styles.value}>
          {text}
        </Text>
        <Icon name={isDisabled ? 'lock' : icon} size={18} color={colors.primary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 14, paddingVertical: 8 },
  value: { flex: 1, fontSize: 16 },
});
