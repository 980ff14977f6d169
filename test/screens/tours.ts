import { illustration } from '../../dev/demo/illustrations';
import { testLogins } from '../../dev/demo/people';

const HEART = 'عملية قلب لطفلة في السابعة';
const ROOF = 'سقف يقي عائلة من مطر الشتاء';
const GLASSES = 'نظارات طبية لثلاثين تلميذاً';

/** Walks through the demo data that between them reach every screen, sheet and dialog. */
export const tours = {
  async newcomer({ phone, shot, world }) {
    await shot('sign-in');
    await phone.type('fields.phone', '0770');
    await phone.tap('signIn.send');
    await shot('sign-in-error');
    const number = world.newPhone();
    await phone.type('fields.phone', number);
    await phone.tap('signIn.send');
    await phone.type('code.label', '123');
    await shot('code');
    await phone.type('code.label', world.codeSender.codes.get(number));
    await phone.type('fields.name', 'عبد الرحمن محمد عبد الكريم');
    await shot('profile');
    await phone.tap('profile.save');
    await phone.tab('tabs.donations');
    await shot('donations-empty');
    await phone.tab('tabs.blood');
    await phone.choose('blood.myType');
    await shot('blood-type');
    await phone.choose('AB-');
    await phone.sees('alerts.offerText');
    await shot('alerts-offer');
    await phone.tap('alerts.offerNo');
    await phone.tab('tabs.account');
    await phone.tap('apply.title');
    await shot('apply');
    await phone.back();
    await phone.tap('deletion.title');
    await shot('delete');
    await phone.tap('common.continue');
    await shot('delete-confirm');

    await phone.page.route('**/api/cases', route =>
      route.fulfill({ json: { items: [{ id: 'broken' }], next_cursor: null } }),
    );
    await phone.page.reload();
    await phone.sees('stopped.crashText');
    await shot('recovery');
    await phone.page.route('**/api/me', route =>
      route.fulfill({
        status: 426,
        json: { error: { code: 'update_required' } },
      }),
    );
    await phone.page.unroute('**/api/cases');
    await phone.tap('stopped.restart');
    await phone.sees('stopped.updateTitle');
    await shot('update');
  },

  async donor({ phone, shot, peek, visit, reveal }) {
    await phone.signIn(testLogins.donor.phone);
    await shot('cases');
    await peek('cases.allCategories', 'categories');
    await peek('common.allIraq', 'governorates');
    await phone.open(HEART);
    await shot('case');
    await peek('report.action', 'report');
    await visit('posterKind.organization', 'poster');

    for (const [button, result] of [
      ['', 'pending'],
      ['failed', 'failed'],
      ['paid', 'paid'],
    ]) {
      await phone.tap('donate.action');
      await (button || shot('donate'));
      await phone.choose(phone.format.number(25_000));
      await phone.tap('donate.cardNext');
      await phone.sees('payment.title');
      await (button || shot('payment'));
      await phone.page
        .frameLocator('iframe')
        .locator(`button[value="${button}"]`)
        .click();
      await phone.sees(`result.${result}Text`);
      await shot(`result-${result}`);
      await phone.tap(result === 'failed' ? 'common.goBack' : 'common.done');
    }
    await phone.tap('donate.action');
    await phone.type('fields.amount', '1000000');
    await phone.choose('method.cash');
    await phone.tap('donate.cashNext');
    await shot('large-gift');
    await phone.tap('donate.largeYes');
    await phone.type('fields.address', 'الكرادة، قرب ساحة كهرمانة');
    await shot('cash-request');
    await phone.tap('cash.request');
    await shot('result-requested');
    await phone.tap('result.follow');
    await phone.tap('cash.cancel');
    await phone.agree('cash.cancelTitle', 'cash.cancel');

    await phone.tab('tabs.blood');
    await shot('blood');
    await visit('أم بعد الولادة', 'request-incompatible');
    await reveal('کوڕێکی ٩ ساڵان');
    await shot('request');
    await peek('volunteer.action', 'volunteer');

    await phone.tab('tabs.donations');
    await shot('donations');
    await reveal(ROOF);
    await shot('donation-scheduled');
    await phone.back();
    await reveal(GLASSES);
    await shot('donation-delivered');
    await visit('receipt.title', 'receipt');
    await phone.tap('cases.see');
    await shot('case-funded');
    await visit('deliveries.see', 'deliveries');
    await phone.tab('tabs.donations');
    await phone.sees('history.subtitle');
    await phone.segment('history.blood');
    await shot('donations-blood');
    await visit('طفلة ثلاسيميا', 'volunteering');
    await visit(new RegExp(phone.t('inbox.title')), 'inbox');

    await phone.tab('tabs.account');
    await shot('account');
    await peek('account.changeName', 'name');
    await peek('rest.lastDonation', 'last-donation');
    await phone.tab('tabs.cases');
    await phone.tab('tabs.cases');
    await phone.context.setOffline(true);
    await shot('cases-offline');
    await phone.type('cases.search', 'x');
    await phone.sees('offline.notSaved');
    await shot('cases-not-saved');
  },

  async poster({ phone, shot, peek, visit, reveal }) {
    await phone.signIn(testLogins.poster.phone);
    await phone.tab('tabs.manage');
    await shot('manage');
    await visit('apply.mine', 'details');
    await visit('requestForm.new', 'request-form');
    await phone.tap('caseForm.new');
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.tap('photos.add');
    const files = [
      await illustration('food', 1),
      await illustration('housing', 2),
      Buffer.from('no picture'),
    ];
    await (
      await chooser
    ).setFiles(
      files.map(buffer => ({
        name: 'photo.png',
        mimeType: 'image/png',
        buffer,
      })),
    );
    await phone.sees('errors.not_a_picture');
    await phone.tap('review.send');
    await shot('case-form');
    await phone.back();
    await shot('discard');
    await phone.tap('discard.yes');
    await phone.tap('manage.mine');
    await shot('my-cases');
    await reveal('مساعدة عائلة محتاجة');
    await shot('case-rejected');
    await phone.back();
    await phone.segment('manage.requests');
    await shot('my-requests');
    await phone.open('طفل ثلاسيميا');
    await shot('request-fulfilled');
    await peek('blood.postAgain', 'post-again');
  },

  async staff({ phone, shot, peek, visit, reveal }) {
    await phone.signIn(testLogins.collector.phone);
    await phone.tab('tabs.manage');
    await shot('manage');
    await visit('manage.critical', 'critical', () =>
      visit('مصاب بحادث سير', 'request-review', async () => {
        await peek('blood.setPriority', 'priority');
        await peek('review.reject', 'reject');
      }),
    );
    await visit('manage.requests', 'requests', async () => {
      await phone.open('status.pending_review');
      await phone.choose('status.open');
      await shot('requests-open');
      await visit('أم بعد الولادة', 'request-open', async () => {
        await peek('alerts.widen', 'widen');
        await visit('manage.volunteers', 'request-volunteers');
      });
    });
    await visit('manage.volunteers', 'patients', () =>
      visit('Maryam Yousif', 'volunteer'),
    );
    await visit('manage.overdue', 'overdue');
    await visit('manage.onBehalf', 'choose-poster');
    await visit('manage.pickUps', 'pick-ups', async () => {
      await reveal('status.collection_scheduled');
      await shot('pick-up');
      await peek('followUp.logCall', 'log-call');
      await peek('followUp.handOver', 'hand-over');
      await peek('followUp.reschedule', 'reschedule');
      await peek('receive.action', 'receive');
      await phone.back();
    });
    await visit('custody.title', 'custody', () =>
      peek('custody.handIn', 'hand-in'),
    );
  },

  async treasurer({ phone, shot, peek, visit, reveal }) {
    await phone.signIn(testLogins.treasurer.phone);
    await phone.tab('tabs.manage');
    await visit('custody.title', 'custody');
    await visit('manage.undelivered', 'undelivered', () =>
      visit('status.funded', 'case-funded', () =>
        visit('deliveries.title', 'deliveries', () =>
          visit('deliveries.record', 'delivery-form'),
        ),
      ),
    );
    await visit('manage.flagged', 'flagged', () =>
      visit('status.flagged', 'flagged-gift'),
    );
    await visit('manage.casesHint', 'case-queue', async () => {
      await reveal('cases.editWaits');
      await shot('case-revision');
      await phone.back();
    });
    await visit('manage.posters', 'poster-queue', () =>
      visit('فريق سواعد الكوت', 'poster-review'),
    );
    await visit('manage.reports', 'reports');
    await visit('overview.title', 'overview', () =>
      peek('overview.donationsFile', 'export'),
    );
    await visit('manage.allDonations', 'all-donations', async () => {
      await phone.tap('manage.anyStatus');
      await phone.choose('status.received');
      await visit('سجاد كاظم', 'corrected-gift', () =>
        peek('correction.action', 'correction'),
      );
    });
    await visit('log.title', 'log');
  },

  async web({ phone, shot, world, language }) {
    const reader = await world.donor();
    const first = async list =>
      `/share/${list}/${(await reader.get(`/${list}`)).items[0].id}`;
    for (const [name, path] of [
      ['case', await first('cases')],
      ['blood', await first('blood')],
      ['privacy', '/privacy'],
      ['deletion', '/delete-account'],
    ]) {
      await phone.page.goto(`${world.url}${path}?lang=${language}`);
      await shot(name);
    }
  },
};
