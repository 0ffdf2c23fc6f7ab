import { validateVitalEntry } from './index';

describe.each([
  { type: 'spo2', unit: '%', min: 50, max: 100, step: 1 },
  { type: 'hr', unit: 'bpm', min: 20, max: 250, step: 1 },
  { type: 'resp', unit: '/min', min: 0, max: 80, step: 1 },
  { type: 'glucose', unit: 'mg/dL', min: 10, max: 1000, step: 1 },
  { type: 'temp', unit: '°C', min: 30, max: 45, step: 0.1 },
  { type: 'temp', unit: '°F', min: 86, max: 113, step: 0.1 },
  { type: 'weight', unit: 'kg', min: 0.5, max: 350, step: 0.1 },
  { type: 'weight', unit: 'lb', min: 1.1, max: 771.6, step: 0.1 },
] as const)('$type in $unit', ({ type, unit, min, max, step }) => {
  test.each([min, max])('accepts %d', (value) => {
    expect(validateVitalEntry({ type, unit, value })).toBeNull();
  });

  test.each([min - step, max + step])('rejects %d with the limits in the entered unit', (value) => {
    const expectedError = { reason: 'out_of_range', field: 'value', min, max, unit };

    expect(validateVitalEntry({ type, unit, value })).toEqual(expectedError);
  });
});

describe('blood pressure', () => {
  const validatePressure = (value: number, value2: number | null) =>
    validateVitalEntry({ type: 'bp', unit: 'mmHg', value, value2 });

  test.each([
    [40, 20],
    [300, 200],
    [100, 99],
  ])('accepts %i/%i', (value, value2) => {
    expect(validatePressure(value, value2)).toBeNull();
  });

  test.each([
    [39, 20, 'value'],
    [301, 80, 'value'],
    [120, 19, 'value2'],
    [300, 201, 'value2'],
  ])('rejects %i/%i because %s is out of range', (value, value2, expectedField) => {
    expect(validatePressure(value, value2)).toMatchObject({ reason: 'out_of_range', field: expectedField });
  });

  test.each([100, 99.6, 101])('rejects a diastolic pressure of %d with a systolic of 100', (value2) => {
    expect(validatePressure(100, value2)).toEqual({ reason: 'diastolic_not_below_systolic' });
  });

  test('requires the diastolic pressure', () => {
    expect(validatePressure(120, null)).toEqual({ reason: 'diastolic_missing' });
  });
});

test.each([NaN, Infinity, -Infinity, Number.MAX_VALUE])('rejects %d as out of range', (value) => {
  expect(validateVitalEntry({ type: 'temp', unit: '°C', value })).toMatchObject({ reason: 'out_of_range' });
});

test('rejects the unit of another type', () => {
  expect(validateVitalEntry({ type: 'temp', unit: 'kg', value: 37 })).toEqual({ reason: 'unit_mismatch' });
});

test('rejects a second value for a type that has one', () => {
  const error = validateVitalEntry({ type: 'hr', unit: 'bpm', value: 70, value2: 60 });

  expect(error).toEqual({ reason: 'unexpected_value2' });
});
