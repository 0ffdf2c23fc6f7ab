import type { FormField, UnitSystem } from '@tendline/clinical-rules';

import { buildField } from '@/test/templateBuilders';

import { getDefaultRuleValues, getRuleValues, parseRule } from './ruleForm';

const TEMPERATURE = { type: 'vitals', vitalType: 'temp' } as const;

function parseValue(settings: Partial<FormField>, value: string, unitSystem: UnitSystem = 'us') {
  const sourceField = buildField('source', settings);
  return parseRule(
    { ...getDefaultRuleValues(sourceField), value },
    { earlierFields: [sourceField], unitSystem },
  );
}

test.each<[Partial<FormField>, string, unknown]>([
  [{ type: 'yesno' }, 'false', false],
  [{ type: 'number' }, '-2,5', -2.5],
  [{ type: 'text' }, ' dizzy ', 'dizzy'],
  [{ type: 'date' }, '2026-03-01', '2026-03-01'],
  [{ type: 'multi', options: ['Hip'] }, 'Hip', 'Hip'],
  [TEMPERATURE, '100.4', 38],
])('parses a value for %j', (settings, text, expectedValue) => {
  expect(parseValue(settings, text)).toMatchObject({ rule: { value: expectedValue } });
});

test.each<[Partial<FormField>, string, string]>([
  [{ type: 'number' }, 'two', 'Enter a number.'],
  [{ type: 'text' }, ' ', 'Enter the words to look for.'],
  [{ type: 'date' }, '', 'Choose an answer.'],
  [{ type: 'choice', options: ['Hip'] }, 'Head', 'Choose an answer.'],
  [TEMPERATURE, '38', 'Enter 86 to 113 °F.'],
])('rejects a value for %j', (settings, text, message) => {
  expect(parseValue(settings, text)).toEqual({ status: 'invalid', path: 'value', message });
});

test('takes a vitals value unconverted from a metric admin', () => {
  expect(parseValue(TEMPERATURE, '38', 'metric')).toMatchObject({ rule: { value: 38 } });
});

test("shows a vitals value in the admin's unit", () => {
  const context = { earlierFields: [buildField('source', TEMPERATURE)], unitSystem: 'us' as const };

  expect(getRuleValues({ fieldKey: 'source', op: 'gt', value: 38 }, context).value).toBe('100.4');
});

test('asks for a source in place of one that is not earlier', () => {
  const context = { earlierFields: [], unitSystem: 'us' as const };
  const values = getRuleValues({ fieldKey: 'later', op: 'eq', value: true }, context);

  expect(parseRule(values, context)).toMatchObject({ status: 'invalid', path: 'fieldKey' });
});
