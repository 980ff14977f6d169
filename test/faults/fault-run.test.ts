import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@himma/contract';
import pMap from 'p-map';
import seedrandom from 'seedrandom';
import { referenceOf, signedWebhook } from '../../dev/api/gateway';
import { clientFor, eventually, times } from '../support/client';
import { admin, productionEnv, startProcess } from '../support/processes';
import { cashFields, startWorld } from '../support/world';
import { startVendors } from './vendors';

const GIFTS = Number(process.env.GIFTS ?? 400);
const random = seedrandom('himma');
const chance = share => random() < share;
const pick = list => list[Math.floor(random() * list.length)];

/** Whether the gateway takes the money, then the webhooks that it sends at once and those it sends after expiry. */
const cardStories = {
  prompt: [true, ['paid'], []],
  repeated: [true, ['paid', 'paid', 'paid'], ['paid']],
  reordered: [true, ['paid', 'failed'], ['failed']],
  late: [true, [], ['paid']],
  lost: [true, [], []],
  declined: [false, ['failed', 'failed'], []],
  abandoned: [false, [], []],
};

test(
  `${GIFTS} gifts survive killed processes, dropped connections and failing vendors`,
  { timeout: 3_000_000 },
  async t => {
    const counts = {};
    const count = name => (counts[name] = (counts[name] ?? 0) + 1);

    const world = await startWorld();
    const donors = await Promise.all(times(24, () => world.donor()));
    const collector = await world.staff();
    const cases = await Promise.all(
      times(6, () => world.openCase({ target_iqd: 10_000_000_000 })),
    );
    // From here on, only the two processes answer requests and run jobs.
    const { boss } = world.context;
    await Promise.all(
      (await boss.getQueues()).map(queue => boss.offWork(queue.name)),
    );

    const vendors = await startVendors(chance, count);
    let ahead = 0;
    const launch = PORT =>
      startProcess(
        {
          ...productionEnv(world.database.url),
          PORT,
          VENDORS_URL: vendors.url,
          CLOCK_AHEAD: ahead,
          ADAPTER_TIMEOUT_MS: 500,
        },
        { entry: 'test/faults/entry.ts' },
      );
    const servers = await Promise.all([launch(), launch()]);
    t.after(async () => {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      vendors.stop();
      await world.stop();
    });

    /** Repeats a request on either process until one gives a verdict, as the app and a gateway do. */
    async function insist(send) {
      const reply = await eventually(async () => {
        const answer = await send(pick(servers).url).catch(() => ({
          status: 'no reply',
        }));
        if (answer.status < 500) {
          return answer;
        }
        count(`retries after ${answer.status}`);
        throw new Error('No verdict');
      }, 60_000);
      assert.ok(reply.status < 300, JSON.stringify(reply.body));
      return reply.body;
    }
    const request = (user, ...call) =>
      insist(url => clientFor(url, user.token).send(...call));
    const webhooks = (gift, results) =>
      Promise.all(
        results.map(result =>
          insist(url =>
            fetch(
              `${url}/webhooks/payment`,
              signedWebhook(gift.id, { result }),
            ),
          ),
        ),
      );

    const gifts = [];
    async function give(donor, number) {
      const story = chance(0.2) ? 'cash' : pick(Object.keys(cardStories));
      const body = {
        case_id: pick(cases).id,
        amount_iqd: 1000 + number,
        idempotency_key: `gift-${number}`,
        method: story === 'cash' ? 'cash' : 'card',
        ...cashFields,
      };
      const [{ id }, ...twins] = await Promise.all(
        times(chance(0.2) ? 2 : 1, () =>
          request(donor, 'POST', '/donations', body),
        ),
      );
      assert.ok(twins.every(twin => twin.id === id));

      const [taken, now, later] = cardStories[story] ?? [true, [], []];
      const gift = { id, ...body, taken, later };
      if (story === 'cash') {
        await request(collector, 'PATCH', `/donations/${id}`, {
          status: 'received',
          received_iqd: body.amount_iqd,
        });
      } else if (taken) {
        vendors.taken.set(referenceOf(id), body.amount_iqd);
      }
      await webhooks(gift, now);
      gifts.push(gift);
      count(`${story} gifts`);
    }

    const unsettled = async () =>
      (
        await world.query(
          'select count(*) from donations where ask_gateway_at is not null',
        )
      )[0].count;
    async function giveAndLetDaysPass() {
      let next = 0;
      await Promise.all(
        donors.map(async donor => {
          while (next < GIFTS) {
            await give(donor, next++);
          }
        }),
      );
      for (
        let round = 0;
        (await eventually(unsettled)) > 0 || round < 2;
        round++
      ) {
        ahead += DAY;
        servers.forEach(server => server.child.send(ahead, () => {}));
        await eventually(() => boss.send('check-payments'));
        await (round === 1
          ? pMap(gifts, gift => webhooks(gift, gift.later), { concurrency: 16 })
          : sleep(3000));
      }
    }

    let storming = true;
    async function storm() {
      for (let turn = 0; storming; turn++) {
        await sleep(1000 + random() * 1000);
        await world.database.dropConnections();
        count('times that every connection was dropped');
        await sleep(1000 + random() * 1000);
        assert.deepEqual(
          servers.map(server => server.child.exitCode),
          [null, null],
          'a process died by itself',
        );
        await servers[turn % 2].stop('SIGKILL');
        count('processes killed');
        servers[turn % 2] = await launch(servers[turn % 2].port);
        // Once days are passing, each payment job needs time to get somewhere.
        await sleep(ahead ? 8000 : 0);
      }
    }
    await Promise.all([
      storm(),
      giveAndLetDaysPass().finally(() => (storming = false)),
    ]);

    const rows = await world.query(
      `select d.*, array(select to_status from donation_events where donation_id = d.id order by position) as events from donations d`,
    );
    const stored = new Map(rows.map(row => [row.id, row]));
    assert.deepEqual([gifts.length, rows.length], [GIFTS, GIFTS]);
    for (const { id, taken, method, amount_iqd } of gifts) {
      const { status, events, version } = stored.get(id);
      assert.partialDeepStrictEqual(stored.get(id), {
        amount_iqd,
        status: { cash: 'received', card: taken ? 'paid' : 'failed' }[method],
      });
      assert.deepEqual(
        [events.length, new Set(events).size, events.at(-1)],
        [version, version, status],
        'one event for each change',
      );
    }
    for (const { id, raised_iqd } of await world.query(
      'select id, raised_iqd from cases',
    )) {
      assert.equal(
        raised_iqd,
        gifts
          .filter(gift => gift.taken && gift.case_id === id)
          .reduce((sum, gift) => sum + gift.amount_iqd, 0),
      );
    }
    assert.equal(
      (await admin(world.database.url, 'check')).stdout,
      'The books balance.\n',
    );
    assert.equal(counts['retries after 500'], undefined);
    Object.entries(counts)
      .sort()
      .forEach(([name, total]) => t.diagnostic(`${name}: ${total}`));
  },
);
