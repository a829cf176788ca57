import type { ExportQuery } from '@ttpm/domain/attendance/inputs';
import { datesFrom, firstDayOf, lastDayOf, monthOf } from '@ttpm/domain/calendar';
import { matchesSearch } from '@ttpm/domain/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { PageTitle } from '@/components/ui/Screen';
import { Empty, QueryView } from '@/components/ui/States';
import { MonthStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTimesheet, useTimesheetExport, useToday } from '@/hooks/attendance/useDays';
import { leftToRight } from '@/hooks/ui/useFormat';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useCan } from '@/hooks/workspaces/useWorkspace';
import { CloseMonthSheet, ReopenMonthSheet } from './ClosingSheet';
import { SearchToggle } from './SearchToggle';
import { TimesheetDays } from './TimesheetDays';
import { TimesheetTotals } from './TimesheetTotals';

const daysOnPhone = 7;

function weeksOf(month: string): string[][] {
  const dates = datesFrom(firstDayOf(month), lastDayOf(month));
  return Array.from({ length: Math.ceil(dates.length / daysOnPhone) }, (_, week) =>
    dates.slice(week * daysOnPhone, (week + 1) * daysOnPhone),
  );
}

const weekLabel = (week: string[]) =>
  leftToRight([...new Set([week[0], week.at(-1)])].map((date) => Number(date?.slice(8))).join('–'));

/** Whether a finished month is closed, with the button that changes it for those who may. */
function ClosingLine({ month, isClosed }: { month: string; isClosed: boolean }) {
  const { t } = useTranslation('attendance');
  const [sheet, setSheet] = useState<'close' | 'reopen'>();
  const offered = isClosed ? 'reopen' : 'close';
  const dismiss = () => setSheet(undefined);
  return (
    <Row spread>
      {isClosed ? (
        <Badge tone="good" icon="lock" label={t('closing.closed')} />
      ) : (
        <Text tone="secondary">{t('closing.open')}</Text>
      )}
      {useCan('closeAttendanceMonth') && (
        <Button
          kind="tinted"
          icon={isClosed ? 'unlock' : 'lock'}
          label={t(`closing.${offered}`)}
          onPress={() => setSheet(offered)}
        />
      )}
      {sheet === 'close' && <CloseMonthSheet month={month} onClose={dismiss} />}
      {sheet === 'reopen' && <ReopenMonthSheet month={month} onClose={dismiss} />}
    </Row>
  );
}

export function TimesheetScreen() {
  const { t } = useTranslation(['attendance', 'common']);
  const today = useToday();
  const isWide = useIsWide();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const [month, setMonth] = useState(monthOf(today));
  const [layout, setLayout] = useState<ExportQuery['layout']>('days');
  const [search, setSearch] = useState<string>();
  const [dateInView = today, setDateInView] = useState<string>();
  const csv = useTimesheetExport({ month, layout, search: search ?? '' });
  const sheet = useTimesheet(month);

  const weeks = useMemo(() => weeksOf(month), [month]);
  const week = weeks.find((dates) => dates.includes(dateInView)) ?? weeks[0];
  const dates = useMemo(() => (isWide ? weeks.flat() : (week ?? [])), [isWide, weeks, week]);
  const found = useMemo(
    () => sheet.data?.rows.filter(({ name }) => !search || matchesSearch(name, search)) ?? [],
    [sheet.data, search],
  );

  const closing = sheet.data && month < monthOf(today) && (
    <ClosingLine month={month} isClosed={sheet.data.isClosed} />
  );
  return (
    <Column grow gap="sm" style={{ padding: space.lg, paddingBottom }}>
      <PageTitle
        title={t('timesheet.title')}
        backTo="team-attendance"
        action={
          <Row gap="xs">
            <SearchToggle search={search} onChange={setSearch} />
            <Button {...csv} name={csv.label} label={isWide ? csv.label : 'CSV'} />
          </Row>
        }
      />
      <Row wrap>
        <Column style={{ flexGrow: isWide ? 0 : 1, flexBasis: isWide ? 280 : 224 }}>
          <MonthStepper month={month} onChange={setMonth} />
        </Column>
        <Column style={{ flexGrow: isWide ? 0 : 1, minWidth: isWide ? 200 : undefined }}>
          <Segments
            label={t('timesheet.shows')}
            value={layout}
            onChange={setLayout}
            options={(['days', 'totals'] as const).map((value) => ({
              value,
              label: t(`timesheet.${value}`),
            }))}
          />
        </Column>
        {isWide && (
          <Row grow style={{ justifyContent: 'flex-end' }}>
            {closing}
          </Row>
        )}
      </Row>
      {search !== undefined && (
        <SearchInput label={t('grid.search')} value={search} onChange={setSearch} />
      )}
      {!isWide && closing}
      {!isWide && layout === 'days' && (
        <Segments
          label={t('timesheet.week')}
          value={week?.[0]}
          onChange={setDateInView}
          options={weeks.map((each) => ({ value: each[0], label: weekLabel(each) }))}
        />
      )}
      <QueryView query={sheet}>
        {() => {
          if (found.length === 0) return <Empty icon="users" message={t('common:nothingFound')} />;
          if (layout === 'totals') return <TimesheetTotals rows={found} month={month} />;
          return <TimesheetDays rows={found} dates={dates} today={today} />;
        }}
      </QueryView>
    </Column>
  );
}
