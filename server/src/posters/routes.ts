import { sql } from 'kysely';
import { caseSummaries } from '../cases/views';
import { oldestFirst, page } from '../db/page';
import { matches } from '../db/search';
import { onlyIf } from '../db/view';
import type { Router } from '../http/router';
import { apply, changePoster } from './posters';
import { posterIsVisible, posterView, posters } from './views';

export function posterRoutes(api: Router) {
  api.create('POST /posters', (act, { body }) => apply(act, body), posterView);
  api.change(
    'PATCH /posters/:id',
    (act, { id, body }) => changePoster(act, id, body),
    posterView,
  );
  api.read('GET /posters/:id', ({ id }) => posterView(id));

  api.read('GET /posters/:id/cases', ({ id, query }) =>
    onlyIf(
      sql`posters p where p.id = ${id} and ${posterIsVisible}`,
      page(caseSummaries, {
        ...query,
        where: [sql`c.poster_id = ${id} and c.approved_at is not null`],
        order: {
          keys: {
            "(c.status = 'open')::int": 'int',
            'c.approved_at': 'timestamptz',
          },
          descending: true,
        },
      }),
    ),
  );

  api.read(
    'GET /staff/posters',
    ({ query: { status = 'pending', q, cursor } }) =>
      page(posters, {
        where: [
          sql`p.review = ${status === 'pending' ? 'pending_review' : status}`,
          q && matches('p', q),
        ],
        order: oldestFirst('p.created_at'),
        searches: !!q,
        cursor,
      }),
  );
}
