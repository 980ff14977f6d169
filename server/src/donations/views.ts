import type { Donation, DonationDetail } from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Listing } from '../db/page';
import { array, object, one, person } from '../db/view';
import { deliveries, deliveryStands } from '../ledger/deliveries';
import { callsAbout, lastCallAbout } from '../team/follow-up';

const itsCase = object(sql`
  select c.id, c.poster_id, c.poster_verified, c.status,
    case when viewer.staff or c.poster_verified
      or (select name is not null from posters where id = c.poster_id)
    then nullif(c.title, '') end as title
  from cases c where c.id = d.case_id`);

const settledAt = sql`(select at from receipts where donation_id = d.id)`;

export const isPayable = (now: Date) =>
  sql<boolean>`(d.status = 'awaiting_payment' and not d.flagged and d.expires_at > ${now})`;

export function donations({ clock }: Context): Listing<Donation> {
  const payable = sql`(${isPayable(clock.now())} and d.user_id = viewer.id) is true`;
  return {
    from: 'donations d',
    select: sql`d.id, d.case_id, ${itsCase} as case, d.user_id, d.donor_name, d.donor_phone,
      d.method, d.amount_iqd, d.received_iqd, d.status, d.flagged, ${payable} as payable,
      case when ${payable} then d.checkout_url end as checkout_url,
      d.cash_address, d.cash_governorate_code, d.cash_window, iso(d.collection_at) as collection_at,
      case when viewer.staff or d.status in ('collection_scheduled', 'received')
        then ${person('d.assignee_id')} end as assignee,
      case when d.status = 'collection_scheduled' and d.assignee_id is not null
        and viewer.id in (d.user_id, d.assignee_id) then d.door_code end as door_code,
      ${lastCallAbout('d')} as last_call,
      (select number from receipts where donation_id = d.id) as receipt_number,
      iso(${settledAt}) as settled_at,
      d.version, iso(d.created_at) as created_at, iso(d.updated_at) as updated_at`,
  };
}

const events = array(sql`
  select e.from_status, e.to_status, iso(e.due_at) as due_at, iso(e.at) as at,
    case when viewer.staff then e.reason end as reason
  from donation_events e where e.donation_id = d.id order by e.position`);

const corrections = array(sql`
  select x.id, x.from_iqd, x.to_iqd, x.reason, iso(x.at) as at
  from corrections x where x.donation_id = d.id order by x.position`);

const deliveriesSince = array(sql`
  select ${deliveries.select} from deliveries v
  where v.case_id = d.case_id and v.at >= ${settledAt}
    and d.received_iqd is distinct from 0 and ${deliveryStands}
  order by v.at desc limit 20`);

const gateway = object(sql`
  select d.payment_ref, d.gateway_amount_iqd as amount_iqd
  where viewer.staff and d.user_id is distinct from viewer.id and d.payment_ref is not null`);

export const donationView = (context: Context, id: string) =>
  one<DonationDetail>(sql`
    select ${donations(context).select}, ${events} as events, ${corrections} as corrections,
      ${deliveriesSince} as deliveries, ${callsAbout('d')} as calls, ${gateway} as gateway
    from donations d where d.id = ${id} and (viewer.staff or d.user_id = viewer.id)`);
