import type { NoticeKind } from '@himma/contract';
import { sql } from 'kysely';
import type { Row } from '../db/tables';
import type { Sql } from '../db/view';
import type { Work } from '../db/work';
import { enqueue } from '../jobs/queues';

export type Facts = Partial<
  Pick<
    Row<'notifications'>,
    | 'donation_id'
    | 'volunteer_id'
    | 'case_id'
    | 'request_id'
    | 'amount_iqd'
    | 'due_at'
    | 'blood_type'
    | 'once_for'
  >
>;

const PUSHES_PER_JOB = 200;

/**
 * Puts a notice in the inbox of each user `u` that a condition picks, queues their
 * pushes, and returns how many were told. With `once_for`, nobody is told twice.
 */
export async function notifyWhere(
  work: Work,
  audience: Sql,
  kind: NoticeKind,
  facts: Facts = {},
  priority = 0,
) {
  const values = Object.entries({ kind, created_at: work.now, ...facts });
  const { rows } = await sql<{ id: string; wanted: boolean }>`
    with audience as (
      select u.id, u.notifications_enabled from users u where u.deleted_at is null and ${audience}),
    told as (
      insert into notifications (user_id, ${sql.join(values.map(([column]) => sql.ref(column)))})
      select id, ${sql.join(values.map(([, value]) => value))} from audience
      on conflict do nothing returning id, user_id)
    select id, user_id in (select id from audience where notifications_enabled) as wanted
    from told`.execute(work.tx);

  const ids = rows.filter(row => row.wanted).map(row => row.id);
  for (let at = 0; at < ids.length; at += PUSHES_PER_JOB) {
    await enqueue(
      work,
      facts.once_for ? 'bulk-push' : 'push',
      { noticeIds: ids.slice(at, at + PUSHES_PER_JOB) },
      priority,
    );
  }
  return rows.length;
}

/** Tells one user, unless they have deleted their account. */
export async function notify(
  work: Work,
  userId: string | null,
  kind: NoticeKind,
  facts?: Facts,
) {
  if (userId) {
    await notifyWhere(work, sql`u.id = ${userId}`, kind, facts);
  }
}

/** Tells a poster's owner of something that they did not do themselves. */
export const notifyPoster = (
  work: Work,
  posterId: string,
  kind: NoticeKind,
  facts?: Facts,
) =>
  notifyWhere(
    work,
    sql`u.id = (select owner_user_id from posters where id = ${posterId})
      and u.id is distinct from ${work.actor?.id ?? null}`,
    kind,
    facts,
  );
