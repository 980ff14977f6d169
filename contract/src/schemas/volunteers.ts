import { z } from 'zod';
import { statuses } from '../rules/moves';
import { managedRequest, requestSummary } from './blood';
import * as field from './fields';
import { call, statusEvent } from './team';

export const newVolunteer = z.object({
  phone: field.phone,
  note: field.optionalNote,
});
export type NewVolunteer = z.infer<typeof newVolunteer>;

const change = z.object({ version: field.version.optional() });

export const volunteerChange = z.discriminatedUnion('status', [
  change.extend({
    status: z.literal('appointment_scheduled'),
    appointment_at: field.moment,
  }),
  change.extend({ status: z.enum(['donated', 'cancelled']) }),
]);
export type VolunteerChange = z.infer<typeof volunteerChange>;

export const volunteerStatus = z.enum(statuses.volunteer);

const volunteerRow = z.object({
  id: field.id,
  request_id: field.id,
  user_id: field.id.nullable(),
  volunteer_name: z.string().nullable(),
  phone: z.string().nullable(),
  note: z.string().nullable(),
  status: volunteerStatus,
  appointment_at: field.moment.nullable(),
  flagged: z
    .boolean()
    .describe(
      'Booked, though the request is fulfilled or the donor now rests: needs a call.',
    ),
  assignee: field.person.nullable().describe('For staff only.'),
  last_call: call.nullable().describe('For staff only.'),
  version: z.int(),
  created_at: field.moment,
  updated_at: field.moment,
});
export type VolunteerRow = z.infer<typeof volunteerRow>;

export const volunteer = volunteerRow.extend({ request: requestSummary });
export type Volunteer = z.infer<typeof volunteer>;

export const volunteerDetail = volunteer.extend({
  events: z.array(statusEvent(volunteerStatus)),
  calls: z.array(call).describe('For staff only.'),
  blood_type: field.bloodType.nullable(),
  can_give_blood_from: field.day.nullable(),
  other_bookings: z
    .array(volunteer)
    .describe("The same person's other active volunteering."),
});
export type VolunteerDetail = z.infer<typeof volunteerDetail>;

/** A request with the first of its active volunteers. */
export const patient = managedRequest.extend({
  volunteers: z.array(volunteerRow),
});
export type Patient = z.infer<typeof patient>;
