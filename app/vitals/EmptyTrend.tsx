import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { formatVitalWithUnit } from '@/lib/vitals/formatVital';
import { findRangeIncluding, type TrendRange } from '@/lib/vitals/trendRange';

import { TakeVitalsButton } from './TakeVitalsButton';

interface EmptyTrendProps {
  /** Older than `range`. */
  latest: VitalReading;
  range: TrendRange;
  endMs: number;
  onRangeChange: (range: TrendRange) => void;
}

export function EmptyTrend({ latest, range, endMs, onRangeChange }: EmptyTrendProps) {
  const { unitSystem } = useCurrentUser();
  const longerRange = findRangeIncluding(Date.parse(latest.takenAt), endMs);
  return (
    <View style={styles.content}>
      <IconTile icon="clock" size={48} isRound />
      <Text variant="item" isCentered>
        {translate('vitals.trend.emptyTitle', { period: translate(`vitals.trend.periods.${range}`) })}
      </Text>
      <Text variant="caption" isCentered>
        {translate('vitals.trend.emptyMessage', {
          value: formatVitalWithUnit(latest, unitSystem),
          time: formatDateTime(latest.takenAt),
        })}
      </Text>
      <Row isWrapping style={styles.actions}>
        {longerRange && (
          <Button
            isCompact
            variant="secondary"
            label={translate('vitals.trend.showRange', {
              period: translate(`vitals.trend.periods.${longerRange}`),
            })}
            onPress={() => onRangeChange(longerRange)}
          />
        )}
        <TakeVitalsButton patientId={latest.patientId} type={latest.type} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 6, paddingVertical: 20 },
  actions: { justifyContent: 'center', marginTop: 8 },
});
