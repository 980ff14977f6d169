import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@himma/contract';
import { referenceOf, signedWebhook } from '../../dev/api/gateway';
import { checkPayments } from '../../server/src/payments/expiry';
import {
  eventually,
  idsOf,
  refused,
  refusedField,
  times,
} from '../support/client';
import { startWorld } from '../support/world';

const world = await startWorld({ env: { ADAPTER_TIMEOUT_MS: 1000 } });
after(world.stop);

async function story(target_iqd = 1_000_000) {
  const [donor, item] = [
    await world.donor(),
    await world.openCase({ target_iqd }),
  ];
  return {
    donor,
    item,
    give: (amount, fields?) => world.cardGift(donor, item, amount, fields),
    totals: () => donor.get(`/cases/${item.id}`),
    history: async gift =>
      (await donor.get(`/donations/${gift.id}`)).events.map(
        event => event.to_status,
      ),
  };
}

async function later(milliseconds) {
  await world.passTime(milliseconds);
  await checkPayments(world.context);
}

test('a gift counts when its webhook says paid, and a repeat writes nothing', async () => {
  const { donor, give, totals, history } = await story();
  const gift = await give(250_000);
  assert.equal((await totals()).raised_iqd, 0);
  await Promise.all(times(10, () => world.webhook(gift)));
  await world.webhook(gift, 'failed');
  assert.partialDeepStrictEqual(await totals(), {
    raised_iqd: 250_000,
    remaining_iqd: 750_000,
  });
  assert.deepEqual(await history(gift), ['awaiting_payment', 'paid']);
  assert.equal((await world.pushesTo(donor)).length, 1);
});

test('a declined payment counts for nothing, until the money is taken after all', async () => {
  const { give, totals, history } = await story();
  const gift = await give(10_000);
  await world.webhook(gift, 'failed');
  await world.webhook(gift, 'failed');
  assert.equal((await totals()).raised_iqd, 0);
  await world.webhook(gift);
  assert.deepEqual(await history(gift), ['awaiting_payment', 'failed', 'paid']);
});

test('one key makes one gift, sent at once or after the case is funded', async () => {
  const { donor, item, give } = await story(10_000);
  const key = { idempotency_key: 'one-tap' };
  const gifts = await Promise.all(times(8, () => give(5000, key)));
  await world.paidGift(await world.donor(), item, 10_000);
  gifts.push(await give(5000, key));
  assert.equal(new Set(gifts.map(gift => gift.id + gift.checkout_url)).size, 1);
  assert.equal((await idsOf(donor, '/me/donations')).length, 1);
  await refused(give(6000, key), 'key_reused');
  await refused(give(5000), 'case_not_open');
  assert.notEqual((await (await story()).give(5000, key)).id, gifts[0].id);
});

test('a gateway that fails or hangs leaves the gift ready for a retry', async t => {
  const { donor, give } = await story();
  const key = { idempotency_key: 'retried' };
  for (const fault of [
    () => Promise.reject(new Error('down')),
    () => new Promise(() => {}),
  ]) {
    const { mock } = t.mock.method(
      world.paymentGateway,
      'createCheckout',
      fault,
    );
    await refused(give(5000, key), 'gateway_unavailable');
    mock.restore();
  }
  const [id] = await idsOf(donor, '/me/donations');
  const { checkout_url } = await donor.post(`/donations/${id}/checkout`);
  assert.ok(checkout_url);
  assert.partialDeepStrictEqual(await give(5000, key), { id, checkout_url });
});

test('only an authentic webhook decides a payment', async () => {
  const { donor, give, history } = await story();
  const gift = await give(5000);
  const { headers, body } = signedWebhook(gift.id, { result: 'failed' });
  for (const sentHeaders of [{}, headers]) {
    assert.equal(
      (
        await world.nobody.send(
          'POST',
          '/webhooks/payment',
          body.replace('failed', 'paid'),
          sentHeaders,
        )
      ).status,
      401,
    );
  }
  await world.nobody.get('/payments/return?result=paid');
  assert.equal(
    (
      await world.nobody.send('POST', '/payments/return', 'result=paid', {
        'content-type': 'application/x-www-form-urlencoded',
      })
    ).status,
    200,
  );

  const staff = await world.staff();
  await refusedField(staff.patch(`/donations/${gift.id}`, { status: 'paid' }), {
    status: 'invalid',
  });
  await refused(
    staff.patch(`/donations/${gift.id}`, {
      status: 'received',
      received_iqd: 5000,
    }),
    'changed',
  );
  await refused(staff.post(`/donations/${gift.id}/accept-amount`), 'changed');
  await refused(
    donor.patch(`/donations/${gift.id}`, { status: 'cancelled' }),
    'changed',
  );
  await assert.rejects(
    world.query(`update donations set status = 'cancelled' where id = $1`, [
      gift.id,
    ]),
    /status_fits_method/,
  );
  assert.deepEqual(await history(gift), ['awaiting_payment']);
  assert.ok(
    !JSON.stringify([gift, await donor.get('/me/donations')]).includes(
      referenceOf(gift.id),
    ),
  );
});

test('another amount is flagged, and counts once staff accept it', async () => {
  const { donor, give, totals } = await story();
  const [gift, staff] = [await give(50_000), await world.staff()];
  await world.webhook(gift, 'paid', 5000);
  await world.webhook(gift);
  await later(2 * HOUR);
  assert.equal((await totals()).raised_iqd, 0);
  assert.partialDeepStrictEqual(await donor.get(`/donations/${gift.id}`), {
    flagged: true,
    payable: false,
    checkout_url: null,
  });
  assert.deepEqual(await idsOf(staff, '/staff/donations?flagged=true'), [
    gift.id,
  ]);

  await Promise.all(
    times(2, () => staff.post(`/donations/${gift.id}/accept-amount`)),
  );
  assert.equal((await totals()).raised_iqd, 5000);
  assert.partialDeepStrictEqual((await staff.get('/staff/log')).items[0], {
    action: 'amount_accepted',
    amount_iqd: 5000,
    actor: { id: staff.id },
  });
});

test('an unfinished payment expires after an hour, and late money still wins', async () => {
  const { donor, give, history } = await story();
  const gift = await give(5000);
  await later(59 * MINUTE);
  assert.equal(
    (await donor.get(`/donations/${gift.id}`)).checkout_url,
    gift.checkout_url,
  );
  await later(MINUTE);
  await eventually(async () =>
    assert.deepEqual(await world.noticesOf(donor), ['gift_failed']),
  );
  assert.equal(
    (await donor.post(`/donations/${gift.id}/checkout`)).checkout_url,
    null,
  );
  await world.webhook(gift);
  assert.deepEqual(await history(gift), ['awaiting_payment', 'failed', 'paid']);
});

test('a lost webhook loses no gift, at expiry or days later through an outage', async t => {
  const { give, history } = await story();
  const [early, late] = [await give(5000), await give(6000)];
  world.paymentGateway.outcomes.set(referenceOf(early.id), { result: 'paid' });
  await later(HOUR);
  await eventually(async () =>
    assert.deepEqual(
      [await history(early), await history(late)],
      [
        ['awaiting_payment', 'paid'],
        ['awaiting_payment', 'failed'],
      ],
    ),
  );

  const { mock } = t.mock.method(world.paymentGateway, 'getStatus', () =>
    Promise.reject(new Error('down')),
  );
  world.paymentGateway.outcomes.set(referenceOf(late.id), { result: 'paid' });
  await later(80 * HOUR);
  mock.restore();
  await later(HOUR);
  await eventually(async () =>
    assert.deepEqual(await history(late), [
      'awaiting_payment',
      'failed',
      'paid',
    ]),
  );
  await eventually(async () =>
    assert.deepEqual(
      await world.query(
        'select id from donations where ask_gateway_at is not null',
      ),
      [],
    ),
  );
});

test('amounts keep to their range, and above what remains need a confirmation', async () => {
  const { give } = await story(20_000);
  await refusedField(give(999), { amount_iqd: 'too_small:1000' });
  await refusedField(give(50_000_001), { amount_iqd: 'too_big:50000000' });
  await refusedField(give(1500.5), { amount_iqd: 'not_whole' });
  assert.deepEqual((await refused(give(25_000), 'over_remaining')).details, {
    amount_iqd: 20_000,
  });
  assert.equal(
    (await give(25_000, { confirm_over_remaining: true })).amount_iqd,
    25_000,
  );
});

test('gifts under way all count, past the target and past 32 bits, with receipts in a row', async () => {
  const { donor, give, totals } = await story(60_000_000);
  const gifts = await Promise.all(times(50, () => give(50_000_000)));
  await Promise.all(gifts.map(gift => world.webhook(gift)));
  assert.partialDeepStrictEqual(await totals(), {
    raised_iqd: 2_500_000_000,
    remaining_iqd: 0,
    status: 'funded',
  });
  const receipts = await Promise.all(
    gifts.map(
      async gift => (await donor.get(`/donations/${gift.id}`)).receipt_number,
    ),
  );
  assert.deepEqual(
    receipts.sort((a, b) => a - b),
    times(50, at => at + 1),
  );
});

test('a gift that settles after its case closed counts, and the case stays closed', async () => {
  const { item, give, totals } = await story(5000);
  const gift = await give(5000);
  await (await world.staff()).patch(`/cases/${item.id}`, { status: 'closed' });
  await world.webhook(gift);
  assert.partialDeepStrictEqual(await totals(), {
    raised_iqd: 5000,
    status: 'closed',
  });
});

test('with no gateway the server takes cash only, and says so', async t => {
  const cashOnly = await startWorld({ cashOnly: true });
  t.after(cashOnly.stop);
  const [donor, item] = [await cashOnly.donor(), await cashOnly.openCase()];
  assert.equal((await donor.get('/reference')).card_payments, false);
  await refused(cashOnly.cardGift(donor, item, 5000), 'cards_unavailable');
  assert.equal(
    (await cashOnly.cashGift(donor, item, 5000)).status,
    'collection_requested',
  );
});
