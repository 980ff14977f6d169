import { accountRoutes } from './account/routes';
import { withTimeouts, type Adapters } from './adapters';
import { authRoutes } from './auth/routes';
import { bloodRoutes } from './blood/routes';
import { caseReportRoutes } from './cases/reports';
import { caseRoutes } from './cases/routes';
import type { Clock, Context } from './context';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { donationRoutes } from './donations/routes';
import { createApp } from './http/app';
import { createRouter } from './http/router';
import { openQueues } from './jobs/queues';
import { startWorkers } from './jobs/workers';
import { custodyRoutes } from './ledger/custody';
import { deliveryRoutes } from './ledger/deliveries';
import { exportRoutes } from './ledger/exports';
import { overviewRoutes } from './ledger/overview';
import { inboxRoutes } from './notices/inbox';
import { paymentRoutes } from './payments/routes';
import { photoRoutes } from './photos/routes';
import { posterRoutes } from './posters/routes';
import type { Settings } from './settings';
import { siteRoutes } from './site/routes';
import { shareRoutes } from './site/share';
import { teamRoutes } from './team/routes';
import { volunteerRoutes } from './volunteers/routes';

const subjects = [
  siteRoutes,
  shareRoutes,
  authRoutes,
  accountRoutes,
  inboxRoutes,
  posterRoutes,
  caseRoutes,
  caseReportRoutes,
  photoRoutes,
  donationRoutes,
  paymentRoutes,
  custodyRoutes,
  deliveryRoutes,
  overviewRoutes,
  exportRoutes,
  bloodRoutes,
  volunteerRoutes,
  teamRoutes,
];

export interface ServerParts extends Adapters {
  clock: Clock;
  settings: Settings;
}

/** Migrates the database and builds the API. Its jobs run from `app.listen` until `app.close`. */
export async function buildServer({
  clock,
  settings,
  ...adapters
}: ServerParts) {
  const app = await createApp(settings);
  const database = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  await migrate(database.db);

  const context: Context = {
    ...withTimeouts(adapters, settings.ADAPTER_TIMEOUT_MS),
    ...database,
    boss: await openQueues(settings.DATABASE_URL, app.log),
    clock,
    settings,
    log: app.log,
  };
  for (const register of subjects) {
    app.register(async scope =>
      register(createRouter(scope, context), context),
    );
  }

  app.addHook('onReady', () => startWorkers(context));
  app.addHook('onClose', async () => {
    await context.boss.stop({ graceful: true, timeout: 30_000 });
    await context.db.destroy();
  });
  return { app, context };
}
