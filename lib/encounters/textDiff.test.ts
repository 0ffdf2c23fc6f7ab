import { getTextDiff, type TextSegment } from './textDiff';

function formatSegments(segments: TextSegment[]): string {
  return segments.map(({ text, isChanged }) => (isChanged ? `[${text}]` : text)).join('');
}

function formatDiff(before: string, after: string): string[] {
  const diff = getTextDiff(before, after);
  return [formatSegments(diff.before), formatSegments(diff.after)];
}

test('marks the words that were removed and added', () => {
  expect(formatDiff('Oxygen at 2 L', 'Oxygen at 4 L by mask')).toEqual([
    'Oxygen at [2] L',
    'Oxygen at [4] L [by mask]',
  ]);
});

test('marks a decimal dose as a whole', () => {
  expect(formatDiff('Apixaban 2.5 mg', 'Apixaban 5 mg')).toEqual(['Apixaban [2.5] mg', 'Apixaban [5] mg']);
});

test("keeps each text's own line breaks", () => {
  expect(formatDiff('Rest. Fluids.', 'Rest.\nFluids.')).toEqual(['Rest. Fluids.', 'Rest.\nFluids.']);
});

test('marks the whole text when the edit is too long to compute', () => {
  const longText = `Stable ${'overnight '.repeat(500)}`;

  expect(formatDiff('Stable', longText)).toEqual(['[Stable]', `[${longText}]`]);
});
