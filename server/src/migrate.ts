import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { DB } from './database/types.generated';

// The build keeps this relative path: dist/bin/main.js beside dist/migrations/.
const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);

function createMigration(fileName: string): Migration {
  return {
    async up(db) {
      const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
      await sql.raw(statements).execute(db);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)]));
}

/** Applies pending migrations in one transaction. A lock makes concurrent calls safe. */
export async function migrateDatabase(db: Kysely<DB>): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
