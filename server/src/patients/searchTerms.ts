import { getSearchTerms, getSearchWords, getSortName, type SearchableFields } from '@tendline/clinical-rules';
import { sql, type RawBuilder } from 'kysely';
import type { OrganizationContext } from '../context';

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

/** `matchesSearchWords` in SQL: the matching patients, as `sort_name` and `id` in that order. */
export function selectSearchMatches(search: string): RawBuilder<{ id: string; sortName: string }> {
  const words = getSearchWords(search);
  // A range instead of a prefix operator, which a prepared statement's generic plan cannot index. The
  // sub-selects hide the bounds from the planner, which otherwise plans the statement anew on every call.
  const conditions = words.map(
    (word) => sql`term >= (select ${word}::text) and term < (select ${`${word}\u{10FFFF}`}::text)`,
  );
  const selections = (conditions.length > 0 ? conditions : [sql`false`]).map(
    (condition) =>
      sql`select distinct sort_name, patient_id as id from patient_search_terms where ${condition}`,
  );
  return sql`(${sql.join(selections, sql` intersect `)} order by sort_name, id)`;
}
