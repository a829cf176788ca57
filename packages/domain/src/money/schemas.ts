import { z } from 'zod';
import { text } from '../fields';
import { positive, readAmount, type Reading } from './reading';

/** A field that takes a number as people type it and gives a plain decimal string. */
export const decimalField = (read: (typed: string) => Reading) =>
  text(60).transform((typed, context) => {
    const { value, problem } = read(typed);
    if (problem === undefined) return value;
    context.addIssue({ code: 'custom', message: problem, input: typed });
    return z.NEVER;
  });

// Where the currency is only known later, leave it out and check with `amountIn` or `checkAmount`.

export const positiveAmount = (currency?: string) =>
  decimalField((typed) => positive(readAmount(typed, currency)));

export const nonNegativeAmount = (currency?: string) =>
  decimalField((typed) => readAmount(typed, currency));

/** For an object's `superRefine`: blames the field at `path` if its currency can't hold it. */
export function checkAmount(
  context: z.RefinementCtx,
  path: (string | number)[],
  amount: string,
  currency: string,
): void {
  const { problem } = readAmount(amount, currency);
  if (problem !== undefined) context.addIssue({ code: 'custom', message: problem, path });
}
