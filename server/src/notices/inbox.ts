import { noticeText, type Notification } from '@himma/contract';
import { sql } from 'kysely';
import { newestFirst, page, type Listing } from '../db/page';
import { cappedCount, one } from '../db/view';
import type { Act } from '../db/work';
import { found } from '../http/refusal';
import type { Router } from '../http/router';

const notices: Listing<Notification> = {
  from: 'notifications n',
  select: sql`n.id, n.kind, viewer.language, n.amount_iqd, iso(n.due_at) as due_at, n.blood_type,
    n.donation_id, n.volunteer_id, n.case_id, n.request_id, n.read, iso(n.created_at) as created_at`,
  present: notice => ({ ...notice, ...noticeText(notice, notice.language) }),
};

const unreadView = () =>
  one<{ unread: number }>(
    sql`select ${cappedCount(sql`notifications where user_id = viewer.id and not read`)} as unread`,
  );

const markRead = ({ tx, actor }: Act) =>
  tx
    .updateTable('notifications')
    .set({ read: true })
    .where('user_id', '=', actor.id);

export function inboxRoutes(api: Router) {
  api.read('GET /me/notifications', ({ query }) =>
    page(notices, {
      ...query,
      where: [sql`n.user_id = viewer.id`],
      order: newestFirst('n.created_at'),
    }),
  );
  api.read('GET /me/notifications/unread', unreadView);
  api.change(
    'PATCH /me/notifications',
    (act, { body }) =>
      markRead(act)
        .where('read', '=', false)
        .where('created_at', '<=', new Date(body.read_until))
        .execute(),
    unreadView,
  );
  api.change(
    'PATCH /me/notifications/:id',
    async (act, { id }) =>
      found(
        await markRead(act)
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      ),
    unreadView,
  );
}
