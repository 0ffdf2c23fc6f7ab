import { buildContent, buildField } from '@/test/templateBuilders';

import { duplicateSection, moveSection, putSection, removeSection } from './editSections';

const a = buildField('a');
const b = buildField('b', { sectionKey: 'second', showIf: { fieldKey: 'a', op: 'eq', value: true } });
const c = buildField('c', { sectionKey: 'second', showIf: { fieldKey: 'b', op: 'eq', value: true } });
const content = buildContent([a, b, c]);

function duplicateSecondSection() {
  let keyCount = 0;
  return duplicateSection(content, { key: 'second', title: 'Injury' }, () => `copy${keyCount++}`);
}

test('renames a section in place', () => {
  const { sections } = putSection(content, { key: 'first', title: 'Event' });

  expect(sections.map(({ title }) => title)).toEqual(['Event', 'Injury']);
});

test('moves the fields with their section', () => {
  expect(moveSection(content, 'second', -1).fields).toEqual([b, c, a]);
});

test('removes the fields with their section', () => {
  expect(removeSection(content, 'second').fields).toEqual([a]);
});

test('links a copied rule to the copy of its source', () => {
  const [, , , copyOfB, copyOfC] = duplicateSecondSection().fields;

  expect(copyOfC?.showIf?.fieldKey).toBe(copyOfB?.key);
});

test('keeps a copied rule on a source outside the section', () => {
  expect(duplicateSecondSection().fields[3]).toEqual({ ...b, key: 'copy1', sectionKey: 'copy0' });
});
