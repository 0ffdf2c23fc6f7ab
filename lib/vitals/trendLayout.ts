import type { ThresholdBand, VitalType } from '@tendline/clinical-rules';

import { getRangeStartMs, getTimeTicks, type TrendRange } from './trendRange';
import { downsample, findExtremes, type TrendSample, type TrendSeries } from './trendSeries';

export const PLOT_INSETS = { top: 10, right: 10, bottom: 26, left: 36 };

const BUCKET_WIDTH = 4;
const MIN_TICK_DISTANCE = 15;
// A finger aims at a time. Height only decides between points that are close in time.
const VERTICAL_DISTANCE_WEIGHT = 0.25;
const AXIS_STEPS: Record<VitalType, number> = {
  spo2: 5,
  bp: 10,
  temp: 1,
  hr: 10,
  resp: 2,
  weight: 2,
  glucose: 25,
};

export type TrendPoint = TrendSample & { x: number; y: number };
export type TrendLayout = ReturnType<typeof layOutTrend>;

interface TrendLayoutOptions {
  type: VitalType;
  /** Holds at least one sample. */
  series: TrendSeries[];
  range: TrendRange;
  endMs: number;
  width: number;
  height: number;
}

function getBoundaries(bands: ThresholdBand[]): number[] {
  return bands.slice(1).map(({ from }) => from);
}

/** Spans every sample and the thresholds around the normal band, in whole steps within the entry limits. */
function getValueDomain(type: VitalType, series: TrendSeries[]): { min: number; max: number } {
  const { lowest, highest } = findExtremes(series.flatMap(({ samples }) => samples));
  const normalBoundaries = series.flatMap(({ bands }) =>
    bands
      .filter(({ flag }) => flag === 'normal')
      .flatMap(({ from, to }) => getBoundaries(bands).filter((value) => value === from || value === to)),
  );
  const limits = series.flatMap(({ bands }) => bands.flatMap(({ from, to }) => [from, to]));
  const step = AXIS_STEPS[type];
  const min = Math.floor(Math.min(lowest.value, ...normalBoundaries) / step - 0.5) * step;
  const max = Math.ceil(Math.max(highest.value, ...normalBoundaries) / step + 0.5) * step;
  return { min: Math.max(min, Math.min(...limits)), max: Math.min(max, Math.max(...limits)) };
}

/** Converts series to coordinates. The number of points is bounded by `width`, not by the readings. */
export function layOutTrend({ type, series, range, endMs, width, height }: TrendLayoutOptions) {
  const { top, left } = PLOT_INSETS;
  const right = width - PLOT_INSETS.right;
  const bottom = height - PLOT_INSETS.bottom;
  const startMs = getRangeStartMs(range, endMs);
  const msPerUnit = (endMs - startMs) / (right - left);
  const { min, max } = getValueDomain(type, series);
  const getX = (timeMs: number) => left + (timeMs - startMs) / msPerUnit;
  const getY = (value: number) => bottom - ((value - min) / (max - min)) * (bottom - top);
  const locateSample = (sample: TrendSample): TrendPoint => ({
    ...sample,
    x: getX(sample.timeMs),
    y: getY(sample.value),
  });

  const valueTicks: { value: number; y: number }[] = [];
  const boundaries = series.flatMap(({ bands }) => getBoundaries(bands));
  for (const value of boundaries.length > 0 ? [...boundaries, min, max] : [min, (min + max) / 2, max]) {
    const y = getY(value);
    const hasRoom = valueTicks.every((tick) => Math.abs(tick.y - y) >= MIN_TICK_DISTANCE);
    if (value >= min && value <= max && hasRoom) valueTicks.push({ value, y });
  }

  // The bands of two measures would overlap, so only the first measure's are drawn.
  const bands = boundaries.length > 0 ? (series[0]?.bands ?? []) : [];
  return {
    plot: { top, right, bottom, left },
    valueTicks,
    timeTicks: getTimeTicks(range, endMs).map(({ timeMs, label }) => ({ label, x: getX(timeMs) })),
    bands: bands
      .filter(({ from, to }) => to > min && from < max)
      .map(({ from, to, flag }) => ({
        flag,
        top: getY(Math.min(to, max)),
        bottom: getY(Math.max(from, min)),
      })),
    lines: series.map(({ measure, samples }) => ({
      measure,
      points: downsample(samples, BUCKET_WIDTH * msPerUnit).map(locateSample),
    })),
    /** Also finds a reading that downsampling left out of `lines`. */
    locateReading: (readingId: string) =>
      series.flatMap(({ samples }) =>
        samples.filter((sample) => sample.readingId === readingId).map(locateSample),
      ),
  };
}

export function findNearestPoint({ lines }: TrendLayout, touch: { x: number; y: number }): TrendPoint {
  const getDistance = ({ x, y }: TrendPoint) =>
    Math.hypot(x - touch.x, (y - touch.y) * VERTICAL_DISTANCE_WEIGHT);
  return lines
    .flatMap(({ points }) => points)
    .reduce((nearest, point) => (getDistance(point) < getDistance(nearest) ? point : nearest));
}
