import { nextChangeOf } from '@ttpm/domain/attendance/live';
import { countedMinutes } from '@ttpm/domain/attendance/measure';
import type { Totals } from '@ttpm/domain/attendance/schemas';
import type { PersonMonth, Timesheet, TimesheetRow } from '@ttpm/domain/attendance/sheets';
import { lateMinutesOf, totalsOf } from '@ttpm/domain/attendance/totals';
import { rangeOfMonth } from '@ttpm/domain/calendar';
import type { ReadContext } from '../http/context';
import { personToRead } from '../schedule/access';
import { isMonthClosed } from './closedMonths';
import { eachPersonsDays, loadOwnDays, momentIn } from './days';

export async function readPersonMonth(
  context: ReadContext,
  query: { month: string; employeeId?: string },
): Promise<PersonMonth> {
  const employeeIds = [await personToRead(context, query.employeeId)];
  const { days } = await loadOwnDays(context, { ...rangeOfMonth(query.month), employeeIds });
  return { days, totals: totalsOf(days), changesAt: nextChangeOf(days, momentIn(context)) };
}

export async function readTimesheet(
  context: ReadContext,
  { month }: { month: string },
): Promise<Timesheet> {
  const moment = momentIn(context);
  const rows: TimesheetRow[] = [];
  const watched = [];
  for await (const { person, days } of eachPersonsDays(context, rangeOfMonth(month))) {
    rows.push({
      employeeId: person.employeeId,
      name: person.name,
      states: days.map(({ state }) => state),
      minutes: days.map(({ record }) => (record ? countedMinutes(record) : 0)),
      lateMinutes: days.map(lateMinutesOf),
      overtimeMinutes: days.map(({ record }) => record?.overtimeMinutes ?? 0),
      totals: totalsOf(days),
    });
    watched.push(...days.filter(({ dueAt, record }) => dueAt ?? record?.openUntil));
  }
  const isClosed = await isMonthClosed(context, month);
  return { rows, isClosed, changesAt: nextChangeOf(watched, moment) };
}

/** Each person's totals for a month by Employee id, absences and missing check-outs among them. */
export async function loadMonthTotals(
  context: ReadContext,
  month: string,
): Promise<Map<string, Totals>> {
  const { rows } = await readTimesheet(context, { month });
  return new Map(rows.map(({ employeeId, totals }) => [employeeId, totals]));
}
