import { zodResolver } from '@hookform/resolvers/zod';
import type { PickedTimes } from '@ttpm/domain/attendance/editing';
import { correctionReason } from '@ttpm/domain/attendance/inputs';
import { breakKind } from '@ttpm/domain/attendance/schemas';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

const time = z.string().nullable();

const timesForm = z
  .object({
    /** Where the times come from: the pickers, each person's own shift, or nowhere. */
    source: z.enum(['picked', 'scheduled', 'cleared']),
    checkIn: time,
    checkOut: time,
    breaks: z.array(z.object({ kind: breakKind, start: z.string().min(1), end: time })),
    startsOn: z.string().nullish(),
    longDay: z.boolean(),
    reason: correctionReason,
  })
  .refine(({ source, checkIn }) => source !== 'picked' || checkIn, {
    path: ['checkIn'],
    error: 'required',
  });
export type TimesValues = z.infer<typeof timesForm>;

export const useTimesForm = (picked: PickedTimes) =>
  useForm<TimesValues>({
    resolver: zodResolver(timesForm),
    defaultValues: { ...picked, source: 'picked', reason: '' },
  });

export type TimesForm = ReturnType<typeof useTimesForm>;

/** What a preview can be made from: a break counts once it has a start. */
export const filledIn = (values: TimesValues): TimesValues => ({
  ...values,
  breaks: values.breaks.filter(({ start }) => start),
});
