import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';

function formatJsonValue(table: string, key: string): string {
  const column = `${table}.${key.replaceAll(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`;
  // PostgreSQL's own JSON format for timestamps differs from the API's.
  return key.endsWith('At')
    ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/** The enclosing query's row of `table` as JSON, with the keys of `schema`. */
export function buildJsonObject<Schema extends z.ZodObject>(
  table: string,
  schema: Schema,
): RawBuilder<z.output<Schema>> {
  const pairs = Object.keys(schema.shape).map((key) => `'${key}', ${formatJsonValue(table, key)}`);
  return sql.raw(`json_build_object(${pairs.join(', ')})`);
}

/** The rows of `query` as a JSON array, which lets one statement load several lists. */
export function buildJsonArray<Tables, Table extends keyof Tables, Schema extends z.ZodObject>(
  query: SelectQueryBuilder<Tables, Table, NoInfer<z.output<Schema>>>,
  schema: Schema,
): RawBuilder<z.output<Schema>[]> {
  // PostgreSQL converts whole rows to JSON faster than it calls json_build_object for each.
  const columns = Object.keys(schema.shape).map((key) => `${formatJsonValue('source', key)} as "${key}"`);
  return sql`(
    select coalesce(json_agg(item), '[]')
    from (select ${sql.raw(columns.join(', '))} from ${query} as source) as item
  )`;
}
