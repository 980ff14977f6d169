import { test as base, expect } from '@playwright/test';
import { serveWeb } from '../../dev/web/serve';
import { TEST_BUILD } from '../support/browser';
import { openPhone } from '../support/phone';
import { startWorld } from '../support/world';

export { expect };

/** Each test gets an empty database, the real API, and as many phones as it asks for. */
export const test = base.extend({
  language: ['en', { option: true }],
  server: [{}, { option: true }],
  /** The browser logs every failed request as an error. Tests about failure say so here. */
  requestsFail: [false, { option: true }],

  async world({ server }, provide) {
    const world = await startWorld(server);
    await provide(world);
    await world.stop();
  },

  async phoneOf({ browser, world, language, requestsFail }, provide) {
    const web = await serveWeb(TEST_BUILD, world.url, 0);
    const phones = [];
    await provide(async (user?, { path = '', ...options } = {}) => {
      const phone = await openPhone(browser, world, web.url + path, {
        language,
        ...options,
      });
      phones.push(phone);
      if (user) {
        await phone.signIn(user.phone);
      }
      return phone;
    });

    const errors = phones
      .flatMap(phone => phone.errors)
      .filter(
        error => !(requestsFail && error.startsWith('Failed to load resource')),
      );
    await Promise.all(phones.map(phone => phone.context.close()));
    await web.close();
    expect(errors).toEqual([]);
  },
});
