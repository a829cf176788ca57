import { z } from 'zod';
import { isCurrency } from './currencies';
import { showsNothing, toAsciiDigits } from './text';
import { isTimeZone } from './zones';

// The building blocks of every schema. A check's message is a code, such as `too_long:200`, which
// the app translates under `invalid` and the API passes on in `fields`.

z.config({
  customError: (issue) => {
    if (issue.code === 'too_big') {
      const kind = { string: 'too_long', array: 'too_many' }[issue.origin as string] ?? 'too_big';
      return `${kind}:${issue.maximum}`;
    }
    if (issue.code === 'too_small') {
      return issue.origin === 'number' ? `too_small:${issue.minimum}` : 'required';
    }
    const blank = issue.input === undefined || issue.input === null || issue.input === '';
    return blank ? 'required' : 'malformed';
  },
});

export const id = z.uuid().toLowerCase();
export const version = z.int32().min(1);

/**
 * Free text, which may be empty, and counts as empty when none of it can be seen. PostgreSQL stores
 * neither NUL nor half a surrogate pair.
 */
export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !value.includes('\0') && !/\p{Cs}/u.test(value), 'bad_character')
    .overwrite((value) => (showsNothing(value) ? '' : value));

export const requiredText = (max: number) => text(max).min(1);

export const email = z
  .string()
  .max(254)
  .overwrite((typed) => toAsciiDigits(typed).trim().toLowerCase())
  .regex(z.regexes.email, 'not_an_email');

export const inSupportedYears = (value: string) => value >= '1900' && value < '2200';

export const date = z.iso.date().refine(inSupportedYears, 'year_out_of_range');

export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(inSupportedYears, 'year_out_of_range');

/** Any ISO 8601 instant, rewritten in UTC with milliseconds so that text order is time order. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .transform((value) => new Date(value).toISOString())
  // An offset can move it into another year, and what is stored must be accepted when sent back.
  .refine(inSupportedYears, { error: 'year_out_of_range', abort: true });

export const timeZone = z.string().trim().max(64).refine(isTimeZone, 'unknown_time_zone');

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'not_a_currency');

/** For choosing a currency. Records name one that their organization has, even if it is no longer in use. */
export const knownCurrency = currencyCode.refine(isCurrency, 'unknown_currency');

/** Weekdays, where 0 is Sunday. */
export const weekdays = z
  .array(z.int().min(0).max(6))
  .max(7)
  .overwrite((days) => [...new Set(days)].sort());

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The answer to a deletion. */
export const deletedSchema = z.object({ id: z.string(), deleted: z.literal(true) });
export type Deleted = z.infer<typeof deletedSchema>;

export const okSchema = z.object({ ok: z.literal(true) });
