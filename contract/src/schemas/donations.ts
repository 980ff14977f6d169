import { z } from 'zod';
import { giftRange, maxLength, receivedRange } from '../rules/limits';
import { statuses } from '../rules/moves';
import * as field from './fields';
import { correction, delivery } from './ledger';
import { call, statusEvent } from './team';

export const METHODS = ['card', 'cash'] as const;
export type Method = (typeof METHODS)[number];
export const CASH_WINDOWS = ['morning', 'afternoon', 'evening'] as const;

/** Where a hosted payment page sends the donor back to, under the API's address. */
export const PAYMENT_RETURN_PATH = '/payments/return';

export const cashDetails = z.object({
  cash_address: field.paragraph(maxLength.address),
  cash_governorate_code: field.referenceKey,
  cash_window: z.enum(CASH_WINDOWS),
  donor_phone: field.phone,
});

const gift = z.object({
  case_id: field.id,
  amount_iqd: field.whole(giftRange),
  idempotency_key: field.idempotencyKey,
  confirm_over_remaining: z.boolean().default(false),
});

export const newDonation = z.discriminatedUnion('method', [
  gift.extend({ method: z.literal('card') }),
  gift.extend({ method: z.literal('cash'), ...cashDetails.shape }),
]);
export type NewDonation = z.infer<typeof newDonation>;

const change = z.object({
  version: field.version.optional(),
  reason: field.optionalNote,
});

export const donationChange = z.discriminatedUnion('status', [
  change.extend({
    status: z.literal('collection_scheduled'),
    collection_at: field.moment,
  }),
  change.extend({
    status: z.literal('received'),
    received_iqd: field.whole(receivedRange),
  }),
  change.extend({ status: z.literal('cancelled') }),
]);
export type DonationChange = z.infer<typeof donationChange>;

export const donationStatus = z.enum(statuses.donation);

export const donation = z.object({
  id: field.id,
  case_id: field.id,
  case: z.object({
    id: field.id,
    poster_id: field.id,
    poster_verified: z.boolean(),
    title: z
      .string()
      .nullable()
      .describe('Null once its poster has deleted their account.'),
    status: z.enum(statuses.case),
  }),
  user_id: field.id.nullable(),
  donor_name: z.string().nullable(),
  donor_phone: z.string().nullable(),
  method: z.enum(METHODS),
  amount_iqd: field.iqd,
  received_iqd: field.iqd.nullable(),
  status: donationStatus,
  flagged: z
    .boolean()
    .describe(
      'The gateway took another amount, which staff have yet to accept.',
    ),
  payable: z.boolean().describe('The donor can still pay it.'),
  checkout_url: z.string().nullable(),
  cash_address: z.string().nullable(),
  cash_governorate_code: z.string().nullable(),
  cash_window: z.enum(CASH_WINDOWS).nullable(),
  collection_at: field.moment.nullable(),
  assignee: field.person.nullable().describe('The collector.'),
  door_code: z
    .string()
    .nullable()
    .describe('For the donor and the collector only.'),
  last_call: call.nullable().describe('For staff only.'),
  receipt_number: z.int().nullable(),
  settled_at: field.moment.nullable(),
  version: z.int(),
  created_at: field.moment,
  updated_at: field.moment,
});
export type Donation = z.infer<typeof donation>;

export const donationDetail = donation.extend({
  events: z.array(
    statusEvent(donationStatus).extend({
      reason: z.string().nullable().describe('For staff only.'),
    }),
  ),
  corrections: z.array(correction),
  deliveries: z
    .array(delivery)
    .describe('The latest for its case since the gift was counted.'),
  calls: z.array(call).describe('For staff only.'),
  gateway: z
    .object({ payment_ref: z.string(), amount_iqd: field.iqd.nullable() })
    .nullable()
    .describe('For staff only.'),
});
export type DonationDetail = z.infer<typeof donationDetail>;
