import type { Status } from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newestFirst, oldestFirst, page } from '../db/page';
import { matches } from '../db/search';
import type { Router } from '../http/router';
import { changeCase, submitCase } from './publishing';
import { caseSummaries, caseView, managedCases } from './views';

function queueOf(
  status: Status<'case'> = 'pending_review',
  undelivered = false,
) {
  if (undelivered) {
    return { rows: sql`c.needs_delivery`, since: 'c.created_at' };
  }
  return status === 'pending_review'
    ? { rows: sql`c.submitted_at is not null`, since: 'c.submitted_at' }
    : { rows: sql`c.status = ${sql.lit(status)}`, since: 'c.created_at' };
}

export function caseRoutes(api: Router, context: Context) {
  const show = (id: string) => caseView(context, id);
  const managed = managedCases(context);

  api.read('GET /cases', ({ query: { category, governorate, q, cursor } }) =>
    page(caseSummaries, {
      where: [
        sql`c.status = 'open' and c.poster_verified`,
        governorate && sql`c.governorate_code = ${governorate}`,
        q && matches('c', q),
      ],
      among: category && { column: 'c.category_id', values: category },
      order: newestFirst('c.approved_at'),
      searches: !!q,
      cursor,
    }),
  );
  api.read('GET /cases/:id', ({ id }) => show(id));
  api.create('POST /cases', (act, { body }) => submitCase(act, body), show);
  api.change(
    'PATCH /cases/:id',
    (act, { id, body }) => changeCase(act, id, body),
    show,
  );

  api.read('GET /me/cases', ({ query }) =>
    page(managed, {
      ...query,
      where: [sql`c.poster_id = viewer.poster_id`],
      order: newestFirst('c.created_at'),
    }),
  );

  api.read(
    'GET /staff/cases',
    ({ query: { status, undelivered, q, cursor } }) => {
      const queue = queueOf(status, undelivered);
      return page(managed, {
        where: [queue.rows, q && matches('c', q)],
        order: oldestFirst(queue.since),
        searches: !!q,
        cursor,
      });
    },
  );
}
