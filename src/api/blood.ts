import type {
  Day,
  RequestChange,
  RequestContent,
  RequestDetail,
  RequestSummary,
} from '@himma/contract';
import type { Sent } from '@himma/contract/routes';
import { orListed, useList, useRead, type Reading } from './reads';
import { write } from './writes';

const DETAIL = 'GET /blood/:id';

/** A request as its list row has it, and the rest once that arrives. */
export type KnownRequest = RequestSummary & Partial<RequestDetail>;

export const useRequests = (query: Sent<'GET /blood', 'query'>) =>
  useList('GET /blood', { query });
export const useMyRequests = () => useList('GET /me/blood');
export const useRequestQueue = (query: Sent<'GET /staff/blood', 'query'>) =>
  useList('GET /staff/blood', { query });

export const useRequest = (id: string): Reading<KnownRequest> =>
  orListed(useRead(DETAIL, { id }), id, [
    'GET /blood',
    'GET /me/blood',
    'GET /staff/blood',
  ]);

export const submitRequest = (body: RequestContent & { poster_id?: string }) =>
  write('POST /blood', { body }, DETAIL);
export const changeRequest = (id: string, body: RequestChange) =>
  write('PATCH /blood/:id', { id, body }, DETAIL);
export const postAgain = (id: string, needed_by: Day) =>
  write('POST /blood/:id/repeat', { id, body: { needed_by } }, DETAIL);
export const widenAlert = (id: string, governorates: string[]) =>
  write('POST /blood/:id/widen', { id, body: { governorates } }, DETAIL);
