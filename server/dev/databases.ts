import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/tendline_dev';

export const developmentDatabaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Ends the process with a one-sentence remedy if PostgreSQL cannot be used. */
export async function requirePostgres(): Promise<void> {
  try {
    await runMaintenanceQuery('select 1');
  } catch (error) {
    const { host } = new URL(developmentDatabaseUrl);
    const problem =
      error instanceof pg.DatabaseError ? `refused the connection (${error.message})` : 'does not answer';
    console.error(
      `PostgreSQL at ${host} ${problem}: start PostgreSQL 15 or later, or set DATABASE_URL to postgres://user:password@host:port/tendline_dev.`,
    );
    process.exit(1);
  }
}

export async function createDevelopmentDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(developmentDatabaseUrl).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database on the development PostgreSQL server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `tendline_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runMaintenanceQuery(`drop database ${name} with (force)`);
    },
  };
}
