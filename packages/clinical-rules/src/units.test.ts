import { convertToMeasurement, convertToUnit, getDisplayUnit, validateVitalEntry } from './index';
import type { VitalEntry } from './index';

function listEntries({ type, unit }: Omit<VitalEntry, 'value'>, min: number, max: number): VitalEntry[] {
  const entryCount = Math.round((max - min) * 10) + 1;
  return Array.from({ length: entryCount }, (_, index) => ({ type, unit, value: (min * 10 + index) / 10 }));
}

describe.each([
  { type: 'temp', unit: '°F', min: 86, max: 113 },
  { type: 'temp', unit: '°C', min: 30, max: 45 },
  { type: 'weight', unit: 'lb', min: 1.1, max: 771.6 },
  { type: 'weight', unit: 'kg', min: 0.5, max: 350 },
] as const)('every tenth from $min to $max $unit', ({ type, unit, min, max }) => {
  const entries = listEntries({ type, unit }, min, max);

  test('is accepted', () => {
    expect(entries.filter((entry) => validateVitalEntry(entry) !== null)).toEqual([]);
  });

  test('reads back unchanged', () => {
    const displayedValues = entries.map((entry) =>
      convertToUnit(type, convertToMeasurement(entry).value, unit),
    );

    expect(displayedValues).toEqual(entries.map((entry) => entry.value));
  });
});

test.each<[VitalEntry, number]>([
  [{ type: 'temp', value: 100.4, unit: '°F' }, 38],
  [{ type: 'weight', value: 142.3, unit: 'lb' }, 64.546],
  [{ type: 'temp', value: 37.26, unit: '°C' }, 37.3],
  [{ type: 'spo2', value: 96.5, unit: '%' }, 97],
])('stores %j as %d', (entry, expectedValue) => {
  expect(convertToMeasurement(entry)).toEqual({ type: entry.type, value: expectedValue, value2: null });
});

test('stores both components of a blood pressure', () => {
  const measurement = convertToMeasurement({ type: 'bp', value: 128, value2: 76, unit: 'mmHg' });

  expect(measurement).toEqual({ type: 'bp', value: 128, value2: 76 });
});

test('rounds a value entered in pounds for a metric display', () => {
  expect(convertToUnit('weight', 64.546, 'kg')).toBe(64.5);
});

test.each([
  ['temp', 'us', '°F'],
  ['temp', 'metric', '°C'],
  ['weight', 'us', 'lb'],
  ['weight', 'metric', 'kg'],
  ['glucose', 'metric', 'mg/dL'],
] as const)('displays %s for the %s preference in %s', (type, unitSystem, expectedUnit) => {
  expect(getDisplayUnit(type, unitSystem)).toBe(expectedUnit);
});
