import { SETTLED, type Delivery, type NewDelivery } from '@himma/contract';
import { sql, type Insertable } from 'kysely';
import { refuseOwnCase } from '../cases/lookup';
import { caseIsPublic, caseIsVisible } from '../cases/views';
import type { Context } from '../context';
import { newestFirst, page, type Listing } from '../db/page';
import type { Row, Tables } from '../db/tables';
import { changedMeanwhile, lock } from '../db/versions';
import { literals, one, onlyIf } from '../db/view';
import { transact, type Act } from '../db/work';
import { Refusal, found } from '../http/refusal';
import type { Router } from '../http/router';
import { enqueue, type Jobs } from '../jobs/queues';
import { notifyPoster, notifyWhere } from '../notices/notify';
import { expectOwnUploads } from '../photos/store';
import { eraseDeliveredCases } from '../posters/retire';
import { logAction } from '../team/log';
import { tally } from './books';

const isReversed = sql`exists (select from deliveries where reverses_id = v.id)`;
export const deliveryStands = sql<boolean>`(v.amount_iqd > 0 and not ${isReversed})`;

export const deliveries: Listing<Delivery> = {
  from: 'deliveries v',
  select: sql`v.id, v.case_id, v.amount_iqd, v.reverses_id, ${isReversed} as reversed, iso(v.at) as at,
    (select v.note from cases c where c.id = v.case_id and ${caseIsVisible}) as note,
    (select '/photos/' || v.photo_id || '?size=list' from cases c
     where c.id = v.case_id and ${caseIsPublic} and ${deliveryStands}) as photo_url`,
};

const deliveryView = (id: string) =>
  one<Delivery>(
    sql`select ${deliveries.select} from deliveries v where v.id = ${id}`,
  );

async function lockOthersCase(act: Act, id: string) {
  await refuseOwnCase(act, id);
  return lock(act, 'cases', id);
}

async function enter(
  act: Act,
  item: Row<'cases'>,
  entry: Omit<
    Insertable<Tables['deliveries']>,
    'case_id' | 'by_user_id' | 'at'
  >,
) {
  const { tx, actor, now } = act;
  const { id } = await tx
    .insertInto('deliveries')
    .values({ ...entry, case_id: item.id, by_user_id: actor.id, at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('cases')
    .set({ delivered_iqd: item.delivered_iqd + entry.amount_iqd })
    .where('id', '=', item.id)
    .execute();
  await tally(act, 'delivered', entry.amount_iqd);

  const action = entry.reverses_id ? 'delivery_reversed' : 'delivered';
  const amount = Math.abs(entry.amount_iqd);
  await logAction(act, action, 'case', item.id, amount);
  await notifyPoster(act, item.poster_id, `case_${action}`, {
    case_id: item.id,
    amount_iqd: amount,
  });
  return id;
}

async function deliver(
  act: Act,
  caseId: string,
  { amount_iqd, note, photo_id }: NewDelivery,
) {
  const item = await lockOthersCase(act, caseId);
  const undelivered = Math.max(0, item.raised_iqd - item.delivered_iqd);
  if (amount_iqd > undelivered) {
    throw new Refusal('over_undelivered', { amount_iqd: undelivered });
  }
  if (photo_id) {
    await expectOwnUploads(act, 'photo_id', [photo_id]);
  }
  const deliveryId = await enter(act, item, { amount_iqd, note, photo_id });
  await enqueue(act, 'delivery-notice', { deliveryId });
  await eraseDeliveredCases(act.tx, item.poster_id);
  return deliveryId;
}

async function reverse(act: Act, id: string, reason: string) {
  const entries = act.tx.selectFrom('deliveries').selectAll();
  const mistake = found(
    await entries
      .where('id', '=', id)
      .where('reverses_id', 'is', null)
      .executeTakeFirst(),
  );
  const item = await lockOthersCase(act, mistake.case_id);
  const earlier = await entries
    .where('reverses_id', '=', id)
    .executeTakeFirst();
  if (earlier) {
    throw await changedMeanwhile(act, {
      status: 'reversed',
      updated_by: earlier.by_user_id,
    });
  }
  return enter(act, item, {
    amount_iqd: -mistake.amount_iqd,
    note: reason,
    reverses_id: id,
  });
}

/** Tells each person whose money was in a delivery, once, however many gifts they made. */
export const tellDonorsOfDelivery = (
  context: Context,
  { deliveryId }: Jobs['delivery-notice'],
) =>
  transact(context, async work => {
    const delivery = await work.tx
      .selectFrom('deliveries as v')
      .selectAll()
      .where('id', '=', deliveryId)
      .where(deliveryStands)
      .executeTakeFirst();
    if (delivery) {
      const donors = sql`u.id in (
        select d.user_id from donations d join receipts r on r.donation_id = d.id
        where d.case_id = ${delivery.case_id} and d.status in ${literals(SETTLED)}
          and d.received_iqd is distinct from 0 and r.at <= ${delivery.at})`;
      await notifyWhere(work, donors, 'money_delivered', {
        once_for: deliveryId,
        case_id: delivery.case_id,
        amount_iqd: delivery.amount_iqd,
      });
    }
  });

export function deliveryRoutes(api: Router) {
  api.create(
    'POST /cases/:id/deliveries',
    (act, { id, body }) => deliver(act, id, body),
    deliveryView,
  );
  api.create(
    'POST /deliveries/:id/reversal',
    (act, { id, body }) => reverse(act, id, body.reason),
    deliveryView,
  );
  api.read('GET /cases/:id/deliveries', ({ id, query }) =>
    onlyIf(
      sql`cases c where c.id = ${id} and ${caseIsVisible}`,
      page(deliveries, {
        ...query,
        where: [sql`v.case_id = ${id}`],
        order: newestFirst('v.at'),
      }),
    ),
  );
}
