import type { Mark } from '@ttpm/domain/attendance/marks';
import type { CorrectionRequest, DayState } from '@ttpm/domain/attendance/schemas';
import type { Tone } from './theme';

export const tones: Record<DayState | Mark | CorrectionRequest['status'], Tone> = {
  working: 'gold',
  checked_out: 'good',
  missing_check_out: 'danger',
  not_in_yet: 'secondary',
  absent: 'danger',
  on_leave: 'leave',
  holiday: 'link',
  day_off: 'secondary',
  upcoming: 'secondary',
  not_employed: 'secondary',

  late: 'warning',
  left_early: 'warning',
  corrected: 'link',
  voided: 'link',
  recorded_offline: 'secondary',
  unconfirmed: 'warning',
  during_leave: 'leave',
  on_day_off: 'leave',

  pending: 'warning',
  approved: 'good',
  rejected: 'danger',
  withdrawn: 'secondary',
};
