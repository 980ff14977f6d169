import { randomUUID } from 'node:crypto';
import {
  HOUR,
  baghdadDay,
  daysAfter,
  fromBaghdadClock,
  type CaseDetail,
} from '@himma/contract';
import type { DevApi } from '../api/start';
import type { Actor } from './actor';
import type { Cast } from './load';

/** A Baghdad time, some days from today. */
export const dayAt = (days: number, time: string) =>
  fromBaghdadClock(
    `${daysAfter(baghdadDay(Date.now()), days)}T${time}`,
  ).toISOString();

/** Gifts in every status, with a correction, hand-ins, a delivery and a report. */
export async function giveMoney(
  api: DevApi,
  { donor, collector, treasurer, others }: Cast,
  cases: CaseDetail[],
) {
  const terms = (item: CaseDetail, amount_iqd: number) => ({
    case_id: item.id,
    amount_iqd,
    idempotency_key: randomUUID(),
  });

  async function card(
    from: Actor,
    item: CaseDetail,
    amount: number,
    outcome: object | null = { result: 'paid' },
  ) {
    const { id } = await from.send('POST /donations', {
      ...terms(item, amount),
      method: 'card',
    });
    if (outcome) {
      await api.app.inject({
        method: 'POST',
        url: `/dev/payments/${id}`,
        body: outcome,
      });
    }
  }
  async function pledge(from: Actor, item: CaseDetail, amount: number) {
    const place = {
      cash_address: 'الكرادة، قرب ساحة كهرمانة',
      cash_governorate_code: 'IQ-BG',
      cash_window: 'afternoon',
    } as const;
    return (
      await from.send('POST /donations', {
        ...terms(item, amount),
        ...place,
        method: 'cash',
        donor_phone: from.phone,
      })
    ).id;
  }
  const schedule = (id: string, collection_at: string) =>
    collector.send(
      'PATCH /donations/:id',
      { status: 'collection_scheduled', collection_at },
      id,
    );
  async function cash(
    from: Actor,
    item: CaseDetail,
    amount: number,
    received_iqd = amount,
  ) {
    const id = await pledge(from, item, amount);
    await schedule(
      id,
      new Date(
        Math.ceil(api.clock.now().getTime() / HOUR) * HOUR,
      ).toISOString(),
    );
    api.clock.advance(HOUR);
    return collector.send(
      'PATCH /donations/:id',
      { status: 'received', received_iqd },
      id,
    );
  }

  const [delivered, funded, ...open] = cases;
  await cash(donor, delivered, 100_000);
  await card(others[0], delivered, delivered.target_iqd - 100_000);
  await card(others[1], funded, funded.target_iqd);
  for (const [at, item] of open.entries()) {
    api.clock.set(dayAt(Math.floor(at / 2) - 13, at % 2 ? '15:20' : '09:40'));
    const share = (percent: number) =>
      Math.ceil((item.target_iqd * percent) / 100 / 5000) * 5000;
    await card(others[at % others.length], item, share(8 + ((at * 23) % 55)));
    await cash(
      others[(at + 2) % others.length],
      item,
      share(3 + ((at * 7) % 14)),
    );
  }

  await treasurer.send(
    'POST /cases/:id/deliveries',
    {
      amount_iqd: delivered.target_iqd,
      note: 'دُفع المبلغ إلى محل النظارات وتسلّم التلاميذ نظاراتهم.',
    },
    delivered.id,
  );
  const mistyped = await cash(others[3], open[3], 25_000, 250_000);
  await treasurer.send(
    'POST /donations/:id/corrections',
    { received_iqd: 25_000, reason: 'صفر زائد عند الإدخال.' },
    mistyped.id,
  );
  const handIn = await collector.send('POST /staff/hand-ins', {
    amount_iqd: 3_500_000,
  });
  await treasurer.send(
    'PATCH /staff/hand-ins/:id',
    { confirmed: true },
    handIn.id,
  );

  const newest = open.toReversed();
  await donor.send(
    'PATCH /donations/:id',
    { status: 'cancelled' },
    await pledge(donor, newest[5], 10_000),
  );
  await card(donor, newest[4], 25_000, { result: 'failed' });
  await card(donor, newest[0], 50_000);

  api.clock.set(Date.now());
  await collector.send('POST /staff/hand-ins', { amount_iqd: 250_000 });
  await card(others[2], newest[6], 50_000, {
    result: 'paid',
    amount_iqd: 5000,
  });
  await others[2].send(
    'POST /cases/:id/reports',
    { reason: 'I saw the same appeal on another page last year.' },
    newest[9].id,
  );
  await pledge(others[1], newest[1], 75_000);
  await pledge(donor, newest[2], 20_000);
  await card(donor, newest[3], 10_000, null);
  const booked = await pledge(donor, newest[1], 100_000);
  await collector.send(
    'POST /donations/:id/calls',
    { outcome: 'agreed' },
    booked,
  );
  await schedule(booked, dayAt(1, '16:00'));
}

/** Volunteering in every status. */
export async function giveBlood(
  { donor, collector, others }: Cast,
  requestIds: string[],
) {
  const offer = async (from: Actor, request: number) =>
    (
      await from.send(
        'POST /blood/:id/volunteer',
        { phone: from.phone },
        requestIds[request],
      )
    ).id;
  const book = async (id: string) =>
    (
      await collector.send(
        'PATCH /volunteers/:id',
        {
          status: 'appointment_scheduled',
          appointment_at: dayAt(1, '10:30'),
        },
        id,
      )
    ).id;

  for (const [from, request] of [
    [others[0], 0],
    [others[4], 10],
    [others[5], 2],
  ] as const) {
    await collector.send(
      'PATCH /volunteers/:id',
      { status: 'donated' },
      await book(await offer(from, request)),
    );
  }
  await offer(others[1], 0);
  await book(await offer(others[2], 0));
  await offer(others[2], 1);
  await donor.send(
    'PATCH /volunteers/:id',
    { status: 'cancelled' },
    await offer(donor, 2),
  );
  await book(await offer(donor, 3));
}
