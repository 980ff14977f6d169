import type { Work } from '../db/work';
import { Refusal, found } from '../http/refusal';

/** A case's state and owner, read without holding its row. */
export async function caseFacts({ tx }: Work, id: string) {
  const item = await tx
    .selectFrom('cases as c')
    .innerJoin('posters as p', 'p.id', 'c.poster_id')
    .select([
      'c.status',
      'c.target_iqd',
      'c.raised_iqd',
      'c.approved_at',
      'c.poster_verified',
      'p.owner_user_id',
    ])
    .where('c.id', '=', id)
    .executeTakeFirst();
  return found(item);
}

/** Staff record no money for their own poster. */
export async function refuseOwnCase(
  work: Work,
  id: string,
  userId = work.actor?.id,
) {
  if ((await caseFacts(work, id)).owner_user_id === userId) {
    throw new Refusal('own_item');
  }
}
