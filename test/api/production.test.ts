import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';
import { Agent, setGlobalDispatcher } from 'undici';
import { referenceOf, signedWebhook } from '../../dev/api/gateway';
import { FAILING_PHONE, SLOW_PHONE } from '../support/adapters';
import { clientFor, eventually, refused } from '../support/client';
import { scratchDatabase } from '../support/database';
import {
  admin,
  failToStart,
  productionEnv,
  run,
  startProcess,
} from '../support/processes';
import { caseFields, cashFields, startWorld } from '../support/world';

const folder = await mkdtemp(`${tmpdir()}/himma-`);
after(() => rm(folder, { recursive: true }));

async function newDatabase(t) {
  const database = await scratchDatabase();
  t.after(database.drop);
  return database;
}

async function start(t, env) {
  const server = await startProcess(env);
  t.after(() => server.stop('SIGKILL'));
  return server;
}

test('it names every setting that is wrong, and does not start without TLS', async () => {
  const { code, stderr } = await failToStart({
    PORT: 'eighty',
    SECRET: 'short',
    PUBLIC_URL: 'http://himma.example',
  });
  assert.equal(code, 1);
  assert.deepEqual(stderr.match(/^[A-Z_]+/gm).sort(), [
    'ADAPTERS_MODULE',
    'DATABASE_URL',
    'PORT',
    'PUBLIC_URL',
    'SECRET',
    'TEAM_PHONE',
    'TLS_CERT_FILE',
  ]);
});

test('it refuses a database with demo data', async t => {
  const world = await startWorld();
  t.after(world.stop);
  await world.query(`insert into database_marks values ('demo')`);
  assert.match(
    (await failToStart(productionEnv(world.database.url))).stderr,
    /demo data/,
  );
});

test('two processes migrate one empty database together, and a shutdown finishes its requests', async t => {
  const env = { ...productionEnv((await newDatabase(t)).url), CASH_ONLY: '1' };
  const servers = await Promise.all([start(t, env), start(t, env)]);
  const [first, second] = servers.map(server => clientFor(server.url));
  assert.equal((await second.get('/reference')).card_payments, false);

  const slow = first.send('POST', '/auth/request-code', { phone: SLOW_PHONE });
  await eventually(() => assert.equal(servers[0].sent.length, 1));
  assert.deepEqual(await servers[0].stop(), [0, null]);
  assert.equal((await slow).status, 204);
  await refused(
    second.post('/auth/request-code', { phone: SLOW_PHONE }),
    'too_often',
  );
});

test('over real TLS a donor signs in and gives, and the log keeps their secrets', async t => {
  const [TLS_CERT_FILE, TLS_KEY_FILE] = [
    `${folder}/cert.pem`,
    `${folder}/key.pem`,
  ];
  await run('openssl', [
    ...'req -x509 -newkey rsa:2048 -nodes -subj /CN=himma -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    '-out',
    TLS_CERT_FILE,
    '-keyout',
    TLS_KEY_FILE,
  ]);
  setGlobalDispatcher(
    new Agent({ connect: { ca: await readFile(TLS_CERT_FILE) } }),
  );

  const database = await newDatabase(t);
  await admin(database.url, 'staff', 'add', '0770', '222', '0001');
  const env = {
    ...productionEnv(database.url),
    TLS_PROXY: '',
    TLS_CERT_FILE,
    TLS_KEY_FILE,
  };
  const server = await start(t, env);
  const base = `https://127.0.0.1:${server.port}`;
  const nobody = clientFor(base);
  assert.match(
    (await nobody.send('GET', '/health')).headers.get(
      'strict-transport-security',
    ),
    /max-age=\d{8}/,
  );
  await assert.rejects(fetch(`${server.url}/health`));

  async function signIn(phone, profile) {
    await nobody.post('/auth/request-code', { phone });
    const code = await eventually(
      () => server.sent.find(message => message.phone === phone).code,
    );
    await refused(nobody.get(`/dev/codes/${phone}`), 'not_found');
    const client = clientFor(
      base,
      (await nobody.post('/auth/verify', { phone, code })).token,
    );
    await client.patch('/me', profile);
    return client;
  }
  const staff = await signIn('+9647702220001', { name: 'Staff' });
  const owner = await signIn('+9647702220002', { name: 'Owner' });
  const donor = await signIn('+9647702220003', {
    name: 'Zubaida',
    push_token: 'device-of-zubaida',
  });

  const poster = await owner.post('/posters', {
    name: 'Relief',
    kind: 'organization',
    governorate_code: 'IQ-BG',
  });
  await staff.patch(`/posters/${poster.id}`, { verified: true, version: 1 });
  const item = await owner.post('/cases', caseFields);
  await staff.patch(`/cases/${item.id}`, { status: 'open', version: 1 });
  const gift = await donor.post('/donations', {
    case_id: item.id,
    method: 'card',
    amount_iqd: 25_000,
    idempotency_key: 'card',
  });
  await fetch(
    `${base}/webhooks/payment`,
    signedWebhook(gift.id, { result: 'paid' }),
  );
  assert.equal((await donor.get(`/cases/${item.id}`)).raised_iqd, 25_000);
  await eventually(() =>
    assert.ok(
      server.sent.some(message => message.pushToken === 'device-of-zubaida'),
    ),
  );

  await donor.post('/donations', {
    case_id: item.id,
    method: 'cash',
    amount_iqd: 5000,
    idempotency_key: 'cash',
    ...cashFields,
  });
  await donor.get('/cases?q=leukaemia');
  await refused(
    nobody.post('/auth/request-code', { phone: FAILING_PHONE }),
    'code_not_sent',
  );
  await server.stop();

  const lines = server.log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  assert.ok(
    lines.some(
      line => line.route === '/donations' && line.status === 201 && line.reqId,
    ),
  );
  assert.ok(
    lines.some(line => line.msg === 'CodeSender failed' && line.err.stack),
  );
  const written = JSON.stringify(lines, (key, value) =>
    ['time', 'pid', 'reqId', 'hostname'].includes(key) ? undefined : value,
  );
  const codes = server.sent.flatMap(message => message.code ?? []);
  for (const secret of [
    ...codes,
    donor.token,
    staff.token,
    env.SECRET,
    '770222000',
    '7705550000',
    'ubaida',
    'Karrada',
    '7809998877',
    'leukaemia',
    referenceOf(gift.id),
  ]) {
    assert.ok(!written.includes(secret), secret);
  }
});

test('the documented backup restores everything, photos included', async t => {
  const world = await startWorld();
  t.after(world.stop);
  const [poster, donor] = [await world.poster(), await world.donor()];
  const item = await world.openCase(
    { title: 'چارەسەر', photos: [(await world.upload(poster)).id] },
    poster,
  );
  await world.paidGift(donor, item, 5000);
  await world.receivedGift(donor, item, await world.staff(), 7000);

  const restored = await newDatabase(t);
  const commands = (await readFile('docs/deploying.md', 'utf8'))
    .match(/^pg_(dump|restore) .+/gm)
    .join(' && ');
  const backup = await run('sh', ['-c', commands], {
    cwd: folder,
    env: {
      ...process.env,
      DATABASE_URL: world.database.url,
      NEW_DATABASE_URL: restored.url,
    },
  });
  assert.equal(backup.code, 0, backup.stderr);

  assert.equal((await admin(restored.url, 'check')).code, 0);
  const sameDonor = clientFor(
    (await start(t, productionEnv(restored.url))).url,
    donor.token,
  );
  for (const path of [
    `/cases/${item.id}`,
    item.photo_urls[0],
    '/me/donations',
    '/cases?q=چارەسەر',
  ]) {
    assert.deepEqual(await sameDonor.get(path), await donor.get(path));
  }
});
