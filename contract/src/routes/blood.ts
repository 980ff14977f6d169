import { z } from 'zod';
import { URGENCIES } from '../rules/blood';
import { statuses } from '../rules/moves';
import {
  managedRequest,
  requestChange,
  requestContent,
  requestDetail,
  requestSummary,
} from '../schemas/blood';
import {
  bloodType,
  day,
  filter,
  flagFilter,
  id,
  listFilter,
  pageOf,
  paging,
  referenceKey,
  repeatable,
  searchText,
} from '../schemas/fields';
import { assignment, newCall } from '../schemas/team';
import {
  newVolunteer,
  patient,
  volunteer,
  volunteerChange,
  volunteerDetail,
  volunteerStatus,
} from '../schemas/volunteers';
import type { RouteTable } from './route';

// A plus that the caller did not encode arrives as a space.
const typeFilter = filter(
  z
    .string()
    .transform(type => type.toUpperCase().replace(/ $/, '+'))
    .pipe(bloodType),
);

export const bloodRoutes = {
  'GET /blood': {
    summary:
      "Open requests, most urgent first. type is the patient's, compatibleWith the donor's",
    access: 'user',
    query: paging.extend({
      type: typeFilter,
      compatibleWith: typeFilter,
      governorate: filter(referenceKey),
    }),
    reply: pageOf(requestSummary),
  },
  'GET /blood/:id': {
    summary: 'One request',
    access: 'user',
    reply: requestDetail,
  },
  'POST /blood': {
    summary:
      "Submit a request. With another poster's id, staff enter and open it at once",
    access: 'user',
    body: requestContent.extend({ ...repeatable, poster_id: id.optional() }),
    reply: requestDetail,
  },
  'PATCH /blood/:id': {
    summary: 'Edit, review or close a request',
    access: 'user',
    body: requestChange,
    reply: requestDetail,
  },
  'POST /blood/:id/repeat': {
    summary: 'Post a finished request again',
    access: 'user',
    body: z.object({ ...repeatable, needed_by: day }),
    reply: requestDetail,
  },
  'POST /blood/:id/widen': {
    summary: 'Alert donors in more governorates to a critical request',
    access: 'staff',
    body: z.object({ governorates: z.array(referenceKey).min(1).max(50) }),
    reply: requestDetail,
  },
  'GET /me/blood': {
    summary: "A poster's own requests",
    access: 'user',
    query: paging,
    reply: pageOf(managedRequest),
  },
  'GET /staff/blood': {
    summary:
      'Requests, most urgent first. The default is those that await review',
    access: 'staff',
    query: paging.extend({
      status: filter(z.enum(statuses.request)),
      urgency: filter(z.enum(URGENCIES)),
      overdue: flagFilter,
      q: searchText,
    }),
    reply: pageOf(managedRequest),
  },

  'POST /blood/:id/volunteer': {
    summary: 'Volunteer for a patient',
    access: 'user',
    body: newVolunteer.extend(repeatable),
    reply: volunteerDetail,
  },
  'GET /me/volunteering': {
    summary: "The reader's volunteering, newest first",
    access: 'user',
    query: paging,
    reply: pageOf(volunteer),
  },
  'GET /volunteers/:id': {
    summary: 'One volunteering, for the volunteer and staff',
    access: 'user',
    reply: volunteerDetail,
  },
  'PATCH /volunteers/:id': {
    summary: 'Schedule, mark donated or cancel',
    access: 'user',
    body: volunteerChange,
    reply: volunteerDetail,
  },
  'PUT /volunteers/:id/assignee': {
    summary: 'Take, hand over or release a volunteer',
    access: 'staff',
    body: assignment,
    reply: volunteerDetail,
  },
  'POST /volunteers/:id/calls': {
    summary: 'Log a call to the volunteer',
    access: 'staff',
    body: newCall.extend(repeatable),
    reply: volunteerDetail,
  },
  'GET /staff/volunteers': {
    summary:
      'Volunteers, oldest first. The default is active ones; with request_id, every status',
    access: 'staff',
    query: paging.extend({
      status: listFilter(volunteerStatus),
      request_id: filter(id),
    }),
    reply: pageOf(volunteer),
  },
  'GET /staff/patients': {
    summary: 'Active volunteers grouped by patient, most urgent first',
    access: 'staff',
    query: paging,
    reply: pageOf(patient),
  },
} satisfies RouteTable;
