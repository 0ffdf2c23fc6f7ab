import moment, { type MomentInput } from 'moment';

import { translate } from '@/lib/i18n';

const DATE_ONLY_FORMAT = 'YYYY-MM-DD';

/** "2:06 AM" */
export function formatTime(time: MomentInput): string {
  return moment(time).format('LT');
}

/** "Mar 4, 1941", from a timestamp or a date-only string. */
export function formatDate(date: MomentInput): string {
  return moment(date).format('ll');
}

/** The time, with only as much of the date as tells it apart from `now`. */
export function formatDateTime(time: MomentInput, now: MomentInput = Date.now()): string {
  const value = moment(time);
  if (value.isSame(now, 'day')) return formatTime(value);
  if (value.isSame(moment(now).subtract(1, 'day'), 'day')) {
    return translate('common.time.yesterday', { time: formatTime(value) });
  }
  return value.format(value.isSame(now, 'year') ? 'MMM D, LT' : 'll, LT');
}

/** "now", "4 min", "3 h" or "2 d" */
export function formatElapsedTime(time: MomentInput, now: MomentInput): string {
  const minuteCount = moment(now).diff(time, 'minutes');
  if (minuteCount < 1) return translate('common.time.now');
  if (minuteCount < 60) return translate('common.time.minutes', { count: minuteCount });
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) return translate('common.time.hours', { count: hourCount });
  return translate('common.time.days', { count: Math.floor(hourCount / 24) });
}

/** "0:42" or "12:05". A negative duration reads "0:00". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** The calendar date in the device's time zone, as the API's date-only string. */
export function formatDateOnly(date: MomentInput): string {
  return moment(date).format(DATE_ONLY_FORMAT);
}

/** Local noon, so that no daylight-saving change moves the calendar date. */
export function parseDateOnly(dateOnly: string): Date {
  return moment(dateOnly, DATE_ONLY_FORMAT).hour(12).toDate();
}
