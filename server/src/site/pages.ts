import { readFileSync } from 'node:fs';
import {
  LANGUAGES,
  formatPhone,
  leftToRight,
  locales,
  type Language,
} from '@himma/contract';
import escape from 'escape-html';
import type { FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import Negotiator from 'negotiator';
import { ar } from './wording/ar';
import { en } from './wording/en';
import { ku } from './wording/ku';

export const pageWording = { ar, ku, en };

const template = readFileSync(
  new URL('page.mustache', import.meta.url),
  'utf8',
);

export interface PageContent {
  title: string;
  /** One line under the title, and in a chat app's preview. */
  summary?: string;
  byline?: string;
  url?: string;
  image?: string;
  progress?: { percent: number };
  sections?: { heading?: string; text: string }[];
  action?: { href: string; label: string };
  /** Keeps a page about someone in need out of search engines. */
  unlisted?: boolean;
}

/** The language asked for in the address, else the browser's, else Arabic. */
export function languageFor({
  query,
  request,
}: {
  query: { lang?: Language };
  request: FastifyRequest;
}): Language {
  const preferred = new Negotiator(request).language([...LANGUAGES, 'ckb']) as
    Language | 'ckb' | undefined;
  return query.lang ?? (preferred === 'ckb' ? 'ku' : (preferred ?? 'ar'));
}

/** A light page with no script. The template escapes everything that it is given. */
export const renderPage = (language: Language, content: PageContent) =>
  Mustache.render(
    template,
    {
      ...content,
      locale: locales[language],
      appName: pageWording[language].appName,
      languages: LANGUAGES.map(code => ({ code, ...locales[code] })),
    },
    {},
    // Mustache's own escaping also encodes slashes, which some chat apps leave in an address.
    { escape },
  );

export function articlePage(
  name: 'privacy' | 'deletion',
  language: Language,
  teamPhone: string,
) {
  const words = pageWording[language];
  return renderPage(language, {
    ...words[name],
    action: {
      href: `tel:${teamPhone}`,
      label: `${words.callTeam} ${leftToRight(formatPhone(teamPhone))}`,
    },
  });
}

/** Seen only where a payment ended outside the app, so it speaks all three languages. */
export const returnPage = () =>
  renderPage('ar', {
    title: ar.paymentReturn,
    sections: [{ text: ku.paymentReturn }, { text: en.paymentReturn }],
    action: { href: 'himma://donations', label: ar.openInApp },
  });
