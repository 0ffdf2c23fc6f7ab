import type { FormField } from '@tendline/clinical-rules';

import { buildContent, buildField } from '@/test/templateBuilders';

import { removeSection } from './editSections';
import { mergeEdits } from './mergeEdits';
import type { TemplateContent } from './templateContent';

const a = buildField('a');
const b = buildField('b');
const c = buildField('c');
const editedB = { ...b, required: true };
const base = buildContent([a, b, c]);

const mergeContents = (local: TemplateContent, remote: TemplateContent) =>
  mergeEdits({ base, local, remote }, () => 'copy');
const mergeFields = (local: FormField[], remote: FormField[]) =>
  mergeContents(buildContent(local), buildContent(remote)).content.fields;

test('combines edits of different fields', () => {
  const editedA = { ...a, label: 'Fall?' };

  expect(mergeFields([editedA, b, c], [a, editedB, c])).toEqual([editedA, editedB, c]);
});

test('keeps the additions of both sides in place', () => {
  const localField = buildField('local');
  const remoteField = buildField('remote');

  expect(mergeFields([a, localField, b, c], [a, b, remoteField, c])).toEqual([
    a,
    localField,
    b,
    remoteField,
    c,
  ]);
});

test('applies the removals of both sides', () => {
  expect(mergeFields([b, c], [a, b])).toEqual([b]);
});

test('keeps a local edit of a field that was removed remotely', () => {
  expect(mergeFields([a, editedB, c], [a, c])).toEqual([a, editedB, c]);
});

test('keeps a remote edit of a field that was removed locally', () => {
  expect(mergeFields([a, c], [a, editedB, c])).toEqual([a, editedB, c]);
});

test('follows a local reordering', () => {
  expect(mergeFields([c, a, b], [a, editedB, c])).toEqual([c, a, editedB]);
});

test('follows a remote reordering', () => {
  expect(mergeFields([a, editedB, c], [c, a, b])).toEqual([c, a, editedB]);
});

test('keeps both versions of a field that both sides changed', () => {
  const remoteB = { ...b, label: 'Where?' };

  expect(mergeContents(buildContent([a, editedB, c]), buildContent([a, remoteB, c]))).toMatchObject({
    content: { fields: [a, editedB, { ...remoteB, key: 'copy', label: 'Where? (copy)' }, c] },
    duplicatedLabels: ['b'],
  });
});

test('makes no copy where both sides made the same change', () => {
  expect(mergeFields([a, editedB, c], [a, editedB, c])).toEqual([a, editedB, c]);
});

test('restores a removed section that the other side added a field to', () => {
  const local = buildContent([a, b, c, buildField('d', { sectionKey: 'second' })]);

  expect(mergeContents(local, removeSection(base, 'second')).content).toEqual(local);
});

test('reports a remote name that the local one replaces', () => {
  expect(mergeContents({ ...base, name: 'Local' }, { ...base, name: 'Remote' })).toMatchObject({
    content: { name: 'Local' },
    replacedTexts: ['Remote'],
  });
});
