import { diffArrays, type ChangeObject } from 'diff';

export interface TextSegment {
  text: string;
  isChanged: boolean;
}

/** Each text in full, with the words marked that the other lacks. */
export interface TextDiff {
  before: TextSegment[];
  after: TextSegment[];
}

// The comparison is quadratic in the number of differing words.
const MAX_EDIT_LENGTH = 400;

/**
 * Words with the whitespace that follows them. Punctuation does not split a word, so that "2.5" and
 * "120/80" change as a whole.
 */
function splitWords(text: string): string[] {
  return text.match(/\S+\s*/g) ?? [];
}

function getSegments(words: string[], changes: ChangeObject<string[]>[]): TextSegment[] {
  const remainingWords = [...words];
  return changes.flatMap(({ added, removed, count }) => {
    const text = remainingWords.splice(0, count).join('');
    if (!added && !removed) return [{ text, isChanged: false }];
    const changedText = text.trimEnd();
    return [
      { text: changedText, isChanged: true },
      { text: text.slice(changedText.length), isChanged: false },
    ];
  });
}

/** Marks both texts as a whole if they differ by more than `MAX_EDIT_LENGTH` words. */
export function getTextDiff(before: string, after: string): TextDiff {
  const beforeWords = splitWords(before);
  const afterWords = splitWords(after);
  const changes = diffArrays(beforeWords, afterWords, {
    comparator: (left, right) => left.trimEnd() === right.trimEnd(),
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes) {
    return { before: [{ text: before, isChanged: true }], after: [{ text: after, isChanged: true }] };
  }
  const beforeChanges = changes.filter(({ added }) => !added);
  const afterChanges = changes.filter(({ removed }) => !removed);
  return { before: getSegments(beforeWords, beforeChanges), after: getSegments(afterWords, afterChanges) };
}
