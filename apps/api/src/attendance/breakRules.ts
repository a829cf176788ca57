import type { BreakRules } from '@ttpm/domain/attendance/schemas';
import { dateIn } from '@ttpm/domain/zones';
import { followFacts } from '../facts';
import { announce, type WriteContext } from '../http/context';

/** They hold from today, so earlier days keep the allowance that they were worked under. */
export async function setBreakRules(
  context: WriteContext,
  { orgId, ...rules }: BreakRules & { orgId: string },
): Promise<BreakRules> {
  const startsOn = dateIn(context.now, context.actor.timeZone);
  await context.db
    .insertInto('breakRules')
    .values({ ...rules, orgId, startsOn })
    .onConflict((conflict) => conflict.columns(['orgId', 'startsOn']).doUpdateSet(rules))
    .execute();
  await followFacts(context, { cause: 'schedule', from: startsOn });
  announce(context, 'attendance', { holding: 'ownRecords' });
  return rules;
}
