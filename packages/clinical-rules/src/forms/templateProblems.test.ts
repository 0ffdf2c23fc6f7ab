import { isValidFormKey, type BranchingRule, type FormField } from './formTypes';
import { getTemplateProblems } from './templateProblems';

const SECTION = { key: 'main', title: 'Main' };

function buildField(key: string, overrides: Partial<FormField> = {}): FormField {
  return { key, sectionKey: 'main', label: key, type: 'text', required: false, ...overrides };
}

function getCodes(fields: FormField[], sections = [SECTION]) {
  return getTemplateProblems({ sections, fields }).map(({ code }) => code);
}

test('a form needs a field', () => {
  expect(getCodes([])).toEqual(['form_empty']);
});

test('a section needs a title', () => {
  expect(getCodes([buildField('first')], [{ key: 'main', title: ' ' }])).toEqual(['title_missing']);
});

test('a section needs a field', () => {
  const sections = [SECTION, { key: 'other', title: 'Other' }];

  expect(getTemplateProblems({ sections, fields: [buildField('first')] })).toEqual([
    { scope: 'section', sectionKey: 'other', code: 'section_empty' },
  ]);
});

test.each<[Partial<FormField>, string[]]>([
  [{ label: '' }, ['label_missing']],
  [{ type: 'choice' }, ['options_missing']],
  [{ type: 'multi', options: ['Hip', ''] }, ['option_blank']],
  [{ type: 'choice', options: ['Hip', 'hip '] }, ['option_duplicate']],
  [{ type: 'number', min: 5, max: 4 }, ['range_reversed']],
  [{ type: 'number', min: 5, max: 5 }, []],
  [{ type: 'vitals' }, ['vital_type_missing']],
])('a field with %j has the problems %j', (overrides, expectedCodes) => {
  expect(getCodes([buildField('first', overrides)])).toEqual(expectedCodes);
});

test.each<[BranchingRule, string[]]>([
  [{ fieldKey: 'sites', op: 'includes', value: 'Hip' }, []],
  [{ fieldKey: 'spo2', op: 'lt', value: 90 }, []],
  [{ fieldKey: 'deleted', op: 'eq', value: 'Hip' }, ['rule_field_missing']],
  [{ fieldKey: 'later', op: 'eq', value: 'Hip' }, ['rule_field_not_earlier']],
  [{ fieldKey: 'target', op: 'eq', value: 'Hip' }, ['rule_field_not_earlier']],
  [{ fieldKey: 'sites', op: 'gt', value: 'Hip' }, ['rule_operator_invalid']],
  [{ fieldKey: 'sites', op: 'includes', value: 'Knee' }, ['rule_value_invalid']],
  [{ fieldKey: 'spo2', op: 'lt', value: '90' }, ['rule_value_invalid']],
])('the rule %j has the problems %j', (showIf, expectedCodes) => {
  const fields = [
    buildField('sites', { type: 'multi', options: ['Hip'] }),
    buildField('spo2', { type: 'vitals', vitalType: 'spo2' }),
    buildField('target', { showIf }),
    buildField('later'),
  ];

  expect(getCodes(fields)).toEqual(expectedCodes);
});

test.each([
  ['injury_site2', true],
  ['2nd', false],
  ['a.b', false],
  ['constructor', false],
  ['prototype', false],
])('isValidFormKey(%s) is %s', (key, expected) => {
  expect(isValidFormKey(key)).toBe(expected);
});
