import { countedMinutes } from '@ttpm/domain/attendance/measure';
import { lateMinutesOf } from '@ttpm/domain/attendance/totals';
import type { Totals } from '@ttpm/domain/attendance/schemas';
import { monthOf } from '@ttpm/domain/calendar';
import { month as monthField } from '@ttpm/domain/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Card, Fact } from '@/components/ui/Card';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { QueryView } from '@/components/ui/States';
import { MonthStepper } from '@/components/ui/Stepper';
import { dayPage } from '@/hooks/attendance/paths';
import { usePersonMonth, useToday } from '@/hooks/attendance/useDays';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { DayCell, Legend } from './DayCell';
import { totalColumns } from './totalColumns';

function MonthTotals({ totals }: { totals: Totals }) {
  const { t } = useTranslation('attendance');
  const { duration } = useTimeWords();
  return (
    <Card>
      {totalColumns.map(({ name, isTime, warns }) => (
        <Fact
          key={name}
          label={t(`totals.${name}`)}
          value={isTime ? duration(totals[name]) : String(totals[name])}
          tone={totals[name] > 0 ? warns : undefined}
        />
      ))}
    </Card>
  );
}

/** A colleague's month, or the user's own. */
export function MonthCalendar({ employeeId, opensAt }: { employeeId?: string; opensAt?: string }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const pages = usePages();
  const today = useToday();
  const ownId = useWorkspace().employeeId ?? '';
  const [month, setMonth] = useState(monthField.safeParse(opensAt).data ?? monthOf(today));
  return (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={usePersonMonth(employeeId ?? ownId, month)}>
        {({ days, totals }) => (
          <>
            <MonthGrid
              month={month}
              renderDay={(date) => {
                const day = days.find((each) => each.date === date);
                return (
                  day && (
                    <DayCell
                      date={date}
                      state={day.state}
                      minutes={day.record ? countedMinutes(day.record) : 0}
                      lateMinutes={lateMinutesOf(day)}
                      overtimeMinutes={day.record?.overtimeMinutes ?? 0}
                      isToday={date === today}
                      name={format.day(date)}
                      onPress={() => pages.open(dayPage(employeeId, date))}
                    />
                  )
                );
              }}
            />
            <Legend />
            {days[0]?.isClosed && <Note icon="lock" label={t('closing.isClosed')} />}
            <MonthTotals totals={totals} />
          </>
        )}
      </QueryView>
    </>
  );
}
