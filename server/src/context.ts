import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import type { Adapters } from './adapters';
import type { connect } from './db/connect';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What every part of a running server can use. */
export interface Context extends Adapters, ReturnType<typeof connect> {
  settings: Settings;
  clock: Clock;
  boss: PgBoss;
  log: FastifyBaseLogger;
}
