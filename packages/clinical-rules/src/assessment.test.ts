import { assessVital, convertToMeasurement, DEFAULT_VITAL_THRESHOLDS, getVitalFlag } from './index';
import type { VitalFlag, VitalType } from './index';

describe('getVitalFlag', () => {
  test.each<[VitalType, number, VitalFlag]>([
    ['spo2', 84, 'critical'],
    ['spo2', 85, 'low'],
    ['spo2', 89, 'low'],
    ['spo2', 90, 'normal'],
    ['spo2', 100, 'normal'],
    ['hr', 20, 'low'],
    ['hr', 49, 'low'],
    ['hr', 50, 'normal'],
    ['hr', 120, 'normal'],
    ['hr', 121, 'high'],
    ['hr', 250, 'high'],
    ['temp', 35.0, 'critical'],
    ['temp', 35.1, 'low'],
    ['temp', 36.0, 'low'],
    ['temp', 36.1, 'normal'],
    ['temp', 37.9, 'normal'],
    ['temp', 38.0, 'high'],
    ['temp', 45, 'high'],
    ['resp', 9, 'critical'],
    ['resp', 10, 'low'],
    ['resp', 11, 'low'],
    ['resp', 12, 'normal'],
    ['resp', 20, 'normal'],
    ['resp', 21, 'high'],
    ['resp', 28, 'high'],
    ['resp', 29, 'critical'],
    ['glucose', 53, 'critical'],
    ['glucose', 54, 'low'],
    ['glucose', 69, 'low'],
    ['glucose', 70, 'normal'],
    ['glucose', 250, 'normal'],
    ['glucose', 251, 'high'],
    ['glucose', 300, 'high'],
    ['glucose', 301, 'critical'],
    ['weight', 0.5, 'normal'],
    ['weight', 350, 'normal'],
  ])('flags %s %d as %s', (type, value, expectedFlag) => {
    expect(getVitalFlag({ type, value })).toBe(expectedFlag);
  });

  test.each<[number, number, VitalFlag]>([
    [89, 60, 'critical'],
    [90, 60, 'normal'],
    [180, 80, 'normal'],
    [181, 80, 'critical'],
    [150, 90, 'normal'],
    [150, 91, 'high'],
    [150, 115, 'high'],
    [150, 116, 'critical'],
  ])('flags blood pressure %i/%i as %s', (value, value2, expectedFlag) => {
    expect(getVitalFlag({ type: 'bp', value, value2 })).toBe(expectedFlag);
  });

  test.each<[number, VitalFlag]>([
    [95.0, 'critical'],
    [95.1, 'low'],
    [96.8, 'low'],
    [96.9, 'normal'],
    [100.3, 'normal'],
    [100.4, 'high'],
  ])('flags %d °F as %s', (value, expectedFlag) => {
    expect(getVitalFlag(convertToMeasurement({ type: 'temp', value, unit: '°F' }))).toBe(expectedFlag);
  });

  test.each<[VitalType, number, VitalFlag]>([
    ['temp', 37.94, 'normal'],
    ['temp', 37.95, 'high'],
    ['spo2', 89.4, 'low'],
    ['spo2', 89.5, 'normal'],
  ])('rounds %s %d before flagging it as %s', (type, value, expectedFlag) => {
    expect(getVitalFlag({ type, value })).toBe(expectedFlag);
  });

  test("applies an organization's thresholds", () => {
    const spo2 = { ...DEFAULT_VITAL_THRESHOLDS.spo2, lowBelow: 94 };

    expect(getVitalFlag({ type: 'spo2', value: 93 }, { ...DEFAULT_VITAL_THRESHOLDS, spo2 })).toBe('low');
  });
});

describe('assessVital', () => {
  test.each<[VitalType, number, boolean]>([
    ['spo2', 84, true],
    ['spo2', 85, false],
    ['hr', 40, true],
    ['hr', 41, false],
    ['hr', 130, false],
    ['hr', 131, true],
    ['temp', 39.0, false],
    ['temp', 39.1, true],
  ])('reports for %s %d that requiresPrompt is %s', (type, value, expectedRequiresPrompt) => {
    expect(assessVital({ type, value }).requiresPrompt).toBe(expectedRequiresPrompt);
  });

  test.each([
    [102.2, false],
    [102.3, true],
  ])('reports for %d °F that requiresPrompt is %s', (value, expectedRequiresPrompt) => {
    const measurement = convertToMeasurement({ type: 'temp', value, unit: '°F' });

    expect(assessVital(measurement).requiresPrompt).toBe(expectedRequiresPrompt);
  });

  test.each([
    [53, 'low'],
    [69, 'low'],
    [100, null],
    [251, 'high'],
    [301, 'high'],
  ])('gives glucose %i the direction %s', (value, expectedDirection) => {
    expect(assessVital({ type: 'glucose', value }).direction).toBe(expectedDirection);
  });

  test.each([
    [150, 100, 'diastolic'],
    [190, 100, 'systolic'],
    [190, 120, 'systolic'],
  ])('attributes the flag of %i/%i to the %s pressure', (value, value2, expectedMeasure) => {
    expect(assessVital({ type: 'bp', value, value2 }).measure).toBe(expectedMeasure);
  });
});
