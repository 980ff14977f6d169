import { OPEN_PICK_UP, statuses } from '@himma/contract';
import { sql } from 'kysely';
import { render } from '../auth/viewer';
import type { Context } from '../context';
import { newestFirst, oldestFirst, page } from '../db/page';
import type { Router } from '../http/router';
import { acceptGatewayAmount, correctGift } from '../ledger/corrections';
import { openCheckout } from '../payments/checkout';
import { assign, logCall } from '../team/follow-up';
import { changePickUp, pickUpFollowUp } from './cash';
import { give } from './giving';
import { donationView, donations } from './views';

export function donationRoutes(api: Router, context: Context) {
  const show = (id: string) => donationView(context, id);

  async function showWithCheckout(id: string, userId: string) {
    await openCheckout(context, id, userId);
    return show(id);
  }

  api.create(
    'POST /donations',
    (act, { body }) => give(act, body),
    showWithCheckout,
  );
  api.handle('POST /donations/:id/checkout', async ({ id, userId }) =>
    render(context, userId, await showWithCheckout(id, userId)),
  );
  api.read('GET /donations/:id', ({ id }) => show(id));
  api.read('GET /me/donations', ({ query }) =>
    page(donations(context), {
      ...query,
      where: [sql`d.user_id = viewer.id`],
      order: newestFirst('d.created_at'),
    }),
  );

  api.change(
    'PATCH /donations/:id',
    (act, { id, body }) => changePickUp(act, id, body),
    show,
  );
  api.change(
    'PUT /donations/:id/assignee',
    async (act, { id, body }) =>
      assign(act, await pickUpFollowUp(act, id), body),
    show,
  );
  api.create(
    'POST /donations/:id/calls',
    async (act, { id, body }) =>
      logCall(act, await pickUpFollowUp(act, id), body),
    show,
  );
  api.change(
    'POST /donations/:id/accept-amount',
    (act, { id }) => acceptGatewayAmount(act, id),
    show,
  );
  api.create(
    'POST /donations/:id/corrections',
    (act, { id, body }) => correctGift(act, id, body),
    show,
  );

  api.read('GET /staff/donations', ({ query }) =>
    page(donations(context), {
      where: [
        query.case_id && sql`d.case_id = ${query.case_id}`,
        query.day && sql`d.collection_day = ${query.day}`,
        query.governorate &&
          sql`d.cash_governorate_code = ${query.governorate}`,
        query.mine && sql`d.assignee_id = viewer.id`,
        query.flagged && sql`d.flagged`,
      ],
      among: {
        column: 'd.status',
        values:
          query.status ??
          (query.case_id || query.flagged ? statuses.donation : OPEN_PICK_UP),
      },
      order: (query.newest_first ? newestFirst : oldestFirst)('d.created_at'),
      cursor: query.cursor,
    }),
  );
}
