import { HOUR, after } from '@himma/contract';
import type { Context } from '../context';
import { transact, type Work } from '../db/work';
import { notify } from './notify';

const LEAD = 2 * HOUR;

/** When to remind of a visit. One booked at shorter notice has just been announced. */
export function reminderFor({ now }: Work, visit: Date | null | undefined) {
  const at = visit && after(visit, -LEAD);
  return at && at > now ? at : null;
}

/** The time is kept on the row itself, so it follows every reschedule and cancellation. */
export const sendReminders = (context: Context) =>
  transact(context, async work => {
    const { tx, now } = work;
    const pickUps = await tx
      .updateTable('donations')
      .set({ remind_at: null })
      .where('remind_at', '<=', now)
      .returning(['user_id', 'id as donation_id', 'collection_at as due_at'])
      .execute();
    const appointments = await tx
      .updateTable('blood_volunteers')
      .set({ remind_at: null })
      .where('remind_at', '<=', now)
      .returning([
        'user_id',
        'id as volunteer_id',
        'request_id',
        'appointment_at as due_at',
      ])
      .execute();

    for (const { user_id, ...facts } of [...pickUps, ...appointments]) {
      if (facts.due_at && facts.due_at > now) {
        await notify(
          work,
          user_id,
          'donation_id' in facts ? 'pick_up_reminder' : 'appointment_reminder',
          facts,
        );
      }
    }
  });
