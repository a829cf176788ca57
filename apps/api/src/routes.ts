import { okSchema } from '@ttpm/domain/fields';
import { sql } from 'kysely';
import { accountRoutes } from './accounts/routes';
import { bellRoutes } from './bell/routes';
import { taskRoutes } from './tasks/routes';
import { projectRoutes } from './projects/routes';
import { scheduleRoutes } from './schedule/routes';
import { attendanceRoutes } from './attendance/routes';
import { leaveRoutes } from './leave/routes';
import { payrollRoutes } from './payroll/routes';
import { booksRoutes } from './books/routes';
import { peopleRoutes } from './people/routes';
import { publicRoute, type Route } from './http/route';
import { organizationRoutes } from './organizations/routes';

const health = publicRoute({
  method: 'GET',
  url: '/health',
  summary: 'Answers once the server and its database are ready',
  reply: okSchema,
  async run({ database }) {
    await sql`select 1`.execute(database.db);
    return { ok: true } as const;
  },
});

export const routes: Route[] = [
  health,
  ...accountRoutes,
  ...organizationRoutes,
  ...bellRoutes,
  ...taskRoutes,
  ...projectRoutes,
  ...scheduleRoutes,
  ...attendanceRoutes,
  ...leaveRoutes,
  ...payrollRoutes,
  ...booksRoutes,
  ...peopleRoutes,
];
