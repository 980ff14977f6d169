import {
  MINUTE,
  type AccountChange,
  type Language,
  type User,
} from '@himma/contract';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { pollEvery, queryClient } from './cache';
import { call } from './client';
import { endSession, startSession } from './session';
import { write } from './writes';

export const requestCode = (phone: string, language: Language) =>
  call('POST /auth/request-code', { body: { phone, language } });

export async function signIn(phone: string, code: string) {
  const { token, user } = await call('POST /auth/verify', {
    body: { phone, code },
  });
  queryClient.setQueryData(['GET /me'], user);
  await startSession({ token, userId: user.id });
}

/** Clears the phone at once, with or without a network. The server is told if it can be. */
export async function signOut() {
  call('POST /auth/sign-out').catch(() => {});
  await endSession();
}

export async function deleteAccount() {
  await call('DELETE /me');
  await endSession();
}

export const changeAccount = (body: AccountChange) =>
  write('PATCH /me', { body }, 'GET /me');

/** The account, asked for again each time that `watching` turns true. */
export const useAccount = (watching = true) =>
  useQuery({
    subscribed: watching,
    queryKey: ['GET /me'],
    queryFn: () => call('GET /me'),
    refetchInterval: query =>
      pollEvery(
        query.state.data?.poster?.review === 'pending_review'
          ? MINUTE / 6
          : false,
      )(query),
  });

export const MeContext = createContext<User | null>(null);

/** The signed-in user, on any screen past sign-in. */
export const useMe = () => useContext(MeContext)!;

/** What the user is to a poster's things. With their own, staff are only owners. */
export function useStanding(posterId: string | undefined) {
  const me = useMe();
  if (posterId && me.poster?.id === posterId) {
    return 'owner';
  }
  return me.role === 'staff' ? 'staff' : undefined;
}
