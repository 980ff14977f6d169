import { foldSpelling } from '@himma/contract';
import { sql } from 'kysely';

const MAX_WORD_LENGTH = 40;
const MAX_QUERY_WORDS = 8;
// Arabic writes "and", "with", "for" and "the" joined to the word after them.
const ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=..)/;
const PARTICLE = /^[وفبل](?=...)/;

const wordsOf = (text: string) =>
  (foldSpelling(text).match(/[\p{L}\p{N}]+/gu) ?? []).map(word =>
    [...word].slice(0, MAX_WORD_LENGTH).join(''),
  );

/** The `tsvector` for some texts. It is built here, so that no database locale can change it. */
export function searchable(...texts: (string | null)[]) {
  const forms = wordsOf(texts.join(' ')).flatMap(word => [
    word,
    word.replace(ARTICLE, ''),
    word.replace(PARTICLE, ''),
  ]);
  return [...new Set(forms)].map(form => `'${form}'`).join(' ');
}

/** A condition: each typed word begins some word in the row's `search` column. */
export function matches(alias: string, typed: string) {
  const query = wordsOf(typed)
    .slice(0, MAX_QUERY_WORDS)
    .map(word => `'${word.replace(ARTICLE, '')}':*`)
    .join(' & ');
  return query
    ? sql`${sql.raw(alias)}.search @@ ${query}::tsquery`
    : sql`false`;
}
