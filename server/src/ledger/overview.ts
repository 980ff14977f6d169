import { baghdadDay } from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { array, literals, one } from '../db/view';
import type { Router } from '../http/router';

const DAYS_SHOWN = 14;

const sumOf = (...measures: string[]) =>
  sql`coalesce(sum(amount) filter (where measure in ${literals(measures)}), 0)`;

export function overviewRoutes(api: Router, { clock }: Context) {
  api.read('GET /staff/overview', () => {
    const days = array(sql`
      select day, ${sumOf('card')} as card_iqd, ${sumOf('cash')} as cash_iqd
      from (select ${baghdadDay(clock.now())}::date - generate_series(0, ${sql.lit(DAYS_SHOWN - 1)}) as day) shown
      left join tallies using (day) group by day order by day`);
    return one(sql`
      select *, raised_iqd - delivered_iqd as undelivered_iqd, ${days} as days,
        (select coalesce(sum(held_iqd), 0) from custody where held_iqd > 0) as cash_held_iqd
      from (select ${sumOf('card', 'cash')} as raised_iqd, ${sumOf('delivered')} as delivered_iqd,
              ${sumOf('blood_units')} as blood_units from tallies) totals`);
  });
}
