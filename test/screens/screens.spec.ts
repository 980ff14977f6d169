import AxeBuilder from '@axe-core/playwright';
import { LANGUAGES } from '@himma/contract';
import { expect, test } from '@playwright/test';
import { loadDemoData } from '../../dev/demo/load';
import { serveWeb } from '../../dev/web/serve';
import { TEST_BUILD } from '../support/browser';
import { openPhone } from '../support/phone';
import { startWorld } from '../support/world';
import { doubleTextSize } from './large-text';
import { tours } from './tours';

const views = {
  usual: { width: 375, height: 760 },
  narrow: { width: 320, height: 640 },
  'large-text': { width: 320, height: 640 },
};

/** Runs in the page: scrolls whatever is in front by some screens, and says whether it moved. */
function scrollFront(screens) {
  const scrollers = [...document.querySelectorAll('div')].filter(
    box =>
      box.checkVisibility() &&
      !box.closest('[aria-hidden=true]') &&
      getComputedStyle(box).overflowY === 'auto',
  );
  const front = scrollers.at(-1) ?? document.documentElement;
  const before = front.scrollTop;
  front.scrollTop += front.clientHeight * screens;
  return Math.abs(front.scrollTop - before) > 40;
}

/** Runs in the page: any text that is cut off, breaks inside a word or runs past the screen's edge. */
function findCutText() {
  const breaksWord = ({ firstChild: text, textContent }) =>
    [...textContent.matchAll(/(?<!\S)[\p{L}\p{N},٬]+(?!\S)/gu)].some(word => {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const tops = [...range.getClientRects()].map(box => box.top);
      return Math.max(...tops) - Math.min(...tops) > 10;
    });
  return [...document.querySelectorAll('div[style*="font-size"]')]
    .filter(label => {
      const { left, right, width } = label.getBoundingClientRect();
      return (
        width > 0 &&
        (breaksWord(label) ||
          left < -1 ||
          right > innerWidth + 1 ||
          label.scrollWidth > label.clientWidth + 1)
      );
    })
    .map(label => label.textContent);
}

function guide(phone, folder, prefix) {
  const { page } = phone;

  async function shot(name) {
    await page.waitForTimeout(450);
    await expect(
      page
        .getByRole('progressbar', { name: phone.t('common.loading') })
        .first(),
    ).not.toBeInViewport();
    await expect(
      page.locator('body:not(:has([aria-modal])) [aria-busy=true]'),
    ).toHaveCount(0);
    await page.evaluate(scrollFront, -100);
    await page.screenshot({ path: `${folder}/${prefix}-${name}.png` });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false, rules: { 'target-size': { enabled: true } } })
      .analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        name,
      )
      .toEqual([]);
    expect.soft(await page.evaluate(findCutText), name).toEqual([]);
    if (await page.evaluate(scrollFront, 0.95)) {
      await page.waitForTimeout(150);
      await page.screenshot({ path: `${folder}/${prefix}-${name}.more.png` });
      await page.evaluate(scrollFront, -100);
    }
  }

  return {
    shot,
    /** Opens a sheet, takes its picture and closes it. */
    async peek(opener, name) {
      await phone.tap(opener);
      await shot(name);
      await phone.tap('common.close');
      await phone.settles();
    },
    /** Opens a screen, takes its picture, looks around and comes back. */
    async visit(opener, name, lookAround?) {
      await phone.open(opener);
      await shot(name);
      await lookAround?.();
      await phone.back();
    },
    /** Scrolls a list until a row is drawn, and opens it. */
    async reveal(row) {
      await expect
        .poll(
          async () =>
            (await phone.control('button', row).count()) ||
            (await page.evaluate(scrollFront, 0.8), 0),
          { intervals: [150] },
        )
        .toBeGreaterThan(0);
      await phone.open(row);
    },
  };
}

let world;
let web;

test.beforeAll(async () => {
  world = await startWorld();
  await loadDemoData(world);
  web = await serveWeb(TEST_BUILD, world.url, 0);
});

test.afterAll(async () => {
  await web.close();
  await world.stop();
});

for (const [view, viewport] of Object.entries(views)) {
  for (const language of LANGUAGES) {
    for (const [name, tour] of Object.entries(tours)) {
      test(`${view} ${language} ${name}`, async ({ browser }) => {
        const phone = await openPhone(browser, world, web.url, {
          language,
          viewport,
          deviceScaleFactor: 2,
          bypassCSP: true,
        });
        if (view === 'large-text') {
          await phone.page.addInitScript(doubleTextSize);
          await phone.page.reload();
        }
        await tour({
          phone,
          world,
          language,
          ...guide(phone, `artifacts/screens/${view}/${language}`, name),
        });
        await phone.context.close();
      });
    }
  }
}
