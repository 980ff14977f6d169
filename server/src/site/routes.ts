import type { Reference } from '@himma/contract';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { Context } from '../context';
import { array } from '../db/view';
import { Refusal } from '../http/refusal';
import type { Router } from '../http/router';
import { articlePage, languageFor } from './pages';

const lists = sql<Pick<Reference, 'categories' | 'governorates'>>`select
  ${array(sql`select id, sort, name_ar, name_ku, name_en from categories order by sort, id`)} as categories,
  ${array(sql`select code, name_ar, name_ku, name_en from governorates order by sort`)} as governorates`;

export function siteRoutes(
  api: Router,
  { db, settings, paymentGateway }: Context,
) {
  api.handle('GET /health', async () => {
    await pTimeout(sql`select`.execute(db), {
      milliseconds: 5000,
      message: new Refusal('unavailable'),
    });
    return { status: 'ok' };
  });

  api.handle('GET /openapi.json', async () =>
    JSON.stringify(api.scope.swagger()),
  );

  api.handle('GET /reference', async (): Promise<Reference> => ({
    ...(await lists.execute(db)).rows[0],
    card_payments: paymentGateway !== undefined,
    team_phone: settings.TEAM_PHONE,
    public_url: settings.PUBLIC_URL,
  }));

  api.handle('GET /privacy', async call =>
    articlePage('privacy', languageFor(call), settings.TEAM_PHONE),
  );
  api.handle('GET /delete-account', async call =>
    articlePage('deletion', languageFor(call), settings.TEAM_PHONE),
  );
}
