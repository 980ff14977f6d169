import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { allOf, idsOf, race, refused, refusedField } from '../support/client';
import { caseFields, startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);
const [donor, staff, colleague] = [
  await world.donor(),
  await world.staff(),
  await world.staff(),
];
const application = {
  name: 'Tigris Aid',
  kind: 'organization',
  governorate_code: 'IQ-NI',
};

test('an applicant is rejected, mends, is approved and can publish with the same token', async () => {
  const user = await world.donor();
  const { id, version } = await user.post('/posters', application);
  const path = `/posters/${id}`;
  await refused(user.post('/posters', application), 'already_poster');
  await refused(user.post('/cases', caseFields), 'poster_not_verified');
  await refused(donor.get(path), 'not_found');

  await refusedField(staff.patch(path, { verified: false }), {
    reject_reason: 'required',
  });
  await staff.patch(path, {
    verified: false,
    reject_reason: 'Use the registered name',
  });
  assert.partialDeepStrictEqual((await user.get('/me')).poster, {
    review: 'rejected',
    reject_reason: 'Use the registered name',
  });
  assert.deepEqual(await idsOf(staff, '/staff/posters'), []);

  const mended = await user.patch(path, { name: 'Tigris Aid Society' });
  assert.deepEqual(await idsOf(staff, '/staff/posters'), [id]);
  await refused(staff.patch(path, { verified: true, version }), 'changed');
  await staff.patch(path, { verified: true, version: mended.version });
  assert.equal((await user.get('/me')).role, 'poster');
  assert.deepEqual(await world.noticesOf(user), [
    'poster_rejected',
    'poster_approved',
  ]);

  await refused(user.patch(path, { name: 'Another' }), 'forbidden');
  assert.equal((await staff.patch(path, { name: 'Another' })).name, 'Another');
});

test('staff approve neither their own poster nor its items, and stay staff', async () => {
  const insider = await world.staff();
  const { id, version } = await insider.post('/posters', application);
  await refused(
    insider.patch(`/posters/${id}`, { verified: true, version }),
    'own_item',
  );
  await staff.patch(`/posters/${id}`, { verified: true, version });
  assert.equal((await insider.get('/me')).role, 'staff');
  for (const [path, fields] of [
    ['/cases', caseFields],
    ['/blood', world.requestFields({ poster_id: id })],
  ]) {
    const item = await insider.post(path, fields);
    await refused(
      insider.patch(`${path}/${item.id}`, {
        status: 'open',
        version: item.version,
      }),
      'own_item',
    );
  }
});

test('a case is unseen until staff approve the version that they read', async () => {
  const poster = await world.poster();
  const { id, version } = await poster.post('/cases', caseFields);
  const path = `/cases/${id}`;
  await refused(donor.get(path), 'not_found');
  await refused(world.cardGift(donor, { id }, 5000), 'not_found');
  await refusedField(staff.patch(path, { status: 'rejected' }), {
    reject_reason: 'required',
  });
  await staff.patch(path, {
    status: 'rejected',
    reject_reason: 'Say which hospital',
  });

  const mended = await poster.patch(path, { description: 'At Ibn al-Bitar.' });
  assert.partialDeepStrictEqual(mended, {
    status: 'pending_review',
    reject_reason: null,
  });
  await refusedField(staff.patch(path, { status: 'open' }), {
    version: 'required',
  });
  await refused(staff.patch(path, { status: 'open', version }), 'changed');
  const { won, lost } = await race(
    [staff, colleague].map(reviewer =>
      reviewer.patch(path, { status: 'open', version: mended.version }),
    ),
  );
  assert.deepEqual(
    [won.length, lost[0].details],
    [1, { status: 'open', by: 'Test Staff' }],
  );
  assert.equal((await idsOf(donor, '/cases'))[0], id);
  assert.deepEqual(await world.noticesOf(poster), [
    'poster_approved',
    'case_rejected',
    'case_approved',
  ]);
});

test('a case closed before approval never shows', async () => {
  const poster = await world.poster();
  const { id } = await poster.post('/cases', caseFields);
  const { version } = await poster.patch(`/cases/${id}`, { status: 'closed' });
  await refused(donor.get(`/cases/${id}`), 'not_found');
  await refused(
    staff.patch(`/cases/${id}`, { status: 'open', version }),
    'changed',
  );
  assert.deepEqual(await idsOf(donor, `/posters/${poster.posterId}/cases`), []);
  assert.deepEqual(await idsOf(poster, '/me/cases'), [id]);
});

test('an edit of an open case waits for review while the approved words stay live', async () => {
  const poster = await world.poster();
  const item = await world.openCase({}, poster);
  const path = `/cases/${item.id}`;
  await world.paidGift(donor, item, 5000);
  await poster.patch(path, { title: 'Unapproved words' });
  assert.ok((await idsOf(staff, '/staff/cases')).includes(item.id));
  for (const seen of [
    path,
    '/cases',
    '/me/donations',
    `/posters/${poster.posterId}/cases`,
  ]) {
    assert.doesNotMatch(JSON.stringify(await donor.get(seen)), /Unapproved/);
  }
  assert.deepEqual(await idsOf(donor, '/cases?q=unapproved'), []);

  assert.partialDeepStrictEqual(
    await staff.patch(path, { status: 'rejected', reject_reason: 'No' }),
    { status: 'open', title: item.title, pending_revision: null },
  );
  assert.equal((await donor.get(path)).reject_reason, null);
  await poster.patch(path, { title: 'Better words' });
  const { version } = await poster.patch(path, { target_iqd: 2_000_000 });
  await staff.patch(path, { status: 'open', version });
  assert.partialDeepStrictEqual(await donor.get(path), {
    title: 'Better words',
    target_iqd: 2_000_000,
    approved_at: item.approved_at,
  });
});

test('a new target must exceed what is raised, also at approval, and funding drops the edit', async () => {
  const poster = await world.poster();
  const item = await world.openCase({ target_iqd: 100_000 }, poster);
  const path = `/cases/${item.id}`;
  await world.paidGift(donor, item, 40_000);
  await refused(poster.patch(path, { target_iqd: 40_000 }), 'target_too_low');
  const { version } = await poster.patch(path, { target_iqd: 50_000 });
  await world.paidGift(donor, item, 10_000);
  await refused(
    staff.patch(path, { status: 'open', version }),
    'target_too_low',
  );
  await world.paidGift(donor, item, 50_000);
  assert.partialDeepStrictEqual(await poster.get(path), {
    status: 'funded',
    pending_revision: null,
  });
  await refused(poster.patch(path, { title: 'More' }), 'changed');
});

test("a poster's page counts approved and completed cases, and lists open ones first", async () => {
  const poster = await world.poster();
  const [open, funded, closed] = [
    await world.openCase({}, poster),
    await world.openCase({ target_iqd: 1000 }, poster),
    await world.openCase({}, poster),
  ];
  await poster.post('/cases', caseFields);
  await world.paidGift(donor, funded, 1000);
  await poster.patch(`/cases/${closed.id}`, { status: 'closed' });
  assert.partialDeepStrictEqual(
    await donor.get(`/posters/${poster.posterId}`),
    { cases_posted: 3, cases_completed: 1, owner: null },
  );
  assert.deepEqual(await idsOf(donor, `/posters/${poster.posterId}/cases`), [
    open.id,
    closed.id,
    funded.id,
  ]);
});

test('suspending a poster hides its items and blocks gifts, until it is restored', async () => {
  const poster = await world.poster();
  const [item, request] = [
    await world.openCase({}, poster),
    await world.openRequest({}, poster),
  ];
  const listed = async () => [
    (await idsOf(donor, '/cases')).includes(item.id),
    (await idsOf(donor, '/blood')).includes(request.id),
  ];
  const { version } = await staff.patch(`/posters/${poster.posterId}`, {
    verified: false,
    reject_reason: 'Under inquiry',
  });
  assert.deepEqual(await listed(), [false, false]);
  for (const path of [
    `/cases/${item.id}`,
    `/blood/${request.id}`,
    `/posters/${poster.posterId}/cases`,
  ]) {
    await refused(donor.get(path), 'not_found');
  }
  await refused(world.cardGift(donor, item, 5000), 'case_not_open');
  await staff.patch(`/posters/${poster.posterId}`, { verified: true, version });
  assert.deepEqual(await listed(), [true, true]);
});

test('text is cleaned and bounded, and a refusal names the field', async () => {
  const poster = await world.poster();
  const post = fields => poster.post('/cases', { ...caseFields, ...fields });
  const description = `<b>'); drop table cases;--\nده\u200cست`;
  assert.partialDeepStrictEqual(
    await post({ title: ' A\u202e\u0000 roof ', description }),
    { title: 'A roof', description },
  );
  await refusedField(post({ title: 'x'.repeat(121), description: ' ' }), {
    title: 'too_long:120',
    description: 'required',
  });
  await refusedField(post({ category_id: 'pets' }), { category_id: 'invalid' });
  await refused(post({ description: 'x'.repeat(70_000) }), 'too_large');
  assert.equal(
    (await post({ idempotency_key: 'k' })).id,
    (await post({ idempotency_key: 'k' })).id,
  );
});

test('a report reaches the staff queue, and leaves it when resolved', async () => {
  const report = await donor.post(
    `/cases/${(await world.openCase()).id}/reports`,
    { reason: 'The photo is from elsewhere' },
  );
  assert.partialDeepStrictEqual(await allOf(staff, '/staff/case-reports'), [
    { id: report.id, reporter: { phone: donor.phone } },
  ]);
  assert.equal((await staff.get('/staff/queues')).reports, 1);
  await staff.patch(`/case-reports/${report.id}`, { resolved: true });
  assert.deepEqual(await allOf(staff, '/staff/case-reports'), []);
});

test('the log says who did what, and cannot be rewritten', async () => {
  const poster = await world.poster();
  const item = await world.openCase({}, poster);
  await poster.patch(`/cases/${item.id}`, { status: 'closed' });
  const entries = (await allOf(staff, '/staff/log')).filter(
    entry => entry.subject_id === item.id,
  );
  assert.deepEqual(
    entries.map(entry => [entry.action, entry.actor.name]),
    [
      ['closed', 'Test Owner'],
      ['approved', 'Test Reviewer'],
      ['submitted', 'Test Owner'],
    ],
  );
  await assert.rejects(world.query('delete from action_log'), /append-only/);
  await assert.rejects(
    world.query('update action_log set actor_id = null'),
    /append-only/,
  );
});
