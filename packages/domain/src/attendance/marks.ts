import type { Day } from './schemas';

export type Mark =
  | 'late'
  | 'left_early'
  | 'corrected'
  | 'voided'
  | 'recorded_offline'
  | 'unconfirmed'
  | 'during_leave'
  | 'on_day_off';

/** What is worth saying about a day beside its state. */
export function marksOf({ record, timeOff }: Pick<Day, 'record' | 'timeOff'>): Mark[] {
  if (!record) return [];
  if (!record.checkIn) return ['voided'];
  const marks: [Mark, unknown][] = [
    ['late', record.lateMinutes],
    ['left_early', record.leftEarlyMinutes],
    ['corrected', record.correctedAt],
    ['recorded_offline', record.checkInReceivedAt ?? record.checkOutReceivedAt],
    ['unconfirmed', record.unconfirmed],
    [timeOff === 'on_leave' ? 'during_leave' : 'on_day_off', timeOff],
  ];
  return marks.flatMap(([mark, applies]) => (applies ? [mark] : []));
}
