import type { Attention, NamedRecord } from '@ttpm/domain/attendance/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Empty, QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { dayKey, dayPage } from '@/hooks/attendance/paths';
import { useAttention } from '@/hooks/attendance/useAttention';
import type { PersonDay } from '@/hooks/attendance/useCorrections';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { ConfirmButton } from './ConfirmButton';
import { CorrectionSheet } from './CorrectionSheets';
import { RequestCard } from './RequestCard';

function RecordCard({
  record,
  edge,
  children,
}: {
  record: NamedRecord;
  edge: Tone;
  children: ReactNode;
}) {
  const format = useFormat();
  const words = useTimeWords();
  const pages = usePages();
  const { employeeId, employeeName, date } = record;
  return (
    <Card edge={edge}>
      <Line
        title={employeeName}
        start={<Avatar name={employeeName} employeeId={employeeId} />}
        caption={`${format.day(date)} · ${words.span(date, record)}`}
        onPress={() => pages.open(dayPage(employeeId, date))}
      />
      <SyncMark recordId={dayKey(employeeId, date)} />
      {children}
    </Card>
  );
}

function AttentionLists({
  attention,
  onCorrect,
}: {
  attention: Attention;
  onCorrect: (day: PersonDay) => void;
}) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { requests, missingCheckOuts, unconfirmed, count } = attention;
  const listed = requests.length + missingCheckOuts.length + unconfirmed.length;
  if (listed === 0) return <Empty icon="check-circle" message={t('attention.empty')} />;

  function enterCheckOut(record: NamedRecord) {
    const { employeeId, employeeName: name, date, shiftStart, shiftEnd, graceMinutes } = record;
    const hours = shiftStart &&
      shiftEnd && { start: format.time(shiftStart), end: format.time(shiftEnd) };
    const shift = hours ? { ...hours, id: '', name: '', graceMinutes, workingDays: [] } : null;
    onCorrect({ employeeId, name, date, record, shift, state: 'missing_check_out', timeOff: null });
  }

  return (
    <>
      {requests.length > 0 && <SectionLabel>{t('attention.requests')}</SectionLabel>}
      {requests.map((request) => (
        <RequestCard named key={request.id} request={request} current={request.current} />
      ))}

      {missingCheckOuts.length > 0 && <SectionLabel>{t('attention.missing')}</SectionLabel>}
      {missingCheckOuts.map((record) => (
        <RecordCard key={record.id} record={record} edge="danger">
          <Button
            kind="tinted"
            icon="edit-2"
            label={t('attention.enterCheckOut')}
            onPress={() => enterCheckOut(record)}
          />
        </RecordCard>
      ))}

      {unconfirmed.length > 0 && <SectionLabel>{t('attention.offline')}</SectionLabel>}
      {unconfirmed.length > 1 && (
        <ConfirmButton
          ids={unconfirmed.map(({ id }) => id)}
          label={t('attention.confirmAll', { number: unconfirmed.length })}
        />
      )}
      {unconfirmed.map((record) => (
        <RecordCard key={record.id} record={record} edge="warning">
          {record.checkInReceivedAt && (
            <Text variant="caption" tone="secondary">
              {t('attention.received', { time: format.dateTime(record.checkInReceivedAt) })}
            </Text>
          )}
          <ConfirmButton ids={[record.id]} label={t('attention.confirm')} />
        </RecordCard>
      ))}
      {count > listed && (
        <Text tone="secondary">{t('attention.more', { number: count - listed })}</Text>
      )}
    </>
  );
}

export function AttentionScreen() {
  const { t } = useTranslation('attendance');
  const [correcting, setCorrecting] = useState<PersonDay>();
  return (
    <Screen title={t('attention.title')} backTo="team-attendance" action={<LiveMark />}>
      <QueryView query={useAttention()}>
        {(attention) => <AttentionLists attention={attention} onCorrect={setCorrecting} />}
      </QueryView>
      {correcting && <CorrectionSheet day={correcting} onClose={() => setCorrecting(undefined)} />}
    </Screen>
  );
}
