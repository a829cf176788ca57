import type { Mark } from '@ttpm/domain/attendance/marks';
import type { ExportQuery } from '@ttpm/domain/attendance/inputs';
import type { DayState } from '@ttpm/domain/attendance/schemas';
import { stateNames } from '@ttpm/domain/attendance/stateNames';

/** Each layout's column headings, and the words for states and marks. */
type Words = Record<ExportQuery['layout'], string[]> & {
  states: Record<DayState, string>;
  marks: Record<Mark, string>;
};

/** Both layouts end in these. */
const hourHeadings = {
  en: [
    'Scheduled hours',
    'Unpaid break hours',
    'Overtime hours',
    'Approved overtime hours',
    'Short hours',
  ],
  ar: [
    'الساعات المجدولة',
    'ساعات الاستراحة غير المدفوعة',
    'الساعات الإضافية',
    'الساعات الإضافية المعتمدة',
    'الساعات الناقصة',
  ],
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
      ...hourHeadings.en,
    ],
    totals: [
      'Name',
      'Days present',
      'Minutes',
      'Hours',
      'Late minutes',
      'Absences',
      'Leave days',
      'Days to check',
      ...hourHeadings.en,
    ],
    states: stateNames.en,
    marks: {
      late: 'Late',
      late_excused: 'Late, excused',
      left_early: 'Left early',
      overtime_waiting: 'Overtime waiting',
      overtime_approved: 'Overtime approved',
      overtime_declined: 'Overtime declined',
      corrected: 'Corrected',
      voided: 'Cleared',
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
      ...hourHeadings.ar,
    ],
    totals: [
      'الاسم',
      'أيام الحضور',
      'الدقائق',
      'الساعات',
      'دقائق التأخير',
      'أيام الغياب',
      'أيام الإجازة',
      'أيام تحتاج مراجعة',
      ...hourHeadings.ar,
    ],
    states: stateNames.ar,
    marks: {
      late: 'متأخر',
      late_excused: 'متأخر بعذر',
      left_early: 'انصراف مبكر',
      overtime_waiting: 'إضافي بانتظار الموافقة',
      overtime_approved: 'إضافي معتمد',
      overtime_declined: 'إضافي مرفوض',
      corrected: 'مصحَّح',
      voided: 'ممسوح',
      recorded_offline: 'سُجّل دون اتصال',
      unconfirmed: 'غير مؤكد',
      during_leave: 'أثناء الإجازة',
      on_day_off: 'في يوم راحة',
    },
  },
};
