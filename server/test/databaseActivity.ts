import { sql } from 'kysely';
import { expect } from 'vitest';
import { waitUntil } from './sockets';
import type { TestServer } from './testServer';

/** Counts the connections to the server's database whose `pg_stat_activity` row meets the SQL `condition`. */
export async function countDatabaseConnections({ context }: TestServer, condition: string): Promise<number> {
  const query = sql`select from pg_stat_activity where datname = current_database() and ${sql.raw(condition)}`;
  return (await query.execute(context.systemDb)).rows.length;
}

/** Resolves once a statement in the server's database waits for a lock. */
export function waitForBlockedStatement(server: TestServer): Promise<void> {
  return waitUntil(async () =>
    expect(await countDatabaseConnections(server, "wait_event_type = 'Lock'")).toBeGreaterThan(0),
  );
}
