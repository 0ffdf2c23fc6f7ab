import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationContext } from '../context';
import type { PatientSummary } from './schemas';

type SearchableFields = Pick<PatientSummary, 'givenName' | 'familyName' | 'mrn' | 'room'>;

const MAX_SEARCH_WORD_COUNT = 8;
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

function removePunctuation(word: string): string {
  return word.replaceAll(PUNCTUATION, '');
}

/** "O'Neill" yields oneill, o and neill; "De La Cruz" also yields delacruz. */
function getTerms(text: string): string[] {
  const words = splitWords(text);
  const parts = words.flatMap((word) => word.split(PUNCTUATION));
  return [...words, words.join(''), ...parts].map(removePunctuation).filter(Boolean);
}

export function getSortName({ familyName, givenName }: SearchableFields): string {
  return [familyName, givenName].map((name) => removePunctuation(splitWords(name).join(''))).join(' ');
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
    .columns(['patientId', 'term'])
    .expression(sql`select ${patient.id}::uuid, unnest(${getSearchTerms(patient)}::text[])`)
    .execute();
}

/** The condition that each word of `search` starts some term of the enclosing query's `patients` row. */
export function matchesSearch(search: string): RawBuilder<SqlBool> {
  const words = splitWords(search).map(removePunctuation).filter(Boolean).slice(0, MAX_SEARCH_WORD_COUNT);
  if (words.length === 0) return sql.lit(search.trim() === '');

  // A range instead of a prefix operator, which a prepared statement's generic plan cannot index. With
  // `in` instead of `any(array(...))`, PostgreSQL plans the statement anew on every call.
  const conditions = words.map(
    (word) => sql`patients.id = any(array(
      select patient_id from patient_search_terms where term >= ${word} and term < ${`${word}\u{10FFFF}`}
    ))`,
  );
  return sql`${sql.join(conditions, sql` and `)}`;
}
