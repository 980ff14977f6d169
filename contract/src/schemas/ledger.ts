import { z } from 'zod';
import { correctedRange, transferRange } from '../rules/limits';
import { problem } from './errors';
import * as field from './fields';

export const newCorrection = z.object({
  received_iqd: field.whole(correctedRange),
  reason: field.reason,
  version: field.version.optional(),
});
export type NewCorrection = z.infer<typeof newCorrection>;

export const correction = z.object({
  id: field.id,
  from_iqd: field.iqd,
  to_iqd: field.iqd,
  reason: z.string().nullable(),
  at: field.moment,
});

export const newDelivery = z.object({
  amount_iqd: field.whole(transferRange),
  note: field.reason,
  photo_id: field.id.nullish(),
});
export type NewDelivery = z.infer<typeof newDelivery>;

export const delivery = z.object({
  id: field.id,
  case_id: field.id,
  amount_iqd: field.iqd.describe(
    'Below zero in an entry that reverses another.',
  ),
  note: z.string().nullable(),
  photo_url: z.string().nullable(),
  reverses_id: field.id.nullable(),
  reversed: z.boolean(),
  at: field.moment,
});
export type Delivery = z.infer<typeof delivery>;

export const newHandIn = z.object({
  amount_iqd: field.whole(transferRange),
  collector_id: field.id
    .optional()
    .describe('For cash returned by someone who has left the team.'),
});
export type NewHandIn = z.infer<typeof newHandIn>;

export const handIn = z.object({
  id: field.id,
  amount_iqd: field.iqd,
  collector: field.person,
  declared_by: field.id,
  confirmed: z
    .boolean()
    .nullable()
    .describe('Null until another staff member decides.'),
  decided_by: field.person.nullable(),
  created_at: field.moment,
});
export type HandIn = z.infer<typeof handIn>;

export const teamMember = field.person.extend({
  active: z
    .boolean()
    .describe('False for a former member whose balance is not settled.'),
  held_iqd: field.iqd,
  handing_in_iqd: field.iqd,
});
export type TeamMember = z.infer<typeof teamMember>;

export const overview = z.object({
  days: z.array(
    z.object({ day: field.day, card_iqd: field.iqd, cash_iqd: field.iqd }),
  ),
  raised_iqd: field.iqd,
  delivered_iqd: field.iqd,
  undelivered_iqd: field.iqd,
  cash_held_iqd: field.iqd,
  blood_units: z.int(),
});
export type Overview = z.infer<typeof overview>;

export const EXPORTS = ['donations', 'deliveries'] as const;
export type ExportName = (typeof EXPORTS)[number];

export const dayRange = z
  .object({ from: field.day, to: field.day })
  .refine(range => range.from <= range.to, {
    path: ['to'],
    error: problem('before_start'),
  });
export type DayRange = z.infer<typeof dayRange>;
