import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import {
  DEV_DATABASE_URL,
  databaseBeside,
  ensureDatabase,
  withDatabase,
} from '../../dev/api/database';

/** A new, empty database on the server that DATABASE_URL names. That database itself is not touched. */
export async function scratchDatabase() {
  const name = `himma_test_${randomBytes(6).toString('hex')}`;
  const url = databaseBeside(DEV_DATABASE_URL, name);
  await ensureDatabase(url);
  const onServer = statement =>
    withDatabase(databaseBeside(url, 'postgres'), db =>
      sql.raw(statement).execute(db),
    );
  return {
    name,
    url,
    onServer,
    dropConnections: () =>
      onServer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      ),
    drop: () => onServer(`drop database ${name} with (force)`),
  };
}
