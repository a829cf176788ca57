// What leave and payroll need to know of attendance.
import { countedMinutes } from '@ttpm/domain/attendance/measure';
import { shiftTimesOn } from '@ttpm/domain/attendance/plan';
import { shiftOn } from '@ttpm/domain/schedule/workCalendar';
import type { ReadContext } from '../http/context';
import { loadWorkCalendars } from '../schedule/workCalendar';
import { eachPersonsDays } from './days';
import { recordsIn, type Range } from './records';

/** The days with work that counts, each with the shift that was planned for it, leave aside. */
export async function loadWorkedDays(context: ReadContext, range: Range) {
  if (range.employeeIds?.length === 0) return [];
  const rows = await recordsIn(context, range)
    .select(['employeeId', 'date', 'minutes', 'earlierMinutes'])
    .execute();
  const worked = rows.filter((row) => countedMinutes(row) > 0);
  if (worked.length === 0) return [];
  const calendarOf = await loadWorkCalendars(context, range);
  const calendars = new Map(
    [...new Set(worked.map((row) => row.employeeId))].map((id) => [id, calendarOf(id)]),
  );
  return worked.map((row) => {
    const { employeeId, date } = row;
    const calendar = calendars.get(employeeId);
    const shift = calendar && shiftOn(calendar, date);
    const planned = shift && shiftTimesOn(shift, date, context.actor.timeZone);
    return {
      employeeId,
      date,
      workedMinutes: countedMinutes(row),
      scheduledMinutes: planned?.scheduledMinutes ?? null,
    };
  });
}

/** By today's leave and holidays, in a closed month too. */
export async function loadAbsences(context: ReadContext, range: Range) {
  const absences: { employeeId: string; date: string; isExcused: boolean }[] = [];
  if (range.employeeIds?.length === 0) return absences;
  for await (const { person, days } of eachPersonsDays(context, range, { asPlannedNow: true })) {
    for (const { date, state } of days) {
      if (state !== 'absent' && state !== 'excused') continue;
      absences.push({ employeeId: person.employeeId, date, isExcused: state === 'excused' });
    }
  }
  return absences;
}

export async function loadApprovedOvertime(context: ReadContext, range: Range) {
  if (range.employeeIds?.length === 0) return [];
  return recordsIn(context, range)
    .select(['employeeId', 'date', 'overtimeMinutes as minutes', 'overtimeDecidedAt as approvedAt'])
    .where('overtimeStatus', '=', 'approved')
    .$narrowType<{ approvedAt: string }>()
    .execute();
}
