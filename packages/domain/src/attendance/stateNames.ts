import type { Language } from '../accounts/schemas';
import type { DayState } from './schemas';

/** What a day's state is called, on screen and in the exported timesheet alike. */
export const stateNames: Record<Language, Record<DayState, string>> = {
  en: {
    working: 'Working',
    on_break: 'On a break',
    checked_out: 'Checked out',
    missing_check_out: 'Missing check-out',
    not_in_yet: 'Not in yet',
    no_show: 'No-show',
    absent: 'Absent',
    excused: 'Excused',
    on_leave: 'On leave',
    holiday: 'Holiday',
    day_off: 'Day off',
    upcoming: 'Upcoming',
    not_employed: 'Not tracked',
  },
  ar: {
    working: 'في العمل',
    on_break: 'في استراحة',
    checked_out: 'انصرف',
    missing_check_out: 'انصراف غير مسجّل',
    not_in_yet: 'لم يحضر بعد',
    no_show: 'تخلّف عن الحضور',
    absent: 'غائب',
    excused: 'غائب بعذر',
    on_leave: 'في إجازة',
    holiday: 'عطلة رسمية',
    day_off: 'يوم راحة',
    upcoming: 'قادم',
    not_employed: 'غير محتسب',
  },
};
