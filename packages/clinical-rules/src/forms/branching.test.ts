import { getVisibleFields, getVisibleSections, removeHiddenAnswers } from './branching';
import { RULE_OPERATORS } from './formTypes';
import type { Answer, BranchingRule, FieldType, FormField, RuleOperator } from './formTypes';

function buildField(key: string, type: FieldType, showIf?: BranchingRule): FormField {
  return { key, sectionKey: key, label: key, type, required: false, showIf };
}

function isShown(
  type: FieldType,
  answer: Answer | undefined,
  op: RuleOperator,
  value: BranchingRule['value'],
) {
  const fields = [
    buildField('source', type),
    buildField('target', 'text', { fieldKey: 'source', op, value }),
  ];
  return getVisibleFields(fields, { source: answer }).length === 2;
}

const FALL_FIELDS = [
  buildField('fall', 'yesno'),
  buildField('site', 'choice', { fieldKey: 'fall', op: 'eq', value: true }),
  buildField('details', 'text', { fieldKey: 'site', op: 'neq', value: 'None' }),
];

describe('a rule', () => {
  test.each<[FieldType, Answer, RuleOperator, BranchingRule['value'], boolean]>([
    ['yesno', true, 'eq', true, true],
    ['yesno', false, 'eq', true, false],
    ['yesno', false, 'eq', false, true],
    ['yesno', false, 'neq', true, true],
    ['number', 0, 'eq', 0, true],
    ['number', 10, 'gt', 9, true],
    ['number', 9, 'gt', 9, false],
    ['number', 8, 'lt', 9, true],
    ['number', 9, 'lt', 9, false],
    ['choice', 'Hip', 'eq', 'Hip', true],
    ['choice', 'Hip', 'neq', 'Hip', false],
    ['multi', ['Head', 'Hip'], 'includes', 'Hip', true],
    ['multi', ['Hip joint'], 'includes', 'Hip', false],
    ['date', '2027-01-10', 'gt', '2027-01-09', true],
    ['date', '2027-01-10', 'lt', '2027-01-10', false],
    ['text', ' Chest PAIN ', 'eq', 'chest pain', true],
    ['text', 'Sharp chest pain', 'includes', 'Chest', true],
    ['text', 'Back pain', 'includes', 'chest', false],
    ['vitals', { readingId: 'reading', value: 89 }, 'lt', 90, true],
    ['vitals', { readingId: 'reading', value: 90 }, 'lt', 90, false],
  ])('on a %s field with answer %j and %s %j is %s', (type, answer, op, value, expected) => {
    expect(isShown(type, answer, op, value)).toBe(expected);
  });

  test.each(RULE_OPERATORS)('with %s is false on an unanswered field', (op) => {
    expect(isShown('number', undefined, op, 5)).toBe(false);
  });

  test('with neq is false on blank text', () => {
    expect(isShown('text', '  ', 'neq', 'none')).toBe(false);
  });

  test('with neq is false on an answer of another type', () => {
    expect(isShown('number', 'abc', 'neq', 5)).toBe(false);
  });

  test('is false on a hidden field that still has an answer', () => {
    expect(getVisibleFields(FALL_FIELDS, { fall: false, site: 'Hip' })).toMatchObject([{ key: 'fall' }]);
  });

  test('is false on a later field', () => {
    const fields = FALL_FIELDS.slice(0, 2).reverse();

    expect(getVisibleFields(fields, { fall: true })).toMatchObject([{ key: 'fall' }]);
  });
});

test('a section without a visible field is skipped', () => {
  const sections = FALL_FIELDS.map(({ key }) => ({ key, title: key }));

  expect(getVisibleSections({ sections, fields: FALL_FIELDS }, { fall: true })).toMatchObject([
    { key: 'fall' },
    { key: 'site' },
  ]);
});

describe('removeHiddenAnswers', () => {
  test('removes a chain of hidden answers', () => {
    expect(removeHiddenAnswers(FALL_FIELDS, { fall: false, site: 'Hip', details: 'Bruise' })).toEqual({
      fall: false,
    });
  });

  test('removes a blank answer', () => {
    expect(removeHiddenAnswers(FALL_FIELDS, { fall: true, site: 'Hip', details: ' ' })).toEqual({
      fall: true,
      site: 'Hip',
    });
  });
});
