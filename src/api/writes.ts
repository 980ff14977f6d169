import { MINUTE } from '@himma/contract';
import type { Reply, RouteKey } from '@himma/contract/routes';
import { queryClient } from './cache';
import { call, type Input } from './client';
import { isUnanswered } from './errors';
import { keyOf } from './reads';
import { session } from './session';

/** The same POST within this time of an unanswered one is a retry, not a second intention. */
const RETRY_WINDOW = 30 * MINUTE;

// A key only has to differ from this user's others, so it needs no cryptographic source.
export const freshKey = () =>
  [Date.now(), Math.random() * 2 ** 52, Math.random() * 2 ** 52]
    .map(part => Math.floor(part).toString(36))
    .join('-');

/** Sends a POST under the key of its last unanswered try, so that a lost reply makes nothing twice. */
async function post<K extends RouteKey>(route: K, input: Input<K>) {
  const unanswered = session.get()?.unanswered;
  const content = JSON.stringify([route, input]);
  const earlier = unanswered?.get(content);
  const key =
    earlier && Date.now() - earlier.at < RETRY_WINDOW
      ? earlier.key
      : freshKey();
  unanswered?.set(content, { key, at: Date.now() });
  try {
    const reply = await call(route, {
      ...input,
      body: { ...input.body!, idempotency_key: key },
    });
    unanswered?.delete(content);
    return reply;
  } catch (error) {
    if (!isUnanswered(error)) {
      unanswered?.delete(content);
    }
    throw error;
  }
}

/** Has the screen in front read again now, and every other when it comes back. */
export const refreshAll = () =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'GET /reference',
  });

/**
 * Makes a change now or fails now: nothing is queued or replayed. `shownBy` is the
 * route that reads the same thing, whose cache takes the reply.
 */
export async function write<K extends RouteKey>(
  route: K,
  input: Input<K>,
  shownBy?: RouteKey,
): Promise<Reply<K>> {
  try {
    const reply = await (route.startsWith('POST') ? post : call)(route, input);
    if (shownBy) {
      queryClient.setQueryData(
        shownBy.includes(':id')
          ? keyOf(shownBy, { id: (reply as { id: string }).id })
          : [shownBy],
        reply,
      );
    }
    return reply;
  } finally {
    // A refusal is news too: it often means that someone else changed the thing.
    refreshAll();
  }
}
