import { StyleSheet } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';

interface DetailRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

export function DetailRow({ label, value, color }: DetailRowProps) {
  return (
    <Row accessible gap={12} style={styles.row}>
      <Text color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Text color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 2, maxWidth: 160 },
  value: { flex: 3 },
});
