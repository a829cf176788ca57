// The salary history on a person's page.
import type { Deleted } from '@ttpm/domain/fields';
import { checkAllowanceCurrency, historyOf } from '@ttpm/domain/payroll/rates';
import type { NewPayRate, PayRate, PayRateChanges } from '@ttpm/domain/payroll/rateSchemas';
import { Refusal } from '@ttpm/domain/refusal';
import { claimId } from '../database/ids';
import { wholePage } from '../database/paging';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion, notFound } from '../http/errors';
import { loadRates } from './rates';
import { checkRate, newRate, storeHistory } from './salaries';
import { loadStaff } from './staff';
import type { RateRow } from './tables';

async function readRates(context: ReadContext, employeeId: string): Promise<RateRow[]> {
  if ((await loadStaff(context, [employeeId])).length === 0) throw notFound();
  return (await loadRates(context, [employeeId]))(employeeId);
}

export async function listRates(context: ReadContext, { employeeId }: { employeeId: string }) {
  const rates = await readRates(context, employeeId);
  return wholePage([...historyOf(rates, 'salary'), ...historyOf(rates, 'allowance')]);
}

const readRate = ({ db }: ReadContext, id: string) =>
  db.selectFrom('payRates').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

async function changeHistory(
  context: WriteContext,
  rate: RateRow,
  change: (history: RateRow[]) => RateRow[],
): Promise<void> {
  const { employeeId, kind } = rate;
  const rates = await readRates(context, employeeId);
  const history = historyOf(rates, kind);
  const changed = change(history);
  await storeHistory(context, rate, history, changed);
  if (kind === 'allowance' && changed.includes(rate)) checkAllowanceCurrency(rate, rates);
  if (kind !== 'salary') return;
  // The Employee record shows today's salary.
  await context.db
    .updateTable('employees')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('id', '=', employeeId)
    .execute();
}

export async function addRate(context: WriteContext, input: NewPayRate): Promise<PayRate> {
  const id = await claimId(context.db, 'payRates', input.id);
  const rate = { ...newRate(context, input.employeeId, input), id };
  await changeHistory(context, rate, (history) => [
    ...history.filter(({ startsOn }) => startsOn !== rate.startsOn),
    rate,
  ]);
  return rate;
}

export async function correctRate(
  context: WriteContext,
  { id, version, ...changes }: PayRateChanges & { id: string },
): Promise<PayRate> {
  const current = await readRate(context, id);
  const { enteredOn, isUsed, ...shown } = current;
  checkVersion(shown, version);
  const wanted = { ...current, ...changes, version: current.version + 1 };
  const rate = { ...wanted, amount: checkRate(context, wanted) };
  await changeHistory(context, rate, (history) => {
    const others = history.filter((each) => each.id !== id);
    if (others.some(({ startsOn }) => startsOn === rate.startsOn)) {
      throw new Refusal('rate_date_taken', 'Another amount already starts on that date.');
    }
    return [...others, rate];
  });
  return rate;
}

export async function removeRate(context: WriteContext, { id }: { id: string }): Promise<Deleted> {
  const rate = await readRate(context, id);
  await changeHistory(context, rate, (history) => history.filter((each) => each.id !== id));
  return { id, deleted: true };
}
