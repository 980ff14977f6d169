import { z } from 'zod';
import { parseWhole } from '../rules/amounts';
import { BLOOD_TYPES } from '../rules/blood';
import { CODE_LENGTH, maxLength, type Range } from '../rules/limits';
import { parsePhone } from '../rules/phone';
import { cleanLine, cleanNumber, cleanText } from '../rules/text';
import { problem, type FieldProblem } from './errors';

const bounded = (max: number, clean: (typed: string) => string) =>
  z
    .string()
    .overwrite(clean)
    .refine(value => [...value].length <= max, problem('too_long', max))
    .meta({ maxLength: max });

/** Required text on one line. */
export const line = (max: number) => bounded(max, cleanLine).min(1);
/** Required text that keeps its line breaks. */
export const paragraph = (max: number) => bounded(max, cleanText).min(1);

export const reason = paragraph(maxLength.note);
export const optionalNote = bounded(maxLength.note, cleanText)
  .transform(note => note || null)
  .nullish();
export const searchText = bounded(maxLength.search, cleanLine).optional();

/** Text that `read` turns into a value, or refuses with null. */
const parsed = <T>(read: (typed: string) => T | null, failure: FieldProblem) =>
  z.string().transform((typed, context) => {
    const value = read(typed);
    if (value === null) {
      context.addIssue({
        code: 'custom',
        message: typed.trim() ? failure : problem('required'),
      });
      return z.NEVER;
    }
    return value;
  });

export const phone = parsed(parsePhone, 'not_iraqi_mobile');

export const signInCode = parsed(typed => {
  const code = cleanNumber(typed).replace(/[ -]/g, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}, 'not_a_code');

export const whole = ({ min, max }: Range) =>
  z
    .number()
    .min(min, problem('too_small', min))
    .max(max, problem('too_big', max))
    .int(problem('not_whole'));

/** A form field that holds `whole(range)` as people type it. */
export const typedWhole = (range: Range) =>
  parsed(parseWhole, 'not_whole').pipe(whole(range));

const inLivingMemory = (iso: string) => /^(19|20)/.test(iso);
const notADate = {
  error: ({ input }: { input?: unknown }) =>
    problem(input ? 'not_a_date' : 'required'),
};

export const day = z.iso.date(notADate).refine(inLivingMemory, notADate);
export const moment = z.iso
  .datetime({ offset: true, ...notADate })
  .max(40, notADate)
  .refine(inLivingMemory, notADate);

export const id = z.guid().toLowerCase();
export const version = whole({ min: 0, max: 2 ** 31 - 1 });
export const bloodType = z.enum(BLOOD_TYPES);
/** A category's id or a governorate's code. The database knows which exist. */
export const referenceKey = z.string().regex(/^[\w-]{1,40}$/);
export const idempotencyKey = z.string().regex(/^[ -~]{1,200}$/);
/** Spread into the body of a POST that creates something. */
export const repeatable = { idempotency_key: idempotencyKey.optional() };

export const byId = z.object({ id });
export const iqd = z.int();
export const person = z.object({ id, name: z.string().nullable() });

/** A query parameter, for which `?name=` means that it is not given. */
export const filter = <T extends z.ZodType>(schema: T) =>
  z
    .preprocess(
      (value: z.input<T> | '' | undefined) =>
        value === '' ? undefined : value,
      schema.optional(),
    )
    .optional();

/** A query parameter with values between commas. */
export const listFilter = <T extends z.ZodType<string, string>>(item: T) =>
  filter(
    z
      .string()
      .transform(
        text =>
          [
            ...new Set(
              text
                .split(',')
                .map(part => part.trim())
                .filter(Boolean),
            ),
          ] as z.input<T>[],
      )
      .pipe(z.array(item).min(1).max(50, problem('too_many_items', 50))),
  );

export const flagFilter = filter(z.boolean().or(z.stringbool()));

export const paging = z.object({ cursor: filter(z.string().max(200)) });

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export interface Page<T> {
  items: T[];
  next_cursor: string | null;
}
