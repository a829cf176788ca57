import { counters, type Counter } from '@ttpm/domain/attendance/counters';
import type { GridRow } from '@ttpm/domain/attendance/schemas';
import { addDays } from '@ttpm/domain/calendar';
import { mayActOn } from '@ttpm/domain/permissions';
import { matchesSearch } from '@ttpm/domain/text';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { DatePicker } from '@/components/ui/Pickers';
import { RecordList } from '@/components/ui/RecordList';
import { Stepper } from '@/components/ui/Stepper';
import { useAttentionCount } from '@/hooks/attendance/useAttention';
import { useGrid, useToday } from '@/hooks/attendance/useDays';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { CorrectionSheet, BulkCorrectionSheet } from './CorrectionSheets';
import { GridCard } from './GridCard';
import { GridCounters } from './GridCounters';

function RelatedPages() {
  const { t } = useTranslation(['attendance', 'schedule']);
  const pages = usePages();
  const waiting = useAttentionCount();
  const attention = t('attention.title');
  const links = [
    ['attention', waiting ? `${attention} (${waiting})` : attention],
    ['timesheet', t('timesheet.title')],
    ['shifts', t('schedule:shifts.title')],
    ['holidays', t('schedule:holidays.title')],
  ] as const;
  return (
    <Row wrap>
      {links.map(([page, label]) => (
        <Button
          key={page}
          kind={page === 'attention' && waiting ? 'tinted' : 'outlined'}
          tone={page === 'attention' && waiting ? 'gold' : 'link'}
          label={label}
          onPress={() => pages.open(`team-attendance/${page}`)}
          style={{ flexGrow: 1, flexBasis: page === 'attention' ? 260 : 'auto' }}
        />
      ))}
    </Row>
  );
}

function DayStepper({ date, onChange }: { date: string; onChange: (date?: string) => void }) {
  const { t } = useTranslation(['attendance', 'common']);
  const format = useFormat();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  // Today is stored as undefined, so that a grid left open changes day at midnight.
  const pick = (picked: string) => onChange(picked === today ? undefined : picked);
  return (
    <Row>
      <Column grow>
        <Stepper
          unit="day"
          label={format.day(date)}
          onStep={(days) => pick(addDays(date, days))}
          onPress={() => setPicking(true)}
        />
      </Column>
      {date !== today && (
        <Button kind="tinted" label={t('common:today')} onPress={() => onChange()} />
      )}
      {isPicking && (
        <DatePicker
          title={t('grid.pickDay')}
          value={date}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

export function GridScreen() {
  const { t } = useTranslation(['attendance', 'common']);
  const workspace = useWorkspace();
  const today = useToday();
  const [date = today, setDate] = useState<string>();
  const [counter, setCounter] = useState<Counter>();
  const [search, setSearch] = useState('');
  const [correcting, setCorrecting] = useState<GridRow>();
  const [several, setSeveral] = useState<GridRow[]>();
  const grid = useGrid(date);
  const shown = grid.data?.filter(
    (row) =>
      (!counter || counters[counter](row)) &&
      matchesSearch(`${row.name} ${row.jobTitle} ${row.shift?.name ?? ''}`, search),
  );

  const mayCorrect = useCallback(
    (row: GridRow) => row.date <= today && mayActOn(workspace, row.employeeId),
    [today, workspace],
  );
  const renderItem = useCallback(
    (row: GridRow) => (
      <GridCard row={row} onCorrect={mayCorrect(row) ? setCorrecting : undefined} />
    ),
    [mayCorrect],
  );
  function showEveryone() {
    setCounter(undefined);
    setSearch('');
  }

  return (
    <>
      <RecordList
        title={t('common:destinations.team-attendance')}
        action={<LiveMark />}
        list={{ ...grid, data: shown }}
        renderItem={renderItem}
        empty={{
          icon: 'users',
          message: t('grid.empty'),
          action: { label: t('grid.showEveryone'), onPress: showEveryone },
        }}
      >
        <RelatedPages />
        <DayStepper date={date} onChange={setDate} />
        {grid.holidayName ? (
          <Note icon="sun" label={`${t('states.holiday')}: ${grid.holidayName}`} />
        ) : null}
        {grid.data && (
          <GridCounters
            rows={grid.data}
            isPast={date < today}
            chosen={counter}
            onChoose={setCounter}
          />
        )}
        <Row>
          <Column grow>
            <SearchInput label={t('grid.search')} value={search} onChange={setSearch} />
          </Column>
          <Button
            icon="plus"
            label={t('correct.severalShort')}
            name={t('correct.several')}
            disabled={!grid.data?.some(mayCorrect)}
            onPress={() => setSeveral(grid.data?.filter(mayCorrect))}
          />
        </Row>
      </RecordList>
      {correcting && <CorrectionSheet day={correcting} onClose={() => setCorrecting(undefined)} />}
      {several && (
        <BulkCorrectionSheet date={date} days={several} onClose={() => setSeveral(undefined)} />
      )}
    </>
  );
}
