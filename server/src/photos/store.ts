import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import type { Act } from '../db/work';
import { invalid } from '../http/refusal';
import { passFor } from '../http/signing';

export const photoPath = (id: string) => `/photos/${id}`;

/** A photo's address with a short-lived pass, as an image tag sends no token. */
export function signPhoto(context: Context, url: string) {
  const [path, query] = url.split('?');
  return `${url}${query ? '&' : '?'}pass=${passFor(context, path)}`;
}

/** Refuses ids that are not the actor's uploads, and keeps the rest from being swept meanwhile. */
export async function expectOwnUploads(
  { tx, actor }: Act,
  name: string,
  ids: string[],
) {
  const own = await tx
    .selectFrom('photos')
    .select('id')
    .where('id', '=', eb => eb.fn.any(eb.val(ids)))
    .where('owner_user_id', '=', actor.id)
    .forKeyShare()
    .execute();
  if (own.length < ids.length) {
    throw invalid(name, 'not_your_upload');
  }
}

const isUnused = sql<boolean>`not exists (select from cases c where c.photos @> array[photos.id])
  and not exists (select from case_revisions r where r.photos @> array[photos.id])
  and not exists (select from deliveries v where v.photo_id = photos.id)`;

export async function deleteUnusedPhotos(tx: Database, uploadedBefore: Date) {
  const unused = await tx
    .selectFrom('photos')
    .select('id')
    .where('created_at', '<', uploadedBefore)
    .where(isUnused)
    .forUpdate()
    .skipLocked()
    .execute();
  // Asked again under the lock: a case may have taken one while the first query ran.
  await tx
    .deleteFrom('photos')
    .where('id', '=', eb => eb.fn.any(eb.val(unused.map(photo => photo.id))))
    .where(isUnused)
    .execute();
}
