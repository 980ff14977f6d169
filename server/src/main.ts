import { pathToFileURL } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { z } from 'zod';
import type { AdapterTools, CreateAdapters } from './adapters';
import { runCommand } from './command';
import { systemClock } from './context';
import { pushTokenOf } from './notices/push';
import { buildServer } from './server';
import { SetupError, productionSettings, readSettings } from './settings';

const sender = z.object({ send: z.function() });
const adapterShapes = z.object({
  codeSender: sender,
  pushSender: sender,
  paymentGateway: z
    .object({
      createCheckout: z.function(),
      readWebhook: z.function(),
      getStatus: z.function(),
    })
    .optional(),
});

async function loadAdapters(path: string, tools: AdapterTools) {
  const module: { default?: CreateAdapters } = await import(
    pathToFileURL(path).href
  ).catch((error: Error) => {
    throw new SetupError(
      `ADAPTERS_MODULE could not be loaded: ${error.message}`,
    );
  });
  if (typeof module.default !== 'function') {
    throw new SetupError(
      'ADAPTERS_MODULE must export a default function that returns the adapters',
    );
  }
  const adapters = await module.default(tools);
  const missing = adapterShapes
    .safeParse(adapters ?? {})
    .error?.issues.map(issue => issue.path.join('.'));
  if (missing) {
    throw new SetupError(`ADAPTERS_MODULE lacks ${missing.join(', ')}`);
  }
  return adapters;
}

await runCommand(async () => {
  const settings = readSettings(productionSettings, process.env);
  const adapters = await loadAdapters(settings.ADAPTERS_MODULE, {
    pushTokenOf: userId => pushTokenOf(context, userId),
  });
  const { app, context } = await buildServer({
    ...adapters,
    clock: systemClock,
    settings,
  });

  if (
    await context.db.selectFrom('database_marks').selectAll().executeTakeFirst()
  ) {
    throw new SetupError(
      'DATABASE_URL holds demo data, whose test logins are numbers that someone may own. Use a new database.',
    );
  }

  closeWithGrace({ delay: 60_000, logger: app.log }, async ({ err }) => {
    if (err) {
      app.log.fatal({ err }, 'crashed');
    }
    await app.close();
  });
  // Without a certificate the traffic is plain, and stays on this machine unless HOST says otherwise.
  await app.listen({
    port: settings.PORT,
    host: settings.HOST ?? (settings.TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1'),
  });
});
