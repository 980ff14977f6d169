import { buildServer } from '../../server/src/server';
import { readSettings, serverSettings } from '../../server/src/settings';
import { movableClock } from './clock';
import { ensureDatabase } from './database';
import { standInGateway } from './gateway';
import { addDevRoutes } from './routes';
import { standInCodeSender, standInPushSender } from './senders';

const devSettings = {
  SECRET: 'a secret for development and tests only',
  PUBLIC_URL: 'http://127.0.0.1',
  TEAM_PHONE: '+9647700000000',
  CODES_PER_ADDRESS_PER_HOUR: 5000,
  LOG_LEVEL: 'warn',
};

const createStandIns = (log?: (line: string) => void) => ({
  codeSender: standInCodeSender(log),
  pushSender: standInPushSender(),
  paymentGateway: standInGateway(),
});
export type StandIns = ReturnType<typeof createStandIns>;

interface Options {
  /** Settings by their names in the environment. */
  env: { DATABASE_URL: string; [name: string]: unknown };
  /** 0 takes any free port. */
  port?: number;
  cashOnly?: boolean;
  log?: (line: string) => void;
}

/** The real server, with stand-ins handed in for its three adapters and its clock. */
export async function startDevApi({ env, port, cashOnly, log }: Options) {
  const settings = readSettings(serverSettings, { ...devSettings, ...env });
  await ensureDatabase(settings.DATABASE_URL);

  const standIns = createStandIns(log);
  const clock = movableClock();
  const { app, context } = await buildServer({
    ...standIns,
    ...(cashOnly && { paymentGateway: undefined }),
    clock,
    settings,
  });
  addDevRoutes(app, standIns);

  const url = await app.listen({
    port: port ?? settings.PORT,
    host: settings.HOST ?? '127.0.0.1',
  });
  if (!env.PUBLIC_URL) {
    settings.PUBLIC_URL = url;
  }
  return { ...standIns, app, context, clock, url };
}
export type DevApi = Awaited<ReturnType<typeof startDevApi>>;
