import {
  MAX_OPEN_PICK_UPS,
  OPEN_PICK_UP,
  after,
  cashCeiling,
  type NewDonation,
} from '@himma/contract';
import { caseFacts } from '../cases/lookup';
import { newborn } from '../db/versions';
import type { Act } from '../db/work';
import { Refusal } from '../http/refusal';
import { PAYMENT_LIFE } from '../payments/expiry';
import { recordEvent } from './moves';

function cardTerms(
  { context, actor, now }: Act,
  gift: NewDonation,
  remaining: number,
) {
  if (!context.paymentGateway) {
    throw new Refusal('cards_unavailable');
  }
  if (gift.amount_iqd > remaining && !gift.confirm_over_remaining) {
    throw new Refusal('over_remaining', { amount_iqd: remaining });
  }
  const expiry = after(now, PAYMENT_LIFE);
  return {
    status: 'awaiting_payment' as const,
    donor_phone: actor.phone,
    expires_at: expiry,
    ask_gateway_at: expiry,
  };
}

async function cashTerms(
  { tx, actor }: Act,
  gift: NewDonation & { method: 'cash' },
  remaining: number,
) {
  if (gift.amount_iqd > cashCeiling(remaining)) {
    throw new Refusal('cash_over_remaining', {
      amount_iqd: cashCeiling(remaining),
    });
  }
  const open = await tx
    .selectFrom('donations')
    .select('id')
    .where('user_id', '=', actor.id)
    .where('status', 'in', OPEN_PICK_UP)
    .execute();
  if (open.length >= MAX_OPEN_PICK_UPS) {
    throw new Refusal('too_many_pick_ups');
  }
  const { cash_address, cash_governorate_code, cash_window, donor_phone } =
    gift;
  return {
    status: 'collection_requested' as const,
    cash_address,
    cash_governorate_code,
    cash_window,
    donor_phone,
  };
}

/** Records the intent to give. It counts only once it is paid or received. */
export async function give(act: Act, gift: NewDonation) {
  const { actor } = act;
  if (!actor.name) {
    throw new Refusal('profile_incomplete');
  }
  const item = await caseFacts(act, gift.case_id);
  if (item.owner_user_id === actor.id) {
    throw new Refusal('own_item');
  }
  if (item.status !== 'open' || !item.poster_verified) {
    throw new Refusal(item.approved_at ? 'case_not_open' : 'not_found');
  }

  const remaining = item.target_iqd - item.raised_iqd;
  const terms =
    gift.method === 'cash'
      ? await cashTerms(act, gift, remaining)
      : cardTerms(act, gift, remaining);
  const { case_id, method, amount_iqd, idempotency_key } = gift;
  const made = await act.tx
    .insertInto('donations')
    .values({
      ...terms,
      ...newborn(act),
      case_id,
      method,
      amount_iqd,
      idempotency_key,
      user_id: actor.id,
      donor_name: actor.name,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEvent(act, made, null);
  return made.id;
}
