import { expect, test } from 'vitest';
import { resolveDeviceTime } from './deviceTime';

const parseTime = (time: string) => new Date(`2026-03-04T${time}Z`);
const clock = { now: () => parseTime('12:00') };

test.each([
  ['a correct clock keeps the time', '09:00', '12:00', '09:00'],
  ['a skew of 2 minutes keeps the time', '09:00', '11:58', '09:00'],
  ['a skew of 3 minutes is corrected', '09:00', '11:57', '09:03'],
  ['a fast clock is corrected', '16:30', '17:00', '11:30'],
  ['a time slightly in the future becomes now', '12:01', '12:01', '12:00'],
  ['a clock that was reset after the capture keeps the time', '09:00', '00:01', '09:00'],
  ['a fast clock that was set right before the upload gives now', '17:00', '12:00', '12:00'],
])('%s', (_description, capturedAt, sentAt, expectedTime) => {
  expect(resolveDeviceTime(clock, parseTime(capturedAt), parseTime(sentAt))).toEqual(parseTime(expectedTime));
});

test('a future time without sentAt becomes now', () => {
  expect(resolveDeviceTime(clock, new Date('2099-01-01'), undefined)).toEqual(clock.now());
});
