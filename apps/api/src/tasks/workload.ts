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

async function countStuck({ db, actor }: ReadContext): Promise<Map<string | null, number>> {
  const counts = await db
    .selectFrom('tasks')
    .select(({ fn }) => ['assigneeId', fn.countAll<number>().as('stuck')])
    .where('workspaceId', '=', actor.workspaceId)
    .where('stuckAt', 'is not', null)
    .groupBy('assigneeId')
    .execute();
  return new Map(counts.map(({ assigneeId, stuck }) => [assigneeId, stuck]));
}

/**
 * Everyone who can be given a task or who finished one this week, then the unassigned. For other
 * roles, their own row alone.
 */
export async function listWorkload(context: ReadContext): Promise<Workload[]> {
  const { db, actor } = context;
  const stuck = await countStuck(context);
  const person = (employeeId: string | null, name: string | null, hasLeft = false) => ({
    employeeId,
    name,
    hasLeft,
    stuck: stuck.get(employeeId) ?? 0,
  });
  if (!can(actor.role, 'manageTasks')) {
    const employeeId = ownEmployeeId(actor);
    const load = await selectLoads(context).where('assigneeId', '=', employeeId).executeTakeFirst();
    return [{ ...idle, ...load, ...person(employeeId, actor.name) }];
  }

  const people = await selectPeople(db, actor.workspaceId).orderBy('name').execute();
  // Naming the people lets the index hand over their tasks already grouped.
  const ids = people.map(({ id }) => id);
  const loads = await selectLoads(context)
    .where('assigneeId', 'in', ids)
    .unionAll(selectLoads(context).where('assigneeId', 'is', null))
    .execute();
  const loadOf = new Map(loads.map((load) => [load.assigneeId, load]));
  return [
    ...people.map(({ id, name, status }) => person(id, name, status === 'removed')),
    person(null, null),
  ]
    .filter(({ employeeId, hasLeft }) => !hasLeft || loadOf.has(employeeId))
    .map((each) => ({ ...idle, ...loadOf.get(each.employeeId), ...each }));
}
