import { diffArrays } from 'diff';

export interface TextSegment {
  type: 'unchanged' | 'removed' | 'added';
  text: string;
}

// The comparison is quadratic in the number of differing tokens, and runs on the UI's JavaScript thread.
const MAX_EDIT_LENGTH = 400;

/** Splits at whitespace only, so that "2.5" and "120/80" change as a whole and not digit by digit. */
function splitWords(text: string): string[] {
  return text.match(/\s*\S+/g) ?? [];
}

/** The word-level difference, or null if the texts have too little in common for one to be readable. */
export function getTextDiff(before: string, after: string): TextSegment[] | null {
  const changes = diffArrays(splitWords(before), splitWords(after), {
    comparator: (left, right) => left.trimStart() === right.trimStart(),
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes) return null;

  const segments = changes.map(({ added, removed, value }): TextSegment => {
    const text = value.join('');
    if (added) return { type: 'added', text };
    return { type: removed ? 'removed' : 'unchanged', text };
  });
  const unchangedLength = segments.reduce(
    (length, { type, text }) => (type === 'unchanged' ? length + text.length : length),
    0,
  );
  return unchangedLength * 3 >= Math.min(before.length, after.length) ? segments : null;
}
