import { MINUTE } from '@himma/contract';
import { useEffect } from 'react';
import { pollEvery } from './cache';
import { useList, useRead } from './reads';

export const useQueueCounts = () =>
  useRead('GET /staff/queues', {}, { refetchInterval: pollEvery(MINUTE / 2) });
export const useActionLog = () => useList('GET /staff/log');

/** The whole team: it is shown at once rather than scrolled through. */
export function useTeam() {
  const team = useList('GET /staff/members');
  useEffect(() => {
    if (!team.error) {
      team.loadMore();
    }
  });
  return team;
}
