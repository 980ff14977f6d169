import { randomUUID } from 'node:crypto';
import { caseFields, photoForm, plainPicture } from './world';

export const CALLERS = [
  'nobody',
  'donor',
  'otherDonor',
  'poster',
  'otherPoster',
  'staff',
];

/** One of each caller, and makers of fresh things that belong to `donor` and `poster`. */
export async function gatherCast(world) {
  const donor = await world.donor({ blood_type: 'O-' });
  const poster = await world.poster(
    {},
    await world.donor({ blood_type: 'O-' }),
  );
  const colleague = await world.staff();
  const openCase = () => world.openCase({}, poster);
  const openRequest = () => world.openRequest({ urgency: 'critical' }, poster);
  const received = async (by = colleague) =>
    world.receivedGift(donor, await openCase(), by, 9000);
  const fundedCase = async () => (await received()).case;

  return {
    world,
    donor,
    poster,
    colleague,
    openCase,
    openRequest,
    received,
    fundedCase,
    nobody: world.nobody,
    otherDonor: await world.donor({ blood_type: 'O-' }),
    otherPoster: await world.poster(
      {},
      await world.donor({ blood_type: 'O-' }),
    ),
    staff: await world.staff({ blood_type: 'O-' }),
    ownPoster: () => ({ id: poster.posterId }),
    pendingCase: () => poster.post('/cases', caseFields),
    pendingRequest: () => poster.post('/blood', world.requestFields()),
    closedRequest: async () =>
      poster.patch(`/blood/${(await openRequest()).id}`, { status: 'closed' }),
    pledge: async () => world.cashGift(donor, await openCase(), 5000),
    payment: async () => world.cardGift(donor, await openCase(), 5000),
    volunteering: async () => world.volunteer(donor, await openRequest()),
    upload: () => world.upload(poster),
    report: async () =>
      donor.post(`/cases/${(await openCase()).id}/reports`, {
        reason: 'Doubtful',
      }),
    delivery: async () =>
      colleague.post(`/cases/${(await fundedCase()).id}/deliveries`, {
        amount_iqd: 1,
        note: 'Given',
      }),
    handIn: () =>
      received().then(() =>
        colleague.post('/staff/hand-ins', { amount_iqd: 1 }),
      ),
    notice: () =>
      received().then(
        async () => (await donor.get('/me/notifications')).items[0],
      ),
    async flagged() {
      const gift = await this.payment();
      await world.webhook(gift, 'paid', 1);
      return gift;
    },
  };
}

const ANYONE = [200, 200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200, 200];
const STAFF = [401, 403, 403, 403, 403, 200];
const DONOR_OR_STAFF = [401, 200, 404, 404, 404, 200];
const OWNER_OR_STAFF = [401, 404, 404, 200, 404, 200];
const POSTERS = [401, 403, 403, 200, 200, 403];
const ALL_BUT_OWNER = [401, 200, 200, 403, 200, 200];
const noToken = status => CALLERS.map(() => status);

const reason = 'A reason';
const days = { from: '2027-01-01', to: '2027-01-31' };
const take = ({ staff }) => ({ assignee_id: staff.id, version: 1 });

/**
 * Every route: what each of the CALLERS gets (200 stands for any success), which maker
 * gives its `:id`, and a valid body or query.
 */
// prettier-ignore
export const everyRoute = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /reference': [ANYONE],
  'GET /privacy': [ANYONE],
  'GET /delete-account': [ANYONE],
  'GET /share/cases/:id': [ANYONE, 'openCase'],
  'GET /share/blood/:id': [ANYONE, 'openRequest'],
  'GET /payments/return': [ANYONE],
  'POST /payments/return': [ANYONE],
  'POST /webhooks/payment': [noToken(401), null, { payment_ref: 'pay_1', result: 'paid' }],
  'GET /photos/:id': [noToken(404), 'upload'],
  'GET /downloads/report': [noToken(404), null, ({ staff }) => ({ ...days, report: 'donations', by: staff.id, pass: '99999999.forged' })],

  'POST /auth/request-code': [ANYONE, null, ({ world }) => ({ phone: world.newPhone() })],
  'POST /auth/verify': [noToken(401), null, ({ staff }) => ({ phone: staff.phone, code: '123456' })],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, null, { name: 'Renamed' }],
  'DELETE /me': [SIGNED_IN],
  'GET /me/notifications': [SIGNED_IN],
  'GET /me/notifications/unread': [SIGNED_IN],
  'PATCH /me/notifications': [SIGNED_IN, null, { read_until: '2027-01-01T00:00:00Z' }],
  'PATCH /me/notifications/:id': [[401, 200, 404, 404, 404, 404], 'notice', { read: true }],
  'GET /me/donations': [SIGNED_IN],
  'GET /me/volunteering': [SIGNED_IN],
  'GET /me/cases': [SIGNED_IN],
  'GET /me/blood': [SIGNED_IN],

  'POST /posters': [[401, 200, 200, 409, 409, 200], null, { name: 'New', kind: 'individual', governorate_code: 'IQ-BG' }],
  'GET /posters/:id': [SIGNED_IN, 'ownPoster'],
  'GET /posters/:id/cases': [SIGNED_IN, 'ownPoster'],
  'PATCH /posters/:id': [[401, 403, 403, 200, 403, 200], 'ownPoster', { governorate_code: 'IQ-BA' }],
  'POST /photos': [[401, 403, 403, 200, 200, 200], null, async () => photoForm(await plainPicture())],
  'GET /cases': [SIGNED_IN],
  'GET /cases/:id': [OWNER_OR_STAFF, 'pendingCase'],
  'POST /cases': [POSTERS, null, caseFields],
  'PATCH /cases/:id': [[401, 403, 403, 200, 403, 403], 'openCase', { title: 'Edited' }],
  'POST /cases/:id/reports': [SIGNED_IN, 'openCase', { reason }],
  'PATCH /case-reports/:id': [STAFF, 'report', { resolved: true }],

  'POST /donations': [ALL_BUT_OWNER, null, async cast => ({ case_id: (await cast.openCase()).id, method: 'card', amount_iqd: 5000, idempotency_key: randomUUID() })],
  'GET /donations/:id': [DONOR_OR_STAFF, 'payment'],
  'PATCH /donations/:id': [DONOR_OR_STAFF, 'pledge', { status: 'cancelled' }],
  'POST /donations/:id/checkout': [DONOR_OR_STAFF, 'payment'],
  'PUT /donations/:id/assignee': [STAFF, 'pledge', take],
  'POST /donations/:id/calls': [STAFF, 'pledge', { outcome: 'agreed' }],
  'POST /donations/:id/accept-amount': [STAFF, 'flagged'],
  'POST /donations/:id/corrections': [STAFF, 'received', { received_iqd: 1, reason }],
  'POST /staff/hand-ins': [STAFF, null, cast => cast.received(cast.staff).then(() => ({ amount_iqd: 1 }))],
  'PATCH /staff/hand-ins/:id': [STAFF, 'handIn', { confirmed: true }],
  'POST /cases/:id/deliveries': [STAFF, 'fundedCase', { amount_iqd: 1, note: 'Given' }],
  'GET /cases/:id/deliveries': [OWNER_OR_STAFF, 'pendingCase'],
  'POST /deliveries/:id/reversal': [STAFF, 'delivery', { reason }],

  'GET /blood': [SIGNED_IN],
  'GET /blood/:id': [OWNER_OR_STAFF, 'pendingRequest'],
  'POST /blood': [POSTERS, null, ({ world }) => world.requestFields()],
  'PATCH /blood/:id': [OWNER_OR_STAFF, 'pendingRequest', { units_needed: 3 }],
  'POST /blood/:id/repeat': [OWNER_OR_STAFF, 'closedRequest', { needed_by: '2031-01-01' }],
  'POST /blood/:id/widen': [STAFF, 'openRequest', { governorates: ['IQ-BA'] }],
  'POST /blood/:id/volunteer': [ALL_BUT_OWNER, 'openRequest', { phone: '07701234567' }],
  'GET /volunteers/:id': [DONOR_OR_STAFF, 'volunteering'],
  'PATCH /volunteers/:id': [DONOR_OR_STAFF, 'volunteering', { status: 'cancelled' }],
  'PUT /volunteers/:id/assignee': [STAFF, 'volunteering', take],
  'POST /volunteers/:id/calls': [STAFF, 'volunteering', { outcome: 'agreed' }],

  'GET /staff/queues': [STAFF],
  'GET /staff/posters': [STAFF],
  'GET /staff/cases': [STAFF],
  'GET /staff/case-reports': [STAFF],
  'GET /staff/blood': [STAFF],
  'GET /staff/volunteers': [STAFF],
  'GET /staff/patients': [STAFF],
  'GET /staff/donations': [STAFF],
  'GET /staff/hand-ins': [STAFF],
  'GET /staff/members': [STAFF],
  'GET /staff/log': [STAFF],
  'GET /staff/overview': [STAFF],
  'GET /staff/reports/donations.csv': [STAFF, null, days],
  'GET /staff/reports/deliveries.csv': [STAFF, null, days],
  'POST /staff/reports/links': [STAFF, null, { ...days, report: 'donations' }],
};

/** A valid call to a route, on fresh things. */
export async function validCall(cast, route) {
  const [, maker, input] = everyRoute[route];
  const [method, pattern] = route.split(' ');
  return {
    method,
    path: pattern.replace(':id', maker && (await cast[maker]()).id),
    input: typeof input === 'function' ? await input(cast) : input,
  };
}

export const sendCall = (client, { method, path, input }) =>
  method === 'GET'
    ? client.send(method, `${path}?${new URLSearchParams(input)}`)
    : client.send(method, path, input);

/** The operations in the served OpenAPI document, by route. */
export async function documentedRoutes(world) {
  const { paths } = await world.nobody.get('/openapi.json');
  return new Map(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
        operation,
      ]),
    ),
  );
}
