import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { BLOOD_TYPES, DAY, HOUR, canGiveTo } from '@himma/contract';
import { alertDonors } from '../../server/src/blood/alerts';
import { push } from '../../server/src/notices/push';
import { sendReminders } from '../../server/src/notices/reminders';
import {
  eventually,
  idsOf,
  refused,
  refusedField,
  times,
} from '../support/client';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);

const willing = (blood_type, governorate_code, more = {}) =>
  world.donor({
    blood_type,
    governorate_code,
    blood_alerts_enabled: true,
    ...more,
  });
const critical = (blood_type, governorate_code, by?) =>
  world.openRequest({ blood_type, governorate_code, urgency: 'critical' }, by);

async function toldOf(request) {
  await world.jobsDone();
  const rows = await world.query(
    `select user_id from notifications where request_id = $1 and kind = 'blood_alert'`,
    [request.id],
  );
  return rows.map(row => row.user_id).sort();
}

test('for each of the 8 types, exactly the compatible, willing, rested and nearby are told, once', async () => {
  const { governorates } = await world.nobody.get('/reference');
  await Promise.all(
    BLOOD_TYPES.map(async (type, at) => {
      const place = governorates[at].code;
      const donors = await Promise.all(
        BLOOD_TYPES.map(own => willing(own, place)),
      );
      const rested = await willing(type, place, {
        last_blood_donation_on: world.inDays(-90),
      });
      await willing(type, place, { last_blood_donation_on: world.inDays(-89) });
      await world.donor({ blood_type: type, governorate_code: place });
      await willing(type, 'IQ-WA');
      await (await willing(type, place)).delete('/me');

      const request = await critical(
        type,
        place,
        await world.poster({}, await willing(type, place)),
      );
      const expected = [
        rested,
        ...donors.filter((_, index) => canGiveTo(BLOOD_TYPES[index], type)),
      ]
        .map(donor => donor.id)
        .sort();
      assert.deepEqual(await toldOf(request), expected, type);
      await alertDonors(world.context, { requestId: request.id });
      assert.deepEqual(await toldOf(request), expected, `${type} again`);
    }),
  );
});

test('the exact type is pushed first, with no patient detail', async () => {
  const [other, exact] = [
    await willing('O-', 'IQ-BB'),
    await willing('A+', 'IQ-BB'),
  ];
  await toldOf(await critical('A+', 'IQ-BB'));
  const alerts = world.pushSender.pushes.filter(sent =>
    [other.id, exact.id].includes(sent.user_id),
  );
  assert.deepEqual(
    alerts.map(sent => sent.user_id),
    [exact.id, other.id],
  );
  assert.doesNotMatch(JSON.stringify(alerts), /Child|Medical City/);
});

test('nobody gets more than two alerts a day, and a normal request sends none', async () => {
  const donor = await willing('O-', 'IQ-DI');
  await world.openRequest({ governorate_code: 'IQ-DI' });
  assert.deepEqual(await world.noticesOf(donor), []);
  await Promise.all(times(4, () => critical('A+', 'IQ-DI')));
  assert.equal((await world.noticesOf(donor)).length, 2);
  await world.passTime(DAY);
  await world.openRequest({ governorate_code: 'IQ-DI', urgency: 'high' });
  assert.equal((await world.noticesOf(donor)).length, 3);
});

test('staff widen a critical request, and see who was told and who came', async () => {
  const [staff, near, far] = [
    await world.staff(),
    await willing('B+', 'IQ-DQ'),
    await willing('B+', 'IQ-MA'),
  ];
  const request = await critical('B+', 'IQ-DQ');
  const widen = (target, governorates) =>
    staff.post(`/blood/${target.id}/widen`, { governorates });
  assert.deepEqual(await toldOf(request), [near.id]);
  await refusedField(widen(request, ['IQ-XX']), { governorates: 'invalid' });
  await widen(request, ['IQ-MA']);
  assert.deepEqual(await toldOf(request), [near.id, far.id].sort());
  await world.volunteer(far, request);
  assert.deepEqual((await staff.get(`/blood/${request.id}`)).alerts, {
    told: 2,
    came_forward: 1,
    governorates: ['IQ-DQ', 'IQ-MA'],
  });
  await refused(widen(await world.openRequest(), ['IQ-MA']), 'not_critical');
});

test('a status push does not wait behind alerts that hang', async t => {
  const [sleeper, donor] = [await willing('O-', 'IQ-KA'), await world.donor()];
  const { promise: hanging, resolve } = Promise.withResolvers();
  t.after(resolve);
  const { mock } = t.mock.method(
    world.pushSender,
    'send',
    async userId => userId === sleeper.id && hanging,
  );
  const pushed = user =>
    eventually(() =>
      assert.ok(mock.calls.some(call => call.arguments[0] === user.id)),
    );
  await critical('A+', 'IQ-KA');
  await pushed(sleeper);
  await world.paidGift(donor, await world.openCase(), 5000);
  await pushed(donor);
  assert.equal(
    (
      await world.query(
        `select from pgboss.job where name = 'bulk-push' and state = 'active'`,
      )
    ).length,
    1,
  );
});

test("the inbox works with pushes off, in the reader's current language", async () => {
  const donor = await world.donor({ notifications_enabled: false });
  const item = await world.openCase();
  const gift = await world.paidGift(donor, item, 25_000);
  assert.deepEqual(await world.pushesTo(donor), []);
  await donor.patch('/me', { language: 'ar', notifications_enabled: true });
  const [notice] = (await donor.get('/me/notifications')).items;
  assert.partialDeepStrictEqual(notice, {
    donation_id: gift.id,
    title: 'شكراً لتبرعك',
    read: false,
  });

  await world.paidGift(donor, item, 30_000);
  assert.match((await world.pushesTo(donor))[0].body, /٣٠٬٠٠٠/);
  assert.deepEqual(await donor.get('/me/notifications/unread'), { unread: 2 });
  assert.deepEqual(
    await donor.patch('/me/notifications', { read_until: notice.created_at }),
    { unread: 1 },
  );
});

test('a failed push leaves the change standing, and is sent once on its retry', async t => {
  const [donor, item] = [await world.donor(), await world.openCase()];
  const { mock } = t.mock.method(world.pushSender, 'send', () =>
    Promise.reject(new Error('down')),
  );
  assert.equal((await world.paidGift(donor, item, 5000)).status, 'paid');
  await world.jobsDone();
  mock.restore();
  const job = { noticeIds: await idsOf(donor, '/me/notifications') };
  assert.equal(
    (
      await world.query(
        `select from pgboss.job where state = 'retry' and data = $1`,
        [job],
      )
    ).length,
    1,
  );
  await push(world.context, job);
  await push(world.context, job);
  assert.equal((await world.pushesTo(donor)).length, 1);
});

test('reminders come once, and follow a reschedule or a cancellation', async () => {
  const [staff, donor, item] = [
    await world.staff(),
    await world.donor({ blood_type: 'O-' }),
    await world.openCase(),
  ];
  const [moved, cancelled] = [
    await world.cashGift(donor, item, 5000),
    await world.cashGift(donor, item, 5000),
  ];
  const schedule = (gift, hours) =>
    staff.patch(`/donations/${gift.id}`, {
      status: 'collection_scheduled',
      collection_at: world.inHours(hours),
    });
  await Promise.all([schedule(moved, 5), schedule(cancelled, 5)]);
  await schedule(moved, 30);
  await donor.patch(`/donations/${cancelled.id}`, { status: 'cancelled' });
  const { id } = await world.volunteer(donor, await world.openRequest());
  await staff.patch(`/volunteers/${id}`, {
    status: 'appointment_scheduled',
    appointment_at: world.inHours(5),
  });

  async function remindersAfter(hours) {
    await world.passTime(hours * HOUR);
    await Promise.all(times(2, () => sendReminders(world.context)));
    return (await world.noticesOf(donor)).filter(kind =>
      kind.endsWith('reminder'),
    );
  }
  assert.deepEqual(await remindersAfter(2), []);
  assert.deepEqual(await remindersAfter(2), ['appointment_reminder']);
  assert.deepEqual(await remindersAfter(25), [
    'appointment_reminder',
    'pick_up_reminder',
  ]);
});
