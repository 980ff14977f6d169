import { LANGUAGES, locales } from '@himma/contract';
import { translations } from '../../src/i18n';
import { refused } from '../support/client';
import { expect, test } from './fixtures';
import {
  answerGateway,
  goTo,
  markDonated,
  receiveOtherAmount,
  requestPickUp,
  schedule,
  startGift,
} from './steps';

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ language });

    async function atCase({ world, phoneOf }, fields = {}) {
      const item = await world.openCase(fields);
      const phone = await phoneOf(
        await world.donor({ governorate_code: 'IQ-BG' }),
      );
      await phone.open(item.title);
      return {
        phone,
        item,
        expectMoney: (name, amount) =>
          expect(phone.figure(`money.${name}`)).toHaveText(
            phone.format.money(amount),
          ),
      };
    }

    test('a new number signs in, saves a profile and finds Cases empty', async ({
      world,
      phoneOf,
    }) => {
      const phone = await phoneOf({ phone: world.newPhone() });
      await phone.sees('profile.title');
      await phone.page.reload();
      await phone.type('fields.name', 'سارة');
      await phone.tap('profile.save');
      await phone.sees('cases.empty');
      expect(await world.query('select name, language from users')).toEqual([
        { name: 'سارة', language },
      ]);
    });

    test('a governorate narrows the cases, and resetting shows them all', async ({
      world,
      phoneOf,
    }) => {
      for (const [title, governorate_code] of [
        ['Case one', 'IQ-BG'],
        ['Case two', 'IQ-BG'],
        ['Case three', 'IQ-BA'],
      ]) {
        await world.openCase({ title, governorate_code });
      }
      const [, basra, nineveh] = (
        await world.nobody.get('/reference')
      ).governorates.map(place => place[`name_${language}`]);
      const phone = await phoneOf(await world.donor());
      await phone.tap('common.allIraq');
      await phone.choose(basra);
      await expect(phone.text(/^Case \w+$/)).toHaveText(['Case three']);
      await phone.settles();
      await phone.open(basra);
      await phone.choose(nineveh);
      await phone.tap('common.resetFilters');
      await expect(phone.text(/^Case \w+$/)).toHaveCount(3);
    });

    test('a paid card gift moves the total and shows in My Donations', async ({
      world,
      phoneOf,
    }) => {
      const { phone, expectMoney } = await atCase({ world, phoneOf });
      await startGift(phone, 250_000);
      await answerGateway(phone, 'paid');
      await phone.sees('result.paidText');
      await phone.tap('common.done');
      await expectMoney('raised', 250_000);
      await expectMoney('remaining', 750_000);
      await goTo(phone, 'donations');
      await phone.sees('status.paid', phone.format.money(250_000));
    });

    test('a declined card gift fails and leaves the total alone', async ({
      world,
      phoneOf,
    }) => {
      const { phone, expectMoney } = await atCase({ world, phoneOf });
      await startGift(phone, 25_000);
      await answerGateway(phone, 'failed');
      await phone.sees('result.failedText');
      await phone.tap('common.goBack');
      await expectMoney('raised', 0);
      await goTo(phone, 'donations');
      await phone.sees('status.failed');
    });

    test('cash counts at the amount that staff receive', async ({
      world,
      phoneOf,
    }) => {
      const { phone, item, expectMoney } = await atCase({ world, phoneOf });
      await requestPickUp(phone, 100_000);
      await phone.sees('status.collection_requested');
      await phone.tap('common.done');

      const staff = await phoneOf(await world.staff());
      await goTo(staff, 'manage', 'manage.pickUps', 'Test Donor');
      await schedule(staff, `${world.inDays(1)}T16:00`);
      await receiveOtherAmount(staff, 80_000);

      await goTo(phone, 'donations');
      await phone.sees('status.received');
      await goTo(phone, 'cases', item.title);
      await expectMoney('raised', 80_000);
    });

    test('a case that reaches its target is funded, and has no Donate button', async ({
      world,
      phoneOf,
    }) => {
      const { phone } = await atCase(
        { world, phoneOf },
        { target_iqd: 50_000 },
      );
      await startGift(phone, 50_000);
      await answerGateway(phone, 'paid');
      await phone.tap('common.done');
      await phone.sees('status.funded', 'cases.fundedNotice');
      await expect(phone.control('button', 'donate.action')).toHaveCount(0);
    });

    test('"My type" shows an A+ donor the A+ and AB+ patients, and not the O- one', async ({
      world,
      phoneOf,
    }) => {
      for (const blood_type of ['A+', 'AB+', 'O-']) {
        await world.openRequest({
          blood_type,
          patient_label: `Needs ${blood_type}`,
        });
      }
      const phone = await phoneOf(await world.donor({ blood_type: 'A+' }));
      await goTo(phone, 'blood');
      await phone.sees('Needs O-');
      await phone.choose(phone.t('blood.myTypeIs', { type: 'A+' }));
      await phone.doesNotSee('Needs O-');
      await phone.sees('Needs A+', 'Needs AB+');
    });

    test('a volunteer is booked, sees Baghdad dates from Chicago, and gives a unit', async ({
      world,
      phoneOf,
    }) => {
      const request = await world.openRequest({ needed_by: '2031-02-01' });
      const [day, time] = {
        en: ['1 February 2031', '1:30'],
        ar: ['١ شباط ٢٠٣١', '١:٣٠'],
        ku: ['١ شوبات ٢٠٣١', '١:٣٠'],
      }[language];
      const phone = await phoneOf(await world.donor({ blood_type: 'O-' }));
      await goTo(phone, 'blood', request.patient_label);
      await phone.sees(day);
      await phone.tap('volunteer.action');
      await phone.tap('volunteer.confirm');
      await phone.sees('status.awaiting_call');

      const staff = await phoneOf(await world.staff());
      await goTo(staff, 'manage', 'manage.volunteers', 'Test Donor');
      await schedule(staff, '2031-02-01T01:30');
      expect(
        await world.query('select iso(appointment_at) from blood_volunteers'),
      ).toEqual([{ iso: '2031-01-31T22:30:00.000Z' }]);
      await goTo(phone, 'donations');
      await phone.segment('history.blood');
      await phone.sees(
        'status.appointment_scheduled',
        new RegExp(`${day}. ${time}`),
      );

      await markDonated(staff);
      await goTo(phone, 'blood');
      await phone.sees(phone.t('blood.unitsReceived', { number: 1 }));
    });

    test('switching to this language mirrors the layout at once, and keeps the user where they are', async ({
      world,
      phoneOf,
    }) => {
      const item = await world.openCase();
      const user = await world.donor();
      const phone = await phoneOf(user, {
        language: language === 'en' ? 'ar' : 'en',
      });
      await phone.open(item.title);
      await phone.tab('tabs.account');
      const firstTabIsLeft = async () =>
        (await phone.page.getByRole('tab').first().boundingBox()).x < 100;
      expect(await firstTabIsLeft()).toBe(language !== 'en');

      await phone.choose(locales[language].name);
      const words = translations[language];
      await phone.sees(words.account.signOut);
      expect(await firstTabIsLeft()).toBe(language === 'en');
      await expect(phone.text(/^0771 \d{3} \d{4}$/)).toHaveCSS(
        'direction',
        'ltr',
      );
      await phone.tab(words.tabs.cases);
      await phone.sees(words.cases.about);
      await expect(phone.text(item.description)).toHaveCSS('direction', 'ltr');
      await expect
        .poll(async () => (await user.get('/me')).language)
        .toBe(language);
    });

    test('deleting an account ends its sessions, and leaves staff the amounts without a name', async ({
      world,
      phoneOf,
    }) => {
      const [user, item] = [
        await world.donor({ name: 'Zubaida' }),
        await world.openCase(),
      ];
      await world.paidGift(user, item, 11_000);
      await world.cashGift(user, item, 22_000);
      const phone = await phoneOf(user);
      await goTo(phone, 'account', 'deletion.title', 'common.continue');
      await phone.tap('deletion.confirm');
      await phone.sees('problems.not_the_word');
      // The Kurdish word as an Arabic keyboard types it.
      await phone.page
        .getByRole('textbox')
        .fill({ en: 'delete ', ar: 'حذف', ku: 'سرينهوه' }[language]);
      await phone.tap('deletion.confirm');
      await phone.sees('signIn.title');
      await refused(user.get('/me'), 'signed_out');

      const staff = await phoneOf(await world.staff());
      await goTo(staff, 'cases', item.title, 'manage.caseDonations');
      await staff.sees(staff.format.money(11_000), staff.format.money(22_000));
      await expect(staff.text('common.deletedAccount')).toHaveCount(2);
      await staff.open('status.cancelled');
      await staff.sees('timeline.title');
      await staff.doesNotSee(/Zubaida|07\d\d /);
    });

    test.describe(() => {
      test.use({ requestsFail: true });

      test('in airplane mode Cases shows its cache under a banner, and Donate is disabled', async ({
        world,
        phoneOf,
      }) => {
        const item = await world.openCase();
        const phone = await phoneOf(await world.donor());
        await phone.sees(item.title);
        await phone.context.setOffline(true);
        await phone.sees(
          translations[language].offline.banner.split('{{')[0],
          item.title,
        );
        await phone.open(item.title);
        await expect(phone.control('button', 'donate.action')).toBeDisabled();
        await phone.context.setOffline(false);
        await expect(phone.control('button', 'donate.action')).toBeEnabled();
      });
    });
  });
}
