import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { idsOf, refusedField } from '../support/client';
import { searchFinds } from '../support/typed-inputs';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);
const [donor, poster] = [await world.donor(), await world.poster()];

const cases = [];
for (let at = 0; at < 66; at++) {
  cases.unshift(
    await world.openCase(
      {
        title: `Case ${at}`,
        category_id: ['medical', 'food', 'housing'][at % 3],
        governorate_code: ['IQ-BG', 'IQ-BA'][at % 2],
      },
      poster,
    ),
  );
}
const matching = keep => cases.filter(keep).map(item => item.id);
const search = (typed, more = '') =>
  idsOf(donor, `/cases?q=${encodeURIComponent(typed)}${more}`);

test('filters combine, newest approval first, across pages', async () => {
  assert.deepEqual(
    await idsOf(donor, '/cases?category=&governorate='),
    matching(() => true),
  );
  assert.deepEqual(
    await idsOf(donor, '/cases?category=food,housing,food'),
    matching(item => item.category_id !== 'medical'),
  );
  assert.deepEqual(
    await idsOf(donor, '/cases?category=food&governorate=IQ-BA'),
    matching(
      item => item.category_id === 'food' && item.governorate_code === 'IQ-BA',
    ),
  );
  assert.deepEqual(await donor.get('/cases?governorate=IQ-WA'), {
    items: [],
    next_cursor: null,
  });
  await refusedField(donor.get('/cases?cursor=broken'), { cursor: 'invalid' });
});

test('an unchanged page is a 304, and a gift changes it', async () => {
  const cached = {
    'if-none-match': (await donor.send('GET', '/cases')).headers.get('etag'),
  };
  assert.equal(
    (await donor.send('GET', '/cases', undefined, cached)).status,
    304,
  );
  await world.paidGift(donor, cases[0], 1000);
  assert.equal(
    (await donor.send('GET', '/cases', undefined, cached)).status,
    200,
  );
});

test('rows added or removed between pages cause no repeat or gap, also with equal times', async () => {
  await world.query(`update cases set approved_at = '2020-01-01'`);
  const all = await idsOf(donor, '/cases');
  const first = await donor.get('/cases');
  await poster.patch(`/cases/${all[19]}`, { status: 'closed' });
  await world.openCase({ title: 'Newer' }, poster);
  const second = await donor.get(`/cases?cursor=${first.next_cursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(item => item.id),
    all.slice(0, 40),
  );
});

test('search matches across keyboards, hamza forms, vowel marks and joined particles', async () => {
  for (const [typed, written] of searchFinds) {
    const item = await world.openCase(
      { title: 'Found', description: `… ${written}.` },
      poster,
    );
    assert.deepEqual(await search(typed), [item.id], typed);
    assert.deepEqual(await search(written), [item.id], written);
    assert.deepEqual(await search(typed, '&governorate=IQ-BA'), []);
  }
});

test("search needs every word, follows a poster's name, and takes symbols as text", async () => {
  const named = await world.poster({ name: 'Zagros Friends' });
  const item = await world.openCase({ title: 'Winter heaters' }, named);
  assert.deepEqual(await search('zagros HEAT'), [item.id]);
  assert.deepEqual(await search('zagros summer'), []);
  await (
    await world.staff()
  ).patch(`/posters/${named.posterId}`, { name: 'Qandil Friends' });
  assert.deepEqual(
    [await search('zagros'), await search('qandil')],
    [[], [item.id]],
  );
  assert.deepEqual(
    await Promise.all(
      ['%', "zzz':* | 'winter\\", '!winter & ('].map(typed => search(typed)),
    ),
    [[], [], [item.id]],
  );
});

test('a governorate that the operator adds is usable at once', async () => {
  assert.equal((await world.nobody.get('/reference')).governorates.length, 18);
  await world.query(
    `insert into governorates values ('IQ-HA', 'Halabja', 'حلبجة', 'هەڵەبجە')`,
  );
  assert.equal(
    (await world.nobody.get('/reference')).governorates.at(-1).code,
    'IQ-HA',
  );
  const item = await world.openCase({ governorate_code: 'IQ-HA' }, poster);
  assert.deepEqual(await idsOf(donor, '/cases?governorate=IQ-HA'), [item.id]);
});
