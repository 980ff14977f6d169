import {
  ACTIVE_VOLUNTEER,
  type Mover,
  type NoticeKind,
  type Status,
} from '@himma/contract';
import type { Row } from '../db/tables';
import { expectMove, lock, revise } from '../db/versions';
import type { Act } from '../db/work';
import { found } from '../http/refusal';
import { notify } from '../notices/notify';
import { reminderFor } from '../notices/reminders';

type Volunteer = Row<'blood_volunteers'>;

const notices = {
  appointment_scheduled: 'appointment_scheduled',
  donated: 'blood_donated',
  cancelled: 'volunteering_cancelled',
} satisfies Partial<Record<Status<'volunteer'>, NoticeKind>>;

/** Locks a volunteering, after its request: the order in which everything here takes the two. */
export async function lockVolunteer(act: Act, id: string) {
  const { request_id } = found(
    await act.tx
      .selectFrom('blood_volunteers')
      .select('request_id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  await lock(act, 'blood_requests', request_id);
  return lock(act, 'blood_volunteers', id);
}

/** Writes the event of a new status and moves the request's counts. Returns the request. */
export async function recordStatus(
  { tx, actor, now }: Act,
  volunteer: Volunteer,
  from: Status<'volunteer'> | null,
  visit?: Date,
) {
  await tx
    .insertInto('volunteer_events')
    .values({
      volunteer_id: volunteer.id,
      from_status: from,
      to_status: volunteer.status,
      by_user_id: actor.id,
      due_at: visit,
      at: now,
    })
    .execute();

  const active = (status: Status<'volunteer'> | null) =>
    Number(status !== null && ACTIVE_VOLUNTEER.includes(status));
  return tx
    .updateTable('blood_requests')
    .set(eb => ({
      active_volunteers: eb(
        'active_volunteers',
        '+',
        active(volunteer.status) - active(from),
      ),
      units_received: eb(
        'units_received',
        '+',
        Number(volunteer.status === 'donated'),
      ),
    }))
    .where('id', '=', volunteer.request_id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Every change of a locked volunteering's status. Returns its request, with the new counts. */
export async function moveVolunteer(
  act: Act,
  volunteer: Volunteer,
  to: keyof typeof notices,
  mover: Mover,
  { visit, notice = notices[to] }: { visit?: Date; notice?: NoticeKind } = {},
) {
  await expectMove(act, 'volunteer', volunteer, to, mover);
  const moved = await revise(act, 'blood_volunteers', volunteer.id, {
    status: to,
    flagged: false,
    appointment_at: visit,
    remind_at: reminderFor(act, visit),
    assignee_id: volunteer.assignee_id ?? (visit && act.actor.id),
  });
  await notify(act, moved.user_id, notice, {
    volunteer_id: moved.id,
    request_id: moved.request_id,
    due_at: visit ?? null,
  });
  return recordStatus(act, moved, volunteer.status, visit);
}
