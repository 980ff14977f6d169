import { expect } from '@playwright/test';
import { formatsFor, locales } from '@himma/contract';
import { i18n } from '../../src/i18n';

export const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The app in a browser context of its own, driven by the words that its user sees. */
export async function openPhone(
  browser,
  world,
  url,
  { language = 'en', ...options } = {},
) {
  // Far from Baghdad on purpose: no date may depend on the phone's zone.
  const context = await browser.newContext({
    viewport: { width: 375, height: 760 },
    locale: locales[language].tag,
    timezoneId: 'America/Chicago',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );

  function t(key, values?) {
    i18n.changeLanguage(locales[language].tag);
    return i18n.t(key, values);
  }
  /** A translation's key becomes its words. Any other text is itself. */
  const words = text =>
    typeof text === 'string' && /^[a-zA-Z]+\.\w+$/.test(text) ? t(text) : text;
  const control = (role, name) =>
    page
      .getByRole(role, { name: words(name), exact: true })
      .or(
        page
          .getByRole(role)
          .filter({ has: page.getByText(words(name), { exact: true }) }),
      );
  const text = wanted =>
    page.getByText(words(wanted)).filter({ visible: true });
  const field = label =>
    page.getByLabel(words(label), { exact: true }).filter({ visible: true });

  const phone = {
    page,
    context,
    errors,
    t,
    text,
    control,
    field,
    format: formatsFor(language),
    sees: (...all) =>
      Promise.all(
        all.map(wanted => expect(text(wanted).first()).toBeVisible()),
      ),
    doesNotSee: wanted => expect(text(wanted)).toHaveCount(0),
    /** A dialog or sheet comes last in the page, and is on top. */
    tap: name => control('button', name).last().click(),
    open: name => control('button', name).first().click(),
    tab: name => control('tab', name).last().click(),
    segment: name => control('tab', name).first().click(),
    choose: name =>
      control('radio', name)
        .or(control('checkbox', name))
        .or(control('switch', name))
        .last()
        .click(),
    type: (label, typed) => field(label).fill(typed),
    back: () => phone.tap('common.back'),
    settles: () => expect(page.getByRole('dialog')).toHaveCount(0),
    /** Agrees in the dialog with this title. */
    agree: (title, yes = title) =>
      page
        .getByRole('dialog', { name: words(title) })
        .getByRole('button', { name: words(yes), exact: true })
        .click(),
    openField: label =>
      phone.tap(new RegExp(`^${escapeRegExp(words(label))}.*: `)),
    async select(label, option) {
      await phone.openField(label);
      await phone.choose(option);
      await phone.settles();
    },
    async pickDate(label, value) {
      await phone.openField(label);
      await page.locator('dialog input').fill(value);
      await phone.tap('common.ok');
    },
    /** The value under a figure's name. */
    figure: name =>
      page
        .getByText(words(name), { exact: true })
        .filter({ visible: true })
        .first()
        .locator('+ *'),
    async signIn(number, typed = number) {
      await world.query('delete from rate_limits');
      await phone.type('fields.phone', typed);
      await phone.tap('signIn.send');
      await phone.sees('code.title');
      await phone.type('code.label', world.codeSender.codes.get(number));
      await phone.doesNotSee('code.subtitle');
    },
    /** Everything that the app has stored, as text. */
    stored: () =>
      page.evaluate(`(async () => {
        const result = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
        const values = [JSON.stringify([localStorage, sessionStorage, document.cookie])];
        for (const { name } of await indexedDB.databases()) {
          const database = await result(indexedDB.open(name));
          for (const store of database.objectStoreNames) {
            values.push(...(await result(database.transaction(store).objectStore(store).getAll())));
          }
          database.close();
        }
        return values.join('\\n');
      })()`),
  };

  await page.goto(url);
  return phone;
}
