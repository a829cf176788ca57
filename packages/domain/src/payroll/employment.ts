import { datesFrom, firstDayOf, monthOf, rangeOfMonth } from '../calendar';
import { gapOn, type Gap } from '../people/gaps';
import type { LeftOut } from './schemas';

export interface Employment {
  hireDate: string | null;
  lastDay: string | null;
  gaps: Gap[];
  /** The day of the invite that added them, for as long as it has never been accepted. */
  invitedOn: string | null;
}

export function isEmployedOn({ hireDate, lastDay, gaps }: Employment, date: string): boolean {
  return (hireDate ?? date) <= date && date <= (lastDay ?? date) && !gapOn(gaps, date);
}

/** No hire date means employed all along, but an open invite is paid only from its own month. */
export function isPaidOn(person: Employment, date: string): boolean {
  const { hireDate, invitedOn } = person;
  const beforeInvite = !hireDate && invitedOn && date < firstDayOf(monthOf(invitedOn));
  return !beforeInvite && isEmployedOn(person, date);
}

export function datesIn(month: string): string[] {
  const { from, to } = rangeOfMonth(month);
  return datesFrom(from, to);
}

/** Why someone is paid for no day of the month that starts on this date. */
export function whyNotEmployed(
  { hireDate, lastDay, gaps, invitedOn }: Employment,
  firstDay: string,
): Pick<LeftOut, 'reason' | 'date'> {
  const leftOn = lastDay && lastDay < firstDay ? lastDay : gapOn(gaps, firstDay)?.leftOn;
  if (leftOn) return { reason: 'left_earlier', date: leftOn };
  return hireDate
    ? { reason: 'hired_later', date: hireDate }
    : { reason: 'invited_later', date: invitedOn };
}
