import type { Counter } from '@ttpm/domain/attendance/counters';
import type { Mark } from '@ttpm/domain/attendance/marks';
import type { Break, CorrectionRequest, DayState } from '@ttpm/domain/attendance/schemas';
import type { Tone } from './theme';

type Toned = DayState | Counter | Mark | Break['kind'] | CorrectionRequest['status'];

export const tones: Record<Toned, Tone> = {
  working: 'gold',
  on_break: 'leave',
  checked_out: 'good',
  missing_check_out: 'danger',
  not_in_yet: 'secondary',
  no_show: 'danger',
  missing: 'danger',
  absent: 'danger',
  excused: 'link',
  on_leave: 'leave',
  holiday: 'link',
  day_off: 'secondary',
  upcoming: 'secondary',
  not_employed: 'secondary',

  late: 'warning',
  late_excused: 'link',
  left_early: 'warning',
  overtime_waiting: 'warning',
  overtime_approved: 'good',
  overtime_declined: 'secondary',
  corrected: 'link',
  voided: 'link',
  recorded_offline: 'secondary',
  unconfirmed: 'warning',
  during_leave: 'leave',
  on_day_off: 'leave',

  lunch: 'lunch',
  short: 'leave',
  away: 'secondary',

  pending: 'warning',
  approved: 'good',
  rejected: 'danger',
  withdrawn: 'secondary',
};
