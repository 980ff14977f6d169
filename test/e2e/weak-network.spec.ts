import { DAY } from '@himma/contract';
import { reachableStrings } from '../support/heap';
import { admin } from '../support/processes';
import { expect, test } from './fixtures';
import { answerGateway, goTo, startGift } from './steps';

test.use({ requestsFail: true });

const cutApi = phone => phone.page.route('**/api/**', route => route.abort());

test('a cold start with no network opens on the cache, and recovers by itself', async ({
  world,
  phoneOf,
}) => {
  const [user, item, request] = [
    await world.donor({ blood_type: 'O-' }),
    await world.openCase(),
    await world.openRequest(),
  ];
  await world.paidGift(user, item, 7000);
  const phone = await phoneOf(user);
  for (const part of [
    'remaining_iqd',
    request.patient_label,
    'receipt_number',
  ]) {
    await expect.poll(phone.stored).toContain(part);
  }

  await cutApi(phone);
  // Twice, as a start with no network must not spoil the cache for the next.
  for (const start of [1, 2]) {
    await phone.page.reload();
    await phone.sees(/^Offline\. Last updated/, item.title, 'Medical care');
    await goTo(phone, 'donations');
    await phone.sees('7,000 IQD');
    await goTo(phone, 'blood', request.patient_label);
    await expect(
      phone.control('button', 'volunteer.action'),
      `start ${start}`,
    ).toBeDisabled();
    await phone.page.waitForTimeout(1200);
  }
  await goTo(phone, 'cases', 'common.allIraq');
  await phone.choose('Basra');
  await phone.sees('offline.notSaved');
  await phone.doesNotSee('cases.empty');

  await phone.page.unrouteAll();
  await phone.sees('cases.empty');
});

test('a staff action with no network fails at once, and is never replayed', async ({
  world,
  phoneOf,
}) => {
  await world.cashGift(await world.donor(), await world.openCase(), 5000);
  const phone = await phoneOf(await world.staff());
  await goTo(phone, 'manage', 'manage.pickUps', 'Test Donor', 'receive.action');
  await phone.context.setOffline(true);
  await phone.tap('receive.confirm');
  await phone.sees('errors.offline');
  const refreshed = phone.page.waitForResponse(/donations\//);
  await phone.context.setOffline(false);
  await refreshed;
  await phone.doesNotSee(/^Offline/);
  expect(await world.query('select status from donations')).toEqual([
    { status: 'collection_requested' },
  ]);
});

test('a server that hangs shows a spinner, and gives up after 15 seconds', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf(await world.donor());
  await phone.page.clock.install();
  await phone.page.route('**/api/me/notifications', () => {});
  await phone.tap('inbox.title');
  await phone.page.clock.fastForward(10_000);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.page.clock.fastForward(5000);
  await expect(phone.text('errors.offline')).toBeVisible({ timeout: 3000 });
});

test('a reply that is lost after the gift was saved makes no second gift', async ({
  world,
  phoneOf,
}) => {
  const item = await world.openCase();
  const phone = await phoneOf(await world.donor());
  await phone.open(item.title);
  await phone.page.route(
    '**/api/donations',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await startGift(phone, 25_000);
  await phone.sees('errors.offline');
  await phone.tap('common.close');
  await phone.settles();

  for (const gifts of [1, 2]) {
    await startGift(phone, 25_000);
    await answerGateway(phone, 'paid');
    await phone.tap('common.done');
    expect(await world.query('select from donations')).toHaveLength(gifts);
  }
});

test('an app killed in mid-payment continues it, and waits for the webhook', async ({
  world,
  phoneOf,
}) => {
  const item = await world.openCase();
  const phone = await phoneOf(await world.donor());
  await phone.open(item.title);
  await startGift(phone, 25_000);
  await phone.sees('payment.title');
  await phone.page.reload();
  await goTo(phone, 'donations', 'payment.continue');
  await answerGateway(phone);
  await phone.sees('result.pendingText');

  const gifts = await world.query('select id from donations');
  expect(gifts).toHaveLength(1);
  await world.webhook(gifts[0]);
  await phone.sees('result.paidText');
});

test('the slower of two staff is told who was first, and a removed one is refused', async ({
  world,
  phoneOf,
}) => {
  const gift = await world.cashGift(
    await world.donor(),
    await world.openCase(),
    5000,
  );
  const user = await world.staff();
  const phone = await phoneOf(user);
  await goTo(phone, 'manage', 'manage.pickUps', 'Test Donor', 'receive.action');
  await (
    await world.staff({ name: 'Aram' })
  ).patch(`/donations/${gift.id}`, { status: 'received', received_iqd: 5000 });
  await phone.tap('receive.confirm');
  await phone.sees(/Aram. changed this just before you\. It is now: Received/);
  await phone.tap('common.close');
  await phone.settles();

  await admin(world.database.url, 'staff', 'remove', user.phone);
  await phone.back();
  await phone.sees('errors.forbidden');
  await phone.doesNotSee('Test Donor');
});

test('an expired token wipes the phone and returns to sign-in', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf(await world.donor());
  await expect.poll(phone.stored).toContain('Test Donor');
  await world.passTime(31 * DAY);
  await phone.tab('tabs.blood');
  await phone.sees('signIn.title');
  await phone.page.waitForTimeout(1200);
  expect(await phone.stored()).not.toMatch(/Test Donor|token/);
});

test("after staff sign out and a donor signs in, nothing of the staff member's is in storage or memory", async ({
  world,
  phoneOf,
}) => {
  await world.cashGift(
    await world.donor({ name: 'Zubaida' }),
    await world.openCase(),
    5000,
    { cash_address: 'Mutanabbi lane' },
  );
  const user = await world.staff({ name: 'Nawfal' });
  const phone = await phoneOf(user);
  await goTo(phone, 'manage', 'manage.pickUps', 'Zubaida');
  await phone.sees('timeline.title');
  await phone.page.waitForTimeout(1200);
  expect(await phone.stored()).not.toMatch(/Zubaida|Mutanabbi/);
  const [, token] = /"token":"(.+?)"/.exec(await phone.stored());

  async function inMemory() {
    const heap = await reachableStrings(phone);
    return ['Nawfal', 'Zubaida', 'Mutanabbi', token].filter(trace =>
      heap.includes(trace),
    );
  }
  expect(await inMemory()).toHaveLength(4);

  await goTo(phone, 'account', 'account.signOut');
  await phone.agree('account.signOutTitle', 'account.signOut');
  await phone.signIn((await world.donor({ name: 'Next Donor' })).phone);
  await expect.poll(phone.stored).toContain('Next Donor');
  await expect(phone.page.getByRole('tab')).toHaveCount(4);
  expect(await phone.stored()).not.toMatch(
    new RegExp(`Nawfal|${user.id}|${user.phone.slice(1)}|${token}`),
  );
  await expect.poll(inMemory, { timeout: 30_000 }).toEqual([]);
  expect(
    (
      await world.nobody.send('GET', '/me', undefined, {
        authorization: `Bearer ${token}`,
      })
    ).status,
  ).toBe(401);
});

test('a screen that fails to draw gives way to a recovery screen', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf();
  await phone.page.route(
    '**/api/cases',
    route =>
      route.fulfill({ json: { items: [{ id: 'broken' }], next_cursor: null } }),
    { times: 1 },
  );
  await phone.signIn((await world.donor()).phone);
  await phone.tap('stopped.restart');
  await phone.sees('cases.empty');
  expect(phone.errors.splice(0).join()).toContain('TypeError');
});

test.describe(() => {
  test.use({ server: { env: { MIN_APP_VERSION: '99.0.0' } } });

  test('an app that is too old asks to be updated', async ({ phoneOf }) => {
    await (await phoneOf()).sees('errors.update_required');
  });
});

test.describe(() => {
  test.use({ server: { cashOnly: true } });

  test('a server with no gateway offers cash only', async ({
    world,
    phoneOf,
  }) => {
    const item = await world.openCase();
    const phone = await phoneOf(await world.donor());
    await goTo(phone, 'cases', item.title, 'donate.action');
    await phone.sees('errors.cards_unavailable', 'donate.cashNext');
    await phone.doesNotSee('donate.cardHint');
  });
});
