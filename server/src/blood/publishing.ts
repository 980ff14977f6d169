import {
  defaultPriority,
  type Day,
  type Mover,
  type RequestChange,
  type RequestContent,
} from '@himma/contract';
import { sql } from 'kysely';
import { searchable } from '../db/search';
import type { Row } from '../db/tables';
import {
  changedMeanwhile,
  differences,
  expectMover,
  expectVersion,
  lock,
  justMadeIt,
  moverOf,
  newborn,
  revise,
} from '../db/versions';
import type { Act } from '../db/work';
import { Refusal, required } from '../http/refusal';
import { notify, notifyPoster, notifyWhere } from '../notices/notify';
import { posterById, publisher } from '../posters/posters';
import { logAction } from '../team/log';
import { queueAlert } from './alerts';
import {
  activeVolunteers,
  closeRequest,
  followUnits,
  openRequest,
} from './moves';

type Request = Row<'blood_requests'>;

const isLive = ({ status }: Request) =>
  status === 'pending_review' || status === 'open';

/** Locks a request for its owner or staff, and says which the actor is. */
async function lockManaged(act: Act, id: string) {
  const request = await lock(act, 'blood_requests', id);
  const poster = await posterById(act, request.poster_id);
  return {
    request,
    mover: moverOf(
      act,
      poster.owner_user_id,
      request.status === 'open' && poster.verified,
    ),
  };
}

async function wakeStaffIfCritical(act: Act, request: Request) {
  if (request.urgency === 'critical') {
    await notifyWhere(
      act,
      sql`u.role = 'staff' and u.id <> ${act.actor.id}`,
      'team_critical_request',
      { request_id: request.id, blood_type: request.blood_type },
      1,
    );
  }
}

/** Submits a request for review. One that staff enter for another poster opens at once. */
export async function submitRequest(
  act: Act,
  content: RequestContent & { poster_id?: string },
) {
  const poster = await publisher(act, content.poster_id);
  const {
    patient_label,
    blood_type,
    units_needed,
    hospital,
    governorate_code,
    urgency,
    needed_by,
    notes,
  } = content;
  const request = await act.tx
    .insertInto('blood_requests')
    .values({
      patient_label,
      blood_type,
      units_needed,
      hospital,
      governorate_code,
      urgency,
      needed_by,
      notes,
      poster_id: poster.id,
      poster_verified: true,
      status: 'pending_review',
      priority: defaultPriority[urgency],
      search: searchable(patient_label, hospital),
      ...newborn(act),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await logAction(act, 'submitted', 'request', request.id);
  await (
    poster.owner_user_id === act.actor.id ? wakeStaffIfCritical : openRequest
  )(act, request);
  return request.id;
}

export async function postAgain(act: Act, id: string, neededBy: Day) {
  const { request } = await lockManaged(act, id);
  if (isLive(request)) {
    throw await changedMeanwhile(act, request);
  }
  return submitRequest(act, { ...request, needed_by: neededBy });
}

/** Tells those whom an edit of an open request concerns. */
async function followLiveEdit(
  act: Act,
  request: Request,
  changes: Partial<Request>,
) {
  const about = { request_id: request.id };
  await notifyPoster(act, request.poster_id, 'request_edited', about);
  await followUnits(act, request);
  if (changes.hospital || changes.governorate_code || changes.needed_by) {
    for (const volunteer of await activeVolunteers(act, request)) {
      await notify(
        act,
        volunteer.user_id,
        'volunteering_request_edited',
        about,
      );
    }
  }
  if (changes.urgency || changes.governorate_code) {
    await queueAlert(act, request);
  }
}

async function edit(
  act: Act,
  request: Request,
  mover: Mover,
  changes: Partial<Request>,
  priority?: number,
) {
  if (mover === 'owner' && changes.priority) {
    throw new Refusal('forbidden');
  }
  if (
    mover === 'owner' ? request.status !== 'pending_review' : !isLive(request)
  ) {
    throw await changedMeanwhile(act, request);
  }
  if (changes.blood_type && request.approved_at) {
    throw new Refusal('blood_type_fixed');
  }

  const next = { ...request, ...changes };
  // A priority follows the urgency until staff have chosen one.
  const follows = request.priority === defaultPriority[request.urgency];
  const edited = await revise(act, 'blood_requests', request.id, {
    ...changes,
    priority:
      priority ?? (follows ? defaultPriority[next.urgency] : request.priority),
    search: searchable(next.patient_label, next.hospital),
  });
  await logAction(act, 'edited', 'request', request.id);

  if (edited.status === 'open') {
    await followLiveEdit(act, edited, changes);
  } else if (changes.urgency && mover === 'owner') {
    await wakeStaffIfCritical(act, edited);
  }
}

export async function changeRequest(
  act: Act,
  id: string,
  { status, reject_reason, version, ...fields }: RequestChange,
) {
  const { request, mover } = await lockManaged(act, id);
  if (status) {
    expectMover('request', status, mover, act);
  }
  if (status === 'closed' && justMadeIt(act, request, status)) {
    return;
  }
  await expectVersion(
    act,
    request,
    status === 'open' ? required('version', version) : version,
  );

  const changes = differences<Request>(fields, request);
  if (changes) {
    await edit(act, request, mover, changes, fields.priority);
  }
  if (status) {
    const edited = await lock(act, 'blood_requests', id);
    await (status === 'open'
      ? openRequest(act, edited)
      : closeRequest(act, edited, mover, reject_reason));
  }
}
