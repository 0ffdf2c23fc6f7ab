import { expect, test } from 'vitest';
import { getCoverage, type CoveringQueue } from './coverage';

const NOW_MS = Date.parse('2027-01-11T12:00:00Z');
const FACILITIES = [
  { name: 'Maple Grove', state: 'OH' },
  { name: 'Lakeside', state: 'PA' },
];

function buildDailyQueue(start: string, end: string, timezone = 'America/New_York'): CoveringQueue {
  const intervals = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, start, end }));
  return { hours: { timezone, intervals }, members: [{ licensedStates: ['OH'] }] };
}

function getMondayGaps(queues: CoveringQueue[]) {
  return getCoverage(queues, FACILITIES, NOW_MS).uncoveredHours.filter(({ day }) => day === 1);
}

test('names each state in which no member is licensed, with its facilities', () => {
  const { unlicensedStates } = getCoverage([buildDailyQueue('00:00', '00:00')], FACILITIES, NOW_MS);

  expect(unlicensedStates).toEqual([{ state: 'PA', facilityNames: ['Lakeside'] }]);
});

test("counts the licenses of an escalation queue's members", () => {
  const queues = [buildDailyQueue('00:00', '00:00'), { hours: null, members: [{ licensedStates: ['PA'] }] }];

  expect(getCoverage(queues, FACILITIES, NOW_MS).unlicensedStates).toEqual([]);
});

test('reports the hours between overnight shifts', () => {
  expect(getMondayGaps([buildDailyQueue('19:00', '07:00')])).toEqual([
    { day: 1, start: '07:00', end: '19:00' },
  ]);
});

test("converts an escalation queue's hours from its own time zone", () => {
  const queues = [buildDailyQueue('19:00', '07:00'), buildDailyQueue('07:00', '19:00', 'America/Chicago')];

  expect(getMondayGaps(queues)).toEqual([{ day: 1, start: '07:00', end: '08:00' }]);
});

test('a queue without members covers no hour', () => {
  expect(getMondayGaps([{ hours: null, members: [] }])).toEqual([{ day: 1, start: '00:00', end: '00:00' }]);
});
