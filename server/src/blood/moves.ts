import { ACTIVE_VOLUNTEER, type Mover, type Status } from '@himma/contract';
import type { Row } from '../db/tables';
import { expectMove, revise } from '../db/versions';
import type { Act } from '../db/work';
import { notify, notifyPoster } from '../notices/notify';
import { logAction } from '../team/log';
import { moveVolunteer } from '../volunteers/moves';
import { queueAlert } from './alerts';

type Request = Row<'blood_requests'>;

async function moveRequest(
  act: Act,
  request: Request,
  to: Status<'request'>,
  mover: Mover,
  changes: Partial<Request> = {},
) {
  await expectMove(act, 'request', request, to, mover);
  return revise(act, 'blood_requests', request.id, { ...changes, status: to });
}

export const activeVolunteers = ({ tx }: Act, request: Request) =>
  tx
    .selectFrom('blood_volunteers')
    .selectAll()
    .where('request_id', '=', request.id)
    .where('status', 'in', ACTIVE_VOLUNTEER)
    .forNoKeyUpdate()
    .execute();

export async function openRequest(act: Act, request: Request) {
  await queueAlert(
    act,
    await moveRequest(act, request, 'open', 'staff', { approved_at: act.now }),
  );
  await logAction(act, 'approved', 'request', request.id);
  await notifyPoster(act, request.poster_id, 'request_approved', {
    request_id: request.id,
  });
}

/** Closes a request, or rejects one that awaits review, and lets its volunteers go. */
export async function closeRequest(
  act: Act,
  request: Request,
  mover: Mover,
  reason?: string,
) {
  const action =
    mover === 'staff' && request.status === 'pending_review' && reason
      ? 'rejected'
      : 'closed';
  await moveRequest(act, request, 'closed', mover, { reject_reason: reason });
  for (const volunteer of await activeVolunteers(act, request)) {
    await moveVolunteer(act, volunteer, 'cancelled', 'system', {
      notice: 'volunteering_request_closed',
    });
  }
  await logAction(act, action, 'request', request.id);
  await notifyPoster(act, request.poster_id, `request_${action}`, {
    request_id: request.id,
  });
}

/** Fulfils an open request that has its units, and says whether it did. */
export async function followUnits(act: Act, request: Request) {
  if (
    request.status !== 'open' ||
    request.units_received < request.units_needed
  ) {
    return false;
  }
  await moveRequest(act, request, 'fulfilled', 'system');
  for (const volunteer of await activeVolunteers(act, request)) {
    if (volunteer.status === 'awaiting_call') {
      await moveVolunteer(act, volunteer, 'cancelled', 'system', {
        notice: 'volunteering_not_needed',
      });
    } else {
      // Someone who is booked may be on their way, so a person decides.
      await revise(act, 'blood_volunteers', volunteer.id, { flagged: true });
      await notify(act, volunteer.user_id, 'volunteering_under_review', {
        volunteer_id: volunteer.id,
        request_id: request.id,
      });
    }
  }
  await notifyPoster(act, request.poster_id, 'request_fulfilled', {
    request_id: request.id,
  });
  return true;
}
