import { z } from 'zod';
import {
  accountChange,
  codeAnswer,
  codeRequest,
  notification,
  user,
} from '../schemas/account';
import { moment, pageOf, paging } from '../schemas/fields';
import type { RouteTable } from './route';

const unread = z.object({ unread: z.int() });

export const accountRoutes = {
  'POST /auth/request-code': {
    summary: 'Send a sign-in code',
    access: 'open',
    body: codeRequest,
  },
  'POST /auth/verify': {
    summary: 'Trade a code for a token',
    access: 'open',
    body: codeAnswer,
    reply: z.object({ token: z.string(), user }),
  },
  'POST /auth/sign-out': { summary: 'Revoke this token', access: 'user' },
  'GET /me': { summary: 'The account', access: 'user', reply: user },
  'PATCH /me': {
    summary: 'Change the account',
    access: 'user',
    body: accountChange,
    reply: user,
  },
  'DELETE /me': { summary: 'Delete the account', access: 'user' },
  'GET /me/notifications': {
    summary: 'The inbox, newest first',
    access: 'user',
    query: paging,
    reply: pageOf(notification),
  },
  'GET /me/notifications/unread': {
    summary: 'How many notices are unread, up to 100',
    access: 'user',
    reply: unread,
  },
  'PATCH /me/notifications': {
    summary: 'Mark notices read, up to a moment',
    access: 'user',
    body: z.object({ read_until: moment }),
    reply: unread,
  },
  'PATCH /me/notifications/:id': {
    summary: 'Mark one notice read',
    access: 'user',
    body: z.object({ read: z.literal(true) }),
    reply: unread,
  },
} satisfies RouteTable;
