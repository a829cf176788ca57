import {
  canBeExcused,
  dayOf,
  expectationOn,
  isAtWork,
  momentOf,
} from '@ttpm/domain/attendance/day';
import { recordOn } from '@ttpm/domain/attendance/record';
import type { Day } from '@ttpm/domain/attendance/schemas';
import type { PersonDay } from '@ttpm/domain/attendance/sheets';
import { addDays, monthOf } from '@ttpm/domain/calendar';
import { date as dateField } from '@ttpm/domain/fields';
import { mayActOn } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Empty, ErrorNote, QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { dayKey, monthPage } from '@/hooks/attendance/paths';
import { useOwnAttendance, useServerNow } from '@/hooks/attendance/useClock';
import { useCorrections } from '@/hooks/attendance/useCorrections';
import { useDayDetail, usePersonMonth, useToday } from '@/hooks/attendance/useDays';
import { usePendingRequests } from '@/hooks/attendance/useRequests';
import { usePeople } from '@/hooks/people/usePeople';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { CheckOutSheet, CorrectionSheet, ExcuseSheet, RequestSheet } from './CorrectionSheets';
import { HistoryCard } from './DayHistory';
import { DaySummary } from './DaySummary';
import { OvertimeButtons, PlannedBreakOffer } from './OvertimeButtons';
import { RequestCard } from './RequestCard';
import { SettleButton } from './SettleButton';

const sheets = {
  correct: CorrectionSheet,
  checkOut: CheckOutSheet,
  excuse: ExcuseSheet,
  request: RequestSheet,
};
type Opened = { sheet: keyof typeof sheets; day: PersonDay };

function ManagerButtons({ day, onOpen }: { day: PersonDay; onOpen: (opened: Opened) => void }) {
  const { t } = useTranslation('attendance');
  const { excuse } = useCorrections();
  const [error, setError] = useState<unknown>();
  const { record } = day;
  return (
    <>
      {record?.unconfirmed && <SettleButton settlement="confirm" records={[record]} />}
      {record && <PlannedBreakOffer record={record} />}
      {record && <OvertimeButtons record={record} />}
      <Row wrap>
        <Button
          grow
          icon="edit-2"
          label={t('correct.open')}
          onPress={() => onOpen({ sheet: 'correct', day })}
        />
        {isAtWork(day) && (
          <Button
            grow
            kind="outlined"
            label={t('taps.checkOut')}
            onPress={() => onOpen({ sheet: 'checkOut', day })}
          />
        )}
        {record?.excuse ? (
          <Button
            grow
            kind="outlined"
            label={t('excuse.takeBack')}
            onPress={() => excuse(day, null).catch(setError)}
          />
        ) : (
          canBeExcused(day) && (
            <Button
              grow
              kind="outlined"
              label={t('excuse.save')}
              onPress={() => onOpen({ sheet: 'excuse', day })}
            />
          )
        )}
      </Row>
      <ErrorNote error={error} />
    </>
  );
}

/** Offline, one's own clock may hold a recorded day that no calendar on this device does. */
function useDayFromClock(employeeId: string, date: string): Day | undefined {
  const person = useOwnAttendance().data?.person;
  const now = useServerNow();
  const record = person?.employeeId === employeeId ? recordOn(person, date) : undefined;
  if (!person || !record) return undefined;
  const expected = expectationOn({ ...person, trackedFrom: '', lastDay: null }, date);
  return dayOf(expected, date, record, momentOf(now, person.timeZone));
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
  const fromMonth = usePersonMonth(employeeId, monthOf(date)).data?.days.find(
    (each) => each.date === date,
  );
  const fromClock = useDayFromClock(employeeId, date);
  const listedName = usePeople().data?.find(({ id }) => id === employeeId)?.name;
  const known = detail.data ?? fromMonth ?? fromClock;
  const name = detail.data?.name ?? listedName ?? '';
  const day = known && { ...known, employeeId, name };
  const pending = usePendingRequests(employeeId).data?.find((request) => request.date === date);
  const mayCorrect = useCan('manageAttendance') && mayActOn(workspace, employeeId);
  const [opened, setOpened] = useState<Opened>();
  const OpenedSheet = opened && sheets[opened.sheet];
  // Tomorrow counts once it has a record: a shift just after midnight is checked in to today.
  const hasBegun = date <= addDays(useToday(), day?.record ? 1 : 0);

  return (
    <Screen
      title={useFormat().day(date)}
      subtitle={givenId && name}
      backTo={givenId ? monthPage(givenId, monthOf(date)) : 'attendance'}
    >
      {day && <DaySummary day={day} holidayName={detail.data?.holidayName} />}
      <SyncMark recordId={dayKey(employeeId, date)} />
      {day?.isClosed && <Note icon="lock" label={t('closing.isClosed')} />}
      {day && hasBegun && mayCorrect && !day.isClosed && (
        <ManagerButtons day={day} onOpen={setOpened} />
      )}
      {day && hasBegun && !mayCorrect && !pending && (
        <Button
          icon="edit-2"
          label={t('request.open')}
          onPress={() => setOpened({ sheet: 'request', day })}
        />
      )}
      {pending && <RequestCard request={pending} current={day?.record} />}
      <SectionLabel>{t('history.title')}</SectionLabel>
      <QueryView query={detail}>
        {({ history, requests, record }) => {
          const closed = requests.filter(({ status }) => status !== 'pending');
          return (
            <>
              {history.length === 0 && <Text tone="secondary">{t('history.empty')}</Text>}
              {history.map((entry) => (
                <HistoryCard
                  key={entry.id}
                  date={date}
                  entry={entry}
                  paidBreakMinutes={record?.paidBreakMinutes}
                />
              ))}
              {closed.length > 0 && <SectionLabel>{t('request.earlier')}</SectionLabel>}
              {closed.map((request) => (
                <RequestCard key={request.id} request={request} />
              ))}
            </>
          );
        }}
      </QueryView>
      {opened && OpenedSheet && (
        <OpenedSheet day={opened.day} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}

export function DayScreen(props: Props) {
  const { t } = useTranslation();
  if (dateField.safeParse(props.date).success) return <ValidDayScreen {...props} />;
  return <Empty icon="calendar" message={t('noSuchPage')} />;
}
