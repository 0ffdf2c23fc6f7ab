import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { translate } from '@/lib/i18n';

import { Text } from '../Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above an input and the error below it. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">
        {label}
        {isOptional && <Text variant="caption"> {translate('common.optional')}</Text>}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="critical">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
