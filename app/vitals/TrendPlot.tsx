import { getFlagSeverity } from '@tendline/clinical-rules';
import { memo } from 'react';
import { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { FLAG_TONES } from '@/lib/vitals/formatVital';
import type { TrendLayout } from '@/lib/vitals/trendLayout';

import { FLAG_MARKER_COLORS } from './flagColors';

// Above this count the markers of unflagged points would hide the line.
const MAX_MARKED_POINT_COUNT = 40;
const TIME_LABEL_HALF_WIDTH = 18;

/** Everything that does not depend on the selection. Memoized, so that dragging does not draw it again. */
export const TrendPlot = memo(function TrendPlot({ layout }: { layout: TrendLayout }) {
  const colors = useColors();
  const { plot, bands, valueTicks, timeTicks, lines } = layout;
  const labelProps = { fill: colors.secondaryText, fontFamily: fontFamilies.medium, fontSize: 11.5 };
  const markedPoints = lines
    .flatMap(({ points }) =>
      points.filter(({ flag }) => flag !== 'normal' || points.length <= MAX_MARKED_POINT_COUNT),
    )
    .sort((a, b) => getFlagSeverity(a.flag) - getFlagSeverity(b.flag));

  return (
    <G>
      {bands.map(({ flag, top, bottom }) => (
        <Rect
          key={top}
          x={plot.left}
          y={top}
          width={plot.right - plot.left}
          height={bottom - top}
          fill={colors.tones[FLAG_TONES[flag]].container}
          opacity={0.55}
        />
      ))}
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.track} />
          <SvgText x={plot.left - 6} y={y + 4} textAnchor="end" {...labelProps}>
            {String(value)}
          </SvgText>
        </G>
      ))}
      {timeTicks.map(({ label, x }) => (
        <SvgText
          key={label}
          x={Math.min(x, plot.right - TIME_LABEL_HALF_WIDTH / 2)}
          y={plot.bottom + 20}
          textAnchor="middle"
          {...labelProps}
        >
          {label}
        </SvgText>
      ))}
      {lines.map(({ measure, points }) => (
        <Polyline
          key={measure}
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
      {markedPoints.map(({ x, y, flag }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={flag === 'normal' ? 3.2 : 5}
          fill={colors[FLAG_MARKER_COLORS[flag]]}
          stroke={colors.surface}
          strokeWidth={1.2}
        />
      ))}
    </G>
  );
});
