import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { translate } from '@/lib/i18n';

import { Row } from '../Row';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Guidance to read before answering. Unlike `hint`, it is above the input and stays beside an error. */
  description?: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  /** A text button at the end of the label's line. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The label above an input and the error below it. */
export function Field({
  label,
  isOptional,
  description,
  hint,
  error,
  action,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      <Row>
        <Text variant="label" style={styles.label}>
          {label}
          {isOptional && <Text variant="caption"> {translate('common.optional')}</Text>}
        </Text>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Row>
      {description ? (
        <Text variant="caption" style={styles.description}>
          {description}
        </Text>
      ) : null}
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
  description: { marginTop: -4, marginBottom: 2 },
  label: { flexGrow: 1, flexShrink: 1 },
  // The touch area overlaps the gaps, so that the input does not move when the action appears.
  action: { marginVertical: -12 },
});
