import type { CaseDetail, CaseSummary, ManagedCase } from '@himma/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Listing } from '../db/page';
import { object, one } from '../db/view';
import { signPhoto } from '../photos/store';
import { posterBadgeOf, viewerManages } from '../posters/views';

const manages = viewerManages('c');
export const caseIsPublic = sql`(c.approved_at is not null and c.poster_verified)`;
export const caseIsVisible = sql`(${caseIsPublic} or ${manages})`;

export const caseSummaries: Listing<CaseSummary> = {
  from: 'cases c',
  select: sql`c.id, c.title, c.category_id, c.governorate_code, c.target_iqd, c.raised_iqd,
    greatest(0, c.target_iqd - c.raised_iqd) as remaining_iqd, c.delivered_iqd, c.status, c.version,
    '/photos/' || c.photos[1] || '?size=list' as cover_url, ${posterBadgeOf('c')} as poster`,
};

const managedColumns = sql`${caseSummaries.select},
  case when ${manages} then c.reject_reason end as reject_reason,
  case when ${manages} then iso(c.submitted_at) end as submitted_at,
  iso(c.approved_at) as approved_at`;

/** Only its owner and staff are sent a case that is not public, so its photos get passes. */
const addressIn = (context: Context, item: ManagedCase) => (url: string) =>
  item.approved_at && item.poster.verified ? url : signPhoto(context, url);

const withCover = <T extends ManagedCase>(context: Context, item: T): T => ({
  ...item,
  cover_url: item.cover_url && addressIn(context, item)(item.cover_url),
});

export const managedCases = (context: Context): Listing<ManagedCase> => ({
  from: 'cases c',
  select: managedColumns,
  present: item => withCover(context, item),
});

const photosOf = (alias: string) =>
  sql.raw(
    `${alias}.photos, array(select '/photos/' || unnest(${alias}.photos)) as photo_urls`,
  );

const pendingRevision = object(sql`
  select r.title, r.description, r.category_id, r.governorate_code, r.target_iqd, ${photosOf('r')}
  from case_revisions r where c.submitted_at is not null and r.case_id = c.id and ${manages}`);

export const caseView = (context: Context, id: string) =>
  one<CaseDetail>(
    sql`select ${managedColumns}, c.poster_id, c.description, ${photosOf('c')},
          ${pendingRevision} as pending_revision,
          iso(c.created_at) as created_at, iso(c.closed_at) as closed_at
        from cases c where c.id = ${id} and ${caseIsVisible}`,
    item => ({
      ...withCover(context, item),
      photo_urls: item.photo_urls.map(addressIn(context, item)),
      pending_revision: item.pending_revision && {
        ...item.pending_revision,
        photo_urls: item.pending_revision.photo_urls.map(url =>
          signPhoto(context, url),
        ),
      },
    }),
  );
