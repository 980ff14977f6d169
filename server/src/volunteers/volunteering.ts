import {
  ACTIVE_VOLUNTEER,
  baghdadDay,
  canGiveTo,
  isResting,
  restsTooLong,
  startOfBaghdadDay,
  type NewVolunteer,
  type VolunteerChange,
} from '@himma/contract';
import { followUnits } from '../blood/moves';
import { canGiveFrom } from '../blood/rest';
import type { Row } from '../db/tables';
import {
  expectMove,
  expectMover,
  expectVersion,
  lock,
  justMadeIt,
  moverOf,
  newborn,
  revise,
} from '../db/versions';
import type { Act } from '../db/work';
import { Refusal } from '../http/refusal';
import { tally } from '../ledger/books';
import { notifyPoster } from '../notices/notify';
import { posterById } from '../posters/posters';
import type { FollowUp } from '../team/follow-up';
import { logAction } from '../team/log';
import { lockVolunteer, moveVolunteer, recordStatus } from './moves';

type Volunteer = Row<'blood_volunteers'>;

async function expectFit(act: Act, request: Row<'blood_requests'>) {
  const { blood_type, id } = act.actor;
  if (!blood_type) {
    throw new Refusal('blood_type_missing');
  }
  if (!canGiveTo(blood_type, request.blood_type)) {
    throw new Refusal('blood_incompatible');
  }
  const day = await canGiveFrom(act, id);
  if (day && restsTooLong(day, baghdadDay(act.now), request.needed_by)) {
    throw new Refusal('resting', { day });
  }
}

export async function volunteerFor(
  act: Act,
  requestId: string,
  { phone, note }: NewVolunteer,
) {
  const { tx, actor } = act;
  if (!actor.name) {
    throw new Refusal('profile_incomplete');
  }
  const request = await lock(act, 'blood_requests', requestId);
  const active = await tx
    .selectFrom('blood_volunteers')
    .select('id')
    .where('user_id', '=', actor.id)
    .where('request_id', '=', requestId)
    .where('status', 'in', ACTIVE_VOLUNTEER)
    .executeTakeFirst();
  if (active) {
    return active.id;
  }
  if ((await posterById(act, request.poster_id)).owner_user_id === actor.id) {
    throw new Refusal('own_item');
  }
  if (request.status !== 'open' || !request.poster_verified) {
    throw new Refusal(request.approved_at ? 'request_not_open' : 'not_found');
  }
  await expectFit(act, request);

  const volunteer = await tx
    .insertInto('blood_volunteers')
    .values({
      request_id: requestId,
      user_id: actor.id,
      volunteer_name: actor.name,
      phone,
      note,
      status: 'awaiting_call',
      ...newborn(act),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordStatus(act, volunteer, null);
  return volunteer.id;
}

async function schedule(act: Act, volunteer: Volunteer, visit: Date) {
  const day = await canGiveFrom(act, volunteer.user_id);
  if (day && isResting(day, baghdadDay(visit))) {
    throw new Refusal('resting', { day });
  }
  await moveVolunteer(act, volunteer, 'appointment_scheduled', 'staff', {
    visit,
  });
}

async function markDonated(act: Act, volunteer: Volunteer) {
  const { tx, now } = act;
  const request = await moveVolunteer(act, volunteer, 'donated', 'staff');
  await tx
    .updateTable('users')
    .set({ blood_given_on: baghdadDay(now) })
    .where('id', '=', volunteer.user_id)
    .execute();
  await tally(act, 'blood_units', 1);
  if (!(await followUnits(act, request))) {
    await notifyPoster(act, request.poster_id, 'request_unit_given', {
      request_id: request.id,
    });
  }

  // Their other appointments may now fall inside the rest: those need a call, and no reminder.
  const restEnd = await canGiveFrom(act, volunteer.user_id);
  await tx
    .updateTable('blood_volunteers')
    .set({ flagged: true, remind_at: null })
    .where('user_id', '=', volunteer.user_id)
    .where('status', '=', 'appointment_scheduled')
    .where('appointment_at', '<', startOfBaghdadDay(restEnd!))
    .execute();
}

export async function changeVolunteer(
  act: Act,
  id: string,
  change: VolunteerChange,
) {
  const volunteer = await lockVolunteer(act, id);
  const mover = moverOf(act, volunteer.user_id);
  expectMover('volunteer', change.status, mover, act);

  const visit =
    'appointment_at' in change ? new Date(change.appointment_at) : undefined;
  const sameTime =
    !visit || visit.getTime() === volunteer.appointment_at?.getTime();
  if (justMadeIt(act, volunteer, change.status) && sameTime) {
    return;
  }
  await expectVersion(act, volunteer, change.version);
  await expectMove(act, 'volunteer', volunteer, change.status, mover);

  if (visit) {
    await schedule(act, volunteer, visit);
  } else if (change.status === 'donated') {
    await markDonated(act, volunteer);
  } else {
    await moveVolunteer(act, volunteer, 'cancelled', mover);
  }
  if (mover === 'staff') {
    await logAction(
      act,
      change.status === 'appointment_scheduled' ? 'scheduled' : change.status,
      'volunteer',
      id,
    );
  }
}

export async function volunteerFollowUp(
  act: Act,
  id: string,
): Promise<FollowUp> {
  return {
    subject: 'volunteer',
    row: await lockVolunteer(act, id),
    giveTo: assigneeId =>
      revise(act, 'blood_volunteers', id, { assignee_id: assigneeId }),
  };
}
