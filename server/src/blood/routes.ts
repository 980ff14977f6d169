import { BLOOD_TYPES, canGiveTo, type BloodType } from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newestFirst, page } from '../db/page';
import { matches } from '../db/search';
import type { Router } from '../http/router';
import { widen } from './alerts';
import { changeRequest, postAgain, submitRequest } from './publishing';
import {
  isOverdue,
  managedRequests,
  mostUrgentFirst,
  requestIsListed,
  requestSummaries,
  requestView,
} from './views';

/** The patients' types that both filters allow, unless that is all of them. */
function amongTypes(patient?: BloodType, donor?: BloodType) {
  const values = BLOOD_TYPES.filter(
    type =>
      (!patient || type === patient) && (!donor || canGiveTo(donor, type)),
  );
  return values.length < BLOOD_TYPES.length
    ? { column: 'r.blood_type', values }
    : undefined;
}

export function bloodRoutes(api: Router, context: Context) {
  const show = (id: string) => requestView(context, id);

  api.read(
    'GET /blood',
    ({ query: { type, compatibleWith, governorate, cursor } }) =>
      page(requestSummaries(context), {
        where: [
          requestIsListed,
          governorate && sql`r.governorate_code = ${governorate}`,
        ],
        among: amongTypes(type, compatibleWith),
        order: mostUrgentFirst,
        cursor,
      }),
  );
  api.read('GET /blood/:id', ({ id }) => show(id));
  api.create('POST /blood', (act, { body }) => submitRequest(act, body), show);
  api.create(
    'POST /blood/:id/repeat',
    (act, { id, body }) => postAgain(act, id, body.needed_by),
    show,
  );
  api.change(
    'PATCH /blood/:id',
    (act, { id, body }) => changeRequest(act, id, body),
    show,
  );
  api.change(
    'POST /blood/:id/widen',
    (act, { id, body }) => widen(act, id, body.governorates),
    show,
  );

  api.read('GET /me/blood', ({ query }) =>
    page(managedRequests(context), {
      ...query,
      where: [sql`r.poster_id = viewer.poster_id`],
      order: newestFirst('r.created_at'),
    }),
  );

  api.read(
    'GET /staff/blood',
    ({ query: { status = 'pending_review', urgency, overdue, q, cursor } }) =>
      page(managedRequests(context), {
        where: [
          overdue ? isOverdue(context) : sql`r.status = ${sql.lit(status)}`,
          urgency && sql`r.urgency = ${sql.lit(urgency)}`,
          q && matches('r', q),
        ],
        order: overdue ? { keys: { 'r.needed_by': 'date' } } : mostUrgentFirst,
        searches: !!q,
        cursor,
      }),
  );
}
