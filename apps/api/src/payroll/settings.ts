import { defaultOvertimeRate } from '@ttpm/domain/payroll/schemas';
import { announce, type ReadContext, type WriteContext } from '../http/context';

export async function readPaySettings({ db, actor }: ReadContext) {
  const stored = await db
    .selectFrom('paySettings')
    .select('overtimeRate')
    .where('orgId', '=', actor.workspaceId)
    .executeTakeFirst();
  return stored ?? { overtimeRate: defaultOvertimeRate };
}

export async function setPaySettings(
  context: WriteContext,
  { orgId, overtimeRate }: { orgId: string; overtimeRate: string },
) {
  await context.db
    .insertInto('paySettings')
    .values({ orgId, overtimeRate })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ overtimeRate }))
    .execute();
  announce(context, 'payroll', { holding: 'managePay' });
  return { overtimeRate };
}
