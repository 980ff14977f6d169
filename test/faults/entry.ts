// The real server for the fault run. Its vendors are the run's own, and the run moves its clock.
import { movableClock } from '../../dev/api/clock';
import { standInGateway } from '../../dev/api/gateway';
import { buildServer } from '../../server/src/server';
import { readSettings, serverSettings } from '../../server/src/settings';

async function vendor(call, input) {
  const response = await fetch(`${process.env.VENDORS_URL}/${call}`, {
    method: 'POST',
    body: JSON.stringify(input),
  });
  if (!response.ok) {
    throw new Error('The vendor failed');
  }
  return response.json();
}

const clock = movableClock();
clock.advance(Number(process.env.CLOCK_AHEAD));
process.on('message', ahead => clock.set(Date.now() + ahead));
process.on('disconnect', () => process.exit());

const settings = readSettings(serverSettings, process.env);
const { app } = await buildServer({
  clock,
  settings,
  codeSender: { send: () => vendor('code', {}) },
  pushSender: { send: userId => vendor('push', { userId }) },
  paymentGateway: {
    readWebhook: standInGateway().readWebhook,
    createCheckout: request => vendor('checkout', request),
    getStatus: reference => vendor('status', { reference }),
  },
});
await app.listen({ port: settings.PORT, host: '127.0.0.1' });
