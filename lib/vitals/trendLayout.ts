import type { ThresholdBand, VitalMeasure } from '@tendline/clinical-rules';

import { getRangeStartMs, getTimeTicks, type TrendRange } from './trendRange';
import { downsample, findExtremes, type TrendSample, type TrendSeries } from './trendSeries';

const PLOT_INSETS = { top: 16, right: 10, bottom: 26, left: 40 };
const PLOT_HEIGHTS = { single: 144, stacked: 88 };
const PANEL_GAP = 24;
const BUCKET_WIDTH = 4;
const MIN_TICK_DISTANCE = 14;
// A finger aims at a time. Height only decides between points that are close in time.
const VERTICAL_DISTANCE_WEIGHT = 0.25;
const AXIS_STEPS: Record<VitalMeasure, number> = {
  spo2: 5,
  systolic: 10,
  diastolic: 10,
  temp: 1,
  hr: 10,
  resp: 2,
  weight: 2,
  glucose: 25,
};

export type TrendPoint = TrendSample & { x: number; y: number };
export type TrendPanel = ReturnType<typeof layOutPanel>;
export type TrendLayout = ReturnType<typeof layOutTrend>;

interface PanelFrame {
  top: number;
  bottom: number;
  getX: (timeMs: number) => number;
  bucketMs: number;
}

function getBoundaries(bands: ThresholdBand[]): number[] {
  return bands.slice(1).map(({ from }) => from);
}

/** Spans every sample and the thresholds around the normal band, in whole steps within the entry limits. */
function getValueDomain({ measure, bands, samples }: TrendSeries): { min: number; max: number } {
  const { lowest, highest } = findExtremes(samples);
  const normalBand = bands.find(({ flag }) => flag === 'normal');
  const normalBoundaries = getBoundaries(bands).filter(
    (value) => value === normalBand?.from || value === normalBand?.to,
  );
  const step = AXIS_STEPS[measure];
  const min = Math.floor(Math.min(lowest.value, ...normalBoundaries) / step - 0.5) * step;
  const max = Math.ceil(Math.max(highest.value, ...normalBoundaries) / step + 0.5) * step;
  return { min: Math.max(min, bands[0]?.from ?? min), max: Math.min(max, bands.at(-1)?.to ?? max) };
}

function layOutPanel(series: TrendSeries, { top, bottom, getX, bucketMs }: PanelFrame) {
  const { measure, bands, samples } = series;
  const { min, max } = getValueDomain(series);
  const getY = (value: number) => bottom - ((value - min) / (max - min)) * (bottom - top);
  const locateSample = (sample: TrendSample): TrendPoint => ({
    ...sample,
    x: getX(sample.timeMs),
    y: getY(sample.value),
  });

  const hasThresholds = bands.length > 1;
  const valueTicks: { value: number; y: number }[] = [];
  for (const value of hasThresholds ? [...getBoundaries(bands), min, max] : [min, (min + max) / 2, max]) {
    const y = getY(value);
    const hasRoom = valueTicks.every((tick) => Math.abs(tick.y - y) >= MIN_TICK_DISTANCE);
    if (value >= min && value <= max && hasRoom) valueTicks.push({ value, y });
  }

  return {
    measure,
    top,
    valueTicks,
    bands: bands
      .filter(({ from, to }) => hasThresholds && to > min && from < max)
      .map(({ from, to, flag }) => ({
        flag,
        top: getY(Math.min(to, max)),
        bottom: getY(Math.max(from, min)),
      })),
    points: downsample(samples, bucketMs).map(locateSample),
    /** Also finds a reading that downsampling left out of `points`. */
    locateReading: (readingId: string) =>
      samples.filter((sample) => sample.readingId === readingId).map(locateSample),
  };
}

/**
 * Converts series, each with at least one sample, to coordinates. Each series gets its own panel: on a
 * shared axis a normal diastolic pressure would lie in the critical band of the systolic one.
 */
export function layOutTrend(series: TrendSeries[], range: TrendRange, endMs: number, width: number) {
  const { top, left } = PLOT_INSETS;
  const right = width - PLOT_INSETS.right;
  const panelHeight = series.length > 1 ? PLOT_HEIGHTS.stacked : PLOT_HEIGHTS.single;
  const bottom = top + series.length * (panelHeight + PANEL_GAP) - PANEL_GAP;
  const startMs = getRangeStartMs(range, endMs);
  const msPerDp = (endMs - startMs) / (right - left);
  const getX = (timeMs: number) => left + (timeMs - startMs) / msPerDp;

  return {
    height: bottom + PLOT_INSETS.bottom,
    plot: { top, right, bottom, left },
    timeTicks: getTimeTicks(range, endMs).map(({ timeMs, label }) => ({ label, x: getX(timeMs) })),
    panels: series.map((panelSeries, index) => {
      const panelTop = top + index * (panelHeight + PANEL_GAP);
      return layOutPanel(panelSeries, {
        top: panelTop,
        bottom: panelTop + panelHeight,
        getX,
        bucketMs: BUCKET_WIDTH * msPerDp,
      });
    }),
  };
}

export function findNearestPoint({ panels }: TrendLayout, touch: { x: number; y: number }): TrendPoint {
  const getDistance = ({ x, y }: TrendPoint) =>
    Math.hypot(x - touch.x, (y - touch.y) * VERTICAL_DISTANCE_WEIGHT);
  return panels
    .flatMap(({ points }) => points)
    .reduce((nearest, point) => (getDistance(point) < getDistance(nearest) ? point : nearest));
}
