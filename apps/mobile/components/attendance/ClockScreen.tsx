import { breakRulesOn } from '@ttpm/domain/attendance/plan';
import { lengthsUntil } from '@ttpm/domain/attendance/times';
import { useTranslation } from 'react-i18next';
import { NextShiftCard } from '@/components/schedule/NextShiftCard';
import { Card, Figure } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import {
  useClock,
  useOwnAttendance,
  useServerNow,
  type OwnClock,
} from '@/hooks/attendance/useClock';
import { useToday } from '@/hooks/attendance/useDays';
import { usePendingRequests } from '@/hooks/attendance/useRequests';
import { clockLength, useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { usePreferences } from '@/stores/preferences';
import { ClockButtons } from './ClockButtons';
import { ClockStatus } from './ClockStatus';
import { DayBadges } from './DayBadges';
import { MonthCalendar } from './MonthCalendar';
import { RequestCard } from './RequestCard';

const secondMs = 1000;

function WallClock() {
  const now = useServerNow(secondMs);
  return (
    <Text role="timer" variant="title" tone="gold">
      {`${useFormat().time(now)}:${now.slice(17, 19)}`}
    </Text>
  );
}

/** Hours and minutes, which tick while the day runs. */
function WorkedTime({ day, times, nextTaps, person }: OwnClock) {
  const now = useServerNow(secondMs);
  const until = times.checkOut ?? (nextTaps.includes('checkOut') ? now : undefined);
  if (!until) return day.record?.earlierMinutes ? clockLength(day.record.earlierMinutes) : '—';
  const { paidBreakMinutes } = breakRulesOn(person, day.date);
  return clockLength(lengthsUntil(times, paidBreakMinutes, until).worked);
}

function Today({ clock }: { clock: OwnClock }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { breakLine } = useTimeWords();
  const { day, times, stance } = clock;
  const timeOf = (instant: string | null) => (instant ? format.time(instant) : '—');
  return (
    <>
      <ClockStatus clock={clock}>
        {times.breaks.length > 0 && (
          <Text variant="caption" tone="secondary">
            {times.breaks.map(breakLine).join(' · ')}
          </Text>
        )}
        <DayBadges day={day} />
      </ClockStatus>
      <Row wrap>
        <Figure label={t('clock.in')} value={timeOf(times.checkIn)} />
        <Figure label={t('clock.out')} value={timeOf(times.checkOut)} />
        <Figure
          label={t('clock.worked')}
          tone={stance === 'working' ? 'gold' : undefined}
          value={<WorkedTime {...clock} />}
        />
      </Row>
      <ClockButtons clock={clock} />
    </>
  );
}

function OwnRequests() {
  const { t } = useTranslation('attendance');
  const requests = usePendingRequests(useWorkspace().employeeId).data ?? [];
  if (requests.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('request.yours')}</SectionLabel>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </>
  );
}

function ReminderSwitch() {
  const { t } = useTranslation('attendance');
  const isOff = usePreferences((preferences) => preferences.shiftRemindersOff);
  const periods = useOwnAttendance().data?.person.calendar.periods;
  if (!periods?.some(({ shift }) => shift)) return null;
  return (
    <Card>
      <Toggle
        label={t('reminders.switch')}
        caption={t('reminders.switchHint')}
        value={!isOff}
        onChange={(isOn) => usePreferences.setState({ shiftRemindersOff: !isOn })}
      />
    </Card>
  );
}

export function ClockScreen() {
  const { t } = useTranslation(['attendance', 'common']);
  const format = useFormat();
  return (
    <Screen
      title={t('common:destinations.attendance')}
      subtitle={format.day(useToday())}
      action={<WallClock />}
    >
      <QueryView query={useClock()}>{(clock) => <Today clock={clock} />}</QueryView>
      <NextShiftCard />
      <OwnRequests />
      <SectionLabel>{t('month.yours')}</SectionLabel>
      <MonthCalendar />
      <ReminderSwitch />
    </Screen>
  );
}
