import moment from 'moment';

import type { Schemas } from '@/lib/api/types';

export type WeeklyInterval = Schemas['WeeklyInterval'];

/** The same times on several days. Day 0 is Sunday, and an `end` at or before `start` is on the next day. */
export interface HoursRow {
  days: number[];
  start: string;
  end: string;
}

/** In display order. Monday is first, so that the weekend stays together. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0];
export const MIDNIGHT = '00:00';

const TIME_FORMAT = 'HH:mm';
// Today could be a daylight-saving change, on which some times of day do not exist.
const REFERENCE_DATE = '2001-01-01';

export function parseTimeOfDay(time: string): Date {
  return moment(`${REFERENCE_DATE}T${time}`).toDate();
}

export function formatTimeOfDay(date: Date): string {
  return moment(date).format(TIME_FORMAT);
}

export function toggleDay(days: number[], toggledDay: number): number[] {
  return WEEK_DAYS.filter((day) => days.includes(day) !== (day === toggledDay));
}

export function isOvernight({ start, end }: Pick<HoursRow, 'start' | 'end'>): boolean {
  return end !== MIDNIGHT && end <= start;
}

export function groupIntervals(intervals: WeeklyInterval[]): HoursRow[] {
  const rows: HoursRow[] = [];
  for (const { day, start, end } of intervals) {
    const row = rows.find((candidate) => candidate.start === start && candidate.end === end);
    if (!row) rows.push({ days: [day], start, end });
    else if (!row.days.includes(day)) row.days = toggleDay(row.days, day);
  }
  return rows;
}

export function expandRows(rows: HoursRow[]): WeeklyInterval[] {
  return rows.flatMap(({ days, start, end }) => days.map((day) => ({ day, start, end })));
}

function isSameNight(evening: WeeklyInterval, morning: WeeklyInterval): boolean {
  const isAdjacent =
    evening.end === MIDNIGHT && morning.start === MIDNIGHT && morning.day === (evening.day + 1) % 7;
  return isAdjacent && isOvernight({ start: evening.start, end: morning.end });
}

/** Rejoins the nights that the API splits at midnight. */
export function joinOvernightIntervals(intervals: WeeklyInterval[]): WeeklyInterval[] {
  return intervals
    .filter((interval) => !intervals.some((evening) => isSameNight(evening, interval)))
    .map((interval) => {
      const morning = intervals.find((candidate) => isSameNight(interval, candidate));
      return morning ? { ...interval, end: morning.end } : interval;
    });
}
