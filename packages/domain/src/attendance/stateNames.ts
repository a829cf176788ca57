import type { Language } from '../accounts/schemas';
import type { DayState } from './schemas';

/** What a day's state is called, on screen and in the exported timesheet alike. */
export const stateNames: Record<Language, Record<DayState, string>> = {
  en: {
    working: 'Working',
    checked_out: 'Checked out',
    missing_check_out: 'Missing check-out',
    not_in_yet: 'Not in yet',
    absent: 'Absent',
    on_leave: 'On leave',
    holiday: 'Holiday',
    day_off: 'Day off',
    upcoming: 'Upcoming',
    not_employed: 'Not tracked',
  },
  ar: {
    working: 'في العمل',
    checked_out: 'انصرف',
    missing_check_out: 'انصراف غير مسجّل',
    not_in_yet: 'لم يحضر بعد',
    absent: 'غائب',
    on_leave: 'في إجازة',
    holiday: 'عطلة رسمية',
    day_off: 'يوم راحة',
    upcoming: 'قادم',
    not_employed: 'غير محتسب',
  },
};
