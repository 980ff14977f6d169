import type { NewCorrection } from '@himma/contract';
import { refuseOwnCase } from '../cases/lookup';
import { changedMeanwhile, expectVersion, lock, revise } from '../db/versions';
import type { Act } from '../db/work';
import { moveDonation } from '../donations/moves';
import { Refusal } from '../http/refusal';
import { notify } from '../notices/notify';
import { logAction } from '../team/log';
import { recountGift } from './books';

async function lockOthersGift(act: Act, id: string) {
  const gift = await lock(act, 'donations', id);
  if (gift.user_id === act.actor.id) {
    throw new Refusal('own_item');
  }
  await refuseOwnCase(act, gift.case_id);
  return gift;
}

const keepBothAmounts = (
  { tx, actor, now }: Act,
  id: string,
  from: number,
  to: number,
  reason?: string,
) =>
  tx
    .insertInto('corrections')
    .values({
      donation_id: id,
      from_iqd: from,
      to_iqd: to,
      reason,
      by_user_id: actor.id,
      at: now,
    })
    .execute();

/** Changes what a collector recorded. Totals, custody and the case's status follow. */
export async function correctGift(
  act: Act,
  id: string,
  { received_iqd: amount, reason, version }: NewCorrection,
) {
  const gift = await lockOthersGift(act, id);
  if (gift.received_iqd === null) {
    throw await changedMeanwhile(act, gift);
  }
  if (gift.assignee_id === act.actor.id) {
    throw new Refusal('second_person_needed');
  }
  if (amount === gift.received_iqd) {
    return id;
  }
  await expectVersion(act, gift, version);

  await keepBothAmounts(act, id, gift.received_iqd, amount, reason);
  await revise(act, 'donations', id, { received_iqd: amount });
  await logAction(act, 'corrected', 'donation', id, amount);
  await notify(act, gift.user_id, 'gift_corrected', {
    donation_id: id,
    amount_iqd: amount,
  });
  await notify(act, gift.assignee_id, 'team_gift_corrected', {
    donation_id: id,
    amount_iqd: amount,
  });
  await recountGift(act, gift, amount - gift.received_iqd);
  return id;
}

/** Counts a flagged gift at what the gateway took. It is the gateway's word that makes it paid. */
export async function acceptGatewayAmount(act: Act, id: string) {
  const gift = await lockOthersGift(act, id);
  const taken = gift.gateway_amount_iqd;
  if (taken === null || (!gift.flagged && gift.updated_by !== act.actor.id)) {
    throw await changedMeanwhile(act, gift);
  }
  if (gift.flagged) {
    await keepBothAmounts(act, id, gift.amount_iqd, taken);
    await logAction(act, 'amount_accepted', 'donation', id, taken);
    await moveDonation(act, gift, 'paid', 'system', {
      changes: { amount_iqd: taken, flagged: false },
    });
  }
}
