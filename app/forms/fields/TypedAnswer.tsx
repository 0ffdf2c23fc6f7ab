import { StyleSheet } from 'react-native';

import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';

import type { AnswerInputProps } from './answerInputProps';

export function TextAnswer({ field, fieldProps, value, onChange }: AnswerInputProps) {
  return (
    <Field {...fieldProps}>
      <Input
        label={field.label}
        value={typeof value === 'string' ? value : ''}
        isInvalid={fieldProps.error !== undefined}
        multiline={field.isMultiline}
        scrollEnabled={false}
        autoComplete="off"
        returnKeyType={field.isMultiline ? 'default' : 'done'}
        onChangeText={onChange}
      />
    </Field>
  );
}

export function NumberAnswer({
  field: { label, min, max, unit },
  fieldProps,
  value,
  onChange,
  onBlur,
}: AnswerInputProps & { onBlur?: () => void }) {
  return (
    <Field {...fieldProps}>
      <Input
        label={unit ? `${label}, ${unit}` : label}
        value={typeof value === 'string' ? value : ''}
        placeholder={
          min === undefined || max === undefined ? undefined : translate('forms.range', { min, max })
        }
        isInvalid={fieldProps.error !== undefined}
        // The decimal keypad of iOS has no minus sign.
        keyboardType={(min ?? 0) < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
        autoComplete="off"
        returnKeyType="done"
        trailing={
          unit ? (
            <Text aria-hidden color="secondaryText" style={styles.unit}>
              {unit}
            </Text>
          ) : undefined
        }
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '50%', paddingRight: 14 },
});
