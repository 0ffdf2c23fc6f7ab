import { buildContent, buildField } from '@/test/templateBuilders';

import { describeInvalidatedRules, getInvalidatedFields, getRootField } from './dependentFields';

const source = buildField('source', { type: 'choice', options: ['Head', 'Hip'] });
const dependent = buildField('dependent', { showIf: { fieldKey: 'source', op: 'eq', value: 'Hip' } });

test.each([
  ['is removed', [dependent]],
  ['comes later', [dependent, source]],
  ['has another type', [{ ...source, type: 'multi' as const }, dependent]],
  ['loses the option', [{ ...source, options: ['Head'] }, dependent]],
])('reports a rule whose source %s', (_, fields) => {
  expect(getInvalidatedFields(buildContent([source, dependent]), buildContent(fields))).toEqual([dependent]);
});

test('does not report a rule that was already invalid', () => {
  expect(getInvalidatedFields(buildContent([dependent, source]), buildContent([dependent]))).toEqual([]);
});

test('follows a chain of rules to its first field', () => {
  const last = buildField('last', { showIf: { fieldKey: 'dependent', op: 'eq', value: true } });

  expect(getRootField([source, dependent, last], 'last')).toBe(source);
});

test('does not follow a rule to a later field', () => {
  expect(getRootField([dependent, source], 'dependent')).toBe(dependent);
});

test('names three fields and counts the rest', () => {
  const fields = ['a', 'b', 'c', 'd', 'e'].map((key) => buildField(key));

  expect(describeInvalidatedRules(fields)).toContain('“a”, “b”, “c” and 2 more');
});
