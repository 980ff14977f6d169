import { OPEN_PICK_UP, canMove } from '@himma/contract';
import { closeRequest } from '../blood/moves';
import { closeCase } from '../cases/moves';
import type { Database } from '../db/connect';
import type { Act } from '../db/work';
import { ownPoster } from './posters';

/** Erases a deleted individual's case texts, once no money is left to deliver or on its way. */
export async function eraseDeliveredCases(tx: Database, posterId?: string) {
  const departed = tx
    .selectFrom('posters')
    .select('id')
    .where('name', 'is', null)
    .$if(!!posterId, query => query.where('id', '=', posterId!));
  const erased = await tx
    .updateTable('cases')
    .set({ title: '', description: '' })
    .where('poster_id', 'in', departed)
    .where('title', '!=', '')
    .whereRef('delivered_iqd', '>=', 'raised_iqd')
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('donations as d')
            .select('d.id')
            .whereRef('d.case_id', '=', 'cases.id')
            .where(gift =>
              gift('d.status', 'in', [...OPEN_PICK_UP, 'awaiting_payment']).or(
                'd.flagged',
                '=',
                true,
              ),
            ),
        ),
      ),
    )
    .returning('id')
    .execute();

  for (const { id } of erased) {
    await tx
      .deleteFrom('photos')
      .where(
        'id',
        'in',
        tx
          .selectFrom('deliveries')
          .select('photo_id')
          .where('case_id', '=', id),
      )
      .execute();
    await tx
      .updateTable('deliveries')
      .set({ note: null })
      .where('case_id', '=', id)
      .execute();
    await tx
      .updateTable('case_reports')
      .set({ reason: null })
      .where('case_id', '=', id)
      .execute();
  }
}

async function forgetIndividual({ tx, actor }: Act, posterId: string) {
  await tx
    .updateTable('posters')
    .set({ name: null, verified: false, search: '' })
    .where('id', '=', posterId)
    .execute();
  await tx
    .updateTable('cases')
    .set({ photos: [], reject_reason: null, search: '' })
    .where('poster_id', '=', posterId)
    .execute();
  await tx
    .updateTable('blood_requests')
    .set({ patient_label: '', notes: null, reject_reason: null, search: '' })
    .where('poster_id', '=', posterId)
    .execute();
  await tx
    .deleteFrom('photos')
    .where('owner_user_id', '=', actor.id)
    // What they photographed as staff is proof of someone else's delivery.
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('deliveries as v')
            .select('v.id')
            .whereRef('v.photo_id', '=', 'photos.id'),
        ),
      ),
    )
    .execute();
  await eraseDeliveredCases(tx, posterId);
}

/** Closes a leaving user's items. An organization keeps its name; an individual does not. */
export async function retirePoster(act: Act) {
  const { tx } = act;
  const poster = await ownPoster(act).forUpdate().executeTakeFirst();
  if (!poster) {
    return;
  }
  for (const item of await tx
    .selectFrom('cases')
    .selectAll()
    .where('poster_id', '=', poster.id)
    .forNoKeyUpdate()
    .execute()) {
    if (canMove('case', item.status, 'closed', 'owner')) {
      await closeCase(act, item, 'owner');
    }
  }
  for (const request of await tx
    .selectFrom('blood_requests')
    .selectAll()
    .where('poster_id', '=', poster.id)
    .forNoKeyUpdate()
    .execute()) {
    if (canMove('request', request.status, 'closed', 'owner')) {
      await closeRequest(act, request, 'owner');
    }
  }
  await tx
    .updateTable('posters')
    .set({ owner_user_id: null, reject_reason: null })
    .where('id', '=', poster.id)
    .execute();
  if (poster.kind === 'individual') {
    await forgetIndividual(act, poster.id);
  }
}
