import { z } from 'zod';
import { LANGUAGES } from '../locale/languages';
import { NOTICE_KINDS } from '../notices';
import { maxLength } from '../rules/limits';
import * as field from './fields';
import { poster } from './posters';

export const language = z.enum(LANGUAGES);

export const codeRequest = z.object({
  phone: field.phone,
  language: language.optional(),
});
export const codeAnswer = z.object({
  phone: field.phone,
  code: field.signInCode,
});

export const profile = z.object({
  name: field.line(maxLength.name),
  blood_type: field.bloodType.nullable(),
  governorate_code: field.referenceKey.nullable(),
});

export const accountChange = profile
  .extend({
    language,
    notifications_enabled: z.boolean(),
    push_token: z
      .string()
      .regex(/^[ -~]{1,4096}$/)
      .nullable(),
    blood_alerts_enabled: z.boolean(),
    last_blood_donation_on: field.day.nullable(),
  })
  .partial();
export type AccountChange = z.infer<typeof accountChange>;

export const user = z.object({
  id: field.id,
  name: z.string().nullable(),
  phone: z.string(),
  language,
  blood_type: field.bloodType.nullable(),
  governorate_code: z.string().nullable(),
  role: z.enum(['donor', 'poster', 'staff']),
  notifications_enabled: z.boolean(),
  push_token: z.string().nullable(),
  blood_alerts_enabled: z.boolean(),
  last_blood_donation_on: field.day.nullable(),
  can_give_blood_from: field.day.nullable(),
  poster: poster.nullable(),
  created_at: field.moment,
});
export type User = z.infer<typeof user>;
export type Role = User['role'];

export const notification = z.object({
  id: field.id,
  kind: z.enum(NOTICE_KINDS),
  title: z.string(),
  body: z.string(),
  language,
  amount_iqd: field.iqd.nullable(),
  due_at: field.moment.nullable(),
  blood_type: field.bloodType.nullable(),
  donation_id: field.id.nullable(),
  volunteer_id: field.id.nullable(),
  case_id: field.id.nullable(),
  request_id: field.id.nullable(),
  read: z.boolean(),
  created_at: field.moment,
});
export type Notification = z.infer<typeof notification>;

const names = z.object({
  name_ar: z.string(),
  name_ku: z.string(),
  name_en: z.string(),
});

export const reference = z.object({
  categories: z.array(names.extend({ id: z.string(), sort: z.int() })),
  governorates: z.array(names.extend({ code: z.string() })),
  card_payments: z
    .boolean()
    .describe('False on a server that takes cash only.'),
  team_phone: z.string(),
  public_url: z
    .string()
    .describe('Where shared links and the privacy page are served.'),
});
export type Reference = z.infer<typeof reference>;
