import { getRemainingSeconds } from './callStage';
import { getServerNow, recordServerTime } from './serverClock';

afterEach(() => jest.useRealTimers());

test("a countdown follows the server's clock on a device that is ten minutes fast", () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-01T02:10:00Z') });

  recordServerTime('2027-01-01T02:00:00Z');
  jest.advanceTimersByTime(12_000);

  expect(getRemainingSeconds('2027-01-01T02:00:30Z', getServerNow())).toBe(18);
});
