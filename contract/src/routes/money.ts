import { z } from 'zod';
import { withReason } from '../schemas/cases';
import {
  donation,
  donationChange,
  donationDetail,
  donationStatus,
  newDonation,
} from '../schemas/donations';
import {
  day,
  filter,
  flagFilter,
  id,
  listFilter,
  pageOf,
  paging,
  referenceKey,
  repeatable,
} from '../schemas/fields';
import {
  EXPORTS,
  dayRange,
  delivery,
  handIn,
  newCorrection,
  newDelivery,
  newHandIn,
  overview,
} from '../schemas/ledger';
import { assignment, newCall } from '../schemas/team';
import type { RouteTable } from './route';

const csv = { access: 'staff', query: dayRange, produces: 'text/csv' } as const;
const exportRequest = dayRange.safeExtend({ report: z.enum(EXPORTS) });

export const moneyRoutes = {
  'POST /donations': {
    summary: 'Give by card, or ask for a cash pick-up',
    access: 'user',
    body: newDonation,
    reply: donationDetail,
  },
  'GET /me/donations': {
    summary: "The reader's gifts, newest first",
    access: 'user',
    query: paging,
    reply: pageOf(donation),
  },
  'GET /donations/:id': {
    summary: 'One gift, for its donor and staff',
    access: 'user',
    reply: donationDetail,
  },
  'PATCH /donations/:id': {
    summary: 'Schedule, receive or cancel a cash gift',
    access: 'user',
    body: donationChange,
    reply: donationDetail,
  },
  'POST /donations/:id/checkout': {
    summary: "Continue one's own card payment",
    access: 'user',
    reply: donationDetail,
  },
  'POST /webhooks/payment': {
    summary:
      "The gateway's word on a payment. Its adapter authenticates and reads the body",
    access: 'open',
  },
  'GET /staff/donations': {
    summary:
      'Gifts, oldest first. The default is open pick-ups; with case_id or flagged, every status',
    access: 'staff',
    query: paging.extend({
      status: listFilter(donationStatus),
      case_id: filter(id),
      day: filter(day),
      governorate: filter(referenceKey),
      mine: flagFilter,
      flagged: flagFilter,
      newest_first: flagFilter,
    }),
    reply: pageOf(donation),
  },
  'PUT /donations/:id/assignee': {
    summary: 'Take, hand over or release a pick-up',
    access: 'staff',
    body: assignment,
    reply: donationDetail,
  },
  'POST /donations/:id/calls': {
    summary: 'Log a call to the donor',
    access: 'staff',
    body: newCall.extend(repeatable),
    reply: donationDetail,
  },
  'POST /donations/:id/accept-amount': {
    summary: "Count a flagged gift at the gateway's amount",
    access: 'staff',
    reply: donationDetail,
  },
  'POST /donations/:id/corrections': {
    summary: 'Correct what another staff member received',
    access: 'staff',
    body: newCorrection.extend(repeatable),
    reply: donationDetail,
  },

  'POST /staff/hand-ins': {
    summary: 'Declare cash handed in',
    access: 'staff',
    body: newHandIn.extend(repeatable),
    reply: handIn,
  },
  'GET /staff/hand-ins': {
    summary: 'Hand-ins: undecided ones, then newest first',
    access: 'staff',
    query: paging,
    reply: pageOf(handIn),
  },
  'PATCH /staff/hand-ins/:id': {
    summary: 'Confirm or decline a hand-in',
    access: 'staff',
    body: z.object({ confirmed: z.boolean() }),
    reply: handIn,
  },

  'POST /cases/:id/deliveries': {
    summary: 'Record money handed over for a case',
    access: 'staff',
    body: newDelivery.extend(repeatable),
    reply: delivery,
  },
  'GET /cases/:id/deliveries': {
    summary: "A case's deliveries, newest first",
    access: 'user',
    query: paging,
    reply: pageOf(delivery),
  },
  'POST /deliveries/:id/reversal': {
    summary: 'Reverse a delivery with a new entry',
    access: 'staff',
    body: withReason.extend(repeatable),
    reply: delivery,
  },

  'GET /staff/overview': {
    summary: 'Money by day and method, and the running totals',
    access: 'staff',
    reply: overview,
  },
  'GET /staff/reports/donations.csv': {
    summary: 'Gifts counted between two Baghdad dates, both included',
    ...csv,
  },
  'GET /staff/reports/deliveries.csv': {
    summary: 'Deliveries between two Baghdad dates, both included',
    ...csv,
  },
  'POST /staff/reports/links': {
    summary: 'A short-lived address at which a browser downloads a report',
    access: 'staff',
    body: exportRequest,
    reply: z.object({ url: z.string() }),
  },
  'GET /downloads/report': {
    summary: 'A report, by its signed address',
    ...csv,
    access: 'open',
    query: exportRequest.safeExtend({ by: id, pass: z.string() }),
  },
} satisfies RouteTable;
