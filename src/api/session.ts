import { accountStorage } from '../utils/storage';
import { createStore } from '../utils/store';
import { forgetCache, keepCacheFor } from './cache';

const KEY = 'session';

interface Credentials {
  token: string;
  userId: string;
}

interface Session extends Credentials {
  /** The last reply from each address, so that an unchanged one costs a 304. */
  replies: Map<string, { etag: string; body: unknown }>;
  /** The idempotency key of each POST that got no answer, by its content. */
  unanswered: Map<string, { key: string; at: number }>;
}

export const session = createStore<Session | null>(null);

async function open(credentials: Credentials) {
  await keepCacheFor(credentials.userId);
  session.set({ ...credentials, replies: new Map(), unanswered: new Map() });
}

export async function startSession(credentials: Credentials) {
  await accountStorage.setItem(KEY, JSON.stringify(credentials));
  await open(credentials);
}

export async function restoreSession() {
  const stored = await accountStorage.getItem(KEY);
  if (stored) {
    await open(JSON.parse(stored));
  }
}

/** Returns to sign-in, and leaves nothing of the account in memory or storage. */
export async function endSession() {
  session.set(null);
  forgetCache();
  await accountStorage.clear();
}
