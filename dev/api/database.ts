import { sql } from 'kysely';
import { connect, type Database } from '../../server/src/db/connect';
import { SetupError } from '../../server/src/settings';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/himma_dev';

/** The address of another database on the same server. */
export function databaseBeside(url: string, name: string) {
  const address = new URL(url);
  address.pathname = name;
  return address.href;
}

const databaseName = (url: string) =>
  decodeURIComponent(new URL(url).pathname.slice(1));

export async function withDatabase<T>(
  url: string,
  run: (db: Database) => Promise<T>,
) {
  const { db } = connect(url, 1);
  try {
    return await run(db);
  } finally {
    await db.destroy();
  }
}

const NO_SUCH_DATABASE = '3D000';

/** Creates the database if it is missing, or says what to do when no server answers. */
export async function ensureDatabase(url: string) {
  try {
    await withDatabase(url, db => sql`select`.execute(db)).catch(error => {
      if (error.code !== NO_SUCH_DATABASE) {
        throw error;
      }
      return withDatabase(databaseBeside(url, 'postgres'), db =>
        sql`create database ${sql.id(databaseName(url))} template template0 encoding 'UTF8'`.execute(
          db,
        ),
      );
    });
  } catch (error) {
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(url).host || 'its local socket'}: ${(error as Error).message}\n` +
        'Start a PostgreSQL server (15 or later), or name one whose user may create databases:\n' +
        '  export DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/himma_dev',
    );
  }
}
