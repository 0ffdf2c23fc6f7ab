import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { translate } from '@/lib/i18n';

import { ListCard } from './ListCard';
import { Row } from './Row';

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={translate('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={12} style={styles.row}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  lines: { flex: 1, gap: 8 },
  shape: { backgroundColor: colors.divider, borderRadius: radii.round },
  avatar: { width: 44, height: 44 },
  title: { width: '56%', height: 13 },
  subtitle: { width: '80%', height: 10 },
}));
