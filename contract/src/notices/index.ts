import { formatsFor, leftToRight } from '../locale/formats';
import type { Language } from '../locale/languages';
import type { Moment } from '../rules/time';
import { ar } from './ar';
import { en, type NoticeKind } from './en';
import { ku } from './ku';

export type { NoticeKind };
export const noticeWording = { ar, ku, en };
export const NOTICE_KINDS = Object.keys(en) as NoticeKind[];

interface NoticeFacts {
  kind: NoticeKind;
  amount_iqd: number | null;
  due_at: Moment | null;
  blood_type: string | null;
}

/** A notice's words, for a push and for the inbox. They never name a patient or a case. */
export function noticeText(notice: NoticeFacts, language: Language) {
  const format = formatsFor(language);
  const [title, body] = noticeWording[language][notice.kind];
  return {
    title,
    body: body
      .replace('{{amount}}', () => format.money(notice.amount_iqd ?? 0))
      .replace('{{time}}', () => format.dateTime(notice.due_at ?? 0))
      .replace('{{type}}', () => leftToRight(notice.blood_type ?? '')),
  };
}
