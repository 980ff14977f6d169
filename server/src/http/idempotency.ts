import type { Act } from '../db/work';
import { Refusal } from './refusal';
import { digest } from './signing';

/**
 * Makes a thing once per user and key, and returns its id. A repeat returns the
 * first id. The actor's lock keeps two simultaneous repeats apart.
 */
export async function once(
  { tx, actor }: Act,
  {
    idempotency_key: key,
    ...request
  }: { idempotency_key?: string; [part: string]: unknown },
  make: () => Promise<string>,
) {
  if (!key) {
    return make();
  }
  const fingerprint = digest(JSON.stringify(request));
  const first = await tx
    .selectFrom('idempotency_keys')
    .selectAll()
    .where('user_id', '=', actor.id)
    .where('key', '=', key)
    .executeTakeFirst();
  if (first) {
    if (first.fingerprint !== fingerprint) {
      throw new Refusal('key_reused');
    }
    return first.made_id;
  }
  const id = await make();
  await tx
    .insertInto('idempotency_keys')
    .values({ user_id: actor.id, key, fingerprint, made_id: id })
    .execute();
  return id;
}
