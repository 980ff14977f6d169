import {
  ACTIVE_VOLUNTEER,
  baghdadDay,
  type ManagedRequest,
  type RequestDetail,
  type RequestSummary,
} from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Listing, Order } from '../db/page';
import { literals, object, one } from '../db/view';
import { posterBadgeOf, viewerManages } from '../posters/views';

export const mostUrgentFirst: Order = {
  keys: { 'r.priority': 'int', 'r.urgency': 'urgency', 'r.needed_by': 'date' },
};

export const requestIsListed = sql`(r.status = 'open' and r.poster_verified)`;

export const isOverdue = ({ clock }: Context) =>
  sql`(r.status = 'open' and r.needed_by < ${baghdadDay(clock.now())})`;

export const requestSummaries = (
  context: Context,
): Listing<RequestSummary> => ({
  from: 'blood_requests r',
  select: sql`r.id, r.patient_label, r.blood_type, r.units_needed, r.units_received, r.hospital,
    r.governorate_code, r.urgency, r.priority, r.needed_by, r.status, r.version,
    ${isOverdue(context)} as overdue`,
});

export const managedRequests = (context: Context): Listing<ManagedRequest> => ({
  from: 'blood_requests r',
  select: sql`${requestSummaries(context).select}, r.active_volunteers,
    case when ${viewerManages('r')} then r.reject_reason end as reject_reason`,
});

const viewersVolunteering = sql`from blood_volunteers where request_id = r.id and user_id = viewer.id`;

const alerts = object(sql`
  select r.donors_told as told, r.governorate_code || r.widened_to as governorates,
    (select count(distinct coalesce(user_id, id)) from blood_volunteers where request_id = r.id) as came_forward
  where viewer.staff`);

export const requestView = (context: Context, id: string) =>
  one<RequestDetail>(sql`
    select ${managedRequests(context).select}, r.poster_id, r.notes,
      case when r.poster_verified or ${viewerManages('r')} then ${posterBadgeOf('r')} end as poster,
      (select id ${viewersVolunteering} and status in ${literals(ACTIVE_VOLUNTEER)}) as my_volunteer_id,
      ${alerts} as alerts, iso(r.created_at) as created_at, iso(r.approved_at) as approved_at
    from blood_requests r
    where r.id = ${id}
      and (${requestIsListed} or ${viewerManages('r')} or exists (select ${viewersVolunteering}))`);
