import { getFlagSeverity } from '@tendline/clinical-rules';
import { memo } from 'react';
import { Circle, G, Line, Polyline, Rect, Text as SvgText, type TextProps } from 'react-native-svg';

import { fontFamilies } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import { FLAG_TONES } from '@/lib/vitals/formatVital';
import type { TrendLayout, TrendPanel, TrendPoint } from '@/lib/vitals/trendLayout';

import { FLAG_MARKER_COLORS } from './flagColors';

const MIN_MARKER_SPACING = 10;
const LAST_TIME_LABEL_INSET = 9;

/** Everything that does not depend on the selection. Memoized, so that dragging does not draw it again. */
export const TrendPlot = memo(function TrendPlot({
  layout: { plot, timeTicks, panels },
}: {
  layout: TrendLayout;
}) {
  return (
    <G>
      {panels.map((panel) => (
        <Panel key={panel.measure} panel={panel} left={plot.left} right={plot.right} />
      ))}
      {timeTicks.map(({ label, x }) => (
        <Label
          key={label}
          x={Math.min(x, plot.right - LAST_TIME_LABEL_INSET)}
          y={plot.bottom + 20}
          textAnchor="middle"
        >
          {label}
        </Label>
      ))}
    </G>
  );
});

/** Flagged and unsent points always have a marker, the worst on top. The others have one unless they would hide the line. */
function getMarkedPoints(points: TrendPoint[]): TrendPoint[] {
  const lineWidth = (points[0]?.x ?? 0) - (points.at(-1)?.x ?? 0);
  const isSparse = lineWidth >= (points.length - 1) * MIN_MARKER_SPACING;
  return points
    .filter(({ flag, isOnDeviceOnly }) => isSparse || isOnDeviceOnly || flag !== 'normal')
    .sort((a, b) => getFlagSeverity(a.flag) - getFlagSeverity(b.flag));
}

function Panel({ panel, left, right }: { panel: TrendPanel; left: number; right: number }) {
  const colors = useColors();
  const { measure, bands, valueTicks, points } = panel;
  return (
    <G>
      {bands.map(({ flag, top, bottom }) => (
        <Rect
          key={top}
          x={left}
          y={top}
          width={right - left}
          height={bottom - top}
          fill={colors.tones[FLAG_TONES[flag]].container}
          opacity={0.55}
        />
      ))}
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.track} />
          <Label x={left - 6} y={y + 4} textAnchor="end">
            {String(value)}
          </Label>
        </G>
      ))}
      {(measure === 'systolic' || measure === 'diastolic') && (
        <Label x={left + 6} y={panel.top - 4} fontFamily={fontFamilies.bold}>
          {translate(`vitals.measures.${measure}`)}
        </Label>
      )}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {getMarkedPoints(points).map((point) => (
        <Marker key={point.readingId} point={point} />
      ))}
    </G>
  );
}

/** Hollow for a reading that is only on this device. */
export function Marker({
  point: { x, y, flag, isOnDeviceOnly },
  radius,
}: {
  point: TrendPoint;
  radius?: number;
}) {
  const colors = useColors();
  const color = colors[FLAG_MARKER_COLORS[flag]];
  const r = radius ?? (flag === 'normal' ? 3.2 : 5);
  return isOnDeviceOnly ? (
    <Circle cx={x} cy={y} r={r - 0.5} fill={colors.surface} stroke={color} strokeWidth={1.6} />
  ) : (
    <Circle cx={x} cy={y} r={r} fill={color} stroke={colors.surface} strokeWidth={1.2} />
  );
}

function Label(props: TextProps) {
  const colors = useColors();
  return <SvgText fill={colors.secondaryText} fontFamily={fontFamilies.medium} fontSize={11.5} {...props} />;
}
