import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { ValidationError } from '../errors';
import type { DB } from './types.generated';

export interface PageQuery {
  /** The ID of the previous page's last row. Unlike a sort key, it puts no patient data in a URL. */
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PageOrder = {
  [Table in keyof DB]: { table: Table; column: keyof DB[Table] & string; direction: 'asc' | 'desc' };
}[keyof DB] & {
  /** A joined relation that has copies of `column` and the ID, to sort by in place of the table's. */
  alias?: string;
};

export function createCursorError(): ValidationError {
  return new ValidationError({ cursor: 'Must be the nextCursor of a page of this list' });
}

/** Executes `query` with keyset paging on (`order.column`, id). */
export async function loadPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: PageOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const sortColumn = sql.ref(`${order.alias ?? order.table}.${order.column}`);
  const idColumn = sql.ref(`${order.alias ?? order.table}.id`);
  let pageQuery = query
    .orderBy(sortColumn, order.direction)
    .orderBy(idColumn, order.direction)
    .limit(limit + 1);

  if (cursor !== undefined) {
    const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
    const cursorRow = sql`select ${sql.ref(order.column)}, id from ${sql.table(order.table)} where id = ${cursor}`;
    pageQuery = pageQuery.where(sql<SqlBool>`(${sortColumn}, ${idColumn}) ${operator} (${cursorRow})`);
  }

  const rows = await pageQuery.execute();
  if (cursor !== undefined && rows.length === 0) {
    const cursorRow = await query.where(idColumn, '=', cursor).executeTakeFirst();
    if (!cursorRow) throw createCursorError();
  }
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
