/**
 * Iraq has kept UTC+3 all year since 2008. A fixed offset needs no zone data,
 * which the phones' JavaScript engine lacks.
 */
export const BAGHDAD_OFFSET_MINUTES = 180;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Moment = Date | string | number;
/** A calendar date, YYYY-MM-DD. Two of them compare as strings. */
export type Day = string;

export const after = (moment: Moment, milliseconds: number) =>
  new Date(new Date(moment).getTime() + milliseconds);

/** What clocks in Baghdad show at a moment, as YYYY-MM-DDTHH:mm. */
export const baghdadClock = (moment: Moment) =>
  after(moment, BAGHDAD_OFFSET_MINUTES * MINUTE)
    .toISOString()
    .slice(0, 16);

/** The moment at which clocks in Baghdad show YYYY-MM-DDTHH:mm. */
export const fromBaghdadClock = (clock: string) =>
  after(`${clock}:00Z`, -BAGHDAD_OFFSET_MINUTES * MINUTE);

export const baghdadDay = (moment: Moment): Day =>
  baghdadClock(moment).slice(0, 10);

export const startOfBaghdadDay = (day: Day) => fromBaghdadClock(`${day}T00:00`);

export const daysAfter = (day: Day, days: number): Day =>
  baghdadDay(after(startOfBaghdadDay(day), days * DAY));
