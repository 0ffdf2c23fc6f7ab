import { sql, type RawBuilder } from 'kysely';

/** Formats a timestamptz column as `Date.toISOString` does. Needed inside JSON, which pg does not convert. */
export function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
