import { shiftTimesOf } from '@ttpm/domain/attendance/day';
import { partsOf } from '@ttpm/domain/attendance/plan';
import type { Day } from '@ttpm/domain/attendance/schemas';
import { noTimes } from '@ttpm/domain/attendance/times';
import { shortMinutesOf } from '@ttpm/domain/attendance/totals';
import { useTranslation } from 'react-i18next';
import { Card, Fact } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/attendance';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { DayBadges } from './DayBadges';
import { DayBar } from './DayBar';

export function DaySummary({ day, holidayName }: { day: Day; holidayName?: string | null }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { span, duration, fromUntil } = useTimeWords();
  const { date, record } = day;
  const length = (minutes: number | undefined) => (minutes ? duration(minutes) : undefined);
  const received = (instant: string | null | undefined) => instant && format.dateTime(instant);
  const parts = partsOf(shiftTimesOf(day, format.timeZone));
  const facts = [
    [t('states.holiday'), holidayName],
    [t('day.shift'), parts.map((part) => fromUntil(part)).join(' · ')],
    ...(record?.breaks ?? []).map(
      (each) => [t(`values.breakKind.${each.kind}`), fromUntil(each)] as const,
    ),
    [t('day.counted'), length(record?.earlierMinutes)],
    [t('totals.scheduledMinutes'), length(day.scheduledMinutes)],
    [t('totals.breakMinutes'), length(record?.breakMinutes)],
    [t('totals.overtimeMinutes'), length(record?.overtimeMinutes)],
    [t('totals.shortMinutes'), length(shortMinutesOf(day))],
    [t('states.excused'), record?.excuse],
    [t('day.checkInReceived'), received(record?.checkInReceivedAt)],
    [t('day.breakReceived'), received(record?.breakReceivedAt)],
    [t('day.checkOutReceived'), received(record?.checkOutReceivedAt)],
  ] as const;
  return (
    <Card edge={tones[day.state]}>
      <Text variant="heading">{span(date, record ?? noTimes, record?.paidBreakMinutes)}</Text>
      <DayBar day={day} />
      <DayBadges withState day={day} />
      {facts.map(([label, value], index) =>
        value ? <Fact key={index} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
