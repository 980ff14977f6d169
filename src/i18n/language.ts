import {
  LANGUAGES,
  locales,
  type Direction,
  type Language,
} from '@himma/contract';
import { I18nManager } from 'react-native';
import { deviceStorage } from '../utils/storage';
import { i18n, languageOfTag } from '.';

const KEY = 'language';

async function applyLanguage(language: Language) {
  const { tag, direction } = locales[language];
  // These take effect at the next launch. Until then, each root view's `direction` does the flipping.
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
  await i18n.changeLanguage(tag);
}

export async function chooseLanguage(language: Language) {
  await applyLanguage(language);
  await deviceStorage.setItem(KEY, language);
}

export async function restoreLanguage(deviceTag: string) {
  const stored = await deviceStorage.getItem(KEY);
  await applyLanguage(
    LANGUAGES.find(language => language === stored) ?? languageOfTag(deviceTag),
  );
}

/** The browser reads direction from this prop, as a phone does from the `direction` style. */
export const dirProp = (dir: Direction): object => ({ dir });
