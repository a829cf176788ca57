import type { ExportQuery } from '@ttpm/domain/attendance/schemas';
import { monthOf } from '@ttpm/domain/calendar';
import { matchesSearch } from '@ttpm/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import { Screen } from '@/components/ui/Screen';
import { Empty, ErrorNote, QueryView } from '@/components/ui/States';
import { MonthStepper } from '@/components/ui/Stepper';
import { useTimesheet, useTimesheetExport, useToday } from '@/hooks/attendance/useDays';
import { saveCsv } from '@/services/device/csvFile';
import { Legend } from './DayCell';
import { TimesheetTable } from './TimesheetTable';

/** Each row draws up to 31 buttons, so rows are added a page at a time. */
const peoplePerPage = 30;

export function TimesheetScreen() {
  const { t } = useTranslation(['attendance', 'common']);
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [layout, setLayout] = useState<ExportQuery['layout']>('days');
  const [search, setSearch] = useState('');
  const [maxShown, setMostShown] = useState(peoplePerPage);
  const [exportError, setExportError] = useState<unknown>();
  const { run, isRunning, isOnline } = useTimesheetExport(month);

  function exportCsv() {
    setExportError(undefined);
    run(layout)
      .then(({ fileName, csv }) => saveCsv(fileName, csv))
      .catch(setExportError);
  }

  return (
    <Screen
      title={t('timesheet.title')}
      backTo="team-attendance"
      action={
        <Button
          icon="download"
          label={t('timesheet.export')}
          busy={isRunning}
          disabled={!isOnline}
          onPress={exportCsv}
        />
      }
    >
      <ErrorNote error={exportError} />
      <MonthStepper month={month} onChange={setMonth} />
      <Segments
        label={t('timesheet.shows')}
        value={layout}
        onChange={setLayout}
        options={(['days', 'totals'] as const).map((value) => ({
          value,
          label: t(`timesheet.${value}`),
        }))}
      />
      <SearchInput label={t('grid.search')} value={search} onChange={setSearch} />
      {layout === 'days' && <Legend />}
      <QueryView query={useTimesheet(month)}>
        {({ rows }) => {
          const found = rows.filter(({ name }) => matchesSearch(name, search));
          if (found.length === 0) return <Empty icon="users" message={t('common:nothingFound')} />;
          return (
            <>
              <TimesheetTable
                rows={found.slice(0, maxShown)}
                shows={layout}
                month={month}
                today={today}
              />
              {found.length > maxShown && (
                <Button
                  kind="outlined"
                  label={t('timesheet.more', { number: found.length - maxShown })}
                  onPress={() => setMostShown(maxShown + peoplePerPage)}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
