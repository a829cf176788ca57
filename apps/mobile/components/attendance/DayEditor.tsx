import { zodResolver } from '@hookform/resolvers/zod';
import { noTimes } from '@ttpm/domain/attendance/corrections';
import { changeOfPicked, dayAfter, looksLikeSlip } from '@ttpm/domain/attendance/editing';
import { correctionReason, type Change, type Day } from '@ttpm/domain/attendance/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SegmentsField, TextField, TimeField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Card, Fact } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useServerClock } from '@/hooks/attendance/useClock';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { describeError } from '@/services/language/i18n';
import { BeforeAfter } from './BeforeAfter';
import { DayBadges } from './DayBadges';

const timesForm = z
  .object({
    voids: z.boolean(),
    checkIn: z.string().nullable(),
    checkOut: z.string().nullable(),
    longDay: z.boolean(),
    reason: correctionReason,
  })
  .refine(({ voids, checkIn }) => voids || checkIn, { path: ['checkIn'], error: 'required' });
type Values = z.infer<typeof timesForm>;

interface Props {
  title: string;
  submitLabel: string;
  /** The day as it was when the sheet opened. */
  day: Day;
  /** Whether the recorded check-out may be cleared. */
  mayReopen?: boolean;
  /** The times are for several people, so there is no one record to compare them with. */
  forSeveral?: boolean;
  onSubmit: (change: Change) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** The form for corrections and requests: the times, a preview of the day, and the reason. */
export function DayEditor({ day, mayReopen, forSeveral, onSubmit, children, ...sheet }: Props) {
  const { t } = useTranslation('attendance');
  const { timeZone, day: dayName, time } = useFormat();
  const { span } = useTimeWords();
  const serverNow = useServerClock();
  const { date, record } = day;
  const recorded = record ?? noTimes;
  const recordedTimes = {
    checkIn: recorded.checkIn && time(recorded.checkIn),
    checkOut: recorded.checkOut && time(recorded.checkOut),
  };
  const form = useForm({
    resolver: zodResolver(timesForm),
    defaultValues: {
      ...recordedTimes,
      voids: false,
      longDay: looksLikeSlip(recordedTimes),
      reason: '',
    },
  });
  const { control } = form;
  const values = form.watch();

  function attempt(picked: Values) {
    const change = picked.voids ? noTimes : changeOfPicked(day, picked, timeZone);
    if (Object.keys(change).length === 0) return undefined;
    try {
      return { change, after: dayAfter(day, change, timeZone, serverNow()) };
    } catch (refusal) {
      return { change, refusal };
    }
  }

  function save(picked: Values) {
    const outcome = attempt(picked);
    if (!outcome) throw new Refusal('times_unchanged', 'Change a time first.');
    if (outcome.refusal) throw outcome.refusal;
    return onSubmit({ ...outcome.change, date, reason: picked.reason });
  }

  const { after, refusal } = attempt(values) ?? {};
  return (
    <FormSheet {...sheet} form={form} onSubmit={save}>
      <Text tone="secondary">{dayName(date)}</Text>
      {children}
      {recorded.checkIn && (
        <SegmentsField
          control={control}
          name="voids"
          label={t('correct.what')}
          options={[
            { value: false, label: t('correct.changeTimes') },
            { value: true, label: t('correct.void') },
          ]}
        />
      )}
      {!values.voids && (
        <Row wrap gap="md">
          <TimeField grow control={control} name="checkIn" label={t('fields.checkIn')} />
          <TimeField
            grow
            control={control}
            name="checkOut"
            label={t('fields.checkOut')}
            clearable={mayReopen || !recorded.checkOut}
          />
        </Row>
      )}
      {!values.voids && looksLikeSlip(values) && (
        <Toggle
          label={t('correct.longDay')}
          value={values.longDay}
          onChange={(longDay) => form.setValue('longDay', longDay)}
        />
      )}
      {refusal ? (
        <Text role="alert" variant="caption" tone="danger">
          {describeError(refusal)}
        </Text>
      ) : null}
      {after && (
        <Card>
          {forSeveral ? (
            <Fact label={t('correct.after')} value={span(date, after.record)} />
          ) : (
            <>
              <BeforeAfter date={date} before={record} after={after.record} />
              <DayBadges withState day={after} />
            </>
          )}
        </Card>
      )}
      <TextField multiline control={control} name="reason" label={t('fields.reason')} />
    </FormSheet>
  );
}
