import { z } from 'zod';

/** Every refusal the API gives: its HTTP status, and words for programmers. The app translates the code. */
export const refusals = {
  invalid_input: [400, 'The input is not valid.'],
  not_a_picture: [400, 'The file is not a JPEG, PNG or WebP picture.'],
  signed_out: [401, 'A valid token is needed.'],
  wrong_code: [401, 'The code is wrong.'],
  code_ended: [
    401,
    'The code has expired or was tried too often. Request another.',
  ],
  not_authentic: [401, 'The webhook is not authentic.'],
  forbidden: [403, 'You are not allowed to do this.'],
  own_item: [403, 'Nobody does this for their own gift, item or poster.'],
  second_person_needed: [403, 'Another staff member must do this.'],
  profile_incomplete: [403, 'Save a name first.'],
  poster_not_verified: [403, 'Only a verified poster can publish.'],
  not_found: [404, 'It does not exist, or is not yours to see.'],
  changed: [409, 'It is not in the state that this request expects.'],
  key_reused: [409, 'This idempotency_key was used with another body.'],
  case_not_open: [409, 'The case is not open.'],
  over_remaining: [
    409,
    'The amount is above what remains. Send confirm_over_remaining.',
  ],
  cash_over_remaining: [409, 'A cash gift cannot be above what remains.'],
  too_many_pick_ups: [409, 'The donor has too many open cash requests.'],
  cards_unavailable: [409, 'This server takes cash only.'],
  target_too_low: [409, 'The target must be above what is raised.'],
  already_poster: [409, 'This user has a poster already.'],
  taken: [409, 'Another staff member has taken it.'],
  request_not_open: [409, 'The blood request is not open.'],
  blood_type_missing: [409, 'Set a blood type first.'],
  blood_incompatible: [409, 'This blood type cannot be given to the patient.'],
  blood_type_fixed: [409, 'The blood type is fixed once approved.'],
  resting: [409, 'The donor is resting after a donation.'],
  not_critical: [409, 'Only a critical request can be widened.'],
  cash_held: [409, 'Hand in the cash that you hold first.'],
  over_held: [409, 'The amount is above the cash held.'],
  over_undelivered: [
    409,
    'The amount is above what is raised and undelivered.',
  ],
  too_large: [413, 'The body is above 64 KB.'],
  photo_too_large: [413, 'The file is above 10 MB or 60 megapixels.'],
  update_required: [426, 'This version of the app is too old.'],
  too_often: [429, 'Too many requests. Try again later.'],
  server_error: [500, 'The server failed.'],
  unavailable: [503, 'The database is out of reach.'],
  code_not_sent: [503, 'The code could not be sent. Try again.'],
  gateway_unavailable: [
    503,
    'The payment gateway did not answer. Repeat the request.',
  ],
} as const;

export type RefusalCode = keyof typeof refusals;

export const refusalDetails = z
  .object({
    status: z.string().describe('The status that the thing has now.'),
    by: z.string().describe('For staff: who changed or took it.'),
    amount_iqd: z.int().describe('The amount that the request ran into.'),
    day: z.iso.date().describe('The day on which a rest ends.'),
    retry_after: z.int().describe('Seconds to wait.'),
  })
  .partial();
export type RefusalDetails = z.infer<typeof refusalDetails>;

export const errorReply = z.object({
  error: z.object({
    code: z.enum(Object.keys(refusals) as RefusalCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: refusalDetails.optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** What can be wrong with one field. A limit follows its problem: `too_long:80`. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too_long',
  'too_many_items',
  'too_small',
  'too_big',
  'not_whole',
  'not_iraqi_mobile',
  'not_a_code',
  'not_a_date',
  'in_future',
  'before_start',
  'not_your_upload',
  'not_the_word',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export const problem = (code: FieldProblem, limit?: number) =>
  limit === undefined ? code : `${code}:${limit}`;

// Whatever a schema does not word itself still comes out as a code.
z.config({
  customError: ({ input }) =>
    problem(
      input === undefined || input === null || input === ''
        ? 'required'
        : 'invalid',
    ),
});
