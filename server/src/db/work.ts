import pg from 'pg';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Database } from './connect';
import type { Row } from './tables';

/** One transaction, with the time at which everything in it happens. */
export interface Work {
  context: Context;
  tx: Database;
  now: Date;
  actor?: Row<'users'>;
}

/** Work that a signed-in person asked for. */
export type Act = Required<Work>;

const DEADLOCK = '40P01';

/** Runs a transaction, again if PostgreSQL ends it to break a deadlock. */
export async function transact<T>(
  context: Context,
  run: (work: Work) => Promise<T>,
  tries = 3,
): Promise<T> {
  try {
    return await context.db
      .transaction()
      .execute(tx => run({ context, tx, now: context.clock.now() }));
  } catch (error) {
    if (
      tries > 1 &&
      error instanceof pg.DatabaseError &&
      error.code === DEADLOCK
    ) {
      return transact(context, run, tries - 1);
    }
    throw error;
  }
}

/**
 * A transaction that holds its actor's row. One person's writes therefore run in
 * turn: a double tap cannot pass a limit, and nothing lands after their deletion.
 */
export function actAs<T>(
  context: Context,
  userId: string,
  run: (act: Act) => Promise<T>,
) {
  return transact(context, async work => {
    const actor = await work.tx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .where('deleted_at', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!actor) {
      throw new Refusal('signed_out');
    }
    return run({ ...work, actor });
  });
}
