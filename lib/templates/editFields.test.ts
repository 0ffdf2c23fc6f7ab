import { buildContent, buildField } from '@/test/templateBuilders';

import {
  duplicateField,
  getEarlierFields,
  moveField,
  moveFieldToSection,
  putField,
  removeField,
} from './editFields';
import type { TemplateContent } from './templateContent';

const a = buildField('a');
const b = buildField('b', { showIf: { fieldKey: 'a', op: 'eq', value: true } });
const c = buildField('c', { sectionKey: 'second' });
const content = buildContent([a, b, c]);

const getLayout = ({ fields }: TemplateContent) =>
  fields.map(({ sectionKey, key }) => `${sectionKey}.${key}`);

test('adds a field at the end of its section', () => {
  expect(getLayout(putField(content, buildField('d')))).toEqual([
    'first.a',
    'first.b',
    'first.d',
    'second.c',
  ]);
});

test('keeps a rule whose source is removed', () => {
  expect(removeField(content, 'a').fields).toEqual([b, c]);
});

test('puts a duplicate after its original', () => {
  expect(duplicateField(content, 'b', 'copy').fields).toEqual([
    a,
    b,
    { ...b, key: 'copy', label: 'b (copy)' },
    c,
  ]);
});

test('shortens the label of a duplicate to the limit', () => {
  const { fields } = duplicateField(buildContent([buildField('a', { label: 'x'.repeat(200) })]), 'a', 'copy');

  expect(fields[1]?.label).toHaveLength(200);
});

describe('moveField', () => {
  test('swaps two fields of a section', () => {
    expect(getLayout(moveField(content, a, 1))).toEqual(['first.b', 'first.a', 'second.c']);
  });

  test('moves the last field of a section to the start of the next', () => {
    expect(getLayout(moveField(content, b, 1))).toEqual(['first.a', 'second.b', 'second.c']);
  });

  test('moves the first field of a section to the end of the previous', () => {
    expect(getLayout(moveField(content, c, -1))).toEqual(['first.a', 'first.b', 'first.c']);
  });

  test('enters an empty section', () => {
    expect(getLayout(moveField(buildContent([a]), a, 1))).toEqual(['second.a']);
  });

  test('leaves the first field of the form in place', () => {
    expect(moveField(content, a, -1)).toBe(content);
  });
});

test('moves a field to the end of another section', () => {
  expect(getLayout(moveFieldToSection(content, a, 'second'))).toEqual(['first.b', 'second.c', 'second.a']);
});

describe('getEarlierFields', () => {
  test('excludes the field itself and later fields', () => {
    expect(getEarlierFields(content, b)).toEqual([a]);
  });

  test('places a new field at the end of its section', () => {
    expect(getEarlierFields(content, buildField('new'))).toEqual([a, b]);
  });
});
