import type { GridRow } from './schemas';

/** The daily grid's counters, each of which is also its filter. */
export const counters = {
  working: ({ state, stillWorking }) => state === 'working' || stillWorking !== null,
  late: ({ record }) => Boolean(record?.lateMinutes),
  not_in_yet: ({ state, stillWorking }) => state === 'not_in_yet' && !stillWorking,
  absent: ({ state }) => state === 'absent',
  checked_out: ({ state }) => state === 'checked_out',
  on_leave: ({ state }) => state === 'on_leave',
  missing_check_out: ({ state }) => state === 'missing_check_out',
} satisfies Record<string, (row: GridRow) => boolean>;

export type Counter = keyof typeof counters;
