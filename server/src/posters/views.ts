import type { Poster, PosterDetail } from '@himma/contract';
import { sql } from 'kysely';
import type { Listing } from '../db/page';
import { contact, object, one } from '../db/view';

/** The poster of the case or request under an alias. */
export const posterBadgeOf = (alias: string) =>
  object(
    sql.raw(
      `select p.id, p.name, p.kind, p.verified from posters p where p.id = ${alias}.poster_id`,
    ),
  );

/** Whether the viewer owns, or as staff oversees, the case or request under an alias. */
export const viewerManages = (alias: string) =>
  sql.raw(`(viewer.staff or (${alias}.poster_id = viewer.poster_id) is true)`);

const viewerOversees = sql`(viewer.staff or p.owner_user_id = viewer.id)`;

export const posters: Listing<Poster> = {
  from: 'posters p',
  select: sql`p.id, p.name, p.kind, p.verified, p.governorate_code, p.review, p.version,
    case when ${viewerOversees} then p.reject_reason end as reject_reason,
    iso(p.created_at) as created_at`,
};

export const posterIsVisible = sql`(p.verified or ${viewerOversees})`;

export const posterView = (id: string) =>
  one<PosterDetail>(sql`
    select ${posters.select}, record.*, ${contact('p.owner_user_id')} as owner
    from posters p, lateral (
      select count(*) as cases_posted,
        count(*) filter (where raised_iqd >= target_iqd) as cases_completed,
        coalesce(sum(delivered_iqd), 0) as delivered_iqd
      from cases where poster_id = p.id and approved_at is not null) record
    where p.id = ${id} and ${posterIsVisible}`);
