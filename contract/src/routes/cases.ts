import { z } from 'zod';
import { statuses } from '../rules/moves';
import {
  caseChange,
  caseContent,
  caseDetail,
  caseReport,
  caseSummary,
  managedCase,
  withReason,
} from '../schemas/cases';
import {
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
import {
  POSTER_REVIEWS,
  poster,
  posterChange,
  posterContent,
  posterDetail,
} from '../schemas/posters';
import type { RouteTable } from './route';

export const caseRoutes = {
  'GET /cases': {
    summary: 'Open cases, newest approval first',
    access: 'user',
    query: paging.extend({
      category: listFilter(referenceKey),
      governorate: filter(referenceKey),
      q: searchText,
    }),
    reply: pageOf(caseSummary),
  },
  'GET /cases/:id': { summary: 'One case', access: 'user', reply: caseDetail },
  'POST /cases': {
    summary: 'Submit a case for review',
    access: 'user',
    body: caseContent.extend({
      ...repeatable,
      photos: caseContent.shape.photos.default([]),
    }),
    reply: caseDetail,
  },
  'PATCH /cases/:id': {
    summary: 'Edit, review or close a case',
    access: 'user',
    body: caseChange,
    reply: caseDetail,
  },
  'GET /me/cases': {
    summary: "A poster's own cases",
    access: 'user',
    query: paging,
    reply: pageOf(managedCase),
  },
  'GET /staff/cases': {
    summary:
      'Cases by status. The default, pending_review, includes edits of open cases',
    access: 'staff',
    query: paging.extend({
      status: filter(z.enum(statuses.case)),
      undelivered: flagFilter,
      q: searchText,
    }),
    reply: pageOf(managedCase),
  },

  'POST /cases/:id/reports': {
    summary: 'Report a case to the team',
    access: 'user',
    body: withReason.extend(repeatable),
    reply: caseReport,
  },
  'GET /staff/case-reports': {
    summary: 'Reports that are not resolved',
    access: 'staff',
    query: paging,
    reply: pageOf(caseReport),
  },
  'PATCH /case-reports/:id': {
    summary: 'Resolve a report',
    access: 'staff',
    body: z.object({ resolved: z.literal(true) }),
    reply: caseReport,
  },

  'POST /photos': {
    summary: 'Upload one photo',
    access: 'user',
    consumes: 'multipart/form-data',
    body: z.object({
      ...repeatable,
      file: z.instanceof(Uint8Array).meta({ type: 'string', format: 'binary' }),
    }),
    reply: z.object({ id, url: z.string() }),
  },
  'GET /photos/:id': {
    summary: 'A photo that is approved, or any with a signed address',
    access: 'open',
    query: z.object({
      size: z.enum(['list', 'detail']).default('detail'),
      pass: z.string().optional(),
    }),
    produces: 'image/jpeg',
  },

  'POST /posters': {
    summary: 'Apply to be a poster',
    access: 'user',
    body: posterContent.extend(repeatable),
    reply: posterDetail,
  },
  'GET /posters/:id': {
    summary: 'One poster',
    access: 'user',
    reply: posterDetail,
  },
  'GET /posters/:id/cases': {
    summary: "A poster's approved cases, open ones first",
    access: 'user',
    query: paging,
    reply: pageOf(caseSummary),
  },
  'PATCH /posters/:id': {
    summary: 'Edit, review or suspend a poster',
    access: 'user',
    body: posterChange,
    reply: posterDetail,
  },
  'GET /staff/posters': {
    summary: 'Posters, by default those that await review',
    access: 'staff',
    query: paging.extend({
      status: filter(z.enum([...POSTER_REVIEWS, 'pending'])),
      q: searchText,
    }),
    reply: pageOf(poster),
  },
} satisfies RouteTable;
