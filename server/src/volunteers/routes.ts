import { ACTIVE_VOLUNTEER, statuses } from '@himma/contract';
import { sql } from 'kysely';
import { mostUrgentFirst } from '../blood/views';
import type { Context } from '../context';
import { newestFirst, oldestFirst, page } from '../db/page';
import type { Router } from '../http/router';
import { assign, logCall } from '../team/follow-up';
import { patients, volunteerView, volunteers } from './views';
import {
  changeVolunteer,
  volunteerFollowUp,
  volunteerFor,
} from './volunteering';

export function volunteerRoutes(api: Router, context: Context) {
  const show = (id: string) => volunteerView(context, id);

  api.create(
    'POST /blood/:id/volunteer',
    (act, { id, body }) => volunteerFor(act, id, body),
    show,
  );
  api.read('GET /volunteers/:id', ({ id }) => show(id));
  api.read('GET /me/volunteering', ({ query }) =>
    page(volunteers(context), {
      ...query,
      where: [sql`b.user_id = viewer.id`],
      order: newestFirst('b.created_at'),
    }),
  );

  api.change(
    'PATCH /volunteers/:id',
    (act, { id, body }) => changeVolunteer(act, id, body),
    show,
  );
  api.change(
    'PUT /volunteers/:id/assignee',
    async (act, { id, body }) =>
      assign(act, await volunteerFollowUp(act, id), body),
    show,
  );
  api.create(
    'POST /volunteers/:id/calls',
    async (act, { id, body }) =>
      logCall(act, await volunteerFollowUp(act, id), body),
    show,
  );

  api.read(
    'GET /staff/volunteers',
    ({ query: { status, request_id, cursor } }) =>
      page(volunteers(context), {
        where: [request_id && sql`b.request_id = ${request_id}`],
        among: {
          column: 'b.status',
          values:
            status ?? (request_id ? statuses.volunteer : ACTIVE_VOLUNTEER),
        },
        order: oldestFirst('b.created_at'),
        cursor,
      }),
  );
  api.read('GET /staff/patients', ({ query }) =>
    page(patients(context), {
      ...query,
      where: [sql`r.active_volunteers > 0`],
      order: mostUrgentFirst,
    }),
  );
}
