import { alertDonors } from '../blood/alerts';
import type { Context } from '../context';
import { checkBooks } from '../ledger/checks';
import { tellDonorsOfDelivery } from '../ledger/deliveries';
import { push } from '../notices/push';
import { sendReminders } from '../notices/reminders';
import { checkPayments } from '../payments/expiry';
import type { Jobs } from './queues';
import { sweep } from './sweep';

interface Worker<N extends keyof Jobs> {
  /** Safe to run again with the same data. */
  run(context: Context, data: Jobs[N]): Promise<unknown>;
  /** How many jobs run side by side. */
  batchSize?: number;
  /** When it runs by itself, in Baghdad time. */
  cron?: string;
}

async function logBookFaults({ db, log }: Context) {
  const faults = await checkBooks(db);
  if (faults.length) {
    log.error({ faults }, 'the books do not balance');
  } else {
    log.info('the books balance');
  }
}

const workers: { [N in keyof Jobs]: Worker<N> } = {
  push: { run: push, batchSize: 50 },
  'bulk-push': { run: push },
  'blood-alert': { run: alertDonors },
  'delivery-notice': { run: tellDonorsOfDelivery },
  'check-payments': { run: checkPayments, cron: '* * * * *' },
  remind: { run: sendReminders, cron: '* * * * *' },
  sweep: { run: sweep, cron: '20 * * * *' },
  'check-books': { run: logBookFaults, cron: '30 3 * * *' },
};

async function start<N extends keyof Jobs>(context: Context, name: N) {
  const { run, batchSize = 1, cron } = workers[name];
  const seconds = cron ? 5 : 0.5;
  const options = {
    batchSize,
    perJobResults: true,
    burstWhenBatchFull: true,
    pollingIntervalSeconds: seconds,
    notifyPollingIntervalSeconds: seconds,
  } as const;

  await context.boss.work<Jobs[N], unknown, typeof options>(
    name,
    options,
    jobs =>
      Promise.all(
        jobs.map(async ({ id, data }) => {
          try {
            await run(context, data);
            return { id, status: 'completed' as const };
          } catch (err) {
            // Logged here and not thrown, as the queue would store the error's message.
            context.log.error({ err, job: name }, 'job failed');
            return { id, status: 'failed' as const };
          }
        }),
      ),
  );
  if (cron) {
    await context.boss.schedule(name, cron, null, { tz: 'Asia/Baghdad' });
  }
}

export async function startWorkers(context: Context) {
  for (const name of Object.keys(workers) as (keyof Jobs)[]) {
    await start(context, name);
  }
}
