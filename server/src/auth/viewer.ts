import { DAY, MINUTE } from '@himma/contract';
import type { Route } from '@himma/contract/routes';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Sql, View } from '../db/view';
import { Refusal, found } from '../http/refusal';
import { digest } from '../http/signing';

export const SESSION_LIFE = 30 * DAY;
const STAFF_SESSION_LIFE = 7 * DAY;
// Use is recorded this coarsely, so that reads rarely write.
const TOUCH_EVERY = 10 * MINUTE;

const viewerColumns = sql`u.id, u.role = 'staff' as staff, u.language,
  (select id from posters where owner_user_id = u.id) as poster_id`;

async function run<R extends { body: string | null }, T>(
  { db, read }: Context,
  query: Sql,
  view?: View<T>,
): Promise<R | undefined> {
  const compiled = query.compile(db);
  const row: R | undefined = (
    await (view?.searches ? db.executeQuery(compiled) : read(compiled))
  ).rows[0];
  return row?.body && view?.present
    ? { ...row, body: JSON.stringify(view.present(JSON.parse(row.body))) }
    : row;
}

export function bearerToken(request: FastifyRequest) {
  const token = /^Bearer ([\w-]{43})$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new Refusal('signed_out');
  }
  return token;
}

interface Session {
  id: string;
  staff: boolean;
  last_used: number;
  body: string | null;
}

/** Checks a token against the database, and builds a view for its user in the same query. */
export async function authenticate<T>(
  context: Context,
  token: string,
  access: Route['access'],
  view?: View<T>,
) {
  const tokenHash = digest(token);
  const allowed = access === 'staff' ? sql`viewer.staff` : sql`true`;
  const session = await run<Session, T>(
    context,
    sql`select viewer.id, viewer.staff, viewer.last_used,
          case when ${allowed} then (${view?.query ?? sql`null`}) end as body
        from (select ${viewerColumns}, date_part('epoch', s.last_used_at) * 1000 as last_used
              from sessions s join users u on u.id = s.user_id
              where s.token_hash = ${tokenHash}) viewer`,
    view,
  );

  const now = context.clock.now();
  const unused = now.getTime() - (session?.last_used ?? 0);
  if (
    !session ||
    unused > (session.staff ? STAFF_SESSION_LIFE : SESSION_LIFE)
  ) {
    throw new Refusal('signed_out');
  }
  if (unused > TOUCH_EVERY) {
    await context.db
      .updateTable('sessions')
      .set({ last_used_at: now })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  if (access === 'staff' && !session.staff) {
    throw new Refusal('forbidden');
  }
  return { userId: session.id, body: session.body };
}

/** A view as JSON text, for a user who is already known. */
export async function render<T>(
  context: Context,
  userId: string,
  view: View<T>,
) {
  const query = sql`select (${view.query}) as body from (select ${viewerColumns} from users u where u.id = ${userId}) viewer`;
  return found((await run(context, query, view))?.body);
}
