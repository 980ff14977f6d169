import type { User } from '@himma/contract';
import { useEffect, useState } from 'react';
import { useLocale } from '../i18n';
import type { PushTokenSource } from '../utils/device';
import { changeAccount } from './account';
import { queryClient } from './cache';
import { call } from './client';
import { useOnline } from './connection';
import { keyOf } from './reads';

const OFFLINE_LISTS = [
  'GET /blood',
  'GET /me/donations',
  'GET /me/volunteering',
] as const;

/** Tells the server how to reach this phone, and reads the lists that must open offline. */
export function useAccountUpkeep(me: User, pushTokenSource?: PushTokenSource) {
  const { language } = useLocale();
  const online = useOnline();
  const [pushToken, setPushToken] = useState<string>();
  const differs =
    me.language !== language ||
    (pushToken !== undefined && me.push_token !== pushToken);

  useEffect(() => pushTokenSource?.(setPushToken), [pushTokenSource]);

  useEffect(() => {
    if (differs && online) {
      // It is tried again with the next connection or launch.
      changeAccount({ language, push_token: pushToken }).catch(() => {});
    }
  }, [differs, online, language, pushToken]);

  useEffect(() => {
    for (const route of OFFLINE_LISTS) {
      queryClient.prefetchInfiniteQuery({
        queryKey: keyOf(route, {}),
        queryFn: () => call(route),
        initialPageParam: '',
        getNextPageParam: () => null,
      });
    }
  }, []);
}
