import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually, refused } from '../support/client';
import { caseFields, startWorld } from '../support/world';

const world = await startWorld({ env: { MIN_APP_VERSION: '1.10.0' } });
after(world.stop);
const { nobody } = world;
const poster = await world.poster();

test("a case's page previews its current state, and keeps users' text as text", async () => {
  const photo = await world.upload(poster);
  const item = await world.openCase(
    {
      title: '"><script>alert(1)</script>',
      description: '{{appName}} <img src=x>',
      photos: [photo.id],
    },
    poster,
  );
  await world.paidGift(await world.donor(), item, 250_000);
  const page = await nobody.get(`/share/cases/${item.id}?lang=en`);
  assert.doesNotMatch(page, /<script|<img src=x/);
  for (const part of [
    'og:description" content="250,000',
    `og:image" content="${world.url}/photos/${photo.id}`,
    `href="himma://cases/${item.id}"`,
    '{{appName}}',
  ]) {
    assert.ok(page.includes(part), part);
  }
});

test('a blood page has no label or notes, and says when the need is over', async () => {
  const request = await world.openRequest(
    { patient_label: 'Umm Secret', notes: 'Secret ward' },
    poster,
  );
  const page = () => nobody.get(`/share/blood/${request.id}?lang=en`);
  assert.match(await page(), /A patient needs.+A\+.+Medical City/s);
  assert.doesNotMatch(await page(), /Secret/);
  await poster.patch(`/blood/${request.id}`, { status: 'closed' });
  assert.match(await page(), /is over/);
});

test('unapproved items have no page', async () => {
  for (const [path, fields] of [
    ['/cases', caseFields],
    ['/blood', world.requestFields()],
  ]) {
    assert.equal(
      (
        await nobody.send(
          'GET',
          `/share${path}/${(await poster.post(path, fields)).id}`,
        )
      ).status,
      404,
    );
  }
});

test("the stores' pages come in three languages, by address or by browser", async () => {
  for (const path of ['/privacy', '/delete-account']) {
    assert.match(await nobody.get(path), /lang="ar-IQ" dir="rtl"/);
    assert.match(
      await nobody.get(`${path}?lang=en`),
      /lang="en" dir="ltr".+tel:\+964/s,
    );
    assert.match(
      (
        await nobody.send('GET', path, undefined, {
          'accept-language': 'ckb-IQ,en;q=0.5',
        })
      ).body,
      /lang="ckb-IQ" dir="rtl"/,
    );
  }
});

test('an app that is too old is told to update', async () => {
  const statusOf = async version =>
    (await poster.send('GET', '/me', undefined, { 'x-app-version': version }))
      .status;
  assert.deepEqual(
    await Promise.all(['1.9.3', '1.10.0', '2.0.0'].map(statusOf)),
    [426, 200, 200],
  );
});

test('while the database is out of reach the API says 503, and then recovers', async () => {
  const { name, onServer, dropConnections } = world.database;
  await onServer(`alter database ${name} allow_connections false`);
  await dropConnections();
  await refused(nobody.get('/health'), 'unavailable');
  await refused(poster.get('/cases'), 'unavailable');
  await onServer(`alter database ${name} allow_connections true`);
  await eventually(() => nobody.get('/health'));
});
