import type { FormField, RuleOperator } from '@tendline/clinical-rules';

import { buildField } from '@/test/templateBuilders';

import { describeRule } from './describeRule';

test.each<[Partial<FormField>, RuleOperator, string | number | boolean, string]>([
  [{ type: 'yesno' }, 'eq', true, 'is Yes'],
  [{ type: 'choice', options: ['Hip'] }, 'neq', 'Hip', 'is not Hip'],
  [{ type: 'multi', options: ['Hip'] }, 'includes', 'Hip', 'includes Hip'],
  [{ type: 'text' }, 'includes', 'dizzy', 'contains “dizzy”'],
  [{ type: 'number', unit: 'cm' }, 'lt', 0, 'is below 0 cm'],
  [{ type: 'date' }, 'gt', '2026-03-01', 'is after Mar 1, 2026'],
  [{ type: 'vitals', vitalType: 'temp' }, 'gt', 38, 'is above 100.4 °F'],
  [{ type: 'vitals', vitalType: 'bp' }, 'lt', 90, 'is below 90 mmHg systolic'],
])('describes a rule on %j', (settings, op, value, expectedEnding) => {
  const sourceField = buildField('source', { label: 'Fall?', ...settings });

  expect(describeRule({ fieldKey: 'source', op, value }, sourceField, 'us')).toBe(
    `Show when Fall? ${expectedEnding}`,
  );
});

test('leaves out a value that no longer fits the type of the source', () => {
  const sourceField = buildField('source', { label: 'When?', type: 'date' });

  expect(describeRule({ fieldKey: 'source', op: 'eq', value: 'Room 4' }, sourceField, 'us')).toBe(
    'Depends on When?',
  );
});
