import { totalsOf } from '@ttpm/domain/attendance/day';
import type { PersonMonth, Timesheet, Totals } from '@ttpm/domain/attendance/schemas';
import { rangeOfMonth } from '@ttpm/domain/calendar';
import type { ReadContext } from '../http/context';
import { personToRead } from '../schedule/access';
import { layOutDays, loadDays } from './days';
import { fromRow, recordsIn } from './records';

export async function readPersonMonth(
  context: ReadContext,
  query: { month: string; employeeId?: string },
): Promise<PersonMonth> {
  const employeeId = await personToRead(context, query.employeeId);
  const sheet = await loadDays(context, { ...rangeOfMonth(query.month), employeeId });
  const days = sheet.flatMap((own) => own.days);
  return { days, totals: totalsOf(days) };
}

export async function readTimesheet(
  context: ReadContext,
  { month }: { month: string },
): Promise<Timesheet> {
  const range = rangeOfMonth(month);
  const figures = await recordsIn(context, range)
    .select(['employeeId', 'date', 'minutes', 'openUntil', 'lateMinutes', 'unconfirmed'])
    .execute();
  const sheet = await layOutDays(context, range, figures.map(fromRow));
  return {
    rows: sheet.map(({ person: { employeeId, name }, days }) => ({
      employeeId,
      name,
      states: days.map(({ state }) => state),
      minutes: days.map(({ record }) => record?.minutes ?? 0),
      lateMinutes: days.map(({ record }) => record?.lateMinutes ?? 0),
      totals: totalsOf(days),
    })),
  };
}

/** Each person's totals for a month by Employee id, absences and missing check-outs among them. */
export async function loadMonthTotals(
  context: ReadContext,
  month: string,
): Promise<Map<string, Totals>> {
  const { rows } = await readTimesheet(context, { month });
  return new Map(rows.map(({ employeeId, totals }) => [employeeId, totals]));
}
