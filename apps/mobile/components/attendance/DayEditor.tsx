import {
  changeOfPicked,
  dayAfter,
  pickedFrom,
  plannedTimes,
  scheduledTimes,
  startDatesOf,
} from '@ttpm/domain/attendance/editing';
import type { Change, Day, Times, TimesChange } from '@ttpm/domain/attendance/schemas';
import { noTimes } from '@ttpm/domain/attendance/times';
import { Refusal } from '@ttpm/domain/refusal';
import { useTranslation } from 'react-i18next';
import { SegmentsField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useServerClock } from '@/hooks/attendance/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { describeError } from '@/services/language/i18n';
import { BeforeAfter } from './BeforeAfter';
import { DayBadges } from './DayBadges';
import { DayBar } from './DayBar';
import { ReasonField } from './ReasonField';
import { TimesFields } from './TimesFields';
import { filledIn, useTimesForm, type TimesValues } from './timesForm';

interface Props {
  title: string;
  submitLabel: string;
  /** The day as it was when the sheet opened. */
  day: Day;
  purpose: 'correction' | 'request';
  onSubmit: (change: Change) => Promise<unknown>;
  onClose: () => void;
}

/** A day that only lacks its check-out keeps what was tapped. */
function completed(recorded: Times, scheduled: Times): Times {
  const { checkIn, checkOut, breaks } = recorded;
  if (!checkIn || checkOut || !scheduled.checkOut) return scheduled;
  const kept = breaks.length > 0 ? breaks : scheduled.breaks.filter(({ start }) => start > checkIn);
  return { checkIn, checkOut: scheduled.checkOut, breaks: kept };
}

/** The form for corrections and requests: the times, a preview of the day, and the reason. */
export function DayEditor({ day, purpose, onSubmit, ...sheet }: Props) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { timeZone } = format;
  const serverNow = useServerClock();
  const { date, record } = day;
  const recorded = record ?? noTimes;
  const form = useTimesForm(pickedFrom(recorded, timeZone));
  const values = filledIn(form.watch());
  const planned = plannedTimes(day, timeZone);
  const scheduled = scheduledTimes(day, timeZone, serverNow());

  function fillAsScheduled(times: Times) {
    const reason =
      values.reason || t(purpose === 'request' ? 'reasons.forgot' : 'reasons.asScheduled');
    const picked = pickedFrom(completed(recorded, times), timeZone);
    form.reset({ ...picked, source: 'picked', reason }, { keepDefaultValues: true });
  }

  function attempt(picked: TimesValues) {
    const change: TimesChange =
      picked.source === 'cleared'
        ? { checkIn: null, checkOut: null }
        : changeOfPicked(day, picked, timeZone);
    if (Object.keys(change).length === 0) return undefined;
    try {
      return { change, after: dayAfter(day, change, timeZone, serverNow()) };
    } catch (refusal) {
      return { change, refusal };
    }
  }

  function save(picked: TimesValues) {
    const outcome = attempt(picked);
    if (!outcome) throw new Refusal('times_unchanged', 'Change a time first.');
    if (outcome.refusal) throw outcome.refusal;
    return onSubmit({ ...outcome.change, date, reason: picked.reason });
  }

  const { after, refusal } = attempt(values) ?? {};
  return (
    <FormSheet {...sheet} form={form} onSubmit={save}>
      <Row spread wrap>
        <Text tone="secondary">{format.day(date)}</Text>
        {scheduled && (
          <Button
            kind="tinted"
            icon="calendar"
            label={t('correct.asScheduled')}
            onPress={() => fillAsScheduled(scheduled)}
          />
        )}
      </Row>
      {recorded.checkIn && (
        <SegmentsField
          control={form.control}
          name="source"
          label={t('correct.what')}
          options={[
            { value: 'picked', label: t('correct.changeTimes') },
            { value: 'cleared', label: t('correct.clear') },
          ]}
        />
      )}
      {values.source === 'picked' && (
        <TimesFields
          form={form}
          usual={planned && pickedFrom(planned, timeZone)}
          startDates={startDatesOf(day, values, timeZone).map((value) => ({
            value,
            label: format.day(value),
          }))}
        />
      )}
      {refusal ? (
        <Text role="alert" variant="caption" tone="danger">
          {describeError(refusal)}
        </Text>
      ) : null}
      {after && (
        <Card>
          <BeforeAfter
            date={date}
            before={record}
            after={after.record}
            paidBreakMinutes={after.record?.paidBreakMinutes}
          />
          <DayBar day={after} />
          <DayBadges withState day={after} />
        </Card>
      )}
      <ReasonField control={form.control} name="reason" offers={purpose} />
    </FormSheet>
  );
}
