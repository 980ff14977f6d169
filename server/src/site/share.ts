import {
  formatsFor,
  leftToRight,
  ownDirection,
  type Language,
  type Status,
} from '@himma/contract';
import { sql } from 'kysely';
import Mustache from 'mustache';
import { caseIsPublic } from '../cases/views';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { photoPath } from '../photos/store';
import {
  languageFor,
  pageWording,
  renderPage,
  type PageContent,
} from './pages';

type Share = (
  context: Context,
  id: string,
  language: Language,
) => Promise<PageContent | undefined>;

// The page's own template does the escaping.
const fill = (sentence: string, values: object) =>
  Mustache.render(sentence, values, {}, { escape: String });

const governorateName = (alias: string, language: Language) =>
  sql
    .raw<string>(
      `(select name_${language} from governorates where code = ${alias}.governorate_code)`,
    )
    .as('governorate');

const percentOf = (part: number, whole: number) => ({
  percent: Math.min(100, Math.floor((part / whole) * 100)),
});

const sharedCase: Share = async ({ db, settings }, id, language) => {
  const item = await db
    .selectFrom('cases as c')
    .innerJoin('posters as p', 'p.id', 'c.poster_id')
    .select([
      'c.title',
      'c.description',
      'c.photos',
      'c.status',
      'c.raised_iqd',
      'c.target_iqd',
      'p.name as poster',
      governorateName('c', language),
    ])
    .where('c.id', '=', id)
    .where(caseIsPublic.$castTo<boolean>())
    .$narrowType<{
      status: Extract<Status<'case'>, 'open' | 'funded' | 'closed'>;
    }>()
    .executeTakeFirst();
  const { money } = formatsFor(language);
  return (
    item && {
      title: item.title,
      byline: `${ownDirection(item.poster!)} · ${item.governorate}`,
      summary: fill(pageWording[language].case[item.status], {
        raised: money(item.raised_iqd),
        target: money(item.target_iqd),
      }),
      progress: percentOf(item.raised_iqd, item.target_iqd),
      image:
        item.photos[0] &&
        `${settings.PUBLIC_URL}${photoPath(item.photos[0])}?size=list`,
      sections: [{ text: item.description }],
    }
  );
};

// It reads neither the patient's label nor the notes.
const sharedRequest: Share = async ({ db }, id, language) => {
  const request = await db
    .selectFrom('blood_requests as r')
    .select([
      'blood_type',
      'units_needed',
      'units_received',
      'hospital',
      'needed_by',
      'status',
      governorateName('r', language),
    ])
    .where('id', '=', id)
    .where('approved_at', 'is not', null)
    .where('poster_verified', '=', true)
    .executeTakeFirst();
  if (!request) {
    return undefined;
  }
  const words = pageWording[language].blood;
  const format = formatsFor(language);
  const values = {
    type: leftToRight(request.blood_type),
    received: format.number(request.units_received),
    needed: format.number(request.units_needed),
    day: format.day(request.needed_by),
  };
  const open = request.status === 'open';
  return {
    title: fill(open ? words.title : words.overTitle, values),
    byline: `${ownDirection(request.hospital)} · ${request.governorate}`,
    summary: fill(open ? words.open : words.over, values),
    progress: open
      ? percentOf(request.units_received, request.units_needed)
      : undefined,
  };
};

export function shareRoutes(api: Router, context: Context) {
  for (const [kind, share] of [
    ['cases', sharedCase],
    ['blood', sharedRequest],
  ] as const) {
    api.handle(`GET /share/${kind}/:id`, async call => {
      const language = languageFor(call);
      const words = pageWording[language];
      const content = await share(context, call.id, language);
      if (!content) {
        call.reply.code(404);
        return renderPage(language, { title: words.missing, unlisted: true });
      }
      return renderPage(language, {
        ...content,
        unlisted: true,
        url: `${context.settings.PUBLIC_URL}/share/${kind}/${call.id}?lang=${language}`,
        action: { href: `himma://${kind}/${call.id}`, label: words.openInApp },
      });
    });
  }
}
