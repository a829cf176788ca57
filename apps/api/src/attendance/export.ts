import type { ExportQuery } from '@ttpm/domain/attendance/inputs';
import { marksOf } from '@ttpm/domain/attendance/marks';
import type { Day, Totals } from '@ttpm/domain/attendance/schemas';
import { totalsOf } from '@ttpm/domain/attendance/totals';
import { rangeOfMonth } from '@ttpm/domain/calendar';
import { csvLines, figure, toCsv, type Cell, type CsvFile } from '@ttpm/domain/csv';
import { matchesSearch } from '@ttpm/domain/text';
import { wallTime } from '@ttpm/domain/zones';
import type { ReadContext } from '../http/context';
import { personToRead } from '../schedule/access';
import { eachPersonsDays } from './days';
import { exportWords } from './exportWords';

const toHours = (minutes: number) => Math.round((minutes * 100) / 60) / 100;

const hourCells = (totals: Totals) =>
  [
    totals.scheduledMinutes,
    totals.breakMinutes,
    totals.overtimeMinutes,
    totals.approvedOvertimeMinutes,
    totals.shortMinutes,
  ].map(toHours);

function totalCells(days: Day[]): Cell[] {
  const totals = totalsOf(days);
  const { daysPresent, minutes, lateMinutes, absences, leaveDays, unresolved } = totals;
  return [
    daysPresent,
    minutes,
    toHours(minutes),
    lateMinutes,
    absences,
    leaveDays,
    unresolved,
    ...hourCells(totals),
  ];
}

/** Reading a zone's clock is slow, and colleagues come and go in the same few minutes. */
function wallClockIn(timeZone: string) {
  const known = new Map<string, string>();
  return (instant: string | null | undefined): Cell => {
    if (!instant) return null;
    const minute = instant.slice(0, 'YYYY-MM-DDTHH:MM'.length);
    let shown = known.get(minute);
    if (!shown) {
      const { date, time } = wallTime(instant, timeZone);
      known.set(minute, (shown = `${date} ${time}`));
    }
    return figure(shown);
  };
}

export async function exportTimesheet(
  context: ReadContext,
  { month, layout, language, search, employeeId }: ExportQuery,
): Promise<CsvFile> {
  const words = exportWords[language];
  const wall = wallClockIn(context.actor.timeZone);

  function dayCells(day: Day): Cell[] {
    const { date, state, shift, record } = day;
    const totals = totalsOf([day]);
    const minutes = record?.minutes ?? (totals.minutes || null);
    return [
      figure(date),
      words.states[state],
      shift?.name ?? null,
      wall(record?.checkIn),
      wall(record?.checkOut),
      minutes,
      minutes === null ? null : toHours(minutes),
      record && totals.lateMinutes,
      record?.leftEarlyMinutes ?? null,
      marksOf(day)
        .map((mark) => words.marks[mark])
        .join(' / '),
      record?.reason ?? record?.excuse ?? null,
      ...hourCells(totals),
    ];
  }

  const employeeIds = employeeId ? [await personToRead(context, employeeId)] : undefined;
  let csv = toCsv([words[layout]]);
  for await (const { person, days } of eachPersonsDays(context, {
    ...rangeOfMonth(month),
    employeeIds,
  })) {
    if (!matchesSearch(person.name, search)) continue;
    const rows =
      layout === 'totals'
        ? [totalCells(days)]
        : days
            .filter(({ state }) => state !== 'not_employed' && state !== 'upcoming')
            .map(dayCells);
    csv += csvLines(rows.map((cells) => [person.name, ...cells]));
  }
  return { fileName: `timesheet-${month}-${layout}.csv`, csv };
}
