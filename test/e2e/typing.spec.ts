import { formatPhone, formatsFor } from '@himma/contract';
import { typedAmounts, typedPhones } from '../support/typed-inputs';
import { plainPicture } from '../support/world';
import { expect, test } from './fixtures';
import { addPhotos, goTo, startGift } from './steps';

test.use({ requestsFail: true });

test('the phone field takes any spelling, and keeps a wrong one beside its message', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf(undefined, { language: 'ar' });
  for (const [typed, number] of typedPhones) {
    await world.query('delete from rate_limits');
    await phone.type('fields.phone', typed);
    await phone.tap('signIn.send');
    if (number) {
      await phone.sees(formatPhone(number));
      await phone.tap('code.change');
    } else {
      await phone.sees('problems.not_iraqi_mobile');
    }
    await expect(phone.field('fields.phone')).toHaveValue(typed);
  }
});

test('a wrong code stays on its screen, and the right one may be pasted in any digits', async ({
  world,
  phoneOf,
}) => {
  const [phone, number] = [await phoneOf(), world.newPhone()];
  await phone.type('fields.phone', number);
  await phone.tap('signIn.send');
  await phone.sees('code.title');
  const code = world.codeSender.codes.get(number);
  await phone.type('code.label', code === '012345' ? '۱۱۱۱۱۱' : '۰۱۲۳۴۵');
  await phone.sees('errors.wrong_code');
  await phone.type(
    'code.label',
    formatsFor('ar').digits(`${code.slice(0, 3)} ${code.slice(3)}`),
  );
  await phone.sees('profile.title');
});

test('the amount field takes any spelling, and keeps a wrong one beside its message', async ({
  world,
  phoneOf,
}) => {
  const item = await world.openCase({ target_iqd: 90_000_000 });
  const phone = await phoneOf(await world.donor());
  await phone.open(item.title);
  await phone.tap('donate.action');
  await phone.tap('donate.cardNext');
  await phone.sees('problems.required');
  for (const [typed, amount] of typedAmounts) {
    await phone.type('fields.amount', typed);
    await (amount
      ? phone.sees(phone.format.money(amount))
      : expect(phone.page.getByRole('alert')).toHaveText(
          /whole number|least is 1,000|most is 50,000,000/,
        ));
    await expect(phone.field('fields.amount')).toHaveValue(typed);
  }
  await phone.type('fields.amount', '۲۵.۰۰۰');
  await phone.tap('donate.cardNext');
  await phone.sees('payment.title');
  expect(await world.query('select amount_iqd from donations')).toEqual([
    { amount_iqd: 25_000 },
  ]);
});

test('more than remains is refused in cash, and warned about by card, as is a large gift', async ({
  world,
  phoneOf,
}) => {
  const item = await world.openCase({ target_iqd: 500_000 });
  const phone = await phoneOf(await world.donor());
  await phone.open(item.title);
  await startGift(phone, 1_000_000, 'cash');
  await phone.sees(phone.t('errors.cash_over_remaining', { amount: 500_000 }));
  await phone.choose('method.card');
  await phone.tap('donate.cardNext');
  await phone.tap('donate.overYes');
  await phone.sees('donate.largeTitle');
  expect(await world.query('select from donations')).toEqual([]);
  await phone.tap('donate.largeYes');
  await phone.sees('payment.title');
});

test('a form loses nothing to a failed upload, a failed submit or a slip of the back button', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf(await world.poster());
  await goTo(phone, 'manage', 'caseForm.new');
  await phone.type('caseForm.title', 'x'.repeat(121));
  await phone.type('caseForm.description', 'It leaks.');
  await phone.select('caseForm.category', 'Housing');
  await phone.type('caseForm.target', '50000');
  await phone.choose('caseForm.consent');
  await phone.tap('review.send');
  await phone.sees('The most is 120 characters');
  await phone.type('caseForm.title', 'A roof');

  await phone.page.route(/api\/(photos|cases)$/, route => route.abort(), {
    times: 1,
  });
  await addPhotos(phone, [await plainPicture()]);
  await phone.sees('errors.offline');
  await phone.tap('review.send');
  await phone.sees('errors.photos_unfinished');
  await phone.tap('common.retry');
  await phone.sees(/^Cover$/);

  await phone.page.route('**/api/cases', route => route.abort(), { times: 1 });
  await phone.tap('review.send');
  await phone.sees('errors.offline');
  await phone.back();
  await phone.tap('discard.no');
  await phone.tap('review.send');
  await phone.sees('review.waiting');
  expect(
    await world.query('select title, cardinality(photos) from cases'),
  ).toEqual([{ title: 'A roof', cardinality: 1 }]);
});
