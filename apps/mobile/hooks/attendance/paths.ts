import type { Area } from '@ttpm/domain/events';

/** Everything that a day's state depends on. */
export const dayAreas: Area[] = ['attendance', 'schedule', 'leave', 'people'];

/** Names a day in the queue, which may be corrected before it has a record. */
export const dayKey = (employeeId: string, date: string) => `${employeeId}/${date}`;

export const dayPage = (employeeId: string | undefined, date: string) =>
  employeeId ? `team-attendance/${employeeId}/${date}` : `attendance/day/${date}`;

export const monthPage = (employeeId: string, month: string) =>
  `team-attendance/${employeeId}?month=${month}`;
