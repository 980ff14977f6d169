import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { baghdadClock, baghdadDay, type Day, type Moment } from '../rules/time';
import { locales, type Language } from './languages';

/** Keeps a phone, code or blood type in one piece, left to right, inside any sentence. */
export const leftToRight = (text: string) =>
  `\u2066${text.replaceAll(' ', '\u00a0')}\u2069`;

/** Keeps a user's words in their own direction inside any sentence. */
export const ownDirection = (text: string) => `\u2068${text}\u2069`;

/** Numbers, money and Baghdad dates in one language, without `Intl`. */
export function formatsFor(language: Language) {
  const locale = locales[language];
  const digits = (text: string | number) =>
    String(text).replace(/\d/g, digit => locale.digits[Number(digit)]);
  const number = (value: number) =>
    digits(String(value).replace(/\B(?=(\d{3})+$)/g, locale.thousands));

  function day(value: Day) {
    const date = parseISO(value);
    return digits(
      lightFormat(date, `d '${locale.months[date.getMonth()]}' yyyy`),
    );
  }

  function time(moment: Moment) {
    // date-fns works in the phone's zone, so the time is set on a day when no zone skips an hour.
    const clock = parseISO(`2020-01-01T${baghdadClock(moment).slice(-5)}`);
    const period = locale.dayPeriods[clock.getHours() < 12 ? 0 : 1];
    return `${digits(lightFormat(clock, 'h:mm'))}\u00a0${period}`;
  }

  const date = (moment: Moment) => day(baghdadDay(moment));

  return {
    digits,
    number,
    money: (iqd: number) => `${number(iqd)}\u00a0${locale.currency}`,
    day,
    date,
    time,
    dateTime: (moment: Moment) =>
      `${date(moment)}${locale.comma} ${time(moment)}`,
  };
}

export type Formats = ReturnType<typeof formatsFor>;
