import {
  containsMinuteOfWeek,
  getMinuteOfWeek,
  MINUTES_PER_DAY,
  type QueueHours,
  type WeeklyInterval,
} from './hours';

export interface CoveringQueue {
  hours: QueueHours | null;
  members: { licensedStates: string[] }[];
}

interface CoveredFacility {
  name: string;
  state: string;
}

function findUnlicensedStates(queues: CoveringQueue[], facilities: CoveredFacility[]) {
  const licensedStates = new Set(
    queues.flatMap((queue) => queue.members.flatMap((member) => member.licensedStates)),
  );
  return [...new Set(facilities.map((facility) => facility.state))]
    .filter((state) => !licensedStates.has(state))
    .sort()
    .map((state) => ({
      state,
      facilityNames: facilities.filter((facility) => facility.state === state).map(({ name }) => name),
    }));
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function findDayGaps(day: number, isCovered: (minuteOfWeek: number) => boolean): WeeklyInterval[] {
  const gaps: WeeklyInterval[] = [];
  let gapStart: number | null = null;
  for (let minute = 0; minute <= MINUTES_PER_DAY; minute += 1) {
    const isGap = minute < MINUTES_PER_DAY && !isCovered(day * MINUTES_PER_DAY + minute);
    if (isGap) {
      gapStart ??= minute;
    } else if (gapStart !== null) {
      gaps.push({ day, start: formatMinuteOfDay(gapStart), end: formatMinuteOfDay(minute) });
      gapStart = null;
    }
  }
  return gaps;
}

function findUncoveredHours(queues: CoveringQueue[], nowMs: number): WeeklyInterval[] {
  const staffedHours = queues.filter((queue) => queue.members.length > 0).map((queue) => queue.hours);
  if (staffedHours.includes(null)) return [];

  const reportTimezone = queues.find((queue) => queue.hours !== null)?.hours?.timezone ?? 'UTC';
  const schedules = staffedHours
    .filter((hours) => hours !== null)
    .map(({ intervals, timezone }) => ({
      intervals,
      offsetMinutes: getMinuteOfWeek(timezone, nowMs) - getMinuteOfWeek(reportTimezone, nowMs),
    }));
  const isCovered = (minuteOfWeek: number) =>
    schedules.some(({ intervals, offsetMinutes }) =>
      containsMinuteOfWeek(intervals, minuteOfWeek + offsetMinutes),
    );
  return [0, 1, 2, 3, 4, 5, 6].flatMap((day) => findDayGaps(day, isCovered));
}

/**
 * Finds what no clinician covers. `queues` is a queue followed by the targets of its escalation steps.
 * Hours are reported in the first time zone among them, at the UTC offsets in force at `nowMs`.
 */
export function getCoverage(queues: CoveringQueue[], facilities: CoveredFacility[], nowMs: number) {
  return {
    unlicensedStates: findUnlicensedStates(queues, facilities),
    uncoveredHours: findUncoveredHours(queues, nowMs),
  };
}
