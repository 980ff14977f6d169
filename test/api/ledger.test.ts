import assert from 'node:assert/strict';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { tellDonorsOfDelivery } from '../../server/src/ledger/deliveries';
import { allOf, idsOf, race, refused, refusedField } from '../support/client';
import { admin } from '../support/processes';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);

async function story(fields = {}) {
  const [donor, collector, second, poster] = [
    await world.donor(),
    await world.staff(),
    await world.staff(),
    await world.poster(),
  ];
  const item = await world.openCase({ target_iqd: 500_000, ...fields }, poster);
  return {
    donor,
    collector,
    second,
    poster,
    item,
    collect: (amount, pledged = 80_000) =>
      world.receivedGift(donor, item, collector, amount, pledged),
    correct: (gift, received_iqd, by = second) =>
      by.post(`/donations/${gift.id}/corrections`, {
        received_iqd,
        reason: 'A zero too many',
      }),
    deliver: (amount_iqd, by = second, more = {}) =>
      by.post(`/cases/${item.id}/deliveries`, {
        amount_iqd,
        note: 'Paid at the hospital',
        ...more,
      }),
    held: async () =>
      (await allOf(second, '/staff/members')).find(
        member => member.id === collector.id,
      )?.held_iqd,
    totals: () => donor.get(`/cases/${item.id}`),
    queued: async () =>
      (await idsOf(second, '/staff/cases?undelivered=true')).includes(item.id),
  };
}

test('800,000 typed for 80,000 ends at 80,000, with the case open again', async () => {
  const { donor, collector, collect, correct, held, totals } = await story();
  const gift = await collect(800_000);
  assert.equal((await totals()).status, 'funded');
  await refused(correct(gift, 80_000, collector), 'second_person_needed');
  await correct(gift, 80_000);
  assert.partialDeepStrictEqual(await totals(), {
    raised_iqd: 80_000,
    status: 'open',
  });
  assert.equal(await held(), 80_000);
  assert.deepEqual(await world.noticesOf(donor), [
    'gift_received',
    'gift_corrected',
  ]);

  await correct(gift, 0);
  assert.partialDeepStrictEqual(await donor.get(`/donations/${gift.id}`), {
    receipt_number: 1,
    received_iqd: 0,
    corrections: [
      { from_iqd: 800_000, to_iqd: 80_000 },
      { from_iqd: 80_000, to_iqd: 0 },
    ],
  });
});

test('a hand-in clears a balance only when a second person confirms it, once', async () => {
  const { collector, second, collect, held } = await story();
  await collect(80_000);
  const declare = amount_iqd =>
    collector.post('/staff/hand-ins', { amount_iqd });
  const decide = (by, { id }, confirmed = true) =>
    by.patch(`/staff/hand-ins/${id}`, { confirmed });
  const [first, mistaken] = [await declare(50_000), await declare(20_000)];
  assert.equal(
    (await refused(declare(10_001), 'over_held')).details.amount_iqd,
    10_000,
  );
  await refused(decide(collector, first), 'second_person_needed');
  await decide(second, mistaken, false);
  assert.equal(await held(), 80_000);
  assert.equal(
    (await race([decide(second, first), decide(await world.staff(), first)]))
      .won.length,
    1,
  );
  assert.equal(await held(), 30_000);
});

test('cash stays on the books of someone who has left the team, until two people record its return', async () => {
  const { collector, second, collect, held } = await story();
  await collect(80_000);
  const declare = () =>
    second.post('/staff/hand-ins', {
      amount_iqd: 80_000,
      collector_id: collector.id,
    });
  await refused(declare(), 'forbidden');
  assert.match(
    (await admin(world.database.url, 'staff', 'remove', collector.phone))
      .stdout,
    /still hold 80,000/,
  );
  assert.equal(await held(), 80_000);
  const path = `/staff/hand-ins/${(await declare()).id}`;
  await refused(
    second.patch(path, { confirmed: true }),
    'second_person_needed',
  );
  await (await world.staff()).patch(path, { confirmed: true });
  assert.equal(await held(), undefined);
});

test('deliveries never pass what is raised, and each donor is told once', async () => {
  const {
    donor,
    collector,
    second,
    poster,
    item,
    collect,
    deliver,
    totals,
    queued,
  } = await story();
  const gift = await collect(100_000);
  await world.paidGift(donor, item, 400_000);
  assert.ok(await queued());

  const { won, lost } = await race([
    deliver(300_000, collector),
    deliver(300_000),
  ]);
  assert.partialDeepStrictEqual(lost, [
    { code: 'over_undelivered', details: { amount_iqd: 200_000 } },
  ]);
  await tellDonorsOfDelivery(world.context, { deliveryId: won[0].id });
  assert.deepEqual(await world.noticesOf(donor), [
    'gift_received',
    'gift_paid',
    'money_delivered',
  ]);

  const last = await deliver(200_000, second, {
    photo_id: (await world.upload(second)).id,
  });
  await world.nobody.get(last.photo_url);
  assert.equal((await totals()).delivered_iqd, 500_000);
  assert.equal(
    (await donor.get(`/posters/${poster.posterId}`)).delivered_iqd,
    500_000,
  );
  assert.equal((await donor.get(`/donations/${gift.id}`)).deliveries.length, 2);
  assert.ok(!(await queued()));
});

test('a mistaken delivery is reversed once by a new entry, and one above a corrected total is queued', async () => {
  const {
    donor,
    collector,
    second,
    item,
    collect,
    correct,
    deliver,
    totals,
    queued,
  } = await story();
  const gift = await collect(100_000);
  const mistake = await deliver(100_000);
  await correct(gift, 10_000);
  assert.ok(await queued());
  assert.equal(
    (
      await race(
        [second, collector].map(by =>
          by.post(`/deliveries/${mistake.id}/reversal`, {
            reason: 'Wrong case',
          }),
        ),
      )
    ).won.length,
    1,
  );
  assert.deepEqual(
    (await allOf(donor, `/cases/${item.id}/deliveries`)).map(entry => [
      entry.amount_iqd,
      entry.reversed,
    ]),
    [
      [-100_000, false],
      [100_000, true],
    ],
  );
  assert.deepEqual(
    [
      (await totals()).delivered_iqd,
      await queued(),
      (await donor.get(`/donations/${gift.id}`)).deliveries,
    ],
    [0, false, []],
  );
  await assert.rejects(
    world.query('update deliveries set amount_iqd = 1'),
    /append-only/,
  );
});

test('staff neither deliver nor correct for their own poster', async () => {
  const insider = await world.poster({}, await world.staff());
  const item = await world.openCase({}, insider);
  const gift = await world.receivedGift(
    await world.donor(),
    item,
    await world.staff(),
    5000,
  );
  await refused(
    insider.post(`/cases/${item.id}/deliveries`, { amount_iqd: 1, note: 'x' }),
    'own_item',
  );
  await refused(
    insider.post(`/donations/${gift.id}/corrections`, {
      received_iqd: 1,
      reason: 'x',
    }),
    'own_item',
  );
});

test('admin check names a total that differs from its rows', async () => {
  const { collector, item, collect } = await story();
  await collect(80_000);
  assert.equal((await admin(world.database.url, 'check')).code, 0);
  const tamper = by =>
    Promise.all([
      world.query(
        'update cases set raised_iqd = raised_iqd + $2, delivered_iqd = delivered_iqd + $2, receipts_issued = receipts_issued + $2 where id = $1',
        [item.id, by],
      ),
      world.query(
        'update custody set held_iqd = held_iqd + $2 where user_id = $1',
        [collector.id, by],
      ),
      world.query('update tallies set amount = amount + $1', [by]),
    ]);
  await tamper(1);
  const { code, stderr } = await admin(world.database.url, 'check');
  await tamper(-1);
  assert.equal(code, 1);
  for (const named of [
    'has raised',
    'has delivered',
    'without gaps',
    'collector holds',
    'daily sums',
    item.id,
  ]) {
    assert.ok(stderr.includes(named), named);
  }
});

test('the CSV keeps to Baghdad dates, keeps text as text, and names no donor', async () => {
  world.clock.set('2031-01-31T21:30:00Z');
  const { donor, second, item, collect, deliver } = await story({
    title: '=1+1',
  });
  const title = 'عملية "قلب"، چارەسەر, 2';
  await collect(80_000);
  await world.paidGift(donor, await world.openCase({ title }), 5000);
  await world.cardGift(donor, item, 7000);
  await deliver(1000, second, { note: '@SUM(A1)\nsecond line' });

  const report = (name, from, to) =>
    second.get(`/staff/reports/${name}.csv?from=${from}&to=${to}`);
  const rows = text => parse(text, { bom: true, columns: true });
  assert.deepEqual(
    rows(await report('donations', '2031-01-01', '2031-01-31')),
    [],
  );
  const february = await report('donations', '2031-02-01', '2031-02-01');
  assert.ok(february.startsWith('\ufeff'));
  assert.deepEqual(
    rows(february).map(row => [row.date, row.case_title, row.amount_iqd]),
    [
      ['2031-02-01', "'=1+1", '80000'],
      ['2031-02-01', title, '5000'],
    ],
  );
  assert.doesNotMatch(
    february,
    new RegExp(`${donor.id}|${donor.name}|${donor.phone.slice(4)}|Karrada`),
  );
  assert.equal(
    rows(await report('deliveries', '2031-02-01', '2031-02-28'))[0].note,
    "'@SUM(A1)\nsecond line",
  );
  await refusedField(report('donations', '2031-02-02', '2031-02-01'), {
    to: 'before_start',
  });

  const file = `${tmpdir()}/${world.database.name}.csv`;
  await admin(
    world.database.url,
    'export',
    'donations',
    '2031-02-01',
    '2031-02-01',
    file,
  );
  assert.equal(await readFile(file, 'utf8'), february);
  await rm(file);
  const { url } = await second.post('/staff/reports/links', {
    report: 'donations',
    from: '2031-02-01',
    to: '2031-02-01',
  });
  assert.equal(await world.nobody.get(url), february);
  await refused(
    world.nobody.get(url.replace('from=2031', 'from=2020')),
    'not_found',
  );
  assert.deepEqual((await second.get('/staff/overview')).days.at(-1), {
    day: '2031-02-01',
    card_iqd: 5000,
    cash_iqd: 80_000,
  });
});
