import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  LANGUAGES,
  hasArabicScript,
  locales,
  noticeWording,
} from '@himma/contract';
import { pageWording } from '../../server/src/site/pages';
import { i18n, translations } from '../../src/i18n';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, path = '') =>
  typeof tree === 'string'
    ? [[path, tree]]
    : Object.entries(tree).flatMap(([key, value]) =>
        flatten(value, `${path}.${key}`),
      );
const placeholders = text => (text.match(/{{.+?}}/g) ?? []).sort();

for (const [name, catalogue] of Object.entries({
  app: translations,
  notices: noticeWording,
  pages: pageWording,
})) {
  const english = new Map(
    flatten(catalogue.en).map(([key, text]) => [
      key.replace(PLURAL, '_*'),
      text,
    ]),
  );

  for (const language of LANGUAGES) {
    test(`${name} in ${language}: every key, plural form and placeholder`, () => {
      const { pluralCategories } = new Intl.PluralRules(
        locales[language].tag,
      ).resolvedOptions();
      const texts = new Map(flatten(catalogue[language]));
      const expected = new Set(
        [...english.keys()].flatMap(key =>
          pluralCategories.map(form => key.replace('*', form)),
        ),
      );
      assert.deepEqual(new Set(texts.keys()), expected);

      for (const [key, text] of texts) {
        // Arabic says "one" and "two" in the noun itself.
        const spoken = list =>
          list.filter(
            placeholder =>
              !(/_(one|two)$/.test(key) && placeholder.startsWith('{{count')),
          );
        assert.deepEqual(
          spoken(placeholders(text)),
          spoken(placeholders(english.get(key.replace(PLURAL, '_*')))),
          key,
        );
        assert.equal(hasArabicScript(text), language !== 'en', key);
        assert.doesNotMatch(
          text,
          { ar: /[کیەڕڵێۆ]/, ku: /[كية]/, en: /^$/ }[language],
          `${key} has another keyboard's letter`,
        );
      }
    });
  }
}

test('plurals take the right form and digits', async () => {
  await i18n.changeLanguage('ar-IQ');
  assert.deepEqual(
    [1, 2, 5, 11].map(count => i18n.t('units.minutes', { count })),
    ['دقيقة واحدة', 'دقيقتين', '٥ دقائق', '١١ دقيقة'],
  );
  await i18n.changeLanguage('ckb-IQ');
  assert.equal(i18n.t('units.minutes', { count: 5 }), '٥ خولەک');
});
