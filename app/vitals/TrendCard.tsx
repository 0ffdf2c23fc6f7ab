import { getDisplayUnit } from '@tendline/clinical-rules';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import type { VitalReading } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { coversRange, mergeReadings } from '@/lib/vitals/readingLists';
import { getRangeStartMs, TREND_RANGES, type TrendRange } from '@/lib/vitals/trendRange';

import { EmptyTrend } from './EmptyTrend';
import { useVitalHistory } from './queries';
import { TrendChart } from './TrendChart';
import { TrendReadout } from './TrendReadout';

const AXIS_REFRESH_INTERVAL_MS = 5 * 60_000;

interface TrendCardProps {
  /** The latest reading of the type to draw. */
  latest: VitalReading;
  /** The chart's readings of every type, newest first. They are drawn while the whole range loads, and offline. */
  recentReadings: VitalReading[];
}

export function TrendCard({ latest, recentReadings }: TrendCardProps) {
  const { patientId, type } = latest;
  const { unitSystem } = useCurrentUser();
  const [range, setRange] = useState<TrendRange>('week');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const nowMs = useNow(AXIS_REFRESH_INTERVAL_MS);
  const isOffline = useIsOffline();
  const historyQuery = useVitalHistory(patientId, type, range);

  const allReadings = useMemo(
    () =>
      mergeReadings(
        [...(historyQuery.data ?? []), latest, ...recentReadings].filter((other) => other.type === type),
      ),
    [latest, recentReadings, historyQuery.data, type],
  );
  // A reading can be newer than `nowMs`, which advances in steps.
  const endMs = Math.max(nowMs, Date.parse((allReadings[0] ?? latest).takenAt));
  const readings = useMemo(
    () => allReadings.filter(({ takenAt }) => Date.parse(takenAt) >= getRangeStartMs(range, endMs)),
    [allReadings, range, endMs],
  );
  const isIncomplete = historyQuery.isError && !coversRange(recentReadings, getRangeStartMs(range, endMs));
  const selected = readings.find(({ id }) => id === selectedId) ?? readings[0];

  return (
    <Card style={styles.card}>
      <Row isWrapping>
        <Row style={styles.title}>
          <Text role="heading" variant="item" style={styles.titleText}>
            {translate(`clinical.vitalNames.${type}`)}
          </Text>
          <Text variant="caption">{getDisplayUnit(type, unitSystem)}</Text>
          {historyQuery.isLoading && (
            <ActivityIndicator size={14} aria-label={translate('vitals.trend.loading')} />
          )}
        </Row>
        <View style={styles.ranges}>
          <SegmentedControl
            label={translate('vitals.trend.range')}
            options={TREND_RANGES.map((value) => ({
              value,
              label: translate(`vitals.trend.ranges.${value}`),
            }))}
            value={range}
            onChange={setRange}
          />
        </View>
      </Row>
      {isIncomplete && isOffline && <Text variant="caption">{translate('vitals.trend.offline')}</Text>}
      {isIncomplete && !isOffline && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={translate('vitals.trend.incomplete')}
          trailing={
            <TextButton
              label={translate('common.retry')}
              color="warning"
              onPress={() => void historyQuery.refetch()}
            />
          }
        />
      )}
      {selected ? (
        <>
          <TrendChart
            type={type}
            readings={readings}
            range={range}
            endMs={endMs}
            selectedId={selected.id}
            onSelect={setSelectedId}
          />
          <TrendReadout readings={readings} selected={selected} onSelect={setSelectedId} />
        </>
      ) : (
        <EmptyTrend latest={latest} range={range} endMs={endMs} onRangeChange={setRange} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  titleText: { flexShrink: 1 },
  ranges: { flexGrow: 1, flexBasis: 220 },
});
