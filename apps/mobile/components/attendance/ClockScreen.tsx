import { minutesBetween } from '@ttpm/domain/attendance/record';
import type { Day } from '@ttpm/domain/attendance/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Figure } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useClock, useOwnAttendance, useServerNow } from '@/hooks/attendance/useClock';
import { useToday } from '@/hooks/attendance/useDays';
import { usePendingRequests } from '@/hooks/attendance/useRequests';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { usePreferences } from '@/stores/preferences';
import { ClockButtons } from './ClockButtons';
import { ClockStatus } from './ClockStatus';
import { RequestSheet } from './CorrectionSheets';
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

/** Hours and minutes, which tick while the record runs. */
function WorkedTime({ state, record }: Day) {
  const now = useServerNow(secondMs);
  const since = state === 'working' && record?.checkIn;
  const minutes = since ? Math.max(0, minutesBetween(since, now)) : record?.minutes;
  if (typeof minutes !== 'number') return '—';
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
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
  const words = useTimeWords();
  const [forgotten, setForgotten] = useState<Day>();
  return (
    <Screen
      title={t('common:destinations.attendance')}
      subtitle={format.day(useToday())}
      action={<WallClock />}
    >
      <QueryView query={useClock()}>
        {(clock) => {
          const { day } = clock;
          const tapped = day.record?.checkIn ? day.record : clock.request;
          return (
            <>
              <Card edge="gold">
                <ClockStatus clock={clock} />
                <DayBadges day={day} />
              </Card>
              <Row wrap>
                <Figure label={t('clock.in')} value={words.time(day.date, tapped?.checkIn)} />
                <Figure label={t('clock.out')} value={words.time(day.date, tapped?.checkOut)} />
                <Figure
                  label={t('clock.worked')}
                  tone={day.state === 'working' ? 'gold' : undefined}
                  value={<WorkedTime {...day} />}
                />
              </Row>
              <ClockButtons clock={clock} onForgot={setForgotten} />
            </>
          );
        }}
      </QueryView>
      <OwnRequests />
      <SectionLabel>{t('month.yours')}</SectionLabel>
      <MonthCalendar />
      <ReminderSwitch />
      {forgotten && <RequestSheet day={forgotten} onClose={() => setForgotten(undefined)} />}
    </Screen>
  );
}
