import { DAY, after, type CaseReport } from '@himma/contract';
import { sql } from 'kysely';
import { oldestFirst, page, type Listing } from '../db/page';
import { contact, one } from '../db/view';
import type { Act } from '../db/work';
import { Refusal } from '../http/refusal';
import type { Router } from '../http/router';
import { logAction } from '../team/log';
import { caseFacts, refuseOwnCase } from './lookup';

const REPORTS_PER_DAY = 10;

const reports: Listing<CaseReport> = {
  from: 'case_reports t',
  select: sql`t.id, t.case_id, (select title from cases where id = t.case_id) as case_title,
    t.reason, ${contact('t.user_id')} as reporter, t.resolved, iso(t.created_at) as created_at`,
};

const reportView = (id: string) =>
  one<CaseReport>(
    sql`select ${reports.select} from case_reports t where t.id = ${id}`,
  );

async function report(act: Act, caseId: string, reason: string) {
  const { tx, actor, now } = act;
  const item = await caseFacts(act, caseId);
  if (!item.approved_at || !item.poster_verified) {
    throw new Refusal('not_found');
  }
  const recent = await tx
    .selectFrom('case_reports')
    .select('created_at')
    .where('user_id', '=', actor.id)
    .where('created_at', '>', after(now, -DAY))
    .orderBy('created_at')
    .execute();
  if (recent.length >= REPORTS_PER_DAY) {
    throw new Refusal('too_often', {
      retry_after: Math.ceil(
        (recent[0].created_at.getTime() + DAY - now.getTime()) / 1000,
      ),
    });
  }
  const { id } = await tx
    .insertInto('case_reports')
    .values({ case_id: caseId, user_id: actor.id, reason, created_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function resolve(act: Act, id: string) {
  const resolved = await act.tx
    .updateTable('case_reports')
    .set({ resolved: true })
    .where('id', '=', id)
    .where('resolved', '=', false)
    .returning('case_id')
    .executeTakeFirst();
  if (resolved) {
    await refuseOwnCase(act, resolved.case_id);
    await logAction(act, 'report_resolved', 'case', resolved.case_id);
  }
}

export function caseReportRoutes(api: Router) {
  api.create(
    'POST /cases/:id/reports',
    (act, { id, body }) => report(act, id, body.reason),
    reportView,
  );
  api.change(
    'PATCH /case-reports/:id',
    (act, { id }) => resolve(act, id),
    reportView,
  );
  api.read('GET /staff/case-reports', ({ query }) =>
    page(reports, {
      ...query,
      where: [sql`not t.resolved`],
      order: oldestFirst('t.created_at'),
    }),
  );
}
