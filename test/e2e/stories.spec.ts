import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { admin } from '../support/processes';
import { plainPicture } from '../support/world';
import { expect, test } from './fixtures';
import {
  addPhotos,
  answerGateway,
  approve,
  goTo,
  markDonated,
  receiveOtherAmount,
  reject,
  requestPickUp,
  schedule,
  startGift,
} from './steps';

test('from an empty database to a funded case', async ({ world, phoneOf }) => {
  async function newcomer(name, number = world.newPhone()) {
    const phone = await phoneOf({ phone: number });
    await phone.type('fields.name', name);
    await phone.tap('profile.save');
    return phone;
  }
  await admin(world.database.url, 'staff', 'add', '07702220001');
  const [staff, poster] = [
    await newcomer('Noor', '+9647702220001'),
    await newcomer('Mustafa'),
  ];

  await goTo(poster, 'account', 'apply.title');
  await poster.type('apply.name', 'Tigris');
  await poster.select('fields.governorate', 'Basra');
  await poster.tap('review.send');
  await poster.sees('status.pending_review');
  await goTo(staff, 'manage', 'manage.posters', 'Tigris');
  await reject(staff, 'Use the registered name');
  await poster.tab('tabs.cases');
  await goTo(poster, 'account', 'status.rejected');
  await poster.sees('Use the registered name');
  await poster.type('apply.name', 'Tigris Society');
  await poster.tap('review.send');
  await poster.sees('status.pending_review');
  await goTo(staff, 'manage', 'manage.posters', 'Tigris Society');
  await approve(staff);

  await goTo(poster, 'manage', 'caseForm.new');
  await poster.type('caseForm.title', 'A new roof');
  await poster.type('caseForm.description', 'It leaks.');
  await poster.select('caseForm.category', 'Housing');
  await poster.type('caseForm.target', '50,000');
  await addPhotos(
    poster,
    await Promise.all(['red', 'lime', 'blue'].map(plainPicture)),
  );
  await expect(poster.control('button', 'photos.makeCover')).toHaveCount(2);
  await poster.tap('photos.makeCover');
  await poster.tap('photos.remove');
  await poster.tap('review.send');
  await poster.sees('caseForm.consentNeeded');
  await poster.choose('caseForm.consent');
  await poster.tap('review.send');
  await poster.sees('review.waiting');

  await goTo(staff, 'manage', 'manage.casesHint', 'A new roof');
  await reject(staff, 'Say who lives there');
  await goTo(
    poster,
    'manage',
    'manage.mine',
    'Say who lives there',
    'caseForm.edit',
  );
  await poster.type(
    'caseForm.description',
    'A widow and five children live under it.',
  );
  await poster.choose('caseForm.consent');
  await poster.tap('review.send');
  await poster.sees('review.waiting');
  await goTo(staff, 'manage', 'manage.casesHint', 'A new roof');
  await staff.sees('A widow and five children');
  await approve(staff);

  const donor = await newcomer('Zainab');
  await donor.open('A new roof');
  await expect(donor.page.getByRole('radio')).toHaveCount(2);
  await startGift(donor, 50_000);
  await answerGateway(donor, 'paid');
  await donor.sees('result.paidText');
  await goTo(poster, 'manage', 'manage.mine');
  await poster.sees('status.funded');

  const [{ photos }] = await world.query('select photos from cases');
  expect(
    (await sharp(await world.nobody.get(`/photos/${photos[0]}`)).stats())
      .dominant.b,
  ).toBeGreaterThan(200);
});

test('a cash gift goes from the door to the family', async ({
  world,
  phoneOf,
}) => {
  const item = await world.openCase({ target_iqd: 500_000 });
  const donor = await phoneOf(await world.donor({ governorate_code: 'IQ-BG' }));
  const collector = await phoneOf(await world.staff({ name: 'Noor' }));
  const second = await phoneOf(await world.staff({ name: 'Aram' }));
  await donor.open(item.title);
  await requestPickUp(donor, 80_000);
  await donor.tap('result.follow');

  await goTo(
    collector,
    'manage',
    'manage.pickUps',
    'Test Donor',
    'followUp.take',
  );
  await collector.sees('followUp.withYou');
  await collector.tap('followUp.logCall');
  await collector.choose('callOutcome.agreed');
  await collector.tap('common.save');
  await collector.settles();
  await schedule(collector, `${world.inDays(1)}T16:00`);
  const doorCode = await collector.text(/^\d{4}$/).textContent();
  await goTo(donor, 'donations', item.title);
  await donor.sees(/Your collector is .Noor/, doorCode);

  await collector.back();
  await collector.choose('manage.onlyMine');
  await collector.tap('manage.anyDay');
  await collector.choose('manage.tomorrow');
  await collector.open('Test Donor');
  await receiveOtherAmount(collector, 800_000);
  await expect(collector.control('button', 'correction.action')).toBeDisabled();

  await goTo(
    second,
    'manage',
    'manage.allDonations',
    'Test Donor',
    'correction.action',
  );
  await second.type('correction.amount', '80,000');
  await second.type('fields.reason', 'A zero too many');
  await second.tap('correction.confirm');
  await second.settles();

  await goTo(collector, 'manage', 'custody.title');
  await expect(collector.figure('custody.youHold')).toHaveText('80,000 IQD');
  await collector.tap('custody.handIn');
  await collector.agree('custody.handIn');
  await collector.sees('status.unconfirmed');
  await goTo(second, 'manage', 'custody.title', 'custody.confirm');
  await second.agree('custody.confirm');
  await second.sees(/Decided by/);
  await goTo(collector, 'manage', 'custody.title');
  await expect(collector.figure('custody.youHold')).toHaveText('0 IQD');

  await goTo(
    second,
    'cases',
    item.title,
    'deliveries.title',
    'deliveries.record',
  );
  await second.type('fields.note', 'Paid at the hospital');
  await addPhotos(second, [await plainPicture()]);
  await second.sees('photos.uploaded');
  await second.tap('common.save');
  await second.sees('deliveries.reverse');

  await goTo(donor, 'donations', item.title);
  await donor.sees(
    'From 800,000 IQD to 80,000 IQD',
    'A zero too many',
    'Paid at the hospital',
  );
  await donor.tap('receipt.title');
  await donor.tap('receipt.share');
  await expect
    .poll(() => donor.page.evaluate('navigator.clipboard.readText()'))
    .toMatch(/80,000.+Receipt number: .1/s);

  await goTo(second, 'manage', 'overview.title', 'overview.deliveriesFile');
  const download = second.context.waitForEvent('download');
  await second.tap('overview.download');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '80000,Paid at the hospital',
  );
});

test('a critical request reaches a donor, who gives and then rests', async ({
  world,
  phoneOf,
}) => {
  const donor = await phoneOf(await world.donor());
  await goTo(donor, 'blood');
  await donor.choose('blood.myType');
  await donor.choose('O-');
  await donor.tap('alerts.offerYes');
  await donor.choose('Baghdad');
  await donor.settles();

  const staff = await phoneOf(await world.staff());
  const poster = await phoneOf(await world.poster());
  await goTo(poster, 'manage', 'requestForm.new');
  await poster.type('requestForm.patient', 'Girl, 7');
  await poster.choose('O-');
  await poster.type('requestForm.units', '١');
  await poster.type('fields.hospital', 'Medical City');
  await poster.choose('urgency.critical');
  await poster.pickDate('fields.neededBy', world.inDays(1));
  await poster.tap('review.send');
  await poster.sees('review.waiting');

  await staff.tap(/^Inbox/);
  await staff.open('Critical blood request');
  await staff.tap('review.approve');
  await staff.agree('review.approveTitle', 'review.approve');
  await staff.sees('review.approved');
  await world.jobsDone();

  await goTo(
    donor,
    'cases',
    'Inbox, 1 unread',
    'A patient needs blood you can give',
    'volunteer.action',
  );
  await donor.sees('volunteer.weight', 'volunteer.bankDecides');
  await donor.tap('volunteer.confirm');
  await donor.sees('volunteer.willCall');

  await staff.open('Critical blood request');
  await expect(staff.figure('alerts.told')).toHaveText('1');
  await expect(staff.figure('alerts.cameForward')).toHaveText('1');
  await goTo(staff, 'manage', 'manage.volunteers', 'Test Donor');
  await schedule(staff, `${world.inDays(0)}T23:55`);
  await markDonated(staff);

  for (const tab of ['account', 'blood']) {
    await goTo(donor, tab);
    await donor.sees(donor.t('rest.until', { day: world.inDays(90) }));
  }

  await goTo(poster, 'manage', 'manage.mine');
  await poster.segment('manage.requests');
  await poster.open('status.fulfilled');
  await poster.tap('blood.postAgain');
  await poster.agree('blood.postAgain');
  await poster.sees('review.waiting');
});

test('a shared link opens its case in the app, through sign-in', async ({
  world,
  phoneOf,
}) => {
  await world.openCase({ title: 'Another case' });
  const item = await world.openCase({ title: 'عملية في أربيل' });
  const sender = await phoneOf(await world.donor());
  await sender.sees('Another case');
  await sender.type('cases.search', 'عمليه اربیل');
  await sender.doesNotSee('Another case');
  await sender.open(item.title);
  await sender.tap('common.share');
  await sender.sees(/\/share\//);
  await sender.page.goto(
    (await sender.page.evaluate('navigator.clipboard.readText()')).split(
      '\n',
    )[1],
  );
  const link = await sender.page
    .getByRole('link', { name: 'Open in Himma' })
    .getAttribute('href');

  const reader = await phoneOf(await world.donor(), {
    path: link.replace('himma://', ''),
  });
  await reader.sees(item.description);
  await reader.tap('report.action');
  await reader.type('fields.reason', 'Seen elsewhere');
  await reader.tap('report.send');
  await reader.sees('report.sent');
});

test('staff find a poster, open a request for them, and suspend them', async ({
  world,
  phoneOf,
}) => {
  await world.openCase({}, await world.poster({ name: 'Zagros Friends' }));
  const staff = await phoneOf(await world.staff());
  await goTo(staff, 'manage', 'manage.onBehalf', 'Zagros Friends');
  await staff.type('requestForm.patient', 'Man, 40');
  await staff.choose('B+');
  await staff.type('requestForm.units', '2');
  await staff.type('fields.hospital', 'Rizgary');
  await staff.pickDate('fields.neededBy', world.inDays(1));
  await staff.tap('requestForm.open');
  await staff.tap('blood.setPriority');
  await staff.choose('Priority 1');
  await staff.settles();
  expect(
    await world.query('select status, priority from blood_requests'),
  ).toEqual([{ status: 'open', priority: 1 }]);

  await goTo(staff, 'manage', 'manage.posters', 'status.pending_review');
  await staff.choose('status.verified');
  await staff.type('common.search', 'zagros');
  await staff.open('Zagros Friends');
  await staff.tap('poster.suspend');
  await staff.type('fields.reason', 'Under inquiry');
  await staff.agree('poster.suspend');
  await staff.sees('poster.restore');
  await goTo(staff, 'cases');
  await staff.sees('cases.empty');
});
