import { baghdadDay, type AccountChange, type User } from '@himma/contract';
import { sql } from 'kysely';
import { restEndOf } from '../blood/rest';
import type { Context } from '../context';
import { object, one } from '../db/view';
import { actAs, type Act } from '../db/work';
import { invalid } from '../http/refusal';
import type { Router } from '../http/router';
import { posters } from '../posters/views';
import { deleteAccount } from './deletion';

export const accountView = (context: Context) =>
  one<User>(sql`
    select u.id, u.name, u.phone, u.language, u.blood_type, u.governorate_code, u.role,
      u.notifications_enabled, u.push_token, u.blood_alerts_enabled, u.last_blood_donation_on,
      ${restEndOf(context, 'u')} as can_give_blood_from,
      ${object(sql`select ${posters.select} from posters p where p.owner_user_id = u.id`)} as poster,
      iso(u.created_at) as created_at
    from users u where u.id = viewer.id`);

async function changeAccount(
  { tx, actor, now }: Act,
  { last_blood_donation_on: reported, ...change }: AccountChange,
) {
  if (reported && reported > baghdadDay(now)) {
    throw invalid('last_blood_donation_on', 'in_future');
  }
  if (change.push_token) {
    // A phone that changed hands must not get its last owner's pushes.
    await tx
      .updateTable('users')
      .set({ push_token: null })
      .where('push_token', '=', change.push_token)
      .execute();
  }
  const blood_reported_on =
    reported === undefined ? actor.blood_reported_on : reported;
  await tx
    .updateTable('users')
    .set({ ...change, blood_reported_on })
    .where('id', '=', actor.id)
    .execute();
}

export function accountRoutes(api: Router, context: Context) {
  const show = () => accountView(context);
  api.read('GET /me', show);
  api.change('PATCH /me', (act, { body }) => changeAccount(act, body), show);
  api.handle('DELETE /me', ({ userId }) =>
    actAs(context, userId, deleteAccount),
  );
}
