import 'intl-pluralrules';
import {
  LANGUAGES,
  formatsFor,
  leftToRight,
  locales,
  ownDirection,
  type Language,
} from '@himma/contract';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { ar } from './ar';
import { en } from './en';
import { ku } from './ku';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translations = { ar, ku, en };

const byTag = new Map(
  LANGUAGES.map(language => [
    locales[language].tag,
    { language, ...locales[language], format: formatsFor(language) },
  ]),
);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: locales.ar.tag,
  fallbackLng: false,
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      locales[language].tag,
      { translation: translations[language] },
    ]),
  ),
  interpolation: { escapeValue: false },
});

const currentLocale = () => byTag.get(i18n.language)!;

// A sentence names how each value is written: {{amount, money}}.
for (const name of ['money', 'figure', 'day', 'dateTime'] as const) {
  i18n.services.formatter?.add(name, value =>
    currentLocale().format[name === 'figure' ? 'number' : name](value as never),
  );
}
i18n.services.formatter?.add('ltr', leftToRight);
i18n.services.formatter?.add('own', ownDirection);

/** The reader's language: its words, direction and formats. */
export function useLocale() {
  const { t } = useTranslation();
  return { t, ...currentLocale() };
}

/** Our language for a device's tag. Anything else gets Arabic. */
export function languageOfTag(tag: string): Language {
  if (/^(ckb|ku)\b/.test(tag)) {
    return 'ku';
  }
  return /^en\b/.test(tag) ? 'en' : 'ar';
}
