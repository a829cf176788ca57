import type { routineContract } from '@ttpm/domain/routines/contract';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { readMorningMail, setMorningMail } from '../morningMail/choice';
import { createRoutine, updateRoutine } from './commands';
import { listRoutineDays, readTasksOfDay } from './days';
import { listRoutines, readRoutine } from './queries';

export const routineRoutes: Handlers<typeof routineContract> = {
  'GET /routines': { workspace: byOrgId, run: listRoutines },
  'POST /routines': { workspace: byOrgId, run: createRoutine },
  'GET /routines/:id': { workspace: byRecord('routines'), run: readRoutine },
  'PATCH /routines/:id': { workspace: byRecord('routines'), run: updateRoutine },
  'GET /routines/:id/tasks': {
    workspace: byRecord('routines'),
    run: async (context, input) => wholePage(await readTasksOfDay(context, input)),
  },
  'GET /routine-days': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await listRoutineDays(context, input)),
  },
  'GET /morning-mail': { workspace: byOrgId, run: readMorningMail },
  'PUT /morning-mail': { workspace: byOrgId, run: setMorningMail },
};
