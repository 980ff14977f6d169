import { ACTIVE_VOLUNTEER, OPEN_PICK_UP } from '@himma/contract';
import type { OperandExpression } from 'kysely';
import type { Act } from '../db/work';
import { moveDonation } from '../donations/moves';
import { forgetLimits } from '../http/limits';
import { Refusal } from '../http/refusal';
import { cashHeldBy } from '../ledger/books';
import { retirePoster } from '../posters/retire';
import { releaseAssignments } from '../team/follow-up';
import { lockVolunteer, moveVolunteer } from '../volunteers/moves';

const clearCallNotes = ({ tx }: Act, aboutIds: OperandExpression<string>) =>
  tx
    .updateTable('calls')
    .set({ note: null })
    .where('about_id', 'in', aboutIds)
    .execute();

async function unlinkDonations(act: Act) {
  const { tx, actor } = act;
  const theirs = tx.selectFrom('donations').where('user_id', '=', actor.id);
  // Holding every row lets a payment that is settling finish first, its notice included.
  for (const donation of await theirs.selectAll().forNoKeyUpdate().execute()) {
    if (OPEN_PICK_UP.includes(donation.status)) {
      await moveDonation(act, donation, 'cancelled', 'owner');
    }
  }
  const ids = theirs.select('id');
  await clearCallNotes(act, ids);
  await tx
    .updateTable('corrections')
    .set({ reason: null })
    .where('donation_id', 'in', ids)
    .execute();
  await tx
    .updateTable('donation_events')
    .set(eb => ({
      reason: null,
      by_user_id: eb.fn('nullif', ['by_user_id', eb.val(actor.id)]),
    }))
    .where('donation_id', 'in', ids)
    .execute();
  await tx
    .updateTable('donations')
    .set({
      user_id: null,
      updated_by: null,
      donor_name: null,
      donor_phone: null,
      cash_address: null,
      checkout_url: null,
      idempotency_key: '',
    })
    .where('user_id', '=', actor.id)
    .execute();
}

async function unlinkVolunteering(act: Act) {
  const { tx, actor } = act;
  const ids = tx
    .selectFrom('blood_volunteers')
    .select('id')
    .where('user_id', '=', actor.id);
  for (const { id } of await ids
    .where('status', 'in', ACTIVE_VOLUNTEER)
    .orderBy('request_id')
    .execute()) {
    const volunteer = await lockVolunteer(act, id);
    if (ACTIVE_VOLUNTEER.includes(volunteer.status)) {
      await moveVolunteer(act, volunteer, 'cancelled', 'owner');
    }
  }
  await clearCallNotes(act, ids);
  await tx
    .updateTable('volunteer_events')
    .set({ by_user_id: null })
    .where('volunteer_id', 'in', ids)
    .where('by_user_id', '=', actor.id)
    .execute();
  await tx
    .updateTable('blood_volunteers')
    .set({
      user_id: null,
      updated_by: null,
      volunteer_name: null,
      phone: null,
      note: null,
    })
    .where('user_id', '=', actor.id)
    .execute();
}

/** Removes a person from every table. Their gifts stay as amounts with no name. */
export async function deleteAccount(act: Act) {
  const { tx, actor, now } = act;
  const held = await cashHeldBy(tx, actor.id);
  if (held > 0) {
    throw new Refusal('cash_held', { amount_iqd: held });
  }

  await releaseAssignments(tx, actor.id);
  await retirePoster(act);
  await unlinkDonations(act);
  await unlinkVolunteering(act);
  await tx
    .updateTable('case_reports')
    .set({ user_id: null, reason: null })
    .where('user_id', '=', actor.id)
    .execute();

  for (const table of [
    'notifications',
    'idempotency_keys',
    'sessions',
  ] as const) {
    await tx.deleteFrom(table).where('user_id', '=', actor.id).execute();
  }
  await tx
    .deleteFrom('sign_in_codes')
    .where('auth_subject', '=', actor.auth_subject)
    .execute();
  await forgetLimits(tx, actor.auth_subject!);
  await tx
    .updateTable('users')
    .set({
      deleted_at: now,
      role: 'donor',
      auth_subject: null,
      name: null,
      phone: null,
      push_token: null,
      governorate_code: null,
      blood_type: null,
      blood_reported_on: null,
      blood_given_on: null,
      blood_alerts_enabled: false,
      notifications_enabled: false,
    })
    .where('id', '=', actor.id)
    .execute();
}
