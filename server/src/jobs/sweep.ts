import { DAY, after } from '@himma/contract';
import { SESSION_LIFE } from '../auth/viewer';
import type { Context } from '../context';
import { transact } from '../db/work';
import { deleteUnusedPhotos } from '../photos/store';
import { eraseDeliveredCases } from '../posters/retire';

/** Removes what has outlived its use. */
export async function sweep(context: Context) {
  const { db } = context;
  const now = context.clock.now();
  await db.deleteFrom('sign_in_codes').where('expires_at', '<', now).execute();
  await db
    .deleteFrom('sessions')
    .where('last_used_at', '<', after(now, -SESSION_LIFE))
    .execute();
  // The limiter keeps time by the wall clock.
  await db.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
  await transact(context, ({ tx }) => eraseDeliveredCases(tx));
  await transact(context, ({ tx }) => deleteUnusedPhotos(tx, after(now, -DAY)));
}
