import type { FormField } from '@tendline/clinical-rules';

import { buildField } from '@/test/templateBuilders';

import { getInputName, getUnsavedReadingName, type FormValue } from './formValues';
import { getInputErrors } from './inputErrors';

function getError(settings: Partial<FormField>, value: FormValue): string | undefined {
  return getInputErrors([buildField('field', settings)], { [getInputName('field')]: value }).get('field');
}

test.each([
  [{ min: 0, max: 10 }, '11', 'Enter a number from 0 to 10'],
  [{ min: 0, max: 10 }, '10', undefined],
  [{ min: 1 }, '0', 'Enter 1 or more'],
  [{ max: 5 }, '5,5', 'Enter 5 or less'],
])('checks the limits %j against %s', (limits, text, expectedError) => {
  expect(getError({ type: 'number', ...limits }, text)).toBe(expectedError);
});

test('refuses text that is no number in an optional field', () => {
  expect(getError({ type: 'number' }, '2 x 3')).toBe('Enter a number, such as 6 or 6.5');
});

test('accepts No in a required field', () => {
  expect(getError({ required: true }, false)).toBeUndefined();
});

test('ignores the text of a hidden number field', () => {
  const showIf = { fieldKey: 'fall', op: 'eq', value: true } as const;
  const fields = [buildField('fall'), buildField('pain', { type: 'number', required: true, showIf })];

  const errors = getInputErrors(fields, { [getInputName('fall')]: false, [getInputName('pain')]: 'bad' });

  expect(errors.size).toBe(0);
});

test('refuses a vitals field whose typed reading is not saved', () => {
  const fields = [buildField('spo2', { type: 'vitals', vitalType: 'spo2' })];

  const errors = getInputErrors(fields, { [getUnsavedReadingName('spo2')]: true });

  expect(errors.get('spo2')).toBe('Save or cancel this reading first');
});
