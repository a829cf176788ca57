import { toAsciiDigits } from '@ttpm/domain/text';
import { z } from 'zod';

/** Whole minutes as they are typed, in either kind of digits, within a number's own limits. */
export const typedMinutes = (limits: z.ZodType<number, number>) =>
  z
    .string()
    .overwrite((typed) => toAsciiDigits(typed).trim())
    .regex(/^\d*$/, 'not_minutes')
    .transform(Number)
    .pipe(limits);
