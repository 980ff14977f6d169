import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { Refusal } from './refusal';

export type Limit = RateLimiterPostgres;
/** One use of a limit, by whom it counts. */
export type Use = [limit: Limit, key: string];

/** So many uses in a time. The count is in PostgreSQL, so it holds across processes. */
export const createLimit = (
  { pool }: Context,
  name: string,
  uses: number,
  milliseconds: number,
): Limit =>
  new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: uses,
    duration: milliseconds / 1000,
  });

const tooOften = (state: RateLimiterRes) =>
  new Refusal('too_often', {
    retry_after: Math.max(1, Math.ceil(state.msBeforeNext / 1000)),
  });

export const refund = (uses: Use[]) =>
  Promise.all(uses.map(([limit, key]) => limit.reward(key)));

/** Spends all of the uses, or none and refuses. */
export async function spend(uses: Use[]) {
  for (const [at, [limit, key]] of uses.entries()) {
    try {
      await limit.consume(key);
    } catch (error) {
      if (error instanceof RateLimiterRes) {
        await refund(uses.slice(0, at + 1));
        throw tooOften(error);
      }
      throw error;
    }
  }
}

export async function refuseIfSpent([limit, key]: Use) {
  const state = await limit.get(key);
  if (state?.remainingPoints === 0) {
    throw tooOften(state);
  }
}

/** Drops every count that is kept under a key. */
export const forgetLimits = (db: Database, key: string) =>
  db
    .deleteFrom('rate_limits')
    .where(eb =>
      eb(eb.fn('split_part', ['key', eb.val(':'), eb.lit(2)]), '=', key),
    )
    .execute();
