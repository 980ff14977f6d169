import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { createReader } from './reader';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const { INT8, NUMERIC, DATE } = pg.types.builtins;
// Sums of dinars stay far below 2^53, and a calendar date must not become a moment.
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(DATE, day => day);
pg.defaults.user ??= userInfo().username;

// The query that was running reports a lost connection. Unheard, the event would end the process.
const ignore = () => {};

export function connect(connectionString: string, max = 10) {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    pipeline: true,
    // Compiling these short queries would cost more than running them.
    options: '-c jit=off -c datestyle=ISO',
  });
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  const db: Database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
  });
  return { pool, db, read: createReader(pool) };
}

const OUTAGE_CODE =
  /^(08|53|57P|55000|3D000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

export const isOutage = (error: { code?: string; message: string }) =>
  OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message);
