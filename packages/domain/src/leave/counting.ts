import { datesFrom } from '../calendar';
import { isEmployedOn, type Employment } from '../payroll/employment';
import { Refusal } from '../refusal';
import type { WorkCalendar } from '../schedule/schemas';
import { workingDates } from '../schedule/workCalendar';
import type { Span } from './schemas';

/** The length of a day for someone with no shift. */
const plainDayMinutes = 8 * 60;

/** What decides which dates of one person's leave count. */
export interface LeaveFacts {
  calendar: WorkCalendar;
  employment: Employment;
  worked: { date: string; workedMinutes: number; scheduledMinutes: number | null }[];
}

/** The working days of a span in employment, less those of which at least half was worked. */
export function leaveDatesIn({ startDate, endDate }: Span, facts: LeaveFacts): string[] {
  const worked = facts.worked
    .filter((day) => day.workedMinutes * 2 >= (day.scheduledMinutes || plainDayMinutes))
    .map(({ date }) => date);
  return workingDates(facts.calendar, startDate, endDate).filter(
    (date) => isEmployedOn(facts.employment, date) && !worked.includes(date),
  );
}

/** Those of the leave dates that cost a day: never more than were approved, and those first. */
export function countedAmong(leaveDates: string[], approvedDates: string[]): string[] {
  const approved = leaveDates.filter((date) => approvedDates.includes(date));
  const added = leaveDates.filter((date) => !approvedDates.includes(date));
  return [...approved, ...added].slice(0, approvedDates.length).sort();
}

/** The dates of a span on which the person is employed. */
export const employedDatesIn = ({ startDate, endDate }: Span, employment: Employment) =>
  datesFrom(startDate, endDate).filter((date) => isEmployedOn(employment, date));

/** What a device can count with: it knows the calendar, but no hire dates or hours worked. */
export const calendarOnly = (calendar: WorkCalendar): LeaveFacts => ({
  calendar,
  employment: { hireDate: null, lastDay: null, gaps: [], invitedOn: null },
  worked: [],
});

/** The days that a request would take, of which there must be one at least. */
export function countRequest(span: Span, facts: LeaveFacts): string[] {
  const { startDate, endDate } = span;
  if (employedDatesIn(span, facts.employment).length < datesFrom(startDate, endDate).length) {
    throw new Refusal(
      'leave_outside_employment',
      'Leave must lie between the hire date and the last day.',
    );
  }
  const dates = leaveDatesIn(span, facts);
  if (dates.length > 0) return dates;
  throw workingDates(facts.calendar, startDate, endDate).length > 0
    ? new Refusal('leave_already_worked', 'At least half of each of those days was worked.')
    : new Refusal('no_working_days', 'Those dates hold no working day.');
}
