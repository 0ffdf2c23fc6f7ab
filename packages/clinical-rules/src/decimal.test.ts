import { parseDecimal } from './index';

test.each([
  ['82', 82],
  ['37.5', 37.5],
  ['37,5', 37.5],
  [' 98. ', 98],
  [',5', 0.5],
  ['1,000', 1000],
  ['1,25', 1.25],
  ['0,125', 0.125],
  ['0', 0],
  ['-4', -4],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '.', '-', '1,2.3', '12 0', '1e2', '0x10', 'Infinity', '82%'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
