import { getDisplayUnit, type VitalType } from '@tendline/clinical-rules';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useVitalThresholds } from '@/app/organization/queries';
import { useColors } from '@/hooks/useColors';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';
import { isOnDeviceOnly, type DisplayedReading } from '@/lib/vitals/localReadings';
import { findNearestPoint, layOutTrend, type TrendLayout } from '@/lib/vitals/trendLayout';
import type { TrendRange } from '@/lib/vitals/trendRange';
import { buildTrendSeries, findExtremes } from '@/lib/vitals/trendSeries';

import { FLAG_MARKER_COLORS } from './flagColors';
import { Marker, TrendPlot } from './TrendPlot';

const INITIAL_WIDTH = 315;
const DRAG_ACTIVATION_DISTANCE = 10;

interface TrendChartProps {
  type: VitalType;
  /** At least one reading, newest first. */
  readings: DisplayedReading[];
  range: TrendRange;
  endMs: number;
  selectedId: string;
  onSelect: (readingId: string) => void;
}

/** A tap or a sideways drag selects the nearest reading. A vertical drag scrolls the screen. */
export function TrendChart({ type, readings, range, endMs, selectedId, onSelect }: TrendChartProps) {
  const thresholds = useVitalThresholds();
  const unit = getDisplayUnit(type, useCurrentUser().unitSystem);
  const [width, setWidth] = useState(INITIAL_WIDTH);

  const series = useMemo(
    () => buildTrendSeries(type, readings, unit, thresholds),
    [type, readings, unit, thresholds],
  );
  const layout = useMemo(() => layOutTrend(series, range, endMs, width), [series, range, endMs, width]);
  const summary = useMemo(() => {
    const { lowest, highest } = findExtremes(series.flatMap(({ samples }) => samples));
    const text = translate('vitals.trend.summary', {
      name: translate(`clinical.vitalNames.${type}`),
      period: translate(`vitals.trend.periods.${range}`),
      count: readings.length,
      min: lowest.value,
      max: `${highest.value} ${unit}`,
      flaggedCount: readings.filter(({ flag }) => flag !== 'normal').length,
    });
    const count = readings.filter(isOnDeviceOnly).length;
    return count > 0 ? translate('vitals.trend.pendingSummary', { summary: text, count }) : text;
  }, [type, readings, series, range, unit]);

  const selectNearest = (touch: { x: number; y: number }) =>
    onSelect(findNearestPoint(layout, touch).readingId);
  const gesture = Gesture.Race(
    Gesture.Tap().withTestId('trend-tap').runOnJS(true).onStart(selectNearest),
    Gesture.Pan()
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .failOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .runOnJS(true)
      .onUpdate(selectNearest),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={layout.height}>
          <TrendPlot layout={layout} />
          <Selection layout={layout} readingId={selectedId} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

function Selection({ layout: { plot, panels }, readingId }: { layout: TrendLayout; readingId: string }) {
  const colors = useColors();
  const points = panels.flatMap((panel) => panel.locateReading(readingId));
  const x = points[0]?.x;
  return (
    <G>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.placeholder} strokeDasharray="2 4" />
      {points.map((point) => (
        <G key={point.y}>
          <Circle
            cx={x}
            cy={point.y}
            r={8}
            fill={colors.surface}
            stroke={colors[FLAG_MARKER_COLORS[point.flag]]}
            strokeWidth={2}
          />
          <Marker point={point} radius={4.5} />
        </G>
      ))}
    </G>
  );
}
