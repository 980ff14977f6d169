import type { LogEntry } from '@himma/contract';
import type { Work } from '../db/work';

/** Adds to the record of who did what. It holds ids and amounts, and no words. */
export async function logAction(
  { tx, actor, now }: Omit<Work, 'context'>,
  action: LogEntry['action'],
  subject: LogEntry['subject'],
  subjectId: string,
  amount?: number,
) {
  await tx
    .insertInto('action_log')
    .values({
      actor_id: actor?.id,
      action,
      subject,
      subject_id: subjectId,
      amount_iqd: amount,
      at: now,
    })
    .execute();
}
