import type { Mark } from '@ttpm/domain/attendance/marks';
import type { DayState, ExportQuery } from '@ttpm/domain/attendance/schemas';
import { stateNames } from '@ttpm/domain/attendance/stateNames';

/** Each layout's column headings, and the words for states and marks. */
type Words = Record<ExportQuery['layout'], string[]> & {
  states: Record<DayState, string>;
  marks: Record<Mark, string>;
};

export const exportWords: Record<ExportQuery['language'], Words> = {
  en: {
    days: [
      'Name',
      'Work date',
      'State',
      'Shift',
      'Check-in',
      'Check-out',
      'Minutes',
      'Hours',
      'Late minutes',
      'Left early minutes',
      'Marks',
      'Correction reason',
    ],
    totals: [
      'Name',
      'Days present',
      'Minutes',
      'Hours',
      'Late minutes',
      'Absences',
      'Leave days',
      'Unresolved days',
    ],
    states: stateNames.en,
    marks: {
      late: 'Late',
      left_early: 'Left early',
      corrected: 'Corrected',
      voided: 'Voided',
      recorded_offline: 'Recorded offline',
      unconfirmed: 'Unconfirmed',
      during_leave: 'During leave',
      on_day_off: 'On a day off',
    },
  },
  ar: {
    days: [
      'الاسم',
      'يوم العمل',
      'الحالة',
      'المناوبة',
      'الحضور',
      'الانصراف',
      'الدقائق',
      'الساعات',
      'دقائق التأخير',
      'دقائق الانصراف المبكر',
      'ملاحظات',
      'سبب التصحيح',
    ],
    totals: [
      'الاسم',
      'أيام الحضور',
      'الدقائق',
      'الساعات',
      'دقائق التأخير',
      'أيام الغياب',
      'أيام الإجازة',
      'أيام معلّقة',
    ],
    states: stateNames.ar,
    marks: {
      late: 'متأخر',
      left_early: 'انصراف مبكر',
      corrected: 'مصحَّح',
      voided: 'ملغى',
      recorded_offline: 'سُجّل دون اتصال',
      unconfirmed: 'غير مؤكد',
      during_leave: 'أثناء الإجازة',
      on_day_off: 'في يوم راحة',
    },
  },
};
