import { type CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import type pg from 'pg';
import { ServiceUnavailableError } from '../errors';

// Lists of varying length produce unboundedly many SQL texts. Past this count they run unprepared.
const MAX_STATEMENT_COUNT = 500;

const statementNames = new Map<string, string>();

function getStatementName({ sql, parameters }: CompiledQuery): string | undefined {
  // Only the unprepared protocol accepts several statements, which a migration needs.
  if (parameters.length === 0) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

class PreparedConnection implements DatabaseConnection {
  constructor(readonly client: pg.PoolClient) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const result = await this.client.query<Row & pg.QueryResultRow>({
      name: getStatementName(query),
      text: query.sql,
      values: [...query.parameters],
    });
    // For several statements pg returns an array of results, which has neither property.
    return { rows: result.rows ?? [], numAffectedRows: BigInt(result.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('streamQuery is not supported; page through the rows instead');
  }
}

/** Runs queries as named prepared statements, which Kysely's own PostgreSQL driver does not. */
export class PreparedStatementDriver implements Driver {
  constructor(private readonly pool: pg.Pool) {}

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<PreparedConnection> {
    try {
      return new PreparedConnection(await this.pool.connect());
    } catch (error) {
      throw new ServiceUnavailableError('No database connection is available', error);
    }
  }

  async beginTransaction({ client }: PreparedConnection): Promise<void> {
    await client.query('begin');
  }

  async commitTransaction({ client }: PreparedConnection): Promise<void> {
    const { command } = await client.query('commit');
    // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK instead of an error.
    if (command !== 'COMMIT') throw new Error(`COMMIT ended with command=${command}`);
  }

  async rollbackTransaction({ client }: PreparedConnection): Promise<void> {
    await client.query('rollback');
  }

  releaseConnection({ client }: PreparedConnection): Promise<void> {
    client.release();
    return Promise.resolve();
  }

  destroy(): Promise<void> {
    return this.pool.end();
  }
}
