/** From a case's screen, as far as the payment page or the address form. */
export async function startGift(phone, amount, method = 'card') {
  await phone.tap('donate.action');
  await phone.type('fields.amount', phone.format.number(amount));
  await phone.choose(`method.${method}`);
  await phone.tap(`donate.${method}Next`);
}

/** Presses Pay, Decline or, with no result, Leave on the gateway's page. */
export const answerGateway = (phone, result = '') =>
  phone.page
    .frameLocator('iframe')
    .locator(`button[value="${result}"]`)
    .click();

export async function requestPickUp(phone, amount) {
  await startGift(phone, amount, 'cash');
  await phone.type('fields.address', 'Karrada, near the square');
  await phone.tap('cash.request');
  await phone.sees('result.requestedTitle');
}

export async function schedule(phone, baghdadTime) {
  await phone.tap('followUp.schedule');
  await phone.pickDate('followUp.when', baghdadTime);
  await phone.tap('common.save');
  await phone.settles();
}

export async function receiveOtherAmount(phone, amount) {
  await phone.tap('receive.action');
  await phone.type('receive.amount', String(amount));
  await phone.tap('receive.confirm');
  await phone.tap('receive.differsYes');
  await phone.settles();
}

export async function markDonated(phone) {
  await phone.tap('followUp.markDonated');
  await phone.agree('followUp.donatedTitle', 'followUp.markDonated');
  await phone.doesNotSee('followUp.reschedule');
}

export async function approve(phone) {
  await phone.tap('review.approve');
  await phone.agree('review.approveTitle', 'review.approve');
  await phone.sees('manage.allClear');
}

export async function reject(phone, reason) {
  await phone.tap('review.reject');
  await phone.type('fields.reason', reason);
  await phone.agree('review.rejectTitle', 'review.reject');
  await phone.sees('manage.allClear');
}

/** Goes to a tab's first screen, and from there through some rows. */
export async function goTo(phone, tab, ...rows) {
  await phone.tab(`tabs.${tab}`);
  await phone.tab(`tabs.${tab}`);
  await phone.control('button', 'common.back').waitFor({ state: 'hidden' });
  for (const row of rows) {
    await phone.open(row);
  }
}

export async function addPhotos(phone, pictures) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('photos.add');
  await (
    await chooser
  ).setFiles(
    pictures.map(buffer => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}
