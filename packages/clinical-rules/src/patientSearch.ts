export interface SearchableFields {
  givenName: string;
  familyName: string;
  mrn: string;
  room: string | null;
}

const MAX_SEARCH_WORD_COUNT = 8;
// Normalization can lengthen a name several times, and an index row must hold a term and a sort name.
const MAX_TERM_LENGTH = 100;
const WORD_SEPARATOR = /[\s,]+/;
const PUNCTUATION = /[^\p{L}\p{N}]+/gu;

// Letters that Unicode decomposition leaves unchanged, as they are typed on a US keyboard.
const TRANSLITERATIONS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ʻ: "'",
  ʼ: "'",
};

function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .replaceAll(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll(/\P{ASCII}/gu, (letter) => TRANSLITERATIONS[letter] ?? letter);
  return normalizedText.split(WORD_SEPARATOR).filter(Boolean);
}

function convertToTerm(word: string): string {
  return [...word.replaceAll(PUNCTUATION, '')].slice(0, MAX_TERM_LENGTH).join('');
}

/** "O'Neill" yields oneill, o and neill; "De La Cruz" also yields delacruz. */
function getTerms(text: string): string[] {
  const words = splitWords(text);
  const parts = words.flatMap((word) => word.split(PUNCTUATION));
  return [...words, words.join(''), ...parts].map(convertToTerm).filter(Boolean);
}

export function getSortName({ familyName, givenName }: SearchableFields): string {
  return [familyName, givenName].map((name) => convertToTerm(splitWords(name).join(''))).join(' ');
}

export function getSearchTerms({ givenName, familyName, mrn, room }: SearchableFields): string[] {
  return [...new Set([givenName, familyName, mrn, room ?? ''].flatMap(getTerms))];
}

export function getSearchWords(search: string): string[] {
  return splitWords(search).map(convertToTerm).filter(Boolean).slice(0, MAX_SEARCH_WORD_COUNT);
}

/** Each word must start some term. A search of punctuation alone has no word, and matches nobody. */
export function matchesSearchWords(terms: string[], words: string[]): boolean {
  return words.length > 0 && words.every((word) => terms.some((term) => term.startsWith(word)));
}
