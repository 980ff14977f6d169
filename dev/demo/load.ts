import { baghdadDay, daysAfter } from '@himma/contract';
import type { DevApi } from '../api/start';
import { demoActor, type Actor } from './actor';
import { dayAt, giveBlood, giveMoney } from './giving';
import { illustration } from './illustrations';
import { cases, casesInReview, requests } from './needs';
import { otherDonors, posters, testLogins } from './people';

async function gatherCast(api: DevApi) {
  let extras = 10;
  const extra = (name: string) =>
    demoActor(api, `+96477000000${extras++}`, {
      name,
      blood_type: 'O-',
      governorate_code: 'IQ-BG',
      blood_alerts_enabled: true,
    });
  const login = (who: keyof typeof testLogins, asStaff = false) =>
    demoActor(
      api,
      testLogins[who].phone,
      {
        ...testLogins[who],
        language: 'en',
        blood_alerts_enabled: who === 'donor',
      },
      asStaff,
    );

  const cast = {
    donor: await login('donor'),
    collector: await login('collector', true),
    treasurer: await login('treasurer', true),
    owners: [
      await login('poster'),
      ...(await Promise.all(['هێمن قادر', 'Sara Matti', 'أم يوسف'].map(extra))),
    ],
    others: await Promise.all(otherDonors.map(extra)),
  };
  for (const [at, owner] of cast.owners.entries()) {
    const { id, version } = await owner.send('POST /posters', posters[at]);
    await cast.treasurer.send(
      'PATCH /posters/:id',
      { verified: true, version },
      id,
    );
  }
  await cast.others[0].send('POST /posters', {
    name: 'فريق سواعد الكوت',
    kind: 'organization',
    governorate_code: 'IQ-WA',
  });
  return cast;
}
export type Cast = Awaited<ReturnType<typeof gatherCast>>;

const submitCases = (owners: Actor[], list: typeof cases) =>
  Promise.all(
    list.map(
      async (
        [poster, category_id, place, thousands, title, description],
        at,
      ) => {
        const scenes = at < cases.length - 2 ? [at] : [at, at + 1, at + 3];
        const photos = await Promise.all(
          scenes.map(async scene =>
            owners[poster].upload(await illustration(category_id, scene)),
          ),
        );
        return owners[poster].send('POST /cases', {
          title,
          description,
          category_id,
          photos,
          governorate_code: `IQ-${place}`,
          target_iqd: thousands * 1000,
        });
      },
    ),
  );

async function publishCases({ owners, treasurer }: Cast) {
  const submitted = await submitCases(owners, cases);
  for (const { id, version } of submitted) {
    await treasurer.send('PATCH /cases/:id', { status: 'open', version }, id);
  }
  const [vague] = await submitCases(owners, casesInReview);
  await treasurer.send(
    'PATCH /cases/:id',
    {
      status: 'rejected',
      reject_reason: 'اذكر حاجة العائلة وفيمَ سيُصرف المبلغ.',
    },
    vague.id,
  );
  await owners[0].send(
    'PATCH /cases/:id',
    { target_iqd: 2_700_000 },
    submitted[5].id,
  );
  return submitted;
}

/** Opens all but the last, which stays in the review queue. */
async function publishRequests({ owners, treasurer }: Cast) {
  const ids = [];
  for (const { poster, inDays, content } of requests) {
    const { id, version } = await owners[poster].send('POST /blood', {
      ...content,
      needed_by: daysAfter(baghdadDay(Date.now()), inDays),
    });
    if (ids.push(id) < requests.length) {
      await treasurer.send('PATCH /blood/:id', { status: 'open', version }, id);
    }
  }
  return ids;
}

/** Marks an empty database as a demo, and plays two made-up weeks of a charity's life into it. */
export async function loadDemoData(api: DevApi) {
  const { db } = api.context;
  await db.insertInto('database_marks').values({ mark: 'demo' }).execute();

  api.clock.set(dayAt(-15, '10:00'));
  const cast = await gatherCast(api);
  await giveMoney(api, cast, await publishCases(cast));
  api.clock.set(Date.now());
  await giveBlood(cast, await publishRequests(cast));
  await db.deleteFrom('sessions').execute();
}
