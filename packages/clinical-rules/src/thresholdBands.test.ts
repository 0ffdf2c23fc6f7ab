import { DEFAULT_VITAL_THRESHOLDS, getThresholdBands } from './index';

test('divides glucose at all four bounds', () => {
  expect(getThresholdBands('glucose', 'mg/dL')).toEqual([
    { from: 10, to: 54, flag: 'critical' },
    { from: 54, to: 70, flag: 'low' },
    { from: 70, to: 250, flag: 'normal' },
    { from: 250, to: 300, flag: 'high' },
    { from: 300, to: 1000, flag: 'critical' },
  ]);
});

test('omits the low and high bands of a measure with only critical bounds', () => {
  expect(getThresholdBands('systolic', 'mmHg')).toEqual([
    { from: 40, to: 90, flag: 'critical' },
    { from: 90, to: 180, flag: 'normal' },
    { from: 180, to: 300, flag: 'critical' },
  ]);
});

test('returns one normal band for a measure without bounds', () => {
  expect(getThresholdBands('weight', 'lb')).toEqual([{ from: 1.1, to: 771.6, flag: 'normal' }]);
});

test('extends the normal Fahrenheit band to the lowest and highest normal values', () => {
  expect(getThresholdBands('temp', '°F')).toEqual([
    { from: 86, to: 95.1, flag: 'critical' },
    { from: 95.1, to: 96.9, flag: 'low' },
    { from: 96.9, to: 100.3, flag: 'normal' },
    { from: 100.3, to: 113, flag: 'high' },
  ]);
});

test('ignores bounds outside the entry limits', () => {
  const hr = { criticalBelow: 10, lowBelow: 50, highAbove: 400, criticalAbove: null };

  expect(getThresholdBands('hr', 'bpm', { ...DEFAULT_VITAL_THRESHOLDS, hr })).toEqual([
    { from: 20, to: 50, flag: 'low' },
    { from: 50, to: 250, flag: 'normal' },
  ]);
});
