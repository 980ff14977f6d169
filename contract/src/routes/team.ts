import { pageOf, paging } from '../schemas/fields';
import { teamMember } from '../schemas/ledger';
import { logEntry, queueCounts } from '../schemas/team';
import type { RouteTable } from './route';

export const teamRoutes = {
  'GET /staff/queues': {
    summary: 'How much waits in each queue, up to 100',
    access: 'staff',
    reply: queueCounts,
  },
  'GET /staff/members': {
    summary: 'The team, with the cash that each holds',
    access: 'staff',
    query: paging,
    reply: pageOf(teamMember),
  },
  'GET /staff/log': {
    summary: 'Who did what, newest first',
    access: 'staff',
    query: paging,
    reply: pageOf(logEntry),
  },
} satisfies RouteTable;
