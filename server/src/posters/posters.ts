import type { Mover, PosterChange, PosterContent } from '@himma/contract';
import { searchable } from '../db/search';
import type { Row } from '../db/tables';
import {
  differences,
  expectVersion,
  lock,
  moverOf,
  newborn,
  revise,
} from '../db/versions';
import type { Act, Work } from '../db/work';
import { Refusal, required } from '../http/refusal';
import { notifyPoster } from '../notices/notify';
import { logAction } from '../team/log';

export const posterById = ({ tx }: Work, id: string) =>
  tx
    .selectFrom('posters')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

export const ownPoster = ({ tx, actor }: Act) =>
  tx.selectFrom('posters').selectAll().where('owner_user_id', '=', actor.id);

/** The verified poster that an item goes out under: the actor's own, unless staff name another. */
export async function publisher(act: Act, posterId?: string) {
  const candidates = posterId
    ? act.tx.selectFrom('posters').selectAll().where('id', '=', posterId)
    : ownPoster(act);
  const poster = await candidates.forShare().executeTakeFirst();
  if (
    poster &&
    poster.owner_user_id !== act.actor.id &&
    act.actor.role !== 'staff'
  ) {
    throw new Refusal('forbidden');
  }
  if (!poster?.verified || !poster.owner_user_id) {
    throw new Refusal('poster_not_verified');
  }
  return poster;
}

export async function apply(
  act: Act,
  { name, kind, governorate_code }: PosterContent,
) {
  if (await ownPoster(act).executeTakeFirst()) {
    throw new Refusal('already_poster');
  }
  const { id } = await act.tx
    .insertInto('posters')
    .values({
      name,
      kind,
      governorate_code,
      owner_user_id: act.actor.id,
      search: searchable(name),
      ...newborn(act),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await logAction(act, 'submitted', 'poster', id);
  return id;
}

/** Cases are found by their poster's name too. */
export const searchableCase = (
  content: { title: string; description: string },
  poster: Row<'posters'>,
) => searchable(content.title, content.description, poster.name);

async function reindexCases({ tx }: Act, poster: Row<'posters'>) {
  for (const item of await tx
    .selectFrom('cases')
    .select(['id', 'title', 'description'])
    .where('poster_id', '=', poster.id)
    .forNoKeyUpdate()
    .execute()) {
    await tx
      .updateTable('cases')
      .set({ search: searchableCase(item, poster) })
      .where('id', '=', item.id)
      .execute();
  }
}

async function edit(
  act: Act,
  poster: Row<'posters'>,
  mover: Mover,
  content: Partial<PosterContent>,
) {
  const changes = differences<Pick<Row<'posters'>, keyof PosterContent>>(
    content,
    poster,
  );
  const resubmits = mover === 'owner' && poster.review === 'rejected';
  if (!changes && !resubmits) {
    return;
  }
  if (
    mover === 'owner' &&
    poster.verified &&
    (changes?.name || changes?.kind)
  ) {
    throw new Refusal('forbidden');
  }
  const edited = await revise(act, 'posters', poster.id, {
    ...changes,
    search: searchable(changes?.name ?? poster.name),
    ...(resubmits && { reject_reason: null }),
  });
  if (changes?.name) {
    await reindexCases(act, edited);
  }
  await logAction(act, resubmits ? 'submitted' : 'edited', 'poster', poster.id);
  await notifyPoster(act, poster.id, 'poster_edited');
}

async function approve(act: Act, poster: Row<'posters'>) {
  await revise(act, 'posters', poster.id, {
    verified: true,
    reject_reason: null,
  });
  await act.tx
    .updateTable('users')
    .set({ role: 'poster' })
    .where('id', '=', poster.owner_user_id)
    .where('role', '=', 'donor')
    .execute();
  await logAction(act, 'approved', 'poster', poster.id);
  await notifyPoster(act, poster.id, 'poster_approved');
}

async function turnDown(act: Act, poster: Row<'posters'>, reason: string) {
  const action = poster.verified ? 'suspended' : 'rejected';
  await revise(act, 'posters', poster.id, {
    verified: false,
    reject_reason: reason,
  });
  await logAction(act, action, 'poster', poster.id);
  await notifyPoster(act, poster.id, `poster_${action}`);
}

export async function changePoster(
  act: Act,
  id: string,
  { verified, reject_reason, version, ...content }: PosterChange,
) {
  const poster = await lock(act, 'posters', id);
  const mover = moverOf(act, poster.owner_user_id, poster.verified);
  if (verified !== undefined && mover === 'owner') {
    throw new Refusal('own_item');
  }
  // One whose owner has left can only be hidden.
  if (!poster.owner_user_id && verified !== false) {
    throw new Refusal('forbidden');
  }
  await expectVersion(
    act,
    { ...poster, status: poster.review },
    verified ? required('version', version) : version,
  );

  if (Object.keys(content).length) {
    await edit(act, poster, mover, content);
  }
  if (verified && !poster.verified) {
    await approve(act, poster);
  } else if (verified === false && reject_reason !== poster.reject_reason) {
    await turnDown(act, poster, required('reject_reason', reject_reason));
  }
}
