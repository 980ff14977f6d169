import { DAY, type User } from '@himma/contract';
import type { RouteKey } from '@himma/contract/routes';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import { accountStorage } from '../utils/storage';
import { isUnanswered } from './errors';

const RETRY_EVERY = 5000;

/** Asks again while the server is silent, and otherwise as often as given. */
export const pollEvery =
  (interval: number | false) => (query: { state: { error: unknown } }) =>
    isUnanswered(query.state.error) ? RETRY_EVERY : interval;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, gcTime: DAY, refetchInterval: pollEvery(false) },
  },
});

/** How many replies of each route stay on the phone. No other route's are stored. */
const KEPT: Partial<Record<RouteKey, number>> = {
  'GET /me': 1,
  'GET /reference': 1,
  'GET /cases': 4,
  'GET /blood': 3,
  'GET /me/donations': 1,
  'GET /me/volunteering': 1,
  'GET /me/notifications': 1,
};
// For staff these hold other people's details, so only everyone else keeps them.
const KEPT_UNLESS_STAFF: typeof KEPT = {
  'GET /cases/:id': 15,
  'GET /blood/:id': 10,
  'GET /donations/:id': 10,
  'GET /volunteers/:id': 5,
  'GET /posters/:id': 3,
  'GET /posters/:id/cases': 3,
};
const KEPT_PAGES = 3;

export const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pages' in data;

export const firstPages = (data: unknown, count: number) =>
  isPaged(data)
    ? {
        pages: data.pages.slice(0, count),
        pageParams: data.pageParams.slice(0, count),
      }
    : data;

function serialize({ clientState, ...stamp }: PersistedClient) {
  const role = queryClient.getQueryData<User>(['GET /me'])?.role;
  const room = { ...KEPT, ...(role && role !== 'staff' && KEPT_UNLESS_STAFF) };
  // A list with no filter is the one that a cold start opens on, so it is never pushed out.
  const rank = (query: (typeof clientState.queries)[number]) =>
    (String(query.queryKey[1]).includes('?') ? 0 : Date.now()) +
    query.state.dataUpdatedAt;

  const queries = clientState.queries
    .sort((a, b) => rank(b) - rank(a))
    .filter(({ queryKey }) => room[queryKey[0] as RouteKey]!-- > 0)
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        data: firstPages(query.state.data, KEPT_PAGES),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

let stopKeeping = () => {};

/** Loads what this account last saw, and stores what it sees from now on. */
export async function keepCacheFor(userId: string) {
  let signedIn = true;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    buster: `${userId} ${version}`,
    maxAge: 30 * DAY,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && (!state.error || isUnanswered(state.error)),
    },
    persister: createAsyncStoragePersister({
      key: 'cache',
      serialize,
      storage: {
        getItem: key => accountStorage.getItem(key),
        removeItem: key => accountStorage.removeItem(key),
        // Writes are throttled, so one may come due after signing out.
        setItem: (key, value) => signedIn && accountStorage.setItem(key, value),
      },
    }),
  });
  stopKeeping = () => {
    signedIn = false;
    unsubscribe();
  };
  // The library discards a cache that it cannot read. The app then starts without one.
  await restored.catch(() => {});
}

export function forgetCache() {
  stopKeeping();
  const queries = queryClient.getQueryCache().getAll();
  queryClient.clear();
  // The engine's own caches can keep a query object alive, so its data is dropped too.
  queries.forEach(query => query.setState({ data: undefined }));
}
