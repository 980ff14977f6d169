import type {
  DayRange,
  ExportName,
  NewDelivery,
  NewHandIn,
} from '@himma/contract';
import { apiUrl, call } from './client';
import { useList, useRead } from './reads';
import { write } from './writes';

export const useHandIns = () => useList('GET /staff/hand-ins');
export const declareHandIn = (body: NewHandIn) =>
  write('POST /staff/hand-ins', { body });
export const decideHandIn = (id: string, confirmed: boolean) =>
  write('PATCH /staff/hand-ins/:id', { id, body: { confirmed } });

export const useDeliveries = (caseId: string) =>
  useList('GET /cases/:id/deliveries', { id: caseId });
export const recordDelivery = (caseId: string, body: NewDelivery) =>
  write('POST /cases/:id/deliveries', { id: caseId, body });
export const reverseDelivery = (id: string, reason: string) =>
  write('POST /deliveries/:id/reversal', { id, body: { reason } });

export const useOverview = () => useRead('GET /staff/overview');

export const reportAddress = async (report: ExportName, range: DayRange) =>
  apiUrl(
    (await call('POST /staff/reports/links', { body: { report, ...range } }))
      .url,
  );
