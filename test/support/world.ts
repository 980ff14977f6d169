import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { baghdadDay, daysAfter } from '@himma/contract';
import sharp from 'sharp';
import { signInDirectly } from '../../dev/api/sign-in';
import { startDevApi } from '../../dev/api/start';
import { checkBooks } from '../../server/src/ledger/checks';
import { allOf, clientFor, eventually } from './client';
import { scratchDatabase } from './database';

export const caseFields = {
  title: 'Heart surgery',
  description: 'An operation that cannot wait.',
  category_id: 'medical',
  governorate_code: 'IQ-BG',
  target_iqd: 1_000_000,
  photos: [],
};

export const cashFields = {
  cash_address: 'Karrada, street 12, house 4',
  cash_governorate_code: 'IQ-BG',
  cash_window: 'morning',
  donor_phone: '07809998877',
};

export const plainPicture = (background = 'teal') =>
  sharp({ create: { width: 80, height: 60, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function photoForm(bytes, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** The real API on a database of its own, with short ways to bring a story to its starting point. */
export async function startWorld({ env = {}, cashOnly = false } = {}) {
  const database = await scratchDatabase();
  const api = await startDevApi({
    env: {
      DATABASE_URL: database.url,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...env,
    },
    port: 0,
    cashOnly,
  });
  const nobody = clientFor(api.url);
  const query = async (text, values = []) =>
    (await api.context.pool.query(text, values)).rows;
  const inDays = days => daysAfter(baghdadDay(api.clock.now()), days);

  let phones = 0;
  const newPhone = () => `+96477${String(10_000_000 + ++phones)}`;

  async function person(profile = {}, asStaff = false, phone = newPhone()) {
    const { id, token } = await signInDirectly(api.context, phone, asStaff);
    const client = clientFor(api.url, token);
    const { name } = await client.patch('/me', profile);
    return { ...client, id, phone, name };
  }
  const donor = (profile = {}) =>
    person({ name: 'Test Donor', language: 'en', ...profile });
  const staff = (profile = {}) =>
    person({ name: 'Test Staff', language: 'en', ...profile }, true);
  // Signs in afresh each time, as a story may have moved the clock past any session.
  const reviewer = () =>
    person({ name: 'Test Reviewer' }, true, '+9647709999999');

  async function poster(fields = {}, owner?) {
    const user = owner ?? (await donor({ name: 'Test Owner' }));
    const { id, version } = await user.post('/posters', {
      name: 'Test Relief',
      kind: 'organization',
      governorate_code: 'IQ-BG',
      ...fields,
    });
    await (
      await reviewer()
    ).patch(`/posters/${id}`, { verified: true, version });
    return { ...user, posterId: id };
  }

  const requestFields = (fields = {}) => ({
    patient_label: 'Child, 7',
    blood_type: 'A+',
    units_needed: 2,
    hospital: 'Medical City',
    governorate_code: 'IQ-BG',
    urgency: 'normal',
    needed_by: inDays(3),
    ...fields,
  });

  async function published(path, fields, by) {
    const { id, version } = await (by ?? (await poster())).post(path, fields);
    return (await reviewer()).patch(`${path}/${id}`, {
      status: 'open',
      version,
    });
  }

  const gift = (from, item, amount_iqd, fields) =>
    from.post('/donations', {
      case_id: item.id,
      amount_iqd,
      idempotency_key: randomUUID(),
      ...fields,
    });
  const cardGift = (from, item, amount, fields = {}) =>
    gift(from, item, amount, { method: 'card', ...fields });
  const cashGift = (from, item, amount, fields = {}) =>
    gift(from, item, amount, { method: 'cash', ...cashFields, ...fields });
  const webhook = (donation, result = 'paid', amount_iqd?) =>
    nobody.post(`/dev/payments/${donation.id}`, { result, amount_iqd });

  const jobsDone = () =>
    eventually(async () => {
      const waiting = await query(
        `select name from pgboss.job where state in ('created', 'active') and name in ('push', 'bulk-push', 'blood-alert', 'delivery-notice')`,
      );
      assert.deepEqual(waiting, []);
    });

  return {
    ...api,
    database,
    nobody,
    query,
    inDays,
    newPhone,
    person,
    donor,
    staff,
    poster,
    requestFields,
    cardGift,
    cashGift,
    webhook,
    jobsDone,
    inHours: hours =>
      new Date(api.clock.now().getTime() + hours * 3_600_000).toISOString(),
    openCase: (fields = {}, by?) =>
      published('/cases', { ...caseFields, ...fields }, by),
    openRequest: (fields = {}, by?) =>
      published('/blood', requestFields(fields), by),
    volunteer: (from, request, fields = {}) =>
      from.post(`/blood/${request.id}/volunteer`, {
        phone: from.phone,
        ...fields,
      }),
    upload: async (by, bytes?) =>
      by.post('/photos', photoForm(bytes ?? (await plainPicture()))),

    async paidGift(from, item, amount) {
      const donation = await cardGift(from, item, amount, {
        confirm_over_remaining: true,
      });
      await webhook(donation);
      return from.get(`/donations/${donation.id}`);
    },
    async receivedGift(from, item, collector, amount, pledged = amount) {
      const donation = await cashGift(from, item, pledged);
      return collector.patch(`/donations/${donation.id}`, {
        status: 'received',
        received_iqd: amount,
      });
    },

    /** The kinds of notice in a user's inbox, oldest first. */
    async noticesOf(user) {
      await jobsDone();
      return (await allOf(user, '/me/notifications'))
        .map(notice => notice.kind)
        .reverse();
    },
    async pushesTo(user) {
      await jobsDone();
      return (await nobody.get(`/dev/pushes?user_id=${user.id}`)).items;
    },
    /** Moves the server's clock, and the limiter's counts with it. */
    async passTime(milliseconds) {
      api.clock.advance(milliseconds);
      await query('update rate_limits set expire = expire - $1', [
        milliseconds,
      ]);
    },
    /** Stops the world. Whatever happened in it, its books must balance. */
    async stop() {
      const faults = await checkBooks(api.context.db);
      api.app.server.closeAllConnections();
      await api.app.close();
      await database.drop();
      assert.deepEqual(faults, []);
    },
  };
}
