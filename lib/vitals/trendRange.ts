import moment from 'moment';

import { translate } from '@/lib/i18n';

export const TREND_RANGES = ['day', 'week', 'month'] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

const DAY_MS = 86_400_000;
const DAY_COUNTS: Record<TrendRange, number> = { day: 1, week: 7, month: 30 };
const TICK_FORMATS = {
  day: { unit: 'hour', step: 6, format: 'h A' },
  week: { unit: 'day', step: 2, format: 'ddd' },
  month: { unit: 'day', step: 8, format: 'MMM D' },
} as const;
const TICK_COUNT = 4;

export function getRangeStartMs(range: TrendRange, endMs: number): number {
  return endMs - DAY_COUNTS[range] * DAY_MS;
}

/** The shortest range that includes `timeMs`. */
export function findRangeIncluding(timeMs: number, endMs: number): TrendRange | undefined {
  return TREND_RANGES.find((range) => timeMs >= getRangeStartMs(range, endMs));
}

/** Four labels on whole local hours or days, newest first. */
export function getTimeTicks(range: TrendRange, endMs: number): { timeMs: number; label: string }[] {
  const { unit, step, format } = TICK_FORMATS[range];
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const time = moment(endMs)
      .startOf(unit)
      .subtract(index * step, unit);
    const isToday = unit === 'day' && index === 0;
    return { timeMs: time.valueOf(), label: isToday ? translate('vitals.trend.today') : time.format(format) };
  });
}
