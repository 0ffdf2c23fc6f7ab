import moment from 'moment';

import type { CallQueue } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import {
  groupIntervals,
  MIDNIGHT,
  parseTimeOfDay,
  WEEK_DAYS,
  type HoursRow,
  type WeeklyInterval,
} from './weeklyHours';

const MIN_DAY_RANGE_LENGTH = 3;

function describeTime(time: string): string {
  if (time === MIDNIGHT) return translate('queues.hours.midnight');
  if (time === '12:00') return translate('queues.hours.noon');
  return moment(parseTimeOfDay(time)).format(time.endsWith(':00') ? 'h A' : 'LT');
}

/** `days` is in the order of `WEEK_DAYS`. */
function describeDays(days: number[]): string {
  const digits = days.join('');
  if (days.length === WEEK_DAYS.length) return translate('queues.hours.everyDay');
  if (digits === '12345') return translate('queues.hours.weekdays');
  if (digits === '60') return translate('queues.hours.weekends');

  const names = days.map((day) => moment.weekdaysShort(day));
  const isRange = days.length >= MIN_DAY_RANGE_LENGTH && WEEK_DAYS.join('').includes(digits);
  return isRange
    ? translate('queues.hours.dayRange', { first: names[0], last: names.at(-1) })
    : names.join(', ');
}

function describeRow({ days, start, end }: HoursRow): string {
  const values = { days: describeDays(days), start: describeTime(start), end: describeTime(end) };
  if (start !== end) return translate('queues.hours.timeRange', values);
  return translate(start === MIDNIGHT ? 'queues.hours.allDay' : 'queues.hours.fullDayFrom', values);
}

/** One line for each set of days with the same times: "Weekdays, 7 PM to 7 AM". */
export function describeIntervals(intervals: WeeklyInterval[]): string[] {
  return groupIntervals(intervals).map(describeRow);
}

export function describeHours(hours: CallQueue['hours']): string {
  if (!hours) return translate('queues.hours.alwaysOpen');
  return describeIntervals(hours.intervals).join('; ') || translate('queues.hours.neverOpen');
}
