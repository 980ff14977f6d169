import type { Day } from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Work } from '../db/work';

/** The first day on which the user under an alias may give again; null if they never gave. */
export const restEndOf = ({ settings }: Context, alias: string) =>
  sql.raw<Day | null>(
    `(${alias}.last_blood_donation_on + ${settings.BLOOD_REST_DAYS})`,
  );

export async function canGiveFrom(
  { context, tx }: Work,
  userId: string | null,
) {
  const user = await tx
    .selectFrom('users as u')
    .select(restEndOf(context, 'u').as('day'))
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.day ?? null;
}
