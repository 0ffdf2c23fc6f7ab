export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** `day` 0 is Sunday. Times are `HH:mm`; an `end` at or before `start` falls on the next day. */
export interface WeeklyInterval {
  day: number;
  start: string;
  end: string;
}

export interface QueueHours {
  timezone: string;
  intervals: WeeklyInterval[];
}

// Constructing a formatter costs far more than using one, and routing checks hours on every pass.
const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timezone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimezone.get(timezone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      weekday: 'short',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  formattersByTimezone.set(timezone, formatter);
  return formatter;
}

/** Minutes since Sunday 00:00 on the wall clock of `timezone`. */
export function getMinuteOfWeek(timezone: string, atMs: number): number {
  const parts = getFormatter(timezone).formatToParts(atMs);
  const { weekday, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return WEEKDAY_NAMES.indexOf(String(weekday)) * MINUTES_PER_DAY + Number(hour) * 60 + Number(minute);
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function wrapMinutes(minuteCount: number, period: number): number {
  return ((minuteCount % period) + period) % period;
}

/** `minuteOfWeek` may lie outside one week: it wraps. */
export function containsMinuteOfWeek(intervals: WeeklyInterval[], minuteOfWeek: number): boolean {
  return intervals.some((interval) => {
    const start = parseMinuteOfDay(interval.start);
    const duration = wrapMinutes(parseMinuteOfDay(interval.end) - start, MINUTES_PER_DAY) || MINUTES_PER_DAY;
    return wrapMinutes(minuteOfWeek - interval.day * MINUTES_PER_DAY - start, MINUTES_PER_WEEK) < duration;
  });
}

/** `hours` of null means always open. Wall-clock comparison makes daylight saving need no special case. */
export function isQueueOpen(hours: QueueHours | null, atMs: number): boolean {
  return hours === null || containsMinuteOfWeek(hours.intervals, getMinuteOfWeek(hours.timezone, atMs));
}
