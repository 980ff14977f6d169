import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { idsOf, race, refused, refusedField, times } from '../support/client';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);
const [amal, basim] = [
  await world.staff({ name: 'Amal' }),
  await world.staff({ name: 'Basim' }),
];

async function pledge(fields?) {
  const [donor, item] = [await world.donor(), await world.openCase()];
  const gift = await world.cashGift(donor, item, 100_000, fields);
  return {
    donor,
    item,
    gift,
    path: `/donations/${gift.id}`,
    raised: async () => (await donor.get(`/cases/${item.id}`)).raised_iqd,
  };
}
const schedule = (at = world.inHours(24)) => ({
  status: 'collection_scheduled',
  collection_at: at,
});
const received = received_iqd => ({ status: 'received', received_iqd });

test('cash counts only once received, at the amount in hand', async () => {
  const { donor, gift, path, raised } = await pledge();
  assert.partialDeepStrictEqual(gift, {
    donor_phone: '+9647809998877',
    cash_governorate_code: 'IQ-BG',
  });
  assert.equal((await donor.get('/me')).phone, donor.phone);

  const second = schedule(world.inHours(48));
  for (const change of [schedule(), second, second]) {
    await amal.patch(path, change);
  }
  assert.equal(await raised(), 0);
  await amal.patch(path, received(80_000));
  await amal.patch(path, received(80_000));
  assert.equal(await raised(), 80_000);
  assert.deepEqual(
    (await donor.get(path)).events.map(event => event.to_status),
    [
      'collection_requested',
      'collection_scheduled',
      'collection_scheduled',
      'received',
    ],
  );
  assert.deepEqual(await world.noticesOf(donor), [
    'pick_up_scheduled',
    'pick_up_scheduled',
    'gift_received',
  ]);
  await refused(donor.patch(path, { status: 'cancelled' }), 'changed');
});

test('two staff marking it at once count it once, and the slower is told who was first', async () => {
  const { path, raised } = await pledge();
  const { won, lost } = await race(
    [amal, basim].map(staff => staff.patch(path, received(100_000))),
  );
  assert.equal(await raised(), 100_000);
  assert.deepEqual(
    lost.map(error => error.details),
    [{ status: 'received', by: won[0].assignee.name }],
  );
});

test('two staff scheduling from the same version book one visit', async () => {
  const { gift, path } = await pledge();
  const { lost } = await race(
    [amal, basim].map((staff, at) =>
      staff.patch(path, {
        ...schedule(world.inHours(5 + at)),
        version: gift.version,
      }),
    ),
  );
  assert.deepEqual(
    lost.map(error => error.code),
    ['changed'],
  );
});

test('one person at a time has a pick-up, and hands it over', async () => {
  const { donor, gift, path } = await pledge();
  const { won, lost } = await race(
    [amal, basim].map(staff =>
      staff.put(`${path}/assignee`, {
        assignee_id: staff.id,
        version: gift.version,
      }),
    ),
  );
  assert.partialDeepStrictEqual(lost, [
    { code: 'taken', details: { by: won[0].assignee.name } },
  ]);

  const [first, second] =
    won[0].assignee.id === amal.id ? [amal, basim] : [basim, amal];
  await refused(second.post(`${path}/calls`, { outcome: 'agreed' }), 'taken');
  const call = {
    outcome: 'no_answer',
    note: 'Try after prayers',
    idempotency_key: 'call',
  };
  await first.post(`${path}/calls`, call);
  const { calls, version } = await first.post(`${path}/calls`, call);
  assert.equal(calls.length, 1);
  assert.doesNotMatch(JSON.stringify(await donor.get(path)), /prayers/);

  await refusedField(
    first.put(`${path}/assignee`, {
      assignee_id: (await world.donor()).id,
      version,
    }),
    { assignee_id: 'invalid' },
  );
  await first.put(`${path}/assignee`, { assignee_id: second.id, version });
  assert.ok(
    (await idsOf(second, '/staff/donations?mine=true')).includes(gift.id),
  );
  assert.ok(
    !(await idsOf(first, '/staff/donations?mine=true')).includes(gift.id),
  );
  assert.equal((await world.noticesOf(second)).at(-1), 'team_pick_up_assigned');
});

test('the door code is known to the donor and the collector alone, and changes with the collector', async () => {
  const { donor, path } = await pledge();
  const { door_code, version } = await amal.patch(path, schedule());
  assert.match(door_code, /^\d{4}$/);
  assert.partialDeepStrictEqual(await donor.get(path), {
    door_code,
    assignee: { name: 'Amal' },
  });
  assert.equal((await basim.get(path)).door_code, null);

  assert.equal(
    (await amal.put(`${path}/assignee`, { assignee_id: basim.id, version }))
      .door_code,
    null,
  );
  assert.notEqual((await donor.get(path)).door_code, door_code);
  assert.equal((await world.noticesOf(donor)).at(-1), 'collector_changed');
});

test('cash that arrives after a cancellation is recorded, with a reason', async () => {
  const { donor, path, raised } = await pledge();
  await donor.patch(path, { status: 'cancelled' });
  await refused(amal.patch(path, schedule()), 'changed');
  await refusedField(amal.patch(path, received(5)), { reason: 'required' });
  await amal.patch(path, {
    ...received(5_000_000),
    reason: 'Brought to the office',
  });
  assert.equal(await raised(), 5_000_000);
});

test('a pledge cannot pass what remains, except the smallest', async () => {
  const [donor, item] = [
    await world.donor(),
    await world.openCase({ target_iqd: 10_500 }),
  ];
  await world.paidGift(donor, item, 10_000);
  await refused(
    world.cashGift(donor, item, 1001, { confirm_over_remaining: true }),
    'cash_over_remaining',
  );
  assert.equal((await world.cashGift(donor, item, 1000)).amount_iqd, 1000);
});

test('a donor has at most five open requests, also when they come at once', async () => {
  const [donor, item] = [await world.donor(), await world.openCase()];
  const { won, lost } = await race(
    times(9, () => world.cashGift(donor, item, 1000)),
  );
  assert.deepEqual([won.length, lost[0].code], [5, 'too_many_pick_ups']);
});

test('nobody records their own cash, or money for their own poster', async () => {
  const { donor, item, path } = await pledge();
  await refused(donor.patch(path, received(1)), 'forbidden');
  await refused(world.receivedGift(amal, item, amal, 5000), 'own_item');
  const insider = await world.poster({}, await world.staff());
  const own = await world.openCase({}, insider);
  await refused(world.receivedGift(donor, own, insider, 5000), 'own_item');
  await refused(world.cashGift(insider, own, 5000), 'own_item');
});

test('the queue narrows by Baghdad day, governorate and status', async () => {
  const { gift, path } = await pledge({ cash_governorate_code: 'IQ-MU' });
  await amal.patch(path, schedule('2031-05-31T21:30:00Z'));
  assert.deepEqual(await idsOf(amal, '/staff/donations?day=2031-06-01'), [
    gift.id,
  ]);
  assert.deepEqual(await idsOf(amal, '/staff/donations?day=2031-05-31'), []);
  assert.deepEqual(await idsOf(amal, '/staff/donations?governorate=IQ-MU'), [
    gift.id,
  ]);
  assert.deepEqual(
    await idsOf(
      amal,
      '/staff/donations?governorate=IQ-MU&status=collection_requested',
    ),
    [],
  );
});
