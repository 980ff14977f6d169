import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { referenceOf } from '../../dev/api/gateway';

/** A gateway and a push service that fail or hang at random. `taken` is the money that the gateway really has. */
export async function startVendors(chance, count) {
  const taken = new Map();
  const answers = {
    checkout: ({ donationId }) => ({
      reference: referenceOf(donationId),
      url: `https://pay.example/${donationId}`,
    }),
    status: ({ reference }) => ({
      result: taken.has(reference) ? 'paid' : 'pending',
      amountIqd: taken.get(reference),
    }),
    push: () => ({}),
  };

  const server = createServer(async (request, response) => {
    const call = request.url.slice(1);
    const input = await json(request).catch(() => null);
    if (chance(0.01)) {
      count(`${call} calls that hung`);
    } else if (!input || chance(0.05)) {
      count(`${call} calls that failed`);
      response.writeHead(500).end();
    } else {
      response.end(JSON.stringify(answers[call](input)));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    taken,
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
