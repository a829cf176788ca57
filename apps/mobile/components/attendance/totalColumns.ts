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
  { name: 'minutes', isTime: true },
  { name: 'lateMinutes', isTime: true, warns: 'warning' },
  { name: 'absences', warns: 'danger' },
  { name: 'unresolved', warns: 'danger' },
  { name: 'leaveDays' },
];
