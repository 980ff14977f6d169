import { z } from 'zod';
import { language, reference } from '../schemas/account';
import { filter } from '../schemas/fields';
import type { RouteTable } from './route';

const webPage = {
  access: 'open',
  query: z.object({ lang: filter(language) }),
  produces: 'text/html',
} as const;
const paymentReturn = {
  summary: 'Where a payment page sends the donor back. It decides nothing',
  access: 'open',
  produces: 'text/html',
} as const;

export const siteRoutes = {
  'GET /health': {
    summary: '503 while the database is out of reach',
    access: 'open',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /openapi.json': {
    summary: 'This document',
    access: 'open',
    produces: 'application/json',
  },
  'GET /reference': {
    summary: 'Categories, governorates and what this server offers',
    access: 'open',
    reply: reference,
  },
  'GET /privacy': { summary: 'The privacy page', ...webPage },
  'GET /delete-account': { summary: 'How to delete an account', ...webPage },
  'GET /share/cases/:id': { summary: "A case's public page", ...webPage },
  'GET /share/blood/:id': {
    summary: "A blood request's public page",
    ...webPage,
  },
  'GET /payments/return': paymentReturn,
  'POST /payments/return': paymentReturn,
} satisfies RouteTable;
