import { HOUR, MINUTE, after } from '@himma/contract';
import pMap from 'p-map';
import type { PaymentStatus } from '../adapters';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { lock } from '../db/versions';
import { transact } from '../db/work';
import { applyPaymentStatus } from './settle';

export const PAYMENT_LIFE = 60 * MINUTE;
const HOURS_AFTER_EXPIRY = [1, 6, 24, 48, 72];
/** A question that got no answer, from an outage or a killed process, is asked again after this. */
const ASK_AGAIN = 15 * MINUTE;

function nextQuestion(
  { expires_at, payment_ref }: Row<'donations'>,
  now: Date,
) {
  const times = payment_ref
    ? HOURS_AFTER_EXPIRY.map(hours => after(expires_at!, hours * HOUR))
    : [];
  return times.find(time => time > now) ?? null;
}

/** The gateway's word, or nothing when it did not answer. */
async function ask(
  { paymentGateway, log }: Context,
  reference: string | null,
): Promise<PaymentStatus | void> {
  return paymentGateway && reference
    ? paymentGateway
        .getStatus(reference)
        .catch(err => log.error({ err }, 'PaymentGateway.getStatus failed'))
    : { result: 'failed' };
}

async function checkPayment(
  context: Context,
  id: string,
  reference: string | null,
) {
  const answer = await ask(context, reference);
  await transact(context, async work => {
    const gift = await lock(work, 'donations', id);
    if (answer && gift.ask_gateway_at) {
      await work.tx
        .updateTable('donations')
        .set({ ask_gateway_at: nextQuestion(gift, work.now) })
        .where('id', '=', id)
        .execute();
    }
    await applyPaymentStatus(
      work,
      gift,
      answer?.result === 'paid' ? answer : { result: 'failed' },
    );
  });
}

function claimDue({ db, clock }: Context) {
  const now = clock.now();
  return db
    .with(
      cte => cte('due').materialized(),
      query =>
        query
          .selectFrom('donations')
          .select('id')
          .where('ask_gateway_at', '<=', now)
          .orderBy('ask_gateway_at')
          .limit(100)
          .forNoKeyUpdate()
          .skipLocked(),
    )
    .updateTable('donations')
    .set({ ask_gateway_at: after(now, ASK_AGAIN) })
    .where('id', 'in', eb => eb.selectFrom('due').select('due.id'))
    .returning(['id', 'payment_ref'])
    .execute();
}

/** Expires unfinished payments, having asked the gateway first, and finds those whose webhook was lost. */
export async function checkPayments(context: Context) {
  for (
    let due = await claimDue(context);
    due.length;
    due = await claimDue(context)
  ) {
    await pMap(due, gift => checkPayment(context, gift.id, gift.payment_ref), {
      concurrency: 8,
      stopOnError: false,
    });
  }
}
