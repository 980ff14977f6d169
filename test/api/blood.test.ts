import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { BLOOD_TYPES, DAY, canGiveTo, recipientsOf } from '@himma/contract';
import {
  allOf,
  idsOf,
  race,
  refused,
  refusedField,
  times,
} from '../support/client';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);

const giver = (blood_type = 'O-') => world.donor({ blood_type });
const book = (staff, { id }, at = world.inHours(5)) =>
  staff.patch(`/volunteers/${id}`, {
    status: 'appointment_scheduled',
    appointment_at: at,
  });
const donated = (staff, { id }) =>
  staff.patch(`/volunteers/${id}`, { status: 'donated' });

test('the list and volunteering follow compatibility, for all 64 pairs', async () => {
  const poster = await world.poster();
  const requests = await Promise.all(
    BLOOD_TYPES.map(blood_type =>
      world.openRequest({ blood_type, governorate_code: 'IQ-KI' }, poster),
    ),
  );
  for (const type of BLOOD_TYPES) {
    const donor = await giver(type);
    const listed = async query =>
      (await allOf(donor, `/blood?governorate=IQ-KI&${query}`))
        .map(request => request.blood_type)
        .sort();
    assert.deepEqual(
      await listed(`compatibleWith=${encodeURIComponent(type)}`),
      recipientsOf[type].toSorted(),
    );
    assert.deepEqual(
      await listed(`type=${type}`),
      [type],
      'a plus that is not encoded',
    );
    assert.deepEqual(
      await listed(`type=O-&compatibleWith=${type}`),
      type === 'O-' ? [type] : [],
    );
    for (const request of requests) {
      const attempt = world.volunteer(donor, request);
      await (canGiveTo(type, request.blood_type)
        ? attempt
        : refused(attempt, 'blood_incompatible'));
    }
  }
  await refused(
    world.volunteer(await world.donor(), requests[0]),
    'blood_type_missing',
  );
  await refused(world.volunteer(poster, requests[0]), 'own_item');
  await refusedField(poster.get('/blood?type=A'), { type: 'invalid' });
});

test('the list runs by priority, urgency and date across pages, and keeps the overdue', async () => {
  const [poster, staff] = [await world.poster(), await world.staff()];
  const urgencies = ['critical', 'high', 'normal'];
  for (let at = 0; at < 25; at++) {
    const request = await world.openRequest(
      {
        governorate_code: 'IQ-AN',
        urgency: urgencies[at % 3],
        needed_by: world.inDays((at % 4) - 1),
      },
      poster,
    );
    assert.equal(request.priority, (at % 3) + 1);
    await staff.patch(`/blood/${request.id}`, { priority: (at % 2) + 1 });
  }
  const list = await allOf(poster, '/blood?governorate=IQ-AN');
  const keys = list.map(request =>
    [
      request.priority,
      urgencies.indexOf(request.urgency),
      request.needed_by,
      request.id,
    ].join(),
  );
  assert.deepEqual([keys.length, keys], [25, [...new Set(keys)].sort()]);
  assert.deepEqual(
    (await idsOf(staff, '/staff/blood?overdue=true')).sort(),
    list
      .filter(request => request.overdue)
      .map(request => request.id)
      .sort(),
  );
  assert.equal((await staff.get('/staff/queues')).overdue, 7);
});

test('the owner edits only while it is pending; staff edit it live, but not its type', async () => {
  const [poster, staff, donor] = [
    await world.poster(),
    await world.staff(),
    await giver(),
  ];
  const path = `/blood/${(await poster.post('/blood', world.requestFields())).id}`;
  await refused(donor.get(path), 'not_found');
  await refused(poster.patch(path, { priority: 1 }), 'forbidden');
  const { version, priority } = await poster.patch(path, {
    urgency: 'high',
    blood_type: 'B+',
  });
  assert.equal(priority, 2);
  assert.equal(
    (await staff.patch(path, { status: 'open', version, priority: 5 }))
      .priority,
    5,
  );
  await refused(poster.patch(path, { units_needed: 9 }), 'changed');
  await refused(staff.patch(path, { blood_type: 'A-' }), 'blood_type_fixed');
  await donor.post(`${path}/volunteer`, { phone: donor.phone });
  await staff.patch(path, { hospital: 'Yarmouk' });
  assert.deepEqual(await world.noticesOf(donor), [
    'volunteering_request_edited',
  ]);
  assert.partialDeepStrictEqual(await donor.get(path), {
    status: 'open',
    hospital: 'Yarmouk',
    priority: 5,
    alerts: null,
  });
});

test('volunteering twice at once is one row, and after cancelling one can come back', async () => {
  const [donor, request] = [await giver(), await world.openRequest()];
  const rows = await Promise.all(
    times(5, () => world.volunteer(donor, request)),
  );
  assert.equal(new Set(rows.map(row => row.id)).size, 1);
  await donor.patch(`/volunteers/${rows[0].id}`, { status: 'cancelled' });
  assert.notEqual((await world.volunteer(donor, request)).id, rows[0].id);
});

test('fulfilment thanks those who wait, and flags those who are booked', async () => {
  const [staff, colleague, request] = [
    await world.staff(),
    await world.staff(),
    await world.openRequest({ units_needed: 1, patient_label: 'Umm Secret' }),
  ];
  const donors = [await giver(), await giver(), await giver()];
  const [first, booked, waiting] = await Promise.all(
    donors.map(donor => world.volunteer(donor, request)),
  );
  await refused(donated(staff, first), 'changed');
  await Promise.all([book(staff, first), book(staff, booked)]);
  assert.equal(
    (await allOf(staff, '/staff/patients')).find(
      patient => patient.id === request.id,
    ).volunteers.length,
    3,
  );

  assert.equal(
    (await race([donated(staff, first), donated(colleague, first)])).lost[0]
      .details.status,
    'donated',
  );
  assert.partialDeepStrictEqual(await donors[2].get(`/blood/${request.id}`), {
    status: 'fulfilled',
    units_received: 1,
  });
  await refused((await giver()).get(`/blood/${request.id}`), 'not_found');
  assert.equal(
    (await staff.get(`/volunteers/${waiting.id}`)).status,
    'cancelled',
  );
  assert.equal((await staff.get(`/volunteers/${booked.id}`)).flagged, true);
  assert.deepEqual(await Promise.all(donors.map(world.noticesOf)), [
    ['appointment_scheduled', 'blood_donated'],
    ['appointment_scheduled', 'volunteering_under_review'],
    ['volunteering_not_needed'],
  ]);
  assert.equal((await donated(staff, booked)).request.units_received, 2);
  assert.doesNotMatch(
    JSON.stringify(world.pushSender.pushes),
    /Secret|Medical City/,
  );
});

test('closing cancels every active volunteer and tells each', async () => {
  const [poster, donor] = [await world.poster(), await giver()];
  const request = await world.openRequest({}, poster);
  const { id } = await book(
    await world.staff(),
    await world.volunteer(donor, request),
  );
  await poster.patch(`/blood/${request.id}`, { status: 'closed' });
  assert.deepEqual(
    (await donor.get(`/volunteers/${id}`)).events.map(event => event.to_status),
    ['awaiting_call', 'appointment_scheduled', 'cancelled'],
  );
  assert.equal(
    (await world.noticesOf(donor)).at(-1),
    'volunteering_request_closed',
  );
  await refused(world.volunteer(donor, request), 'request_not_open');
});

test("a suspended poster's unreviewed name does not reach its volunteers", async () => {
  const [poster, donor] = [await world.poster(), await giver()];
  const request = await world.openRequest({}, poster);
  await world.volunteer(donor, request);
  const path = `/posters/${poster.posterId}`;
  await (
    await world.staff()
  ).patch(path, { verified: false, reject_reason: 'Under inquiry' });
  await poster.patch(path, { name: 'Pay me directly' });
  assert.equal((await donor.get(`/blood/${request.id}`)).poster, null);
});

test('staff do not mark their own blood donated', async () => {
  const staff = await world.staff({ blood_type: 'O-' });
  const own = await book(
    await world.staff(),
    await world.volunteer(staff, await world.openRequest()),
  );
  await refused(donated(staff, own), 'own_item');
});

test('a finished request is posted again in one step', async () => {
  const poster = await world.poster();
  const request = await world.openRequest({ notes: 'Thalassaemia' }, poster);
  const again = () =>
    poster.post(`/blood/${request.id}/repeat`, { needed_by: world.inDays(21) });
  await refused(again(), 'changed');
  await poster.patch(`/blood/${request.id}`, { status: 'closed' });
  assert.partialDeepStrictEqual(await again(), {
    status: 'pending_review',
    notes: 'Thalassaemia',
    needed_by: world.inDays(21),
    units_received: 0,
  });
});

test('a critical submission wakes staff, who can also open one for a poster', async () => {
  const [poster, staff] = [await world.poster(), await world.staff()];
  await poster.post('/blood', world.requestFields());
  await poster.post('/blood', world.requestFields({ urgency: 'critical' }));
  assert.deepEqual(await world.noticesOf(staff), ['team_critical_request']);
  const forPoster = world.requestFields({ poster_id: poster.posterId });
  assert.partialDeepStrictEqual(await staff.post('/blood', forPoster), {
    status: 'open',
    poster_id: poster.posterId,
  });
  await refused((await world.poster()).post('/blood', forPoster), 'forbidden');
});

test('who gave on 1 January is refused for 31 March and allowed for 1 April', async () => {
  world.clock.set('2027-01-01T09:00:00Z');
  const [donor, staff] = [await giver(), await world.staff()];
  const first = await book(
    staff,
    await world.volunteer(donor, await world.openRequest()),
  );
  const second = await book(
    staff,
    await world.volunteer(donor, await world.openRequest()),
  );
  assert.deepEqual(
    second.other_bookings.map(booking => booking.id),
    [first.id],
  );
  await donated(staff, first);
  assert.equal((await staff.get(`/volunteers/${second.id}`)).flagged, true);
  assert.equal(
    (await donor.patch('/me', { last_blood_donation_on: null }))
      .can_give_blood_from,
    '2027-04-01',
  );

  const refusal = await refused(
    world.volunteer(
      donor,
      await world.openRequest({ needed_by: '2027-03-31' }),
    ),
    'resting',
  );
  assert.equal(refusal.details.day, '2027-04-01');
  const inTime = await world.volunteer(
    donor,
    await world.openRequest({ needed_by: '2027-04-01' }),
  );
  await refused(book(staff, inTime, '2027-03-31T20:59:00Z'), 'resting');
  await book(staff, inTime, '2027-03-31T21:00:00Z');
});

test('a reported donation starts a rest, which an overdue patient does not prolong', async () => {
  const donor = await giver();
  await refusedField(
    donor.patch('/me', { last_blood_donation_on: world.inDays(1) }),
    { last_blood_donation_on: 'in_future' },
  );
  await donor.patch('/me', { last_blood_donation_on: world.inDays(-89) });
  const overdue = await world.openRequest({ needed_by: world.inDays(-5) });
  await refused(world.volunteer(donor, overdue), 'resting');
  await world.passTime(DAY);
  assert.equal((await world.volunteer(donor, overdue)).status, 'awaiting_call');
});
