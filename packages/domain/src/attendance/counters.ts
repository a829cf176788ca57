import { compareNames } from '../names';
import type { DayState } from './schemas';
import type { GridRow } from './sheets';
import { lateMinutesOf } from './totals';

const missing: DayState[] = ['no_show', 'absent'];

/** Someone whose check-in waits for a manager has come in, whatever their record says. */
const isMissing = ({ state, isAskedIn }: GridRow) => missing.includes(state) && !isAskedIn;

/** The daily grid's counters, each of which is also its filter. */
export const counters = {
  working: ({ state }) => state === 'working',
  on_break: ({ state }) => state === 'on_break',
  late: (row) => lateMinutesOf(row) > 0,
  missing: isMissing,
  missing_check_out: ({ state }) => state === 'missing_check_out',
  not_in_yet: ({ state }) => state === 'not_in_yet',
  checked_out: ({ state }) => state === 'checked_out',
  on_leave: ({ state }) => state === 'on_leave',
} satisfies Record<string, (row: GridRow) => boolean>;

export type Counter = keyof typeof counters;

const problemsFirst = [
  counters.missing,
  counters.missing_check_out,
  (row: GridRow) => row.isAskedIn,
  counters.late,
  counters.on_break,
  counters.working,
  counters.not_in_yet,
  counters.checked_out,
  () => true,
];

export const urgencyOf = (row: GridRow) => problemsFirst.findIndex((applies) => applies(row));

export const compareRows = (a: GridRow, b: GridRow) =>
  urgencyOf(a) - urgencyOf(b) || compareNames(a, b);
