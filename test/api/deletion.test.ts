import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { subjectOf } from '../../server/src/auth/sessions';
import { allOf, refused } from '../support/client';
import { admin } from '../support/processes';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);
const { nobody } = world;
const [staff, second] = [await world.staff(), await world.staff()];

/** Every table, the job queue's included, that holds any of the texts. */
async function tablesHolding(...texts) {
  const tables = await world.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const holding = [];
  for (const { name } of tables) {
    if (
      (
        await world.query(
          `select from ${name} t where t::text ilike any($1) limit 1`,
          [texts.map(text => `%${text}%`)],
        )
      ).length
    ) {
      holding.push(name);
    }
  }
  return holding;
}

test('after a deletion the person is in no table, and every amount stands', async () => {
  const donor = await world.donor({
    name: 'Zubaida Qaisi',
    blood_type: 'O-',
    governorate_code: 'IQ-BG',
    push_token: 'zubaida-phone',
    blood_alerts_enabled: true,
  });
  const [item, request] = [
    await world.openCase(),
    await world.openRequest({ urgency: 'critical' }),
  ];
  const pledge = () =>
    world.cashGift(donor, item, 50_000, {
      cash_address: 'Mutanabbi lane 7',
      donor_phone: '07811122334',
    });

  await world.paidGift(donor, item, 10_000);
  const [underWay, open, collected] = [
    await world.cardGift(donor, item, 3000),
    await pledge(),
    await pledge(),
  ];
  await staff.post(`/donations/${open.id}/calls`, {
    outcome: 'agreed',
    note: 'Zubaida is home after five',
  });
  await staff.patch(`/donations/${collected.id}`, {
    status: 'received',
    received_iqd: 50_000,
    reason: 'From Zubaida herself',
  });
  await second.post(`/donations/${collected.id}/corrections`, {
    received_iqd: 40_000,
    reason: 'Zubaida says forty',
  });
  await staff.post(`/cases/${item.id}/deliveries`, {
    amount_iqd: 20_000,
    note: 'First part',
  });
  const volunteering = await world.volunteer(donor, request, {
    phone: '07511122335',
    note: 'I take thyroxine',
  });
  await staff.post(`/volunteers/${volunteering.id}/calls`, {
    outcome: 'call_later',
    note: 'Asked about thyroxine',
  });
  await donor.post(`/cases/${item.id}/reports`, {
    reason: 'I, Zubaida, doubt this',
  });
  await nobody.post('/auth/request-code', { phone: donor.phone });
  await world.jobsDone();

  const traces = [
    'Zubaida',
    'Mutanabbi',
    'thyroxine',
    donor.phone.slice(4),
    '7811122334',
    '7511122335',
    subjectOf(donor.phone),
  ];
  assert.equal((await tablesHolding(...traces)).length, 9);
  assert.equal((await donor.send('DELETE', '/me', '')).status, 204);
  assert.deepEqual(await tablesHolding(...traces), []);
  assert.deepEqual(await tablesHolding(donor.id), ['public.users']);
  await refused(donor.get('/me'), 'signed_out');

  await world.webhook(underWay);
  const gifts = await allOf(staff, `/staff/donations?case_id=${item.id}`);
  assert.deepEqual(
    gifts.map(gift => [gift.status, gift.received_iqd ?? gift.amount_iqd]),
    [
      ['paid', 10_000],
      ['paid', 3000],
      ['cancelled', 50_000],
      ['received', 40_000],
    ],
  );
  assert.partialDeepStrictEqual(await staff.get(`/cases/${item.id}`), {
    raised_iqd: 53_000,
    delivered_iqd: 20_000,
  });
  assert.equal(
    (await staff.get(`/volunteers/${volunteering.id}`)).status,
    'cancelled',
  );

  await nobody.post('/auth/request-code', { phone: donor.phone });
  const { user } = await nobody.post('/auth/verify', {
    phone: donor.phone,
    code: world.codeSender.codes.get(donor.phone),
  });
  assert.deepEqual([user.id === donor.id, user.name], [false, null]);
});

test("an individual poster's name and photos go at once, and their texts once the money is delivered", async () => {
  const [poster, donor] = [
    await world.poster({ name: 'Haifa Dulaimi', kind: 'individual' }),
    await world.donor({ blood_type: 'O-' }),
  ];
  const photo = await world.upload(poster);
  const item = await world.openCase(
    { title: 'Dialysis for my father', photos: [photo.id] },
    poster,
  );
  await world.openCase({ title: 'Nothing raised by Haifa' }, poster);
  await world.paidGift(donor, item, 5000);
  const pledge = await world.cashGift(donor, item, 2000);
  await world.volunteer(
    donor,
    await world.openRequest(
      { patient_label: 'Haifa D.', notes: 'Ask for Haifa' },
      poster,
    ),
  );

  await poster.delete('/me');
  assert.deepEqual(await tablesHolding('Haifa', 'Dulaimi', photo.id), []);
  assert.deepEqual((await world.noticesOf(donor)).sort(), [
    'gift_case_closed',
    'gift_paid',
    'volunteering_request_closed',
  ]);
  assert.doesNotMatch(
    JSON.stringify(await donor.get('/me/donations')),
    /Dialysis/,
  );
  await refused(donor.get(`/cases/${item.id}`), 'not_found');
  assert.partialDeepStrictEqual(await staff.get(`/cases/${item.id}`), {
    title: item.title,
    status: 'closed',
    raised_iqd: 5000,
  });

  await donor.patch(`/donations/${pledge.id}`, { status: 'cancelled' });
  await staff.post(`/cases/${item.id}/deliveries`, {
    amount_iqd: 5000,
    note: 'Given to Haifa',
  });
  assert.deepEqual(await tablesHolding('Dialysis', 'Haifa'), []);
});

test("the admin command deletes an account too, and an organization's name and cases stay", async () => {
  const [poster, donor] = [
    await world.poster({ name: 'Lasting Society' }),
    await world.donor(),
  ];
  const item = await world.openCase({}, poster);
  await world.cashGift(donor, item, 5000);
  assert.equal(
    (await admin(world.database.url, 'delete-account', poster.phone)).code,
    0,
  );
  await refused(poster.get('/me'), 'signed_out');
  assert.equal((await world.pushesTo(donor)).length, 1);
  assert.partialDeepStrictEqual(await donor.get(`/cases/${item.id}`), {
    status: 'closed',
    poster: { name: 'Lasting Society' },
  });
});

test('a staff member hands in their cash first, and their pick-ups return to the queue', async () => {
  const [leaver, donor, item] = [
    await world.staff({ name: 'Nawfal Leaver' }),
    await world.donor(),
    await world.openCase(),
  ];
  await world.receivedGift(donor, item, leaver, 5000);
  const path = `/donations/${(await world.cashGift(donor, item, 5000)).id}`;
  await leaver.patch(path, {
    status: 'collection_scheduled',
    collection_at: world.inHours(5),
  });
  assert.equal(
    (await refused(leaver.delete('/me'), 'cash_held')).details.amount_iqd,
    5000,
  );

  await staff.patch(
    `/staff/hand-ins/${(await leaver.post('/staff/hand-ins', { amount_iqd: 5000 })).id}`,
    { confirmed: true },
  );
  await leaver.delete('/me');
  assert.partialDeepStrictEqual(await donor.get(path), {
    status: 'collection_scheduled',
    assignee: null,
    door_code: null,
  });
  assert.deepEqual(await tablesHolding('Nawfal', leaver.phone.slice(4)), []);
});
