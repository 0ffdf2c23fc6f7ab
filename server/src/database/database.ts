import { CamelCasePlugin, Kysely, PostgresDialect, type Driver } from 'kysely';
import type pg from 'pg';
import { PreparedStatementDriver } from './driver';
import type { DB } from './types.generated';

class PreparedStatementDialect extends PostgresDialect {
  constructor(private readonly pool: pg.Pool) {
    super({ pool });
  }

  override createDriver(): Driver {
    return new PreparedStatementDriver(this.pool);
  }
}

/** Destroying the returned instance ends `pool`. */
export function createDatabase(pool: pg.Pool): Kysely<DB> {
  return new Kysely<DB>({
    dialect: new PreparedStatementDialect(pool),
    // Keys inside JSON columns, such as an encounter's answers, are data and must not be renamed.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
