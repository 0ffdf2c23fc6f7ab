import { INPUT_LIMITS } from '../inputRules';
import { getAnswerProblems, getAnswerTypeProblems } from './answerProblems';
import type { Answer, FieldType, FormField } from './formTypes';

function buildField(type: FieldType, overrides: Partial<FormField> = {}): FormField {
  const options = ['Hip', 'Head'];
  return { key: 'field', sectionKey: 'main', label: 'Field', type, required: true, options, ...overrides };
}

function getCode(field: FormField, answer: Answer | undefined) {
  return getAnswerProblems([field], { field: answer })[0]?.code;
}

describe('a required field', () => {
  test.each<[FieldType, Answer | undefined]>([
    ['yesno', undefined],
    ['text', ' \n'],
    ['multi', []],
  ])('of type %s is not answered by %j', (type, answer) => {
    expect(getCode(buildField(type), answer)).toBe('required');
  });

  test.each<[FieldType, Answer]>([
    ['yesno', false],
    ['number', 0],
    ['text', 'No'],
    ['choice', 'Hip'],
    ['multi', ['Head', 'Hip']],
    ['date', '2028-02-29'],
    ['vitals', { readingId: 'reading', value: 97 }],
  ])('of type %s is answered by %j', (type, answer) => {
    expect(getCode(buildField(type), answer)).toBeUndefined();
  });

  test('is not required while it is hidden', () => {
    const fields = [
      buildField('yesno', { key: 'fall' }),
      buildField('text', { showIf: { fieldKey: 'fall', op: 'eq', value: true } }),
    ];

    expect(getAnswerProblems(fields, { fall: false })).toEqual([]);
  });
});

test.each<[FieldType, Answer]>([
  ['yesno', 'yes'],
  ['number', '5'],
  ['number', Number.NaN],
  ['text', 5],
  ['choice', 'Knee'],
  ['multi', 'Hip'],
  ['multi', ['Hip', 'Hip']],
  ['date', '2027-02-29'],
  ['vitals', ['Hip']],
])('a %s field refuses %j', (type, answer) => {
  expect(getCode(buildField(type), answer)).toBe('invalid_value');
});

test.each([
  [-1, 'below_minimum'],
  [0, undefined],
  [10, undefined],
  [10.5, 'above_maximum'],
])('%d in a field from 0 to 10 gives %s', (answer, expectedCode) => {
  expect(getCode(buildField('number', { min: 0, max: 10 }), answer)).toBe(expectedCode);
});

test.each([
  [INPUT_LIMITS.freeTextLength, undefined],
  [INPUT_LIMITS.freeTextLength + 1, 'too_long'],
])('text of %i characters gives %s', (length, expectedCode) => {
  expect(getCode(buildField('text'), 'a'.repeat(length))).toBe(expectedCode);
});

describe('a draft', () => {
  test('may hold a number outside its range', () => {
    expect(getAnswerTypeProblems([buildField('number', { max: 10 })], { field: 11 })).toEqual([]);
  });

  test('may not hold an answer of another type', () => {
    expect(getAnswerTypeProblems([buildField('number')], { field: 'ten' })).toEqual([
      { fieldKey: 'field', code: 'invalid_value' },
    ]);
  });

  test('may not hold an answer to an unknown field', () => {
    expect(getAnswerTypeProblems([], { other: 'text' })).toEqual([
      { fieldKey: 'other', code: 'unknown_field' },
    ]);
  });
});
