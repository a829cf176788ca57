import { randomUUID } from 'node:crypto';
import { isSameAmount } from '@ttpm/domain/payroll/lines';
import type { PayrollRun } from '@ttpm/domain/payroll/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { notify } from '../bell/notify';
import { insertAll } from '../database/insertAll';
import { announce, type WriteContext } from '../http/context';
import { membersWhoCan } from '../organizations/members';
import { readRun } from './queries';

/** The books get one total for each currency, and nothing of who earned it. */
export async function sendToBooks(
  context: WriteContext,
  { id }: { id: string },
): Promise<PayrollRun> {
  const { db, now } = context;
  const run = await readRun(context, { id });
  const { orgId, month } = run;
  if (run.status === 'draft') {
    throw new Refusal('payroll_not_processed', 'Process the month first.');
  }
  if (run.sentToBooksAt) return run;

  const totals = run.totals
    .filter(({ net }) => !isSameAmount(net, '0'))
    .map(({ currency, net }) => ({
      id: randomUUID(),
      orgId,
      month,
      currency,
      amount: net,
      sentAt: now,
    }));
  await insertAll(db, 'payrollTotals', totals);
  await db.updateTable('payrollRuns').set({ sentToBooksAt: now }).where('id', '=', id).execute();
  const bookkeepers = totals.length > 0 ? await membersWhoCan(context, 'manageBooks') : [];
  await notify(context, bookkeepers, {
    kind: 'wages_sent',
    details: { month },
    link: 'transactions',
  });
  announce(context, 'books', { holding: 'manageBooks' });
  announce(context, 'payroll', { holding: 'managePay' });
  return { ...run, sentToBooksAt: now };
}
