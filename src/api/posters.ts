import type { PosterChange, PosterContent } from '@himma/contract';
import type { Sent } from '@himma/contract/routes';
import { useList, useRead } from './reads';
import { write } from './writes';

export const usePoster = (id: string) => useRead('GET /posters/:id', { id });
export const usePosterCases = (id: string) =>
  useList('GET /posters/:id/cases', { id });
export const usePosterQueue = (query: Sent<'GET /staff/posters', 'query'>) =>
  useList('GET /staff/posters', { query });

export const applyAsPoster = (body: PosterContent) =>
  write('POST /posters', { body }, 'GET /posters/:id');
export const changePoster = (id: string, body: PosterChange) =>
  write('PATCH /posters/:id', { id, body }, 'GET /posters/:id');
