import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Adapters } from './adapters';
import type { Database } from './db/connect';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What every part of a running server can use. */
export interface Context extends Adapters {
  settings: Settings;
  clock: Clock;
  db: Database;
  pool: Pool;
  boss: PgBoss;
  log: FastifyBaseLogger;
}
