import type { PaymentStatus } from '../adapters';
import type { Row } from '../db/tables';
import { revise } from '../db/versions';
import type { Work } from '../db/work';
import { moveDonation } from '../donations/moves';
import { notify } from '../notices/notify';

/** Applies the gateway's word to a locked gift. Money taken wins, and a repeat writes nothing. */
export async function applyPaymentStatus(
  work: Work,
  gift: Row<'donations'>,
  { result, amountIqd }: PaymentStatus,
) {
  if (
    gift.status === 'paid' ||
    gift.flagged ||
    result === 'pending' ||
    result === gift.status
  ) {
    return;
  }
  const taken = amountIqd ?? gift.amount_iqd;
  if (result === 'failed') {
    await moveDonation(work, gift, 'failed', 'system');
  } else if (taken === gift.amount_iqd) {
    await moveDonation(work, gift, 'paid', 'system', {
      changes: { ask_gateway_at: null },
    });
  } else {
    await revise(work, 'donations', gift.id, {
      flagged: true,
      gateway_amount_iqd: Math.round(taken),
      ask_gateway_at: null,
    });
    await notify(work, gift.user_id, 'gift_flagged', { donation_id: gift.id });
  }
}
