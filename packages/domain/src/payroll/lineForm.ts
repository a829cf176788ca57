// The form that edits a line holds only the allowances and deductions that HR adds to the records'.
import { roundMoney } from '../money/amounts';
import { isSameAmount, typedOn, type Line } from './lines';
import { amountsOnRecord, atLeastZero } from './pay';
import type { PayslipFigures } from './schemas';

type LineForm = PayslipFigures & { note: string };

export function formOf(line: Line): LineForm {
  const { base, unpaidDays, note, currency } = line;
  const typed = typedOn(line);
  const allowances = roundMoney(atLeastZero(typed.allowances), currency);
  const deductions = roundMoney(atLeastZero(typed.deductions), currency);
  return { base, allowances, deductions, unpaidDays, note };
}

/** What the form changed, with allowances and deductions as the totals that the API takes. */
export function editFromForm(line: Line, form: LineForm): Partial<LineForm> {
  const before = formOf(line);
  const edit: Partial<LineForm> = {};
  if (!isSameAmount(form.base, before.base)) edit.base = roundMoney(form.base, line.currency);
  const onRecord = amountsOnRecord({ ...line, base: form.base });
  for (const name of ['allowances', 'deductions'] as const) {
    if (isSameAmount(form[name], before[name])) continue;
    edit[name] = roundMoney(onRecord[name].plus(form[name]), line.currency);
  }
  if (form.unpaidDays !== before.unpaidDays) edit.unpaidDays = form.unpaidDays;
  if (form.note !== before.note) edit.note = form.note;
  return edit;
}
