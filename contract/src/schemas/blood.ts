import { z } from 'zod';
import { URGENCIES } from '../rules/blood';
import { maxLength, priorityRange, unitsRange } from '../rules/limits';
import { statuses } from '../rules/moves';
import * as field from './fields';
import { posterBadge } from './posters';

export const requestContent = z.object({
  patient_label: field.line(maxLength.patientLabel),
  blood_type: field.bloodType,
  units_needed: field.whole(unitsRange),
  hospital: field.line(maxLength.hospital),
  governorate_code: field.referenceKey,
  urgency: z.enum(URGENCIES),
  needed_by: field.day,
  notes: field.optionalNote,
});
export type RequestContent = z.infer<typeof requestContent>;

export const requestChange = requestContent
  .extend({
    status: z.enum(['open', 'closed']),
    priority: field.whole(priorityRange),
    reject_reason: field.reason,
    version: field.version,
  })
  .partial();
export type RequestChange = z.infer<typeof requestChange>;

export const requestSummary = z.object({
  id: field.id,
  patient_label: z.string(),
  blood_type: field.bloodType,
  units_needed: z.int(),
  units_received: z.int(),
  hospital: z.string(),
  governorate_code: z.string(),
  urgency: z.enum(URGENCIES),
  priority: z.int(),
  needed_by: field.day,
  overdue: z.boolean(),
  status: z.enum(statuses.request),
  version: z.int(),
});
export type RequestSummary = z.infer<typeof requestSummary>;

/** A request in its owner's list or a staff queue. */
export const managedRequest = requestSummary.extend({
  reject_reason: z.string().nullable(),
  active_volunteers: z.int(),
});
export type ManagedRequest = z.infer<typeof managedRequest>;

export const requestDetail = managedRequest.extend({
  poster_id: field.id,
  poster: posterBadge
    .nullable()
    .describe('Null for a volunteer while the poster is suspended.'),
  notes: z.string().nullable(),
  my_volunteer_id: field.id
    .nullable()
    .describe("The reader's active volunteering."),
  alerts: z
    .object({
      told: z.int(),
      came_forward: z.int(),
      governorates: z.array(z.string()),
    })
    .nullable()
    .describe('For staff only.'),
  created_at: field.moment,
  approved_at: field.moment.nullable(),
});
export type RequestDetail = z.infer<typeof requestDetail>;
