import {
  DAY,
  after,
  baghdadDay,
  donorsFor,
  type BloodType,
} from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { lock, revise } from '../db/versions';
import { transact, type Act, type Work } from '../db/work';
import { Refusal, invalid } from '../http/refusal';
import { enqueue, type Jobs } from '../jobs/queues';
import { notifyWhere } from '../notices/notify';
import { logAction } from '../team/log';
import { restEndOf } from './rest';

type Request = Row<'blood_requests'>;

const ALERTS_PER_DAY = 2;

const callsForAlert = (request: Request) =>
  request.status === 'open' &&
  request.poster_verified &&
  request.urgency !== 'normal';

export async function queueAlert(work: Work, request: Request) {
  if (callsForAlert(request)) {
    await enqueue(
      work,
      'blood-alert',
      { requestId: request.id },
      -request.priority,
    );
  }
}

const audience = (
  { context, now }: Work,
  request: Request,
  types: BloodType[],
) => sql`
  u.blood_alerts_enabled and u.blood_type = any(${types}::text[])
  and u.governorate_code = any(${[request.governorate_code, ...request.widened_to]})
  and (${restEndOf(context, 'u')} > ${baghdadDay(now)}) is not true
  and u.id not in (
    select user_id from blood_volunteers where request_id = ${request.id} and user_id is not null
    union all select owner_user_id from posters where id = ${request.poster_id})
  and (select count(*) from notifications n
       where n.user_id = u.id and n.created_at > ${after(now, -DAY)} and n.kind = 'blood_alert'
      ) < ${ALERTS_PER_DAY}`;

/** Tells each compatible, rested donor nearby who agreed to alerts. Those of the exact type go first. */
export const alertDonors = (
  context: Context,
  { requestId }: Jobs['blood-alert'],
) =>
  transact(context, async work => {
    const { tx } = work;
    // Alerts take turns, or two at once could pass a donor's daily limit.
    await sql`select pg_advisory_xact_lock(hashtext('blood alerts'))`.execute(
      tx,
    );
    const request = await tx
      .selectFrom('blood_requests')
      .selectAll()
      .where('id', '=', requestId)
      .executeTakeFirstOrThrow();
    if (!callsForAlert(request)) {
      return;
    }

    const exact = request.blood_type;
    const tell = (types: BloodType[], priority: number) =>
      notifyWhere(
        work,
        audience(work, request, types),
        'blood_alert',
        { once_for: requestId, request_id: requestId, blood_type: exact },
        priority,
      );
    const told =
      (await tell([exact], 2)) +
      (await tell(
        donorsFor(exact).filter(type => type !== exact),
        1,
      ));
    await tx
      .updateTable('blood_requests')
      .set(eb => ({ donors_told: eb('donors_told', '+', told) }))
      .where('id', '=', requestId)
      .execute();
  });

/** Alerts donors in more governorates to a critical request. */
export async function widen(act: Act, id: string, governorates: string[]) {
  const request = await lock(act, 'blood_requests', id);
  if (request.status !== 'open') {
    throw new Refusal('request_not_open');
  }
  if (request.urgency !== 'critical') {
    throw new Refusal('not_critical');
  }
  const wanted = [...new Set([...request.widened_to, ...governorates])];
  const known = await act.tx
    .selectFrom('governorates')
    .select('code')
    .where('code', 'in', wanted)
    .execute();
  if (known.length < wanted.length) {
    throw invalid('governorates');
  }
  await queueAlert(
    act,
    await revise(act, 'blood_requests', id, {
      widened_to: wanted.filter(code => code !== request.governorate_code),
    }),
  );
  await logAction(act, 'widened', 'request', id);
}
