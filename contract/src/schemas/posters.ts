import { z } from 'zod';
import { maxLength } from '../rules/limits';
import * as field from './fields';

export const POSTER_KINDS = ['organization', 'individual'] as const;
/** Where an application stands. It follows from `verified` and `reject_reason`. */
export const POSTER_REVIEWS = [
  'pending_review',
  'verified',
  'rejected',
] as const;

export const posterContent = z.object({
  name: field.line(maxLength.name),
  kind: z.enum(POSTER_KINDS),
  governorate_code: field.referenceKey,
});
export type PosterContent = z.infer<typeof posterContent>;

export const posterChange = posterContent
  .extend({
    verified: z.boolean(),
    reject_reason: field.reason,
    version: field.version,
  })
  .partial();
export type PosterChange = z.infer<typeof posterChange>;

export const posterBadge = field.person.extend({
  kind: z.enum(POSTER_KINDS),
  verified: z.boolean(),
});
export type PosterBadge = z.infer<typeof posterBadge>;

export const poster = posterBadge.extend({
  governorate_code: z.string(),
  review: z.enum(POSTER_REVIEWS),
  reject_reason: z.string().nullable(),
  version: z.int(),
  created_at: field.moment,
});
export type Poster = z.infer<typeof poster>;

export const posterDetail = poster.extend({
  cases_posted: z.int(),
  cases_completed: z.int(),
  delivered_iqd: field.iqd,
  owner: field.person
    .extend({ phone: z.string().nullable() })
    .nullable()
    .describe('For staff only.'),
});
export type PosterDetail = z.infer<typeof posterDetail>;
