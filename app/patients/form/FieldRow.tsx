import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Row';

/** Fields side by side, stacked where they do not fit. Each one takes a style from `fieldRowStyles`. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping gap={12} style={fieldRowStyles.row}>
      {children}
    </Row>
  );
}

export const fieldRowStyles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  wideField: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
