import { sql, type RawBuilder } from 'kysely';
import type { OrganizationContext } from '../context';
import type { PatientSummary } from './schemas';

type SearchableFields = Pick<PatientSummary, 'givenName' | 'familyName' | 'mrn' | 'room'>;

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

export async function replaceSearchTerms(
  { db }: OrganizationContext,
  patient: SearchableFields & { id: string },
): Promise<void> {
  await db.deleteFrom('patientSearchTerms').where('patientId', '=', patient.id).execute();
  await db
    .insertInto('patientSearchTerms')
    .columns(['patientId', 'sortName', 'term'])
    .expression(
      sql`select ${patient.id}::uuid, ${getSortName(patient)}::text, unnest(${getSearchTerms(patient)}::text[])`,
    )
    .execute();
}

/** The patients of whom each word of `search` starts some term, as `sort_name` and `id` in that order. */
export function selectSearchMatches(search: string): RawBuilder<{ id: string; sortName: string }> {
  const words = splitWords(search).map(convertToTerm).filter(Boolean).slice(0, MAX_SEARCH_WORD_COUNT);
  // A range instead of a prefix operator, which a prepared statement's generic plan cannot index. The
  // sub-selects hide the bounds from the planner, which otherwise plans the statement anew on every call.
  const conditions = words.map(
    (word) => sql`term >= (select ${word}::text) and term < (select ${`${word}\u{10FFFF}`}::text)`,
  );
  // A search of punctuation alone has no word, and matches nobody.
  const selections = (conditions.length > 0 ? conditions : [sql`false`]).map(
    (condition) =>
      sql`select distinct sort_name, patient_id as id from patient_search_terms where ${condition}`,
  );
  return sql`(${sql.join(selections, sql` intersect `)} order by sort_name, id)`;
}
