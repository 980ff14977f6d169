import { noticeText } from '@himma/contract';
import pMap from 'p-map';
import type { Context } from '../context';
import type { Jobs } from '../jobs/queues';

/** Sends the notices that are not yet pushed, each in its reader's language. */
export async function push(
  { db, pushSender }: Context,
  { noticeIds }: Jobs['push'],
) {
  const notices = await db
    .selectFrom('notifications as n')
    .innerJoin('users as u', 'u.id', 'n.user_id')
    .leftJoin('blood_requests as r', 'r.id', 'n.request_id')
    .select([
      'n.id',
      'n.user_id',
      'n.kind',
      'n.amount_iqd',
      'n.due_at',
      'n.blood_type',
      'u.language',
    ])
    .where('n.id', 'in', noticeIds)
    .where('n.pushed', '=', false)
    .where('u.notifications_enabled', '=', true)
    // Nobody is woken for a need that was met while the alert waited.
    .where(eb => eb('n.kind', '!=', 'blood_alert').or('r.status', '=', 'open'))
    .execute();

  const sent: string[] = [];
  const failures: unknown[] = [];
  await pMap(
    notices,
    notice => {
      const { title, body } = noticeText(notice, notice.language);
      return pushSender.send(notice.user_id, title, body).then(
        () => sent.push(notice.id),
        error => failures.push(error),
      );
    },
    { concurrency: 25 },
  );
  if (sent.length) {
    await db
      .updateTable('notifications')
      .set({ pushed: true })
      .where('id', 'in', sent)
      .execute();
  }
  if (failures.length) {
    throw failures[0];
  }
}

export async function pushTokenOf({ db }: Context, userId: string) {
  const user = await db
    .selectFrom('users')
    .select('push_token')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.push_token ?? null;
}
