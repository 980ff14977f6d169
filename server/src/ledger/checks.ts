import { canMove, statuses, type Status } from '@himma/contract';
import { sql } from 'kysely';
import type { Database } from '../db/connect';

const counted = `coalesce(received_iqd, amount_iqd)`;
const settled = `status in ('paid', 'received')`;
const dayOf = (time: string) => `(${time} at time zone 'Asia/Baghdad')::date`;

/** Rows whose events are not one chain of allowed moves, from creation to their status. */
function brokenHistory<S extends 'donation' | 'volunteer'>(
  subject: S,
  table: string,
) {
  const all: readonly Status<S>[] = statuses[subject];
  const allowed = all.flatMap(from =>
    all
      .filter(to =>
        (['owner', 'staff', 'system'] as const).some(mover =>
          canMove(subject, from, to, mover),
        ),
      )
      .map(to => `('${from}', '${to}')`),
  );
  return `
    select t.id from ${table} t left join (
      select ${subject}_id as id, from_status, to_status,
        lag(to_status) over history as before, lead(to_status) over history as next
      from ${subject}_events window history as (partition by ${subject}_id order by position)) e using (id)
    where e.id is null or from_status is distinct from before
      or (next is null and to_status <> t.status)
      or (from_status is not null and (from_status, to_status) not in (${allowed}))`;
}

/** Each rule, with the query that finds the ids that break it. */
const rules: Record<string, string> = {
  'a case has raised the sum of its paid and received gifts': `
    select id from cases left join (
      select case_id as id, sum(${counted}) as total from donations where ${settled} group by 1) gifts using (id)
    where raised_iqd <> coalesce(total, 0)`,
  'a live case is funded exactly when it has reached its target': `
    select id from cases
    where status in ('open', 'funded') and (status = 'funded') <> (raised_iqd >= target_iqd)`,
  'a case is in the review queue exactly when it or its revision waits': `
    select id from cases left join case_revisions on case_id = id
    where (submitted_at is not null) <> (status = 'pending_review' or case_id is not null)
      or (case_id is not null and status <> 'open')`,
  'a case has delivered the sum of its deliveries': `
    select id from cases left join (
      select case_id as id, sum(amount_iqd) as total from deliveries group by 1) entries using (id)
    where delivered_iqd <> coalesce(total, 0)`,
  'deliveries pass a total only by what was corrected': `
    select id from cases c where delivered_iqd > raised_iqd and delivered_iqd > raised_iqd + (
      select coalesce(sum(greatest(from_iqd - to_iqd, 0)), 0)
      from corrections join donations d on d.id = donation_id where d.case_id = c.id)`,
  'a reversal mirrors its delivery': `
    select r.id from deliveries r join deliveries v on v.id = r.reverses_id
    where r.amount_iqd <> -v.amount_iqd or r.case_id <> v.case_id`,
  'paid and received gifts, and no others, have a receipt': `
    select d.id from donations d left join receipts r on r.donation_id = d.id and r.case_id = d.case_id
    where (${settled}) <> (r.number is not null)`,
  "a case's receipts are numbered without gaps": `
    select id from cases left join (
      select case_id as id, count(*) as issued, min(number) as first, max(number) as last
      from receipts group by 1) numbers using (id)
    where receipts_issued <> coalesce(issued, 0) or first <> 1 or last <> issued`,
  "a gift's corrections lead to its amount": `
    select d.id from donations d join (
      select donation_id, to_iqd, lead(from_iqd) over (partition by donation_id order by position) as next
      from corrections) x on x.donation_id = d.id
    where to_iqd <> coalesce(next, ${counted})`,
  'an unfinished payment is due to be asked about': `
    select id from donations where status = 'awaiting_payment' and not flagged and ask_gateway_at is null`,
  'a collector holds what they received, less confirmed hand-ins': `
    select id from (
      select assignee_id as id, received_iqd as amount from donations where status = 'received'
      union all select collector_id, -amount_iqd from hand_ins where confirmed
      union all select user_id, -held_iqd from custody) moves
    group by id having sum(amount) <> 0`,
  "the overview's daily sums equal the rows": `
    select day || ' ' || measure as id from (
      select ${dayOf('r.at')} as day, method as measure, ${counted} as amount
        from receipts r join donations d on d.id = r.donation_id
      union all select ${dayOf('at')}, 'delivered', amount_iqd from deliveries
      union all select ${dayOf('at')}, 'blood_units', 1 from volunteer_events where to_status = 'donated'
      union all select day, measure, -amount from tallies) moves
    group by day, measure having sum(amount) <> 0`,
  "a gift's events lead to its status": brokenHistory('donation', 'donations'),
  "a volunteer's events lead to their status": brokenHistory(
    'volunteer',
    'blood_volunteers',
  ),
  'a blood request counts its donated and active volunteers': `
    select id from blood_requests left join (
      select request_id as id, count(*) filter (where status = 'donated') as donated,
        count(*) filter (where status in ('awaiting_call', 'appointment_scheduled')) as active
      from blood_volunteers group by 1) volunteers using (id)
    where units_received <> coalesce(donated, 0) or active_volunteers <> coalesce(active, 0)`,
  'a live blood request is fulfilled exactly when it has its units': `
    select id from blood_requests
    where status in ('open', 'fulfilled') and (status = 'fulfilled') <> (units_received >= units_needed)`,
  'nobody waits on a blood request that is over': `
    select v.id from blood_volunteers v join blood_requests r on r.id = v.request_id
    where (v.status = 'awaiting_call' and r.status <> 'open')
      or (v.status = 'appointment_scheduled' and r.status = 'closed')`,
};

/** Recomputes every stored total and status from the rows. Each rule reads one snapshot. */
export async function checkBooks(db: Database) {
  const faults: { rule: string; ids: string[] }[] = [];
  for (const [rule, query] of Object.entries(rules)) {
    const { rows } = await sql<{ id: string }>`
      with broken as materialized (${sql.raw(query)}) select distinct id from broken limit 20`.execute(
      db,
    );
    if (rows.length) {
      faults.push({ rule, ids: rows.map(row => row.id) });
    }
  }
  return faults;
}
