import {
  SETTLED,
  type Mover,
  type NoticeKind,
  type Status,
} from '@himma/contract';
import type { Row } from '../db/tables';
import { expectMove, revise } from '../db/versions';
import type { Work } from '../db/work';
import { countGift } from '../ledger/books';
import { notify } from '../notices/notify';
import { reminderFor } from '../notices/reminders';

type Gift = Row<'donations'>;

const notices = {
  paid: 'gift_paid',
  failed: 'gift_failed',
  collection_scheduled: 'pick_up_scheduled',
  received: 'gift_received',
  cancelled: 'pick_up_cancelled',
} satisfies Partial<Record<Status<'donation'>, NoticeKind>>;

interface Details {
  changes?: Partial<Gift>;
  reason?: string | null;
}

export function recordEvent(
  { tx, actor, now }: Work,
  gift: Gift,
  from: Status<'donation'> | null,
  { changes, reason }: Details = {},
) {
  return tx
    .insertInto('donation_events')
    .values({
      donation_id: gift.id,
      from_status: from,
      to_status: gift.status,
      by_user_id: actor?.id,
      due_at: changes?.collection_at,
      reason,
      at: now,
    })
    .execute();
}

/**
 * Every change of a locked gift's status: the event, the donor's notice and the books.
 * Call it last in its transaction, as counting a gift holds its case's row.
 */
export async function moveDonation(
  work: Work,
  gift: Gift,
  to: keyof typeof notices,
  mover: Mover,
  details: Details = {},
) {
  await expectMove(work, 'donation', gift, to, mover);
  const visit = details.changes?.collection_at ?? null;
  const moved = await revise(work, 'donations', gift.id, {
    ...details.changes,
    status: to,
    remind_at: reminderFor(work, visit),
  });
  const amount = moved.received_iqd ?? moved.amount_iqd;

  await recordEvent(work, moved, gift.status, details);
  await notify(work, moved.user_id, notices[to], {
    donation_id: gift.id,
    amount_iqd: amount,
    due_at: visit,
  });
  if (SETTLED.includes(to)) {
    await countGift(work, moved, amount);
  }
}
