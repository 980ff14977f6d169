import { z } from 'zod';
import * as field from './fields';

export const CALL_OUTCOMES = ['no_answer', 'call_later', 'agreed'] as const;

export const newCall = z.object({
  outcome: z.enum(CALL_OUTCOMES),
  note: field.optionalNote,
});
export type NewCall = z.infer<typeof newCall>;

export const call = z.object({
  id: field.id,
  outcome: z.enum(CALL_OUTCOMES),
  note: z.string().nullable(),
  by: field.person,
  at: field.moment,
});
export type Call = z.infer<typeof call>;

export const assignment = z.object({
  assignee_id: field.id.nullable().describe('Null returns it to the queue.'),
  version: field.version,
});
export type Assignment = z.infer<typeof assignment>;

export const statusEvent = <T extends z.ZodType>(status: T) =>
  z.object({
    from_status: status.nullable(),
    to_status: status,
    due_at: field.moment.nullable(),
    at: field.moment,
  });

/** A queue's count stops here, so that counting never reads a whole queue. */
export const QUEUE_COUNT_CAP = 100;

export const queueCounts = z.object({
  critical_blood: z.int(),
  blood: z.int(),
  volunteers: z.int(),
  overdue: z.int(),
  pick_ups: z.int(),
  cases: z.int(),
  posters: z.int(),
  reports: z.int(),
  flagged: z.int(),
  hand_ins: z.int(),
  undelivered: z.int(),
});
export type QueueCounts = z.infer<typeof queueCounts>;

export const LOG_SUBJECTS = [
  'poster',
  'case',
  'request',
  'donation',
  'volunteer',
  'hand_in',
  'user',
] as const;
export const LOG_ACTIONS = [
  'submitted',
  'edited',
  'approved',
  'rejected',
  'suspended',
  'closed',
  'assigned',
  'called',
  'scheduled',
  'received',
  'donated',
  'cancelled',
  'corrected',
  'amount_accepted',
  'delivered',
  'delivery_reversed',
  'report_resolved',
  'widened',
  'exported',
  'staff_added',
  'staff_removed',
] as const;

export const logEntry = z.object({
  id: field.id,
  actor: field.person.nullable().describe('Null for the admin command.'),
  action: z.enum(LOG_ACTIONS),
  subject: z.enum(LOG_SUBJECTS),
  subject_id: field.id,
  amount_iqd: field.iqd.nullable(),
  at: field.moment,
});
export type LogEntry = z.infer<typeof logEntry>;
