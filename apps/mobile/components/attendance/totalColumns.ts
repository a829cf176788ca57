import type { Totals } from '@ttpm/domain/attendance/schemas';
import type { Tone } from '@/constants/theme';

interface TotalColumn {
  name: Exclude<keyof Totals, 'missingCheckOuts'>;
  isTime?: true;
  /** The colour of a value above zero. */
  warns?: Tone;
}

export const totalColumns: TotalColumn[] = [
  { name: 'daysPresent' },
  { name: 'scheduledMinutes', isTime: true },
  { name: 'minutes', isTime: true },
  { name: 'breakMinutes', isTime: true },
  { name: 'overtimeMinutes', isTime: true, warns: 'gold' },
  { name: 'approvedOvertimeMinutes', isTime: true, warns: 'good' },
  { name: 'shortMinutes', isTime: true, warns: 'warning' },
  { name: 'lateMinutes', isTime: true, warns: 'warning' },
  { name: 'absences', warns: 'danger' },
  { name: 'unresolved', warns: 'danger' },
  { name: 'leaveDays' },
];
