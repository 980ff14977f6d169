import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE, formatsFor } from '@himma/contract';
import {
  clientFor,
  race,
  refused,
  refusedField,
  times,
} from '../support/client';
import { admin } from '../support/processes';
import { typedPhones } from '../support/typed-inputs';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);
const { nobody } = world;

const ask = (phone, at = world) =>
  at.nobody.post('/auth/request-code', { phone });
const verify = (phone, code) => nobody.post('/auth/verify', { phone, code });
const wrong = code => (code === '000000' ? '111111' : '000000');

async function codeFor(phone) {
  await ask(phone);
  return (await nobody.get(`/dev/codes/${phone}`)).code;
}

test('a code signs a new number in once, in the language that it asked in', async () => {
  const phone = world.newPhone();
  assert.equal(
    (await nobody.send('POST', '/auth/request-code', { phone, language: 'ku' }))
      .status,
    204,
  );
  const code = world.codeSender.codes.get(phone);
  const { token, user } = await verify(
    phone,
    formatsFor('ar').digits(`${code.slice(0, 3)} ${code.slice(3)}`),
  );
  assert.partialDeepStrictEqual(user, {
    phone,
    name: null,
    language: 'ku',
    role: 'donor',
  });
  assert.equal(Buffer.from(token, 'base64url').length, 32);
  assert.equal((await clientFor(world.url, token).get('/me')).id, user.id);
  await refused(verify(phone, code), 'code_ended');
});

test('every spelling of a phone reaches one number and one limit', async () => {
  for (const [typed, phone] of typedPhones) {
    await world.passTime(HOUR);
    world.codeSender.codes.clear();
    if (phone) {
      await ask(typed);
      await refused(ask(phone), 'too_often');
      assert.equal(
        (await verify(typed, world.codeSender.codes.get(phone))).user.phone,
        phone,
      );
    } else {
      await refusedField(ask(typed), { phone: 'not_iraqi_mobile' });
    }
  }
});

test('neither a code nor a token is stored as it is', async () => {
  const user = await world.donor();
  const code = await codeFor(user.phone);
  const stored = JSON.stringify([
    await world.query('select * from sign_in_codes'),
    await world.query('select * from sessions'),
    await world.query('select key from rate_limits'),
  ]);
  for (const secret of [`"${code}"`, user.token, user.phone.slice(4)]) {
    assert.ok(!stored.includes(secret));
  }
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [world.newPhone(), world.newPhone()];
  const codes = [await codeFor(early), await codeFor(late)];
  await world.passTime(9 * MINUTE);
  await verify(early, codes[0]);
  await world.passTime(MINUTE);
  await refused(verify(late, codes[1]), 'code_ended');
});

test('of many wrong tries at once only five are judged, and they end the code', async () => {
  const phone = world.newPhone();
  const code = await codeFor(phone);
  const { lost } = await race(times(30, () => verify(phone, wrong(code))));
  assert.equal(lost.filter(error => error.code === 'wrong_code').length, 5);
  await refused(verify(phone, code), 'code_ended');
});

test('the right code sent twice at once opens one session', async () => {
  const phone = world.newPhone();
  const code = await codeFor(phone);
  assert.equal((await race(times(4, () => verify(phone, code)))).won.length, 1);
});

test('fifteen wrong tries lock a phone across codes, until it is unlocked', async () => {
  const phone = world.newPhone();
  for (let round = 0; round < 3; round++) {
    const code = await codeFor(phone);
    await race(times(5, () => verify(phone, wrong(code))));
    await world.passTime(MINUTE);
  }
  const code = await codeFor(phone);
  await refused(verify(phone, code), 'too_often');
  assert.equal((await admin(world.database.url, 'unlock', phone)).code, 0);
  assert.ok((await verify(phone, code)).token);
});

test('a phone gets one code a minute and five an hour, also when asked at once', async () => {
  const phone = world.newPhone();
  for (let minute = 0; minute < 5; minute++) {
    assert.equal((await race(times(8, () => ask(phone)))).won.length, 1);
    await world.passTime(MINUTE);
  }
  const reply = await nobody.send('POST', '/auth/request-code', { phone });
  assert.equal(reply.status, 429);
  assert.ok(reply.headers.get('retry-after') > 50 * 60);
});

test('when the sender fails, the caller is told and may retry at once', async t => {
  const phone = world.newPhone();
  t.mock.method(
    world.codeSender,
    'send',
    () => Promise.reject(new Error('down')),
    { times: 1 },
  );
  await refused(ask(phone), 'code_not_sent');
  assert.ok((await verify(phone, await codeFor(phone))).token);
});

test("part of the day's codes is kept for accounts, and no reply shows who has one", async t => {
  const small = await startWorld({ env: { CODES_PER_DAY: 5 } });
  t.after(small.stop);
  const [first, second] = [await small.donor(), await small.donor()];
  for (const phone of times(7, small.newPhone)) {
    await ask(phone, small);
  }
  assert.equal(small.codeSender.codes.size, 4);
  await ask(first.phone, small);
  assert.ok(small.codeSender.codes.has(first.phone));
  await refused(ask(second.phone, small), 'too_often');
  await refused(ask(small.newPhone(), small), 'too_often');
});

test('an address has its own limit, and a forwarded one counts only from the declared proxy', async t => {
  for (const [TLS_PROXY, expected] of [
    ['127.0.0.1', [204, 204, 204]],
    ['192.0.2.1', [204, 204, 429]],
  ]) {
    const small = await startWorld({
      env: { CODES_PER_ADDRESS_PER_HOUR: 2, TLS_PROXY },
    });
    t.after(small.stop);
    const statuses = [];
    for (const client of [1, 2, 3]) {
      statuses.push(
        (
          await small.nobody.send(
            'POST',
            '/auth/request-code',
            { phone: small.newPhone() },
            { 'x-forwarded-for': `198.51.100.${client}` },
          )
        ).status,
      );
    }
    assert.deepEqual(statuses, expected);
  }
});

test('a token expires after 30 days unused, and after 7 for staff', async () => {
  const [donor, staff] = [await world.donor(), await world.staff()];
  await world.passTime(8 * DAY);
  await refused(staff.get('/me'), 'signed_out');
  await donor.get('/cases');
  await world.passTime(29 * DAY);
  await donor.patch('/me', {});
  await world.passTime(31 * DAY);
  await refused(donor.get('/cases'), 'signed_out');
});

test('signing out revokes the token and clears the push token', async () => {
  const user = await world.donor({ push_token: 'device-1' });
  const otherPhone = await world.person({}, false, user.phone);
  assert.equal((await user.send('POST', '/auth/sign-out', '')).status, 204);
  await refused(user.get('/me'), 'signed_out');
  assert.equal((await otherPhone.get('/me')).push_token, null);
});

test("a device's push token belongs to its latest user alone", async () => {
  const before = await world.donor({ push_token: 'device-2' });
  await world.donor({ push_token: 'device-2' });
  assert.equal((await before.get('/me')).push_token, null);
});

test('the admin command makes and removes staff, from the next request on', async () => {
  const user = await world.donor();
  await user.patch('/me', { role: 'staff', phone: '07701112233' });
  await refused(user.get('/staff/queues'), 'forbidden');
  await admin(world.database.url, 'staff', 'add', user.phone);
  await user.get('/staff/queues');
  assert.ok(
    (await admin(world.database.url, 'staff', 'list')).stdout.includes(
      user.phone,
    ),
  );
  await admin(world.database.url, 'staff', 'remove', user.phone);
  await refused(user.get('/staff/queues'), 'forbidden');
});

test('until a name is saved, giving and volunteering are refused', async () => {
  const nameless = await world.person({ blood_type: 'O-' });
  await refused(
    world.cardGift(nameless, await world.openCase(), 5000),
    'profile_incomplete',
  );
  await refused(
    world.volunteer(nameless, await world.openRequest()),
    'profile_incomplete',
  );
});
