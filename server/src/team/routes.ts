import {
  ACTIVE_VOLUNTEER,
  OPEN_PICK_UP,
  baghdadDay,
  type Day,
  type LogEntry,
  type QueueCounts,
  type TeamMember,
} from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newestFirst, oldestFirst, page, type Listing } from '../db/page';
import { cappedCount, literals, one, person, type Sql } from '../db/view';
import type { Router } from '../http/router';

const queues = (today: Day): Record<keyof QueueCounts, Sql> => ({
  critical_blood: sql`blood_requests where status = 'pending_review' and urgency = 'critical'`,
  blood: sql`blood_requests where status = 'pending_review'`,
  overdue: sql`blood_requests where status = 'open' and needed_by < ${today} order by needed_by`,
  volunteers: sql`blood_volunteers where status in ${literals(ACTIVE_VOLUNTEER)} order by status`,
  pick_ups: sql`donations where status in ${literals(OPEN_PICK_UP)} order by status`,
  cases: sql`cases where submitted_at is not null order by submitted_at`,
  posters: sql`posters where review = 'pending_review'`,
  reports: sql`case_reports where not resolved`,
  flagged: sql`donations where flagged order by status`,
  hand_ins: sql`hand_ins where confirmed is null`,
  undelivered: sql`cases where needs_delivery order by created_at`,
});

const members: Listing<TeamMember> = {
  from: 'users m',
  select: sql`m.id, m.name, m.role = 'staff' as active,
    coalesce((select held_iqd from custody where user_id = m.id), 0) as held_iqd,
    (select coalesce(sum(amount_iqd), 0) from hand_ins
     where collector_id = m.id and confirmed is null) as handing_in_iqd`,
};

const entries: Listing<LogEntry> = {
  from: 'action_log l',
  select: sql`l.id, ${person('l.actor_id')} as actor, l.action, l.subject, l.subject_id,
    l.amount_iqd, iso(l.at) as at`,
};

export function teamRoutes(api: Router, { clock }: Context) {
  api.read('GET /staff/queues', () => {
    const counts = Object.entries(queues(baghdadDay(clock.now()))).map(
      ([name, rows]) => sql`${cappedCount(rows)} as ${sql.ref(name)}`,
    );
    return one(sql`select ${sql.join(counts)}`);
  });

  api.read('GET /staff/members', ({ query }) =>
    page(members, {
      ...query,
      where: [
        sql`m.id = any(array(select id from users where role = 'staff'
        union select user_id from custody where held_iqd <> 0))`,
      ],
      order: oldestFirst('m.created_at'),
    }),
  );

  api.read('GET /staff/log', ({ query }) =>
    page(entries, { ...query, order: newestFirst('l.at') }),
  );
}
