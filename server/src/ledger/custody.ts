import type { HandIn, NewHandIn } from '@himma/contract';
import { sql } from 'kysely';
import { page, type Listing } from '../db/page';
import { changedMeanwhile, lock } from '../db/versions';
import { one, person } from '../db/view';
import type { Act } from '../db/work';
import { Refusal } from '../http/refusal';
import type { Router } from '../http/router';
import { notify } from '../notices/notify';
import { logAction } from '../team/log';
import { cashHeldBy, moveCustody } from './books';

const handIns: Listing<HandIn> = {
  from: 'hand_ins h',
  select: sql`h.id, h.amount_iqd, ${person('h.collector_id')} as collector, h.declared_by,
    h.confirmed, ${person('h.decided_by')} as decided_by, iso(h.created_at) as created_at`,
};

const handInView = (id: string) =>
  one<HandIn>(sql`select ${handIns.select} from hand_ins h where h.id = ${id}`);

function expectWithin(amount: number, held: number) {
  if (amount > held) {
    throw new Refusal('over_held', { amount_iqd: Math.max(0, held) });
  }
}

async function declare(
  act: Act,
  { amount_iqd, collector_id = act.actor.id }: NewHandIn,
) {
  const { tx, actor, now } = act;
  const colleague = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', collector_id)
    .where('role', '=', 'staff')
    .executeTakeFirst();
  if (colleague && colleague.id !== actor.id) {
    throw new Refusal('forbidden');
  }
  const held = await cashHeldBy(tx, collector_id);
  const undecided = await tx
    .selectFrom('hand_ins')
    .select('amount_iqd')
    .where('collector_id', '=', collector_id)
    .where('confirmed', 'is', null)
    .execute();
  expectWithin(
    amount_iqd,
    undecided.reduce((left, handIn) => left - handIn.amount_iqd, held),
  );

  const { id } = await tx
    .insertInto('hand_ins')
    .values({
      collector_id,
      declared_by: actor.id,
      amount_iqd,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await logAction(act, 'submitted', 'hand_in', id, amount_iqd);
  return id;
}

/** Anyone may decline a hand-in, its collector too. Only a second person confirms one. */
async function decide(act: Act, id: string, confirmed: boolean) {
  const { tx, actor, now } = act;
  const handIn = await lock(act, 'hand_ins', id);
  const { collector_id, amount_iqd } = handIn;
  if (handIn.confirmed === confirmed && handIn.decided_by === actor.id) {
    return;
  }
  if (handIn.confirmed !== null) {
    throw await changedMeanwhile(act, {
      status: handIn.confirmed ? 'confirmed' : 'declined',
      updated_by: handIn.decided_by,
    });
  }
  if (confirmed) {
    if ([collector_id, handIn.declared_by].includes(actor.id)) {
      throw new Refusal('second_person_needed');
    }
    expectWithin(amount_iqd, await cashHeldBy(tx, collector_id));
    await moveCustody(act, collector_id, -amount_iqd);
  }
  await tx
    .updateTable('hand_ins')
    .set({ confirmed, decided_by: actor.id, decided_at: now })
    .where('id', '=', id)
    .execute();
  await logAction(
    act,
    confirmed ? 'approved' : 'rejected',
    'hand_in',
    id,
    amount_iqd,
  );
  if (collector_id !== actor.id) {
    await notify(
      act,
      collector_id,
      confirmed ? 'team_hand_in_confirmed' : 'team_hand_in_declined',
      { amount_iqd },
    );
  }
}

export function custodyRoutes(api: Router) {
  api.create(
    'POST /staff/hand-ins',
    (act, { body }) => declare(act, body),
    handInView,
  );
  api.change(
    'PATCH /staff/hand-ins/:id',
    (act, { id, body }) => decide(act, id, body.confirmed),
    handInView,
  );
  api.read('GET /staff/hand-ins', ({ query }) =>
    page(handIns, {
      ...query,
      order: {
        keys: {
          '(h.confirmed is null)::int': 'int',
          'h.created_at': 'timestamptz',
        },
        descending: true,
      },
    }),
  );
}
