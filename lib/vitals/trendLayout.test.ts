import { DEFAULT_VITAL_THRESHOLDS, getDisplayUnit, type VitalType } from '@tendline/clinical-rules';

import type { VitalReading } from '@/lib/api/types';
import { buildReading } from '@/test/builders';

import { findNearestPoint, layOutTrend } from './trendLayout';
import { buildTrendSeries } from './trendSeries';

const END_MS = Date.parse('2026-03-04T12:00:00Z');
const SAMPLE_INTERVAL_MS = 2 * 60_000;
const WIDTH = 320;

/** One reading for each element of `overrides`, newest first. */
function layOutReadings(type: VitalType, overrides: Partial<VitalReading>[]) {
  const readings = overrides.map((override, index) =>
    buildReading({ type, takenAt: new Date(END_MS - index * SAMPLE_INTERVAL_MS).toISOString(), ...override }),
  );
  const series = buildTrendSeries(type, readings, getDisplayUnit(type, 'us'), DEFAULT_VITAL_THRESHOLDS);
  return layOutTrend(series, 'week', END_MS, WIDTH);
}

describe('with 5,000 readings', () => {
  const outliers: Record<number, Partial<VitalReading>> = {
    2000: { id: 'high', value: 150, flag: 'high' },
    2001: { id: 'low', value: 35, flag: 'low' },
    2002: { id: 'omitted', value: 71 },
  };
  const layout = layOutReadings(
    'hr',
    Array.from({ length: 5000 }, (_, index) => outliers[index] ?? { value: 70 + (index % 9) }),
  );
  const points = layout.panels.flatMap((panel) => panel.points);
  const locateReading = (id: string) => layout.panels.flatMap((panel) => panel.locateReading(id));

  test('draws fewer points than the chart is wide', () => {
    expect(points.length).toBeLessThan(WIDTH / 2);
  });

  test('keeps a spike and the dip next to it', () => {
    expect(points.filter(({ flag }) => flag !== 'normal').map(({ value }) => value)).toEqual([150, 35]);
  });

  test('selects a spike that is tapped, not its neighbor in time', () => {
    const [spike = { x: 0, y: 0 }] = locateReading('high');

    expect(findNearestPoint(layout, { x: spike.x + 6, y: spike.y }).readingId).toBe('high');
  });

  test('locates a reading that is not drawn', () => {
    expect(points.map(({ readingId }) => readingId)).not.toContain('omitted');
    expect(locateReading('omitted')).toHaveLength(1);
  });
});

test('flags only the line of a blood pressure that is out of range', () => {
  const { panels } = layOutReadings('bp', [{ value: 150, value2: 95, flag: 'high' }]);

  expect(panels).toMatchObject([
    { measure: 'systolic', points: [{ value: 150, flag: 'normal' }] },
    { measure: 'diastolic', points: [{ value: 95, flag: 'high' }] },
  ]);
});

test('labels the thresholds in the user’s unit', () => {
  const valueTicks = layOutReadings('temp', [{ value: 37 }]).panels.flatMap((panel) => panel.valueTicks);

  expect(valueTicks.map(({ value }) => value)).toEqual(expect.arrayContaining([96.9, 100.3]));
});

test('ends the oxygen axis at 100', () => {
  const valueTicks = layOutReadings('spo2', [{ value: 100 }]).panels.flatMap((panel) => panel.valueTicks);

  expect(Math.max(...valueTicks.map(({ value }) => value))).toBe(100);
});

test('draws a single weight inside the plot, without bands', () => {
  const { plot, panels } = layOutReadings('weight', [{ value: 64 }]);

  expect(panels[0]?.points[0]?.y).toBeGreaterThan(plot.top);
  expect(panels[0]?.points[0]?.y).toBeLessThan(plot.bottom);
  expect(panels[0]?.bands).toEqual([]);
});

test('draws a normal diastolic pressure inside a normal band', () => {
  const [, diastolic] = layOutReadings('bp', [{ value: 120, value2: 75 }]).panels;
  const y = diastolic?.points[0]?.y ?? NaN;

  expect(diastolic?.bands.find(({ top, bottom }) => y >= top && y <= bottom)?.flag).toBe('normal');
});
