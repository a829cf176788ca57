import type { Contract } from '@ttpm/domain/contract';
import { sql } from 'kysely';
import { accountRoutes } from './accounts/routes';
import { attendanceRoutes } from './attendance/routes';
import { backupRoutes } from './backups/routes';
import { bellRoutes } from './bell/routes';
import { booksRoutes } from './books/routes';
import type { Handlers } from './http/route';
import { kioskRoutes } from './kiosks/routes';
import { leaveRoutes } from './leave/routes';
import { organizationRoutes } from './organizations/routes';
import { payrollRoutes } from './payroll/routes';
import { peopleRoutes } from './people/routes';
import { projectRoutes } from './projects/routes';
import { scheduleRoutes } from './schedule/routes';
import { taskRoutes } from './tasks/routes';

export const routes: Handlers<Contract> = {
  'GET /health': {
    async run({ database, clock }) {
      await sql`select 1`.execute(database.db);
      return { ok: true, now: new Date(clock()).toISOString() };
    },
  },
  ...accountRoutes,
  ...organizationRoutes,
  ...bellRoutes,
  ...taskRoutes,
  ...projectRoutes,
  ...scheduleRoutes,
  ...attendanceRoutes,
  ...kioskRoutes,
  ...leaveRoutes,
  ...payrollRoutes,
  ...booksRoutes,
  ...peopleRoutes,
  ...backupRoutes,
};
