import {
  ACTIVE_VOLUNTEER,
  type Patient,
  type Volunteer,
  type VolunteerDetail,
} from '@himma/contract';
import { sql } from 'kysely';
import { restEndOf } from '../blood/rest';
import { managedRequests, requestSummaries } from '../blood/views';
import type { Context } from '../context';
import type { Listing } from '../db/page';
import { array, literals, object, one, person } from '../db/view';
import { callsAbout, lastCallAbout } from '../team/follow-up';

const isActive = sql`b.status in ${literals(ACTIVE_VOLUNTEER)}`;

const rowColumns = sql`b.id, b.request_id, b.user_id, b.volunteer_name, b.phone, b.note, b.status,
  iso(b.appointment_at) as appointment_at, b.flagged,
  case when viewer.staff then ${person('b.assignee_id')} end as assignee,
  ${lastCallAbout('b')} as last_call,
  b.version, iso(b.created_at) as created_at, iso(b.updated_at) as updated_at`;

export function volunteers(context: Context): Listing<Volunteer> {
  const request = object(
    sql`select ${requestSummaries(context).select} from blood_requests r where r.id = b.request_id`,
  );
  return {
    from: 'blood_volunteers b',
    select: sql`${rowColumns}, ${request} as request`,
  };
}

const firstVolunteers = array(sql`
  select ${rowColumns} from (
    select * from blood_volunteers b where b.request_id = r.id and ${isActive}
    order by b.created_at, b.id limit 5) b`);

export const patients = (context: Context): Listing<Patient> => ({
  from: 'blood_requests r',
  select: sql`${managedRequests(context).select}, ${firstVolunteers} as volunteers`,
});

const events = array(sql`
  select e.from_status, e.to_status, iso(e.due_at) as due_at, iso(e.at) as at
  from volunteer_events e where e.volunteer_id = b.id order by e.position`);

export function volunteerView(context: Context, id: string) {
  const { select } = volunteers(context);
  const otherBookings = array(sql`
    select ${select} from blood_volunteers b
    where b.user_id = donor.id and b.id <> ${id} and ${isActive} order by b.created_at limit 20`);
  return one<VolunteerDetail>(sql`
    select ${select}, ${events} as events, ${callsAbout('b')} as calls, donor.blood_type,
      ${restEndOf(context, 'donor')} as can_give_blood_from, ${otherBookings} as other_bookings
    from blood_volunteers b left join users donor on donor.id = b.user_id
    where b.id = ${id} and (viewer.staff or b.user_id = viewer.id)`);
}
