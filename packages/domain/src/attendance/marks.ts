import type { Day } from './schemas';

export type Mark =
  | 'late'
  | 'late_excused'
  | 'left_early'
  | 'overtime_waiting'
  | 'overtime_approved'
  | 'overtime_declined'
  | 'corrected'
  | 'voided'
  | 'recorded_offline'
  | 'unconfirmed'
  | 'during_leave'
  | 'on_day_off';

/** What is worth saying about a day beside its state. */
export function marksOf({ record, timeOff }: Pick<Day, 'record' | 'timeOff'>): Mark[] {
  if (!record?.checkIn) return record?.correctedAt ? ['voided'] : [];
  const { checkInReceivedAt, checkOutReceivedAt, breakReceivedAt, overtimeStatus } = record;
  const marks: [Mark, unknown][] = [
    [record.excuse ? 'late_excused' : 'late', record.lateMinutes],
    ['left_early', record.leftEarlyMinutes],
    [`overtime_${overtimeStatus ?? 'waiting'}`, overtimeStatus],
    ['corrected', record.correctedAt],
    ['recorded_offline', checkInReceivedAt ?? checkOutReceivedAt ?? breakReceivedAt],
    ['unconfirmed', record.unconfirmed],
    [timeOff === 'on_leave' ? 'during_leave' : 'on_day_off', timeOff],
  ];
  return marks.flatMap(([mark, applies]) => (applies ? [mark] : []));
}
