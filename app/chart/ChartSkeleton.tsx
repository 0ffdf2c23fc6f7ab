import { View } from 'react-native';

import { Row } from '@/components/Row';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { translate } from '@/lib/i18n';

// The alerts, actions, tabs, two rows of vital tiles and the trend.
const ROWS = [
  { height: 26, cellCount: 3 },
  { height: 104, cellCount: 4 },
  { height: 48, cellCount: 1 },
  { height: 80, cellCount: 3 },
  { height: 80, cellCount: 3 },
  { height: 240, cellCount: 1 },
];

export function ChartSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={translate('common.loading')} style={styles.rows}>
      {ROWS.map(({ height, cellCount }, rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({ length: cellCount }, (_, cellIndex) => (
            <View key={cellIndex} style={[styles.cell, { height }]} />
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  rows: { gap: 12 },
  cell: { flex: 1, backgroundColor: colors.divider, borderRadius: radii.card },
}));
