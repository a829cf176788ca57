import { counters, type Counter } from '@ttpm/domain/attendance/counters';
import type { GridRow } from '@ttpm/domain/attendance/sheets';
import { addDays } from '@ttpm/domain/calendar';
import { mayActOn } from '@ttpm/domain/permissions';
import { matchesSearch } from '@ttpm/domain/text';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { DatePicker } from '@/components/ui/Pickers';
import { RecordList } from '@/components/ui/RecordList';
import { Stepper } from '@/components/ui/Stepper';
import { size, space } from '@/constants/theme';
import { dayPage } from '@/hooks/attendance/paths';
import { useGrid, useToday } from '@/hooks/attendance/useDays';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { CheckOutSheet, CorrectionSheet } from './CorrectionSheets';
import { GridCounters } from './GridCounters';
import { AttentionButton, GridMenu } from './GridMenu';
import { PersonRow } from './PersonRow';
import { SearchToggle } from './SearchToggle';
import { SeveralSheet } from './SeveralSheet';
import { useGridColumns } from './useGridColumns';

function DayStepper({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { t } = useTranslation('attendance');
  const [isPicking, setPicking] = useState(false);
  return (
    <Column grow style={{ maxWidth: 280 }}>
      <Stepper
        unit="day"
        label={useFormat().day(date)}
        onStep={(days) => onChange(addDays(date, days))}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={t('grid.pickDay')}
          value={date}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}

const sheets = { correct: CorrectionSheet, checkOut: CheckOutSheet };

const counterNamed = (name: string | undefined) =>
  (Object.keys(counters) as Counter[]).find((counter) => counter === name);

/** `show` names the counter that it opens filtered by. */
export function GridScreen({ show }: { show?: string }) {
  const { t } = useTranslation(['attendance', 'common']);
  const workspace = useWorkspace();
  const pages = usePages();
  const isWide = useIsWide();
  const today = useToday();
  // Today is stored as undefined, so that a grid left open changes day at midnight.
  const [date = today, setDate] = useState<string>();
  const [counter, setCounter] = useState(counterNamed(show));
  const [search, setSearch] = useState<string>();
  const [opened, setOpened] = useState<{ sheet: keyof typeof sheets; row: GridRow }>();
  const [several, setSeveral] = useState<GridRow[]>();
  const grid = useGrid(date);
  const shown = useMemo(
    () =>
      grid.data?.filter(
        (row) =>
          (!counter || counters[counter](row)) &&
          (!search ||
            matchesSearch(`${row.name} ${row.jobTitle} ${row.shift?.name ?? ''}`, search)),
      ),
    [grid.data, counter, search],
  );

  const openSheet = useCallback(
    (sheet: keyof typeof sheets, row: GridRow) => setOpened({ sheet, row }),
    [],
  );
  const sheetOpenerFor = useCallback(
    (row: GridRow) =>
      date <= today && !row.isClosed && mayActOn(workspace, row.employeeId) ? openSheet : undefined,
    [date, today, workspace, openSheet],
  );
  const renderItem = useCallback(
    (row: GridRow) => <PersonRow row={row} gridDate={date} onOpenSheet={sheetOpenerFor(row)} />,
    [date, sheetOpenerFor],
  );
  const columns = useGridColumns(date, sheetOpenerFor);
  const correctable = grid.data?.filter(sheetOpenerFor) ?? [];
  const OpenedSheet = opened && sheets[opened.sheet];
  const counterRow = grid.data && (
    <GridCounters rows={grid.data} chosen={counter} onChoose={setCounter} />
  );

  function showEveryone() {
    setCounter(undefined);
    setSearch(undefined);
  }

  return (
    <>
      <RecordList
        dense
        title={t('common:destinations.team-attendance')}
        action={
          <Row>
            {date === today ? (
              <LiveMark />
            ) : (
              <Button kind="tinted" label={t('common:today')} onPress={() => setDate(undefined)} />
            )}
            {isWide && <AttentionButton />}
            <GridMenu
              onEnterSeveral={correctable.length > 0 ? () => setSeveral(correctable) : undefined}
            />
          </Row>
        }
        list={{ ...grid, data: shown }}
        renderItem={renderItem}
        listProps={{ drawDistance: size.row }}
        table={{ columns, onOpen: (row) => pages.open(dayPage(row.employeeId, row.date)) }}
        empty={{
          icon: 'users',
          message: t('grid.empty'),
          action: { label: t('grid.showEveryone'), onPress: showEveryone },
        }}
      >
        <Row gap="xs">
          <DayStepper
            date={date}
            onChange={(picked) => setDate(picked === today ? undefined : picked)}
          />
          <SearchToggle search={search} onChange={setSearch} />
          {isWide && (
            <Column grow style={{ paddingHorizontal: space.lg }}>
              {counterRow}
            </Column>
          )}
          {!isWide && <AttentionButton />}
        </Row>
        {search !== undefined && (
          <SearchInput label={t('grid.search')} value={search} onChange={setSearch} />
        )}
        {grid.holidayName ? (
          <Note icon="sun" label={`${t('states.holiday')}: ${grid.holidayName}`} />
        ) : null}
        {!isWide && counterRow}
      </RecordList>
      {opened && OpenedSheet && (
        <OpenedSheet day={opened.row} onClose={() => setOpened(undefined)} />
      )}
      {several && <SeveralSheet date={date} days={several} onClose={() => setSeveral(undefined)} />}
    </>
  );
}
