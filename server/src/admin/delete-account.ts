import pino from 'pino';
import { deleteAccount } from '../account/deletion';
import { subjectOf } from '../auth/sessions';
import { systemClock, type Context } from '../context';
import type { Database } from '../db/connect';
import { actAs } from '../db/work';
import { openQueues } from '../jobs/queues';
import { cashHeldBy } from '../ledger/books';
import { SetupError } from '../settings';

/** Deletes an account just as its owner would. The running server sends the notices that this queues. */
export async function deleteAccountOf(
  db: Database,
  databaseUrl: string,
  phone: string,
) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('auth_subject', '=', subjectOf(phone))
    .executeTakeFirst();
  if (!user) {
    throw new SetupError(`${phone} has no account.`);
  }
  if ((await cashHeldBy(db, user.id)) > 0) {
    throw new SetupError(
      `${phone} still holds cash, which must be handed in first.`,
    );
  }
  const boss = await openQueues(databaseUrl, pino({ level: 'silent' }));
  // A deletion calls no adapter and reads no setting.
  await actAs(
    { db, boss, clock: systemClock } as Context,
    user.id,
    deleteAccount,
  );
  await boss.stop();
}
