import type {
  CaseChange,
  CaseContent,
  CaseDetail,
  CaseSummary,
} from '@himma/contract';
import type { Sent } from '@himma/contract/routes';
import { orListed, useList, useRead, type Reading } from './reads';
import { write } from './writes';

/** A case as its list row has it, and the rest once that arrives. */
export type KnownCase = CaseSummary & Partial<CaseDetail>;

export const useCases = (query: Sent<'GET /cases', 'query'>) =>
  useList('GET /cases', { query });
export const useMyCases = () => useList('GET /me/cases');
export const useCaseQueue = (query: Sent<'GET /staff/cases', 'query'>) =>
  useList('GET /staff/cases', { query });

export const useCase = (id: string): Reading<KnownCase> =>
  orListed(useRead('GET /cases/:id', { id }), id, [
    'GET /cases',
    'GET /posters/:id/cases',
    'GET /me/cases',
    'GET /staff/cases',
  ]);

export const submitCase = (body: CaseContent) =>
  write('POST /cases', { body }, 'GET /cases/:id');
export const changeCase = (id: string, body: CaseChange) =>
  write('PATCH /cases/:id', { id, body }, 'GET /cases/:id');

export const reportCase = (id: string, reason: string) =>
  write('POST /cases/:id/reports', { id, body: { reason } });
export const useCaseReports = () => useList('GET /staff/case-reports');
export const resolveReport = (id: string) =>
  write('PATCH /case-reports/:id', { id, body: { resolved: true } });
