import { checkTimes, timesAfter } from '@ttpm/domain/attendance/corrections';
import {
  changeOfPicked,
  pickedFrom,
  plannedTimes,
  scheduledTimes,
} from '@ttpm/domain/attendance/editing';
import type { Times } from '@ttpm/domain/attendance/schemas';
import type { PersonDay } from '@ttpm/domain/attendance/sheets';
import { noTimes } from '@ttpm/domain/attendance/times';
import { Refusal } from '@ttpm/domain/refusal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentsField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { PeopleField } from '@/components/schedule/PeopleField';
import { Note } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServerClock } from '@/hooks/attendance/useClock';
import { useCorrections } from '@/hooks/attendance/useCorrections';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { TimesFact } from './BeforeAfter';
import { ReasonField } from './ReasonField';
import { TimesFields } from './TimesFields';
import { filledIn, useTimesForm, type TimesValues } from './timesForm';

interface Group {
  /** People on one shift and date, who therefore get the same instants. */
  days: [PersonDay, ...PersonDay[]];
  times: Times | undefined;
}

/** Each person's whole day is replaced, and the picked times are read against their own shift. */
function groupsOf(days: PersonDay[], values: TimesValues, timeZone: string, now: string): Group[] {
  const groups = new Map<string, Group>();
  for (const day of days) {
    const key = `${day.date} ${day.shift?.id}`;
    const group = groups.get(key);
    if (group) {
      group.days.push(day);
      continue;
    }
    const blank = { ...day, record: null };
    const times =
      values.source === 'scheduled'
        ? scheduledTimes(blank, timeZone, now)
        : timesAfter(noTimes, changeOfPicked(blank, values, timeZone));
    groups.set(key, { days: [day], times });
  }
  return [...groups.values()];
}

interface Props {
  date: string;
  /** The days of the people whom the user may correct. */
  days: PersonDay[];
  onClose: () => void;
}

export function SeveralSheet({ date, days, onClose }: Props) {
  const { t } = useTranslation('attendance');
  const { inAndOut } = useTimeWords();
  const format = useFormat();
  const { timeZone } = format;
  const serverNow = useServerClock();
  const { correctSeveral } = useCorrections();
  const form = useTimesForm(pickedFrom(noTimes, timeZone));
  const values = filledIn(form.watch());
  const [ids, setIds] = useState<string[]>([]);
  const chosen = days.filter(({ employeeId }) => ids.includes(employeeId));
  const replaced = chosen.filter(({ record }) => record?.checkIn);
  const planned = chosen[0] && plannedTimes(chosen[0], timeZone);
  const options = useMemo(
    () =>
      days.map(({ employeeId, name, date: own, record, state, shift }) => ({
        value: employeeId,
        label: name,
        caption: [shift?.name, record?.checkIn ? inAndOut(own, record) : t(`states.${state}`)]
          .filter(Boolean)
          .join(' · '),
      })),
    [days, inAndOut, t],
  );

  function save(picked: TimesValues) {
    if (chosen.length === 0) throw new Refusal('nobody_chosen', 'Choose at least one person.');
    const entries = groupsOf(chosen, picked, timeZone, serverNow()).flatMap(
      ({ days: group, times }) => {
        if (!times)
          throw new Refusal('no_shift_begun', 'No shift has begun.', { name: group[0].name });
        checkTimes(times, serverNow());
        return group.map((day) => ({ day, times }));
      },
    );
    return correctSeveral(date, entries, picked.reason);
  }

  const hasTimes = values.source === 'scheduled' || values.checkIn;
  return (
    <FormSheet
      title={t('correct.several')}
      submitLabel={t('correct.saveSeveral')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <Text tone="secondary">{format.day(date)}</Text>
      <PeopleField value={ids} onChange={setIds} options={options} />
      {replaced.length > 0 && (
        <Note tone="warning" label={t('correct.replaces', { number: replaced.length })} />
      )}
      <SegmentsField
        control={form.control}
        name="source"
        label={t('correct.times')}
        options={[
          { value: 'picked', label: t('correct.sameTimes') },
          { value: 'scheduled', label: t('correct.asScheduled') },
        ]}
      />
      {values.source === 'picked' && (
        <TimesFields form={form} usual={planned && pickedFrom(planned, timeZone)} />
      )}
      {hasTimes && chosen.length > 0 && (
        <Card>
          {groupsOf(chosen, values, timeZone, serverNow()).map(
            ({ days: [first, ...rest], times }) => (
              <TimesFact
                key={first.employeeId}
                label={
                  rest.length > 0
                    ? t('correct.andOthers', { name: first.name, number: rest.length })
                    : first.name
                }
                date={date}
                times={times ?? noTimes}
                tone={times ? undefined : 'danger'}
              />
            ),
          )}
        </Card>
      )}
      <ReasonField control={form.control} name="reason" offers="correction" />
    </FormSheet>
  );
}
