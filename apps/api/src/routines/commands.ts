import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@ttpm/domain/refusal';
import { draftRoutine } from '@ttpm/domain/routines/routine';
import type { NewRoutine, Routine, RoutineUpdate } from '@ttpm/domain/routines/schemas';
import { dateIn } from '@ttpm/domain/zones';
import { claimId } from '../database/ids';
import { announce, type WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';
import { checkLinks } from '../tasks/links';
import { withIds } from '../tasks/create';
import { readRoutine, toRoutineRow } from './queries';
import { changeGiven, isAheadToday, loadGiven, shareOut, wordingOn } from './shareOut';

const maxRunning = 100;

const todayIn = ({ now, actor }: WriteContext) => dateIn(now, actor.timeZone);

async function checkRoom({ db, actor }: WriteContext) {
  const { running } = await db
    .selectFrom('routines')
    .select(({ fn }) => fn.countAll<number>().as('running'))
    .where('orgId', '=', actor.workspaceId)
    .where('state', '!=', 'ended')
    .executeTakeFirstOrThrow();
  if (running < maxRunning) return;
  const message = `An organization can have ${maxRunning} routines. End one first.`;
  throw new Refusal('too_many_routines', message, { limit: maxRunning });
}

/** Someone who has since left may stay on the list, where they never count as working. */
async function checkNewPeople(context: WriteContext, peopleIds: string[], before: string[] = []) {
  for (const assigneeId of peopleIds.filter((id) => !before.includes(id))) {
    await checkLinks(context, { assigneeId });
  }
}

async function shareOutToday(context: WriteContext, routine: Routine) {
  if (routine.state !== 'active' || !isAheadToday(context, routine)) return;
  await shareOut(context, routine, todayIn(context));
}

export async function createRoutine(context: WriteContext, input: NewRoutine): Promise<Routine> {
  const { db, actor, now } = context;
  const id = await claimId(db, 'routines', input.id);
  await checkRoom(context);
  await checkNewPeople(context, input.peopleIds);
  const routine = {
    ...draftRoutine({ ...input, id }, now),
    steps: withIds(input.steps ?? []),
    managerId: actor.employeeId,
  };
  await db
    .insertInto('routines')
    .values({ ...toRoutineRow(routine), madeThrough: todayIn(context) })
    .execute();
  await shareOutToday(context, routine);
  announce(context, 'routines', { holding: 'manageProjects' });
  return routine;
}

/** Today's task takes what the edit changed, unless somebody has begun it or it would fall overdue. */
async function rewordToday(context: WriteContext, before: Routine, after: Routine) {
  const [today, { timeZone }] = [todayIn(context), context.actor];
  const old = new Map(Object.entries(wordingOn(before, today, timeZone)));
  const wording = wordingOn(after, today, timeZone);
  const changed = Object.entries(wording).filter(
    ([field, value]) => !isDeepStrictEqual(old.get(field), value),
  );
  if (changed.length === 0 || wording.dueAt <= context.now) return;
  for (const given of await loadGiven(context, after.id, today)) {
    if (given.isUntouched) await changeGiven(context, given, Object.fromEntries(changed));
  }
}

export async function updateRoutine(
  context: WriteContext,
  { id, version, ...changes }: RoutineUpdate & { id: string },
): Promise<Routine> {
  const before = await readRoutine(context, { id });
  checkVersion(before, version);
  const steps = changes.steps ? withIds(changes.steps) : before.steps;
  const routine = { ...before, ...changes, steps, version: before.version + 1 };
  await checkNewPeople(context, routine.peopleIds, before.peopleIds);
  if (before.state === 'ended' && routine.state !== 'ended') await checkRoom(context);

  // The days of a pause are not made up for.
  const skipped = before.state !== 'active' && { madeThrough: todayIn(context) };
  await context.db
    .updateTable('routines')
    .set({ ...toRoutineRow(routine), id: undefined, ...skipped })
    .where('id', '=', id)
    .execute();
  await rewordToday(context, before, routine);
  await shareOutToday(context, routine);
  announce(context, 'routines', { holding: 'manageProjects' });
  return routine;
}
