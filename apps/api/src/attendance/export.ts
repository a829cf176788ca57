import { toCsv, type Cell } from '@ttpm/domain/attendance/csv';
import { totalsOf } from '@ttpm/domain/attendance/day';
import { marksOf } from '@ttpm/domain/attendance/marks';
import type { Day, ExportQuery, TimesheetExport } from '@ttpm/domain/attendance/schemas';
import { rangeOfMonth } from '@ttpm/domain/calendar';
import { wallTime } from '@ttpm/domain/zones';
import type { ReadContext } from '../http/context';
import { loadDays } from './days';
import { exportWords } from './exportWords';

const toHours = (minutes: number) => Math.round((minutes * 100) / 60) / 100;

export async function exportTimesheet(
  context: ReadContext,
  { month, layout, language }: ExportQuery,
): Promise<TimesheetExport> {
  const words = exportWords[language];
  const sheet = await loadDays(context, rangeOfMonth(month));

  // Reading a zone's clock is slow, and colleagues come and go in the same few minutes.
  const wallTimes = new Map<string, string>();
  function wall(instant: string | null | undefined): Cell {
    if (!instant) return null;
    const minute = instant.slice(0, 'YYYY-MM-DDTHH:MM'.length);
    let shown = wallTimes.get(minute);
    if (!shown) {
      const { date, time } = wallTime(instant, context.actor.timeZone);
      wallTimes.set(minute, (shown = `${date} ${time}`));
    }
    return shown;
  }

  function dayCells(day: Day): Cell[] {
    const { date, state, shift, record } = day;
    const minutes = record?.minutes ?? null;
    return [
      date,
      words.states[state],
      shift?.name ?? null,
      wall(record?.checkIn),
      wall(record?.checkOut),
      minutes,
      minutes === null ? null : toHours(minutes),
      record?.lateMinutes ?? null,
      record?.leftEarlyMinutes ?? null,
      marksOf(day)
        .map((mark) => words.marks[mark])
        .join(' / '),
      record?.reason ?? null,
    ];
  }

  function totalCells(days: Day[]): Cell[] {
    const { daysPresent, minutes, lateMinutes, absences, leaveDays, unresolved } = totalsOf(days);
    return [daysPresent, minutes, toHours(minutes), lateMinutes, absences, leaveDays, unresolved];
  }

  const rows = sheet.flatMap(({ person: { name }, days }) =>
    layout === 'totals'
      ? [[name, ...totalCells(days)]]
      : days
          .filter(({ state }) => state !== 'not_employed' && state !== 'upcoming')
          .map((day) => [name, ...dayCells(day)]),
  );
  return { fileName: `timesheet-${month}-${layout}.csv`, csv: toCsv([words[layout], ...rows]) };
}
