import type { Deleted } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import { sinceAlways } from '@ttpm/domain/schedule/changes';
import type { Swap } from '@ttpm/domain/schedule/layers';
import type { NewSwap, SwapEdit } from '@ttpm/domain/schedule/rotaSchemas';
import { claimId } from '../database/ids';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion, malformed, notFound } from '../http/errors';
import { changeSchedule } from './changeSchedule';
import { selectSwaps } from './layers';
import { recentSince } from './roster';
import { checkShiftsExist, reachOfShift } from './shiftUse';

export const listSwaps = (context: ReadContext) =>
  selectSwaps(context, recentSince(context)).execute();

const readSwap = (context: ReadContext, id: string) =>
  selectSwaps(context, sinceAlways).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const reachOfSwap = (context: ReadContext, { fromShiftId, startsOn, endsOn }: Swap) =>
  reachOfShift(context, fromShiftId, { from: startsOn, to: endsOn });

async function checkSwap(context: ReadContext, swap: Swap) {
  const { id, fromShiftId, toShiftId, startsOn, endsOn } = swap;
  if (endsOn < startsOn) throw malformed({ endsOn: 'ends_before_start' });
  if (fromShiftId === toShiftId) throw malformed({ toShiftId: 'same_shift' });
  await checkShiftsExist(context, [fromShiftId, toShiftId]);
  const other = await selectSwaps(context, startsOn)
    .where('startsOn', '<=', endsOn)
    .where('fromShiftId', '=', fromShiftId)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (other)
    throw new Refusal('swap_overlaps', 'That shift is already swapped on some of these days.');
}

export async function createSwap(context: WriteContext, input: NewSwap): Promise<Swap> {
  const { db } = context;
  const swap = { ...input, id: await claimId(db, 'shiftSwaps', input.id), version: 1 };
  await checkSwap(context, swap);
  await changeSchedule(context, [await reachOfSwap(context, swap)], () =>
    db.insertInto('shiftSwaps').values(swap).execute(),
  );
  return swap;
}

export async function editSwap(
  context: WriteContext,
  { id, version, ...dates }: SwapEdit & { id: string },
): Promise<Swap> {
  const before = await readSwap(context, id);
  checkVersion(before, version);
  const swap = { ...before, ...dates, version: before.version + 1 };
  await checkSwap(context, swap);
  // Each end that moves touches the days between where it was and where it is.
  const reaches = [];
  for (const end of ['startsOn', 'endsOn'] as const) {
    const [was, is] = [before[end], swap[end]];
    const span = was < is ? { startsOn: was, endsOn: is } : { startsOn: is, endsOn: was };
    if (was !== is) reaches.push(await reachOfSwap(context, { ...swap, ...span }));
  }
  await changeSchedule(context, reaches, () =>
    context.db.updateTable('shiftSwaps').set(swap).where('id', '=', id).execute(),
  );
  return swap;
}

export async function deleteSwap(context: WriteContext, { id }: { id: string }): Promise<Deleted> {
  const reach = await reachOfSwap(context, await readSwap(context, id));
  await changeSchedule(context, [reach], () =>
    context.db.deleteFrom('shiftSwaps').where('id', '=', id).execute(),
  );
  return { id, deleted: true };
}
