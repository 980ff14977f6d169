import { readFile, readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './connect';

const folder = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(folder)) {
    const statements = await readFile(new URL(file, folder), 'utf8');
    migrations[file.replace(/\.sql$/, '')] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Runs under the migrator's lock, so processes may start together. */
export async function migrate(db: Database) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
