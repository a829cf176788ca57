import { noTimes } from '@ttpm/domain/attendance/corrections';
import type { Day, HistoryEntry } from '@ttpm/domain/attendance/schemas';
import { addDays, monthOf } from '@ttpm/domain/calendar';
import { date as dateField } from '@ttpm/domain/fields';
import { mayActOn } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Empty, QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { tones } from '@/constants/attendance';
import { dayKey } from '@/hooks/attendance/paths';
import { useDayDetail, usePersonMonth, useToday } from '@/hooks/attendance/useDays';
import { usePendingRequests } from '@/hooks/attendance/useRequests';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { usePeople } from '@/hooks/people/usePeople';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { BeforeAfter } from './BeforeAfter';
import { ConfirmButton } from './ConfirmButton';
import { CorrectionSheet, RequestSheet } from './CorrectionSheets';
import { DayBadges } from './DayBadges';
import { RequestCard } from './RequestCard';

function DayFacts({ day, holidayName }: { day: Day; holidayName?: string | null }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const words = useTimeWords();
  const { date, record, shift, timeOff } = day;
  const { shiftStart, shiftEnd, checkInReceivedAt, checkOutReceivedAt } = record ?? {};
  // A record keeps the shift that it was measured against, even if that has been edited since.
  const hours = record?.checkIn
    ? shiftStart && shiftEnd && { start: format.time(shiftStart), end: format.time(shiftEnd) }
    : !timeOff && shift;
  const facts = [
    [t('states.holiday'), holidayName],
    [t('day.shift'), hours && words.shiftHours(hours)],
    [t('day.checkInReceived'), checkInReceivedAt && format.dateTime(checkInReceivedAt)],
    [t('day.checkOutReceived'), checkOutReceivedAt && format.dateTime(checkOutReceivedAt)],
  ] as const;
  return (
    <Card edge={tones[day.state]}>
      <Text variant="heading">{words.span(date, record)}</Text>
      <DayBadges withState day={day} />
      {facts.map(([label, value]) =>
        value ? <Fact key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}

function HistoryCard({ date, entry }: { date: string; entry: HistoryEntry }) {
  const { t } = useTranslation('attendance');
  const { kind, byName, at, before, after, reason } = entry;
  return (
    <Card>
      <Text variant="strong">{t(`history.${kind}`, { name: byName })}</Text>
      {kind !== 'confirmed' && <BeforeAfter date={date} before={before} after={after} />}
      {reason ? <Text>{reason}</Text> : null}
      <Text variant="caption" tone="secondary">
        {useFormat().dateTime(at)}
      </Text>
    </Card>
  );
}

interface Props {
  date: string;
  /** Defaults to the signed-in user. */
  employeeId?: string;
}

function ValidDayScreen({ date, employeeId: givenId }: Props) {
  const { t } = useTranslation('attendance');
  const workspace = useWorkspace();
  const employeeId = givenId ?? workspace.employeeId ?? '';
  const detail = useDayDetail(employeeId, date);
  // Offline, the cached month and names stand in for this day, so it can still be corrected.
  const month = usePersonMonth(employeeId, monthOf(date));
  const listedName = usePeople().data?.find(({ id }) => id === employeeId)?.name;
  const day = detail.data ?? month.data?.days.find((each) => each.date === date);
  const name = detail.data?.name ?? listedName ?? '';
  const pending = usePendingRequests(employeeId).data?.find((request) => request.date === date);
  const mayCorrect = useCan('manageAttendance') && mayActOn(workspace, employeeId);
  const [editing, setEditing] = useState<Day>();
  // Tomorrow counts once it has a record: a shift just after midnight is checked in to today.
  const hasBegun = date <= addDays(useToday(), day?.record ? 1 : 0);
  const close = () => setEditing(undefined);

  return (
    <Screen
      title={useFormat().day(date)}
      subtitle={givenId && name}
      backTo={givenId ? `team-attendance/${givenId}` : 'attendance'}
    >
      {day && <DayFacts day={day} holidayName={detail.data?.holidayName} />}
      <SyncMark recordId={dayKey(employeeId, date)} />
      {mayCorrect && day?.record?.unconfirmed && (
        <ConfirmButton ids={[day.record.id]} label={t('attention.confirm')} />
      )}
      {day && hasBegun && (mayCorrect || !pending) && (
        <Button
          icon="edit-2"
          label={t(mayCorrect ? 'correct.open' : 'request.open')}
          onPress={() => setEditing(day)}
        />
      )}
      {pending && <RequestCard request={pending} current={day && (day.record ?? noTimes)} />}
      <SectionLabel>{t('history.title')}</SectionLabel>
      <QueryView query={detail}>
        {({ history, requests }) => {
          const closed = requests.filter(({ status }) => status !== 'pending');
          return (
            <>
              {history.length === 0 && <Text tone="secondary">{t('history.empty')}</Text>}
              {history.map((entry) => (
                <HistoryCard key={entry.id} date={date} entry={entry} />
              ))}
              {closed.length > 0 && <SectionLabel>{t('request.earlier')}</SectionLabel>}
              {closed.map((request) => (
                <RequestCard key={request.id} request={request} />
              ))}
            </>
          );
        }}
      </QueryView>
      {editing && mayCorrect && (
        <CorrectionSheet day={{ ...editing, employeeId, name }} onClose={close} />
      )}
      {editing && !mayCorrect && <RequestSheet day={editing} onClose={close} />}
    </Screen>
  );
}

export function DayScreen(props: Props) {
  const { t } = useTranslation();
  if (dateField.safeParse(props.date).success) return <ValidDayScreen {...props} />;
  return <Empty icon="calendar" message={t('noSuchPage')} />;
}
