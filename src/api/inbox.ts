import { MINUTE } from '@himma/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { pollEvery, queryClient } from './cache';
import { call } from './client';
import { useList } from './reads';
import { write } from './writes';

const UNREAD = 'GET /me/notifications/unread';

async function countUnread() {
  const before = queryClient.getQueryData<number>([UNREAD]);
  const { unread } = await call(UNREAD);
  // A new notice means that something of the reader's has changed.
  if (before !== undefined && unread > before) {
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== UNREAD,
    });
  }
  return unread;
}

export const useUnreadCount = () =>
  useQuery({
    queryKey: [UNREAD],
    queryFn: countUnread,
    refetchInterval: pollEvery(MINUTE / 2),
    subscribed: useIsFocused(),
  }).data ?? 0;

export const useInbox = () => useList('GET /me/notifications');

export const markRead = (id: string) =>
  write('PATCH /me/notifications/:id', { id, body: { read: true } });

export const markReadUntil = (moment: string) =>
  write('PATCH /me/notifications', { body: { read_until: moment } });
