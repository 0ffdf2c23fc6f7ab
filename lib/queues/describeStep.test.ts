import { formatWaitTime, getWaitTimeOptions } from './describeStep';

test.each([
  [60, '60 s'],
  [90, '90 s'],
  [120, '2 min'],
])('formats a wait of %i seconds as "%s"', (afterSec, expectedText) => {
  expect(formatWaitTime(afterSec)).toBe(expectedText);
});

test('offers a saved wait time that is not a usual one, in order', () => {
  const values = getWaitTimeOptions(20).map(({ value }) => value);

  expect(values.slice(0, 3)).toEqual([15, 20, 30]);
});
