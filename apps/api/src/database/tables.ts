import type { AccountTables } from '../accounts/tables';
import type { AttendanceTables } from '../attendance/tables';
import type { BellTables } from '../bell/tables';
import type { BooksTables } from '../books/tables';
import type { JobTables } from '../jobs/tables';
import type { KioskTables } from '../kiosks/tables';
import type { LeaveTables } from '../leave/tables';
import type { OrganizationTables } from '../organizations/tables';
import type { PayrollTables } from '../payroll/tables';
import type { PeopleTables } from '../people/tables';
import type { ProjectTables } from '../projects/tables';
import type { ScheduleTables } from '../schedule/tables';
import type { TaskTables } from '../tasks/tables';

// Instants are ISO text, dates `YYYY-MM-DD`, money decimal text, and flags 0 or 1.
export type Tables = AccountTables &
  OrganizationTables &
  BellTables &
  TaskTables &
  ProjectTables &
  ScheduleTables &
  AttendanceTables &
  KioskTables &
  LeaveTables &
  PayrollTables &
  BooksTables &
  PeopleTables &
  JobTables & { migrations: { name: string } };
