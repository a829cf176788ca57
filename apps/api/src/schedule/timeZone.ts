import { dateIn } from '@ttpm/domain/zones';
import { followFacts } from '../facts';
import type { WriteContext } from '../http/context';
import { announceSchedule } from './announce';

/** In a new zone the same shifts fall at other instants, from today on. */
export async function followTimeZone(context: WriteContext, timeZone: string): Promise<void> {
  announceSchedule(context);
  await followFacts(
    { ...context, actor: { ...context.actor, timeZone } },
    { cause: 'schedule', from: dateIn(context.now, timeZone) },
  );
}
