import Big from 'big.js';
import { amountIn, roundMoney, sumMoney } from '../money/amounts';
import { Refusal } from '../refusal';
import { daysInPayMonth, type PayrollRun, type Payslip, type PayslipFigures } from './schemas';

/** What the records say of one person's month. */
type Records = Pick<Payslip, 'salary' | 'currency'> & { unpaid: { total: number } };

type Line = PayslipFigures & Records;

/** The base less its unpaid days, not yet rounded. */
function baseEarned({ base, unpaidDays }: PayslipFigures): Big {
  return new Big(base).times(daysInPayMonth - unpaidDays).div(daysInPayMonth);
}

/** What the unpaid days take or pay back, rounded so that a payslip's rows add up to its net. */
export function unpaidAmount(figures: PayslipFigures, currency: string): string {
  const earned = roundMoney(baseEarned(figures), currency);
  return roundMoney(new Big(figures.base).minus(earned).abs(), currency);
}

export function netPay(figures: PayslipFigures, currency: string): string {
  const net = baseEarned(figures).plus(figures.allowances).minus(figures.deductions);
  return roundMoney(net.lt(0) ? '0' : net, currency);
}

function figuresOnRecord({ salary, currency, unpaid }: Records): PayslipFigures {
  return {
    base: roundMoney(salary ?? '0', currency),
    allowances: roundMoney('0', currency),
    deductions: roundMoney('0', currency),
    unpaidDays: unpaid.total,
  };
}

/** Those of the figures that are not what they were before. */
export function changedFigures(
  before: PayslipFigures,
  after: PayslipFigures,
): Partial<PayslipFigures> {
  const changed: Partial<PayslipFigures> = {};
  for (const name of ['base', 'allowances', 'deductions'] as const) {
    if (!new Big(after[name]).eq(before[name])) changed[name] = after[name];
  }
  if (after.unpaidDays !== before.unpaidDays) changed.unpaidDays = after.unpaidDays;
  return changed;
}

/** A figure counts as edited for as long as it differs from what the records give. */
export function editsOf(line: Line): Partial<PayslipFigures> {
  return changedFigures(figuresOnRecord(line), line);
}

/** A line's figures from the records. An earlier draft's edits stay unless the currency changed. */
export function calculateFigures(records: Records, earlier?: Line) {
  const edits = earlier?.currency === records.currency ? editsOf(earlier) : {};
  const figures = { ...figuresOnRecord(records), ...edits };
  // An edit may pay back days that another month has paid back since.
  figures.unpaidDays = Math.max(figures.unpaidDays, fewestUnpaidDays(records));
  return { ...figures, net: netPay(figures, records.currency) };
}

/** Unpaid days go below zero only to pay back leave that was cancelled after its month was paid. */
export function fewestUnpaidDays({ unpaid }: Records): number {
  return Math.min(0, unpaid.total);
}

export function editFigures(line: Line, edit: Partial<PayslipFigures>) {
  const { currency } = line;
  const fewest = fewestUnpaidDays(line);
  if (edit.unpaidDays !== undefined && edit.unpaidDays < fewest) {
    throw new Refusal('too_few_unpaid_days', `Unpaid days can't be below ${fewest}.`, { fewest });
  }
  const figures = {
    base: amountIn(edit.base ?? line.base, currency),
    allowances: amountIn(edit.allowances ?? line.allowances, currency),
    deductions: amountIn(edit.deductions ?? line.deductions, currency),
    unpaidDays: edit.unpaidDays ?? line.unpaidDays,
  };
  return { ...figures, net: netPay(figures, currency) };
}

export type Amounts = PayslipFigures & Pick<Payslip, 'currency'>;

/** The same text for two lines that pay alike. */
export const amountsOf = (line: Amounts) =>
  [line.base, line.allowances, line.deductions, line.unpaidDays, line.currency].join();

export function totalsOf(payslips: Pick<Payslip, 'currency' | 'net'>[]): PayrollRun['totals'] {
  const currencies = [...new Set(payslips.map(({ currency }) => currency))].sort();
  return currencies.map((currency) => {
    const nets = payslips.filter((slip) => slip.currency === currency).map(({ net }) => net);
    return { currency, net: sumMoney(nets, currency), people: nets.length };
  });
}
