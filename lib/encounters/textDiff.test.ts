import { getTextDiff } from './textDiff';

test('marks the words that were removed and added', () => {
  expect(getTextDiff('Oxygen at 2 L overnight', 'Oxygen at 4 L overnight')).toEqual([
    { type: 'unchanged', text: 'Oxygen at' },
    { type: 'removed', text: ' 2' },
    { type: 'added', text: ' 4' },
    { type: 'unchanged', text: ' L overnight' },
  ]);
});

test('replaces a decimal dose as a whole', () => {
  expect(getTextDiff('Apixaban 2.5 mg twice daily', 'Apixaban 5 mg twice daily')).toContainEqual({
    type: 'removed',
    text: ' 2.5',
  });
});

test('keeps the first word unchanged when another is put before it', () => {
  expect(getTextDiff('pneumonia', 'Likely pneumonia')).toEqual([
    { type: 'added', text: 'Likely' },
    { type: 'unchanged', text: ' pneumonia' },
  ]);
});

test('returns null for a rewritten text', () => {
  expect(
    getTextDiff('Rest and fluids, review in the morning', 'Transfer to the emergency department'),
  ).toBeNull();
});

test('returns null when the edit is too long to compute', () => {
  const unchangedText = 'stable '.repeat(2000);

  expect(getTextDiff(unchangedText, unchangedText + 'new '.repeat(500))).toBeNull();
});
