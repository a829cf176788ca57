import { accountEdits } from './accounts/edits';
import { attendanceEdits } from './attendance/edits';
import { bellEdits } from './bell/edits';
import { booksEdits } from './books/edits';
import { leaveEdits } from './leave/edits';
import { organizationEdits } from './organizations/edits';
import { payrollEdits } from './payroll/edits';
import { peopleEdits } from './people/edits';
import { projectEdits } from './projects/edits';
import { scheduleEdits } from './schedule/edits';
import { taskEdits } from './tasks/edits';

/** Every kind of edit that can wait in the queue. Devices store these names, so they never change. */
export const editKinds = {
  ...accountEdits,
  ...attendanceEdits,
  ...bellEdits,
  ...booksEdits,
  ...leaveEdits,
  ...organizationEdits,
  ...payrollEdits,
  ...peopleEdits,
  ...projectEdits,
  ...scheduleEdits,
  ...taskEdits,
};

export type EditKinds = typeof editKinds;
export type EditName = keyof EditKinds;
