import { buildField } from '@/test/templateBuilders';

import { convertToFormValues, getInputName, parseFormValues, type FormValue } from './formValues';

const WIDTH_FIELD = buildField('width', { type: 'number' });

const parseWidth = (value: FormValue) => parseFormValues([WIDTH_FIELD], { [getInputName('width')]: value });

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['0', 0],
  ['-3', -3],
])('parses the typed number %s', (text, expectedNumber) => {
  expect(parseWidth(text).answers).toEqual({ width: expectedNumber });
});

test('keeps text that is no number apart from the answers', () => {
  expect(parseWidth('2 x 3')).toEqual({ answers: {}, unparsedTexts: { width: '2 x 3' } });
});

test.each([null, '', '  '])('treats %j as no answer', (value) => {
  expect(parseWidth(value)).toEqual({ answers: {}, unparsedTexts: {} });
});

test('restores the inputs from what it parsed', () => {
  const fields = [WIDTH_FIELD, buildField('depth', { type: 'number' }), buildField('fall')];
  const input = { answers: { width: 2.5, fall: false }, unparsedTexts: { depth: 'deep' } };

  expect(parseFormValues(fields, convertToFormValues(fields, input))).toEqual(input);
});
