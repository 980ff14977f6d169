import { PAYMENT_RETURN_PATH } from '@himma/contract';
import type { Context } from '../context';
import { isPayable } from '../donations/views';
import { Refusal } from '../http/refusal';

/**
 * Gives a committed card gift its hosted page, if it has none. The gateway is called
 * outside any transaction, and a failure leaves the gift ready for another try.
 */
export async function openCheckout(
  { db, clock, log, paymentGateway, settings }: Context,
  id: string,
  userId: string,
) {
  const needingOne = db
    .selectFrom('donations as d')
    .innerJoin('users as u', 'u.id', 'd.user_id')
    .select(['d.amount_iqd', 'd.expires_at', 'u.language'])
    .where('d.id', '=', id)
    .where('u.id', '=', userId)
    .where('d.payment_ref', 'is', null)
    .where(isPayable(clock.now()));
  const gift = await needingOne.executeTakeFirst();
  if (!gift) {
    return;
  }
  if (!paymentGateway) {
    throw new Refusal('cards_unavailable');
  }

  const checkout = await paymentGateway
    .createCheckout({
      donationId: id,
      amountIqd: gift.amount_iqd,
      language: gift.language,
      returnUrl: settings.PUBLIC_URL + PAYMENT_RETURN_PATH,
      webhookUrl: `${settings.PUBLIC_URL}/webhooks/payment`,
      expiresAt: gift.expires_at!,
    })
    .catch(err => log.error({ err }, 'PaymentGateway.createCheckout failed'));

  if (checkout) {
    // Of two simultaneous tries the first is kept, and the other page is never shown.
    await db
      .updateTable('donations')
      .set({ payment_ref: checkout.reference, checkout_url: checkout.url })
      .where('id', '=', id)
      .where('payment_ref', 'is', null)
      .execute();
  } else if (await needingOne.executeTakeFirst()) {
    throw new Refusal('gateway_unavailable');
  }
}
