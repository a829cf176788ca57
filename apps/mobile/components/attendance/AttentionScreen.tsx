import { withPlannedBreak } from '@ttpm/domain/attendance/measure';
import type { Attention, NamedRecord, PersonDay } from '@ttpm/domain/attendance/sheets';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { SectionLabel, Text } from '@/components/ui/Text';
import { space, type Tone } from '@/constants/theme';
import { dayKey, dayPage } from '@/hooks/attendance/paths';
import { useAttention } from '@/hooks/attendance/useAttention';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { CorrectionSheet } from './CorrectionSheets';
import { TimesBar } from './DayBar';
import { OvertimeButtons, PlannedBreakOffer } from './OvertimeButtons';
import { RequestCard } from './RequestCard';
import { SettleButton } from './SettleButton';

const recordKinds = ['missingCheckOuts', 'unconfirmed', 'overtime'] as const;
type RecordKind = (typeof recordKinds)[number];

type Entry = { id: string } & (
  | { shows: 'heading'; kind: RecordKind | 'requests'; records: NamedRecord[] }
  | { shows: 'request'; request: Attention['requests'][number] }
  | { shows: RecordKind; record: NamedRecord }
  | { shows: 'more'; count: number }
);

function entriesOf(attention: Attention): Entry[] {
  const headed = (
    kind: RecordKind | 'requests',
    records: NamedRecord[],
    entries: Entry[],
  ): Entry[] =>
    entries.length > 0 ? [{ id: kind, shows: 'heading', kind, records }, ...entries] : [];
  const entries = [
    ...headed(
      'requests',
      [],
      attention.requests.map((request) => ({ id: request.id, shows: 'request', request })),
    ),
    ...recordKinds.flatMap((kind) =>
      headed(
        kind,
        attention[kind],
        attention[kind].map((record) => ({ id: `${kind} ${record.id}`, shows: kind, record })),
      ),
    ),
  ];
  const count = attention.count - entries.filter(({ shows }) => shows !== 'heading').length;
  return count > 0 ? [...entries, { id: 'more', shows: 'more', count }] : entries;
}

function Heading({ kind, records }: Extract<Entry, { shows: 'heading' }>) {
  const { t } = useTranslation('attendance');
  const withoutBreak = kind === 'overtime' ? records.filter(withPlannedBreak) : [];
  const all = (settlement: 'confirm' | 'approved' | 'applyBreak', some: NamedRecord[]) =>
    some.length > 1 && (
      <SettleButton
        settlement={settlement}
        records={some}
        label={t(`settle.all.${settlement}`, { number: some.length })}
      />
    );
  return (
    <Row wrap spread>
      <SectionLabel>{t(`attention.${kind}`)}</SectionLabel>
      <Row wrap style={{ flexShrink: 1 }}>
        {all('applyBreak', withoutBreak)}
        {kind === 'unconfirmed' && all('confirm', records)}
        {kind === 'overtime' && all('approved', records)}
      </Row>
    </Row>
  );
}

function RecordCard({
  record,
  edge,
  end,
  children,
}: {
  record: NamedRecord;
  edge: Tone;
  end?: ReactNode;
  children: ReactNode;
}) {
  const format = useFormat();
  const { inAndOut } = useTimeWords();
  const pages = usePages();
  const { employeeId, employeeName, date } = record;
  return (
    <Card edge={edge} style={{ padding: space.md }}>
      <Line
        title={employeeName}
        start={<Avatar name={employeeName} employeeId={employeeId} />}
        caption={`${format.day(date)} · ${inAndOut(date, record)}`}
        end={end}
        onPress={() => pages.open(dayPage(employeeId, date))}
      />
      <TimesBar thin record={record} shift={record} />
      <SyncMark recordId={dayKey(employeeId, date)} />
      {children}
    </Card>
  );
}

const dayLeftOpen = (record: NamedRecord): PersonDay => ({
  ...record,
  name: record.employeeName,
  record,
  state: 'missing_check_out',
  shift: null,
  timeOff: null,
  dueAt: null,
  isClosed: false,
});

function EntryView({ entry, onCorrect }: { entry: Entry; onCorrect: (day: PersonDay) => void }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { duration } = useTimeWords();
  switch (entry.shows) {
    case 'heading':
      return <Heading {...entry} />;
    case 'request':
      return <RequestCard named request={entry.request} current={entry.request.current} />;
    case 'missingCheckOuts':
      return (
        <RecordCard record={entry.record} edge="danger">
          <Button
            kind="tinted"
            icon="edit-2"
            label={t('attention.enterCheckOut')}
            onPress={() => onCorrect(dayLeftOpen(entry.record))}
          />
        </RecordCard>
      );
    case 'unconfirmed':
      return (
        <RecordCard record={entry.record} edge="warning">
          {entry.record.checkInReceivedAt && (
            <Text variant="caption" tone="secondary">
              {t('attention.received', { time: format.dateTime(entry.record.checkInReceivedAt) })}
            </Text>
          )}
          <SettleButton settlement="confirm" records={[entry.record]} />
        </RecordCard>
      );
    case 'overtime':
      return (
        <RecordCard
          record={entry.record}
          edge="gold"
          end={<Badge tone="gold" label={duration(entry.record.overtimeMinutes)} />}
        >
          <PlannedBreakOffer record={entry.record} />
          <OvertimeButtons record={entry.record} />
        </RecordCard>
      );
    case 'more':
      return <Text tone="secondary">{t('attention.more', { number: entry.count })}</Text>;
  }
}

export function AttentionScreen() {
  const { t } = useTranslation('attendance');
  const [correcting, setCorrecting] = useState<PersonDay>();
  const { data, ...query } = useAttention();
  const entries = useMemo(() => data && entriesOf(data), [data]);
  return (
    <>
      <RecordList
        title={t('attention.title')}
        backTo="team-attendance"
        action={<LiveMark />}
        list={{ ...query, data: entries }}
        // The key keeps a recycled card from taking another's open sheet or spinner with it.
        renderItem={(entry) => <EntryView key={entry.id} entry={entry} onCorrect={setCorrecting} />}
        empty={{ icon: 'check-circle', message: t('attention.empty') }}
      />
      {correcting && <CorrectionSheet day={correcting} onClose={() => setCorrecting(undefined)} />}
    </>
  );
}
