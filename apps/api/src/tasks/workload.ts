import { dayMs } from '@ttpm/domain/calendar';
import { can } from '@ttpm/domain/permissions';
import { firstDoneUrgency, urgencyDoneAt, urgencyDueAt } from '@ttpm/domain/tasks/listing';
import type { Workload } from '@ttpm/domain/tasks/schemas';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { selectPeople } from '../organizations/members';

const idle = { open: 0, inProgress: 0, overdue: 0, doneInLastWeek: 0, nextDueAt: null };

/** Reads one index range a person, the open and lately finished tasks, however many older ones there are. */
function selectLoads({ db, actor, now }: ReadContext) {
  const weekAgo = new Date(Date.parse(now) - 7 * dayMs).toISOString();
  return db
    .selectFrom('tasks')
    .select(({ fn }) => [
      'assigneeId',
      fn.countAll<number>().filterWhere('status', '!=', 'done').as('open'),
      fn.countAll<number>().filterWhere('status', '=', 'in_progress').as('inProgress'),
      fn.countAll<number>().filterWhere('urgency', '<', urgencyDueAt(now)).as('overdue'),
      fn.countAll<number>().filterWhere('status', '=', 'done').as('doneInLastWeek'),
      fn
        .min('dueAt')
        .filterWhere('urgency', '>=', urgencyDueAt(now))
        .filterWhere('urgency', '<', firstDoneUrgency)
        .as('nextDueAt'),
    ])
    .where('workspaceId', '=', actor.workspaceId)
    .where('archived', '=', 0)
    .where('urgency', '<=', urgencyDoneAt(weekAgo))
    .groupBy('assigneeId');
}

/** Everyone who can be given a task, then the unassigned; for other roles, their own row alone. */
export async function listWorkload(context: ReadContext): Promise<Workload[]> {
  const { db, actor } = context;
  if (!can(actor.role, 'manageTasks')) {
    const employeeId = ownEmployeeId(actor);
    const load = await selectLoads(context).where('assigneeId', '=', employeeId).executeTakeFirst();
    return [{ ...idle, ...load, employeeId, name: actor.name }];
  }
  const people = await selectPeople(db, actor.workspaceId)
    .where('status', '!=', 'removed')
    .orderBy('name')
    .execute();
  // Naming the people lets the index hand over their tasks already grouped.
  const ids = people.map(({ id }) => id);
  const loads = await selectLoads(context)
    .where('assigneeId', 'in', ids)
    .unionAll(selectLoads(context).where('assigneeId', 'is', null))
    .execute();
  return [...people, { id: null, name: null }].map(({ id, name }) => ({
    ...idle,
    ...loads.find(({ assigneeId }) => assigneeId === id),
    employeeId: id,
    name,
  }));
}
