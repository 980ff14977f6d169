import type { FastifyBaseLogger } from 'fastify';
import { PgBoss, fromKysely, type Queue } from 'pg-boss';
import type { Work } from '../db/work';

/** What each job carries: ids, and nothing about a person. */
export interface Jobs {
  push: { noticeIds: string[] };
  'bulk-push': { noticeIds: string[] };
  'blood-alert': { requestId: string };
  'delivery-notice': { deliveryId: string };
  'check-payments': null;
  remind: null;
  sweep: null;
  'check-books': null;
}

const retried = {
  retryLimit: 8,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 300,
  deleteAfterSeconds: 3600,
};
// The next tick is the retry, and a slow run is not joined by a second one.
const periodic = {
  policy: 'stately',
  retryLimit: 0,
  heartbeatSeconds: 30,
  deleteAfterSeconds: 3600,
};

const queues: Record<keyof Jobs, Omit<Queue, 'name'>> = {
  push: retried,
  // Its own queue and worker, so that a status push never waits behind an alert to thousands.
  'bulk-push': retried,
  'blood-alert': { ...retried, notify: true, heartbeatSeconds: 10 },
  'delivery-notice': retried,
  'check-payments': periodic,
  remind: periodic,
  sweep: periodic,
  'check-books': periodic,
};

export async function openQueues(
  connectionString: string,
  log: FastifyBaseLogger,
) {
  const boss = new PgBoss({ connectionString, max: 4, useListenNotify: true });
  boss.on('error', err => log.error({ err }, 'job queue failed'));
  await boss.start();
  for (const [name, options] of Object.entries(queues)) {
    await boss.createQueue(name, options);
  }
  return boss;
}

/** Queues a job inside the transaction: it runs after the commit, or never. */
export const enqueue = <N extends keyof Jobs>(
  { context, tx }: Work,
  name: N,
  data: Jobs[N],
  priority = 0,
) => context.boss.send(name, data, { db: fromKysely(tx), priority });
