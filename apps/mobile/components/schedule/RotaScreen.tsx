import { addDays } from '@ttpm/domain/calendar';
import { mayActOn } from '@ttpm/domain/permissions';
import { hasShortRest, leastRestHours, weekStartOf } from '@ttpm/domain/schedule/week';
import { matchesSearch } from '@ttpm/domain/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PdfSheet } from '@/components/files/PdfButton';
import { LiveMark } from '@/components/sync/LiveMark';
import { Badge, Note } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { Menu } from '@/components/ui/Menu';
import { DatePicker } from '@/components/ui/Pickers';
import { PageTitle } from '@/components/ui/Screen';
import { Empty, NotLoaded, RefetchFailure } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/attendance/useDays';
import { useChosenDays } from '@/hooks/schedule/useChosenDays';
import { datesOfWeek, useRotaWeek, useWeekAtHand } from '@/hooks/schedule/useRota';
import { useShifts } from '@/hooks/schedule/useSchedule';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { AssignSheet } from './AssignSheet';
import { GiveBar } from './GiveBar';
import { RepeatSheet } from './RepeatSheet';
import { RotaGrid } from './RotaGrid';
import { rotaPrintout } from './rotaPrintout';
import { shiftColors } from './shiftColors';
import { ShiftSheet } from './ShiftSheet';
import { SwapSheet } from './SwapSheet';

type OpenSheet = 'week' | 'copy' | 'repeat' | 'assign' | 'swap' | 'shift' | 'print';

export function RotaScreen() {
  const { t } = useTranslation(['schedule', 'common']);
  const [workspace, pages, isWide] = [useWorkspace(), usePages(), useIsWide()];
  const [format, words, today] = [useFormat(), useShiftWords(), useToday()];
  const [shownDate, setShownDate] = useState(today);
  const [search, setSearch] = useState<string>();
  const [onlyShortRest, setOnlyShortRest] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { chosen, toggle, clear } = useChosenDays();

  const weekStart = weekStartOf(shownDate, workspace.weekend);
  const { data: everyone, holidays = {}, ...week } = useRotaWeek(weekStart);
  useWeekAtHand(addDays(weekStart, -7), everyone !== undefined);
  useWeekAtHand(addDays(weekStart, 7), everyone !== undefined);
  const shifts = useShifts().data;
  const colorOf = useMemo(() => shiftColors(shifts), [shifts]);

  const tired = useMemo(() => everyone?.filter(hasShortRest) ?? [], [everyone]);
  const rows = useMemo(() => {
    const listed = onlyShortRest && tired.length > 0 ? tired : (everyone ?? []);
    if (!search) return listed;
    return listed.filter(({ person }) =>
      matchesSearch(`${person.name} ${person.jobTitle}`, search),
    );
  }, [everyone, tired, onlyShortRest, search]);

  function show(date: string) {
    clear();
    setShownDate(date);
  }
  const close = () => setSheet(undefined);
  const opens = (name: OpenSheet) => ({ disabled: !everyone, onPress: () => setSheet(name) });

  const stepper = (
    <Stepper
      unit="week"
      label={words.dates(weekStart, addDays(weekStart, 6))}
      onStep={(weeks) => show(addDays(weekStart, 7 * weeks))}
      onPress={() => setSheet('week')}
    />
  );
  // It takes no line of its own, or the cells would move under the thumb as it comes and goes.
  const restWarning = tired.length > 0 && (
    <Button
      kind={onlyShortRest ? 'gold' : 'tinted'}
      tone="warning"
      icon="moon"
      label={String(tired.length)}
      name={t('rota.shortRest', { hours: leastRestHours, people: tired.length })}
      onPress={() => setOnlyShortRest(!onlyShortRest)}
    />
  );
  const actions = (
    <Row gap={isWide ? 'sm' : 'none'}>
      {isWide && restWarning}
      <LiveMark />
      {isWide && <View style={styles.stepper}>{stepper}</View>}
      {isWide && <Button kind="tinted" icon="copy" label={t('repeat.copy')} {...opens('copy')} />}
      <IconButton
        icon={search === undefined ? 'search' : 'x'}
        label={t(search === undefined ? 'common:search' : 'rota.closeSearch')}
        onPress={() => setSearch(search === undefined ? '' : undefined)}
      />
      <Menu
        label={t('rota.more')}
        items={[
          !isWide && { icon: 'copy', label: t('repeat.copy'), ...opens('copy') },
          { icon: 'repeat', label: t('repeat.repeat'), ...opens('repeat') },
          { icon: 'printer', label: t('rota.print'), ...opens('print') },
          { icon: 'user-plus', label: t('assign.title'), ...opens('assign') },
          { icon: 'shuffle', label: t('swap.title'), ...opens('swap') },
          {
            icon: 'clock',
            label: t('shifts.title'),
            onPress: () => pages.open('team-attendance/shifts'),
          },
          {
            icon: 'sun',
            label: t('holidays.title'),
            onPress: () => pages.open('team-attendance/holidays'),
          },
        ]}
      />
    </Row>
  );
  const holidayDates = datesOfWeek(weekStart).filter((date) => date in holidays);

  return (
    <Column grow gap="none">
      <Column gap="xs" style={styles.head}>
        <PageTitle title={t('rota.title')} action={actions} />
        {!isWide && (
          <Row>
            <Column grow>{stepper}</Column>
            {restWarning}
          </Row>
        )}
        {search !== undefined && (
          <SearchInput label={t('rota.search')} value={search} onChange={setSearch} />
        )}
        {shifts?.length === 0 && (
          <Button kind="tinted" icon="plus" label={t('rota.firstShift')} {...opens('shift')} />
        )}
        {rows === tired && (
          <Note
            tone="warning"
            icon="moon"
            label={t('rota.onlyShortRest', { hours: leastRestHours })}
          />
        )}
        {holidayDates.length > 0 && (
          <Row wrap>
            {holidayDates.map((date) => (
              <Badge key={date} tone="gold" label={`${format.date(date)} · ${holidays[date]}`} />
            ))}
          </Row>
        )}
        {everyone ? <RefetchFailure {...week} /> : <NotLoaded {...week} />}
        {everyone && rows.length === 0 && (
          <Empty icon="users" message={t(search ? 'common:nothingFound' : 'assign.empty')} />
        )}
      </Column>
      {rows.length > 0 && (
        <RotaGrid {...{ weekStart, today, rows, holidays, chosen, colorOf }} onToggle={toggle} />
      )}
      {everyone && chosen.size > 0 && (
        <GiveBar
          rows={everyone}
          chosen={chosen}
          shifts={shifts ?? []}
          colorOf={colorOf}
          onDone={clear}
        />
      )}

      {sheet === 'week' && (
        <DatePicker title={t('rota.goTo')} value={shownDate} onPick={show} onClose={close} />
      )}
      {(sheet === 'copy' || sheet === 'repeat') && (
        <RepeatSheet
          kind={sheet}
          weekStart={weekStart}
          people={rows
            .filter(({ id }) => mayActOn(workspace, id))
            .map(({ id, person }) => ({ value: id, label: person.name, caption: person.jobTitle }))}
          onClose={close}
        />
      )}
      {sheet === 'print' && (
        <PdfSheet
          label={t('rota.print')}
          print={(wording) =>
            rotaPrintout({ orgName: workspace.name, weekStart, rows, holidays }, wording)
          }
          onClose={close}
        />
      )}
      {sheet === 'assign' && <AssignSheet onClose={close} />}
      {sheet === 'swap' && <SwapSheet onClose={close} />}
      {sheet === 'shift' && <ShiftSheet onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  stepper: { width: 300 },
});
