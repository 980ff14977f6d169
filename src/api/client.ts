import type { Reply, RouteKey, Sent } from '@himma/contract/routes';
import { version } from '../../package.json';
import { createStore } from '../utils/store';
import { ApiError, errorIn } from './errors';
import { endSession, session } from './session';

const TIMEOUT = 15_000;

export const apiAddress = createStore('');
export const updateRequired = createStore(false);

/** The full address of a path that the API gave, such as a photo's. */
export const apiUrl = (path: string) => apiAddress.get() + path;

type WithoutKey<Body> = Body extends object
  ? Omit<Body, 'idempotency_key'>
  : never;

export interface Input<K extends RouteKey> {
  id?: string;
  query?: Sent<K, 'query'>;
  body?: WithoutKey<Sent<K, 'body'>>;
}

export function pathOf<K extends RouteKey>(
  route: K,
  { id = '', query }: Input<K>,
) {
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return (
    route.split(' ')[1].replace(':id', id) +
    (pairs.length ? `?${pairs.join('&')}` : '')
  );
}

export function standardHeaders(): Record<string, string> {
  const token = session.get()?.token;
  return {
    'x-app-version': version,
    ...(token && { authorization: `Bearer ${token}` }),
  };
}

/** The error of a refused request, after acting on the two that concern the whole app. */
export function refusalIn(body: unknown) {
  const error = errorIn(body);
  if (error.code === 'signed_out') {
    endSession();
  } else if (error.code === 'update_required') {
    updateRequired.set(true);
  }
  return error;
}

async function exchange(url: string, request: RequestInit) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT);
  try {
    const response = await fetch(url, { ...request, signal: abort.signal });
    const expectsJson =
      (response.ok && response.status !== 204) ||
      (response.status >= 400 &&
        response.headers.get('content-type')?.includes('json'));
    return { response, body: expectsJson ? await response.json() : undefined };
  } catch {
    throw new ApiError('offline');
  } finally {
    clearTimeout(timer);
  }
}

/** One request to the API, typed by its route. */
export async function call<K extends RouteKey>(
  route: K,
  input: Input<K> = {},
): Promise<Reply<K>> {
  const [method] = route.split(' ');
  const path = pathOf(route, input);
  const asker = session.get();
  const replies = method === 'GET' ? asker?.replies : undefined;
  const known = replies?.get(path);

  const { response, body } = await exchange(apiUrl(path), {
    method,
    headers: {
      ...standardHeaders(),
      ...(known && { 'if-none-match': known.etag }),
      ...(input.body && { 'content-type': 'application/json' }),
    },
    body: input.body && JSON.stringify(input.body),
  });
  // A late reply belongs to whoever was signed in then.
  if (session.get() !== asker) {
    throw new ApiError('signed_out');
  }
  if (known && response.status === 304) {
    return known.body as Reply<K>;
  }
  if (!response.ok) {
    throw refusalIn(body);
  }
  const etag = response.headers.get('etag');
  if (etag) {
    replies?.set(path, { etag, body });
  }
  return body;
}
