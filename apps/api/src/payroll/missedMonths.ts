// A processed month in which someone had no line is not paid later, but HR hears of it once.
import type { Missed } from '@ttpm/domain/payroll/schemas';
import { groupsBy } from '../database/groups';
import { insertAll } from '../database/insertAll';
import type { ReadContext, WriteContext } from '../http/context';

const monthsIn = (json = '[]') => JSON.parse(json) as string[];

/** `missedBy` gives each person's missed months among those that were `checked`. */
export async function noteMissed(
  { db, actor }: WriteContext,
  checked: string[],
  missedBy: Map<string, string[]>,
): Promise<void> {
  const employeeIds = [...missedBy.keys()];
  if (employeeIds.length === 0) return;
  const stored = await db
    .deleteFrom('missedMonths')
    .where('employeeId', 'in', employeeIds)
    .returningAll()
    .execute();
  const storedOf = groupsBy(stored, 'employeeId');
  const rows = [...missedBy].flatMap(([employeeId, missed]) => {
    const [before] = storedOf(employeeId);
    const named = monthsIn(before?.named);
    const toName = [
      ...monthsIn(before?.toName).filter((month) => !checked.includes(month)),
      ...missed.filter((month) => !named.includes(month)),
    ].sort();
    if (toName.length + named.length === 0) return [];
    const lists = { toName: JSON.stringify(toName), named: JSON.stringify(named) };
    return [{ orgId: actor.workspaceId, employeeId, ...lists }];
  });
  await insertAll(db, 'missedMonths', rows);
}

function readUnnamed({ db, actor }: ReadContext) {
  return db
    .selectFrom('missedMonths')
    .innerJoin('employees', 'employees.id', 'missedMonths.employeeId')
    .select(['employeeId', 'name', 'toName', 'named'])
    .where('missedMonths.orgId', '=', actor.workspaceId)
    .where('toName', '!=', '[]')
    .orderBy('name')
    .execute();
}

export async function readMissed(context: ReadContext): Promise<Missed[]> {
  return (await readUnnamed(context)).map(({ employeeId, name, toName }) => ({
    employeeId,
    employeeName: name,
    months: monthsIn(toName),
  }));
}

export async function markMissedNamed(context: WriteContext): Promise<void> {
  for (const { employeeId, toName, named } of await readUnnamed(context)) {
    await context.db
      .updateTable('missedMonths')
      .set({ toName: '[]', named: JSON.stringify([...monthsIn(named), ...monthsIn(toName)]) })
      .where('employeeId', '=', employeeId)
      .execute();
  }
}
