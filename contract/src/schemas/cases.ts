import { z } from 'zod';
import { MAX_CASE_PHOTOS, maxLength, targetRange } from '../rules/limits';
import { statuses } from '../rules/moves';
import { problem } from './errors';
import * as field from './fields';
import { posterBadge } from './posters';

export const caseContent = z.object({
  title: field.line(maxLength.title),
  description: field.paragraph(maxLength.description),
  category_id: field.referenceKey,
  governorate_code: field.referenceKey,
  target_iqd: field.whole(targetRange),
  photos: z
    .array(field.id)
    .max(MAX_CASE_PHOTOS, problem('too_many_items', MAX_CASE_PHOTOS))
    .overwrite(ids => [...new Set(ids)])
    .describe('Upload ids. The first is the cover.'),
});
export type CaseContent = z.infer<typeof caseContent>;

export const caseChange = caseContent
  .extend({
    status: z.enum(['open', 'rejected', 'closed']),
    reject_reason: field.reason,
    version: field.version,
  })
  .partial();
export type CaseChange = z.infer<typeof caseChange>;

export const caseSummary = z.object({
  id: field.id,
  title: z.string(),
  category_id: z.string(),
  governorate_code: z.string(),
  target_iqd: field.iqd,
  raised_iqd: field.iqd,
  remaining_iqd: field.iqd,
  delivered_iqd: field.iqd,
  status: z.enum(statuses.case),
  version: z.int(),
  cover_url: z.string().nullable(),
  poster: posterBadge,
});
export type CaseSummary = z.infer<typeof caseSummary>;

/** A case in its owner's list or a staff queue. */
export const managedCase = caseSummary.extend({
  reject_reason: z.string().nullable(),
  submitted_at: field.moment
    .nullable()
    .describe('Set while the case or an edit of it awaits review.'),
  approved_at: field.moment.nullable(),
});
export type ManagedCase = z.infer<typeof managedCase>;

const photoUrls = z.array(z.string());

export const caseDetail = managedCase.extend({
  poster_id: field.id,
  description: z.string(),
  photos: z.array(field.id),
  photo_urls: photoUrls,
  pending_revision: caseContent.extend({ photo_urls: photoUrls }).nullable(),
  created_at: field.moment,
  closed_at: field.moment.nullable(),
});
export type CaseDetail = z.infer<typeof caseDetail>;

export const withReason = z.object({ reason: field.reason });

export const caseReport = z.object({
  id: field.id,
  case_id: field.id,
  case_title: z.string(),
  reason: z.string().nullable(),
  reporter: field.person.extend({ phone: z.string().nullable() }).nullable(),
  resolved: z.boolean(),
  created_at: field.moment,
});
export type CaseReport = z.infer<typeof caseReport>;
