// The arithmetic of one line.
import Big from 'big.js';
import { roundMoney, sumMoney } from '../money/amounts';
import {
  daysInPayMonth,
  type Difference,
  type OvertimeOffer,
  type PayrollRun,
  type Payslip,
  type PayslipFigures,
} from './schemas';

const minutesInPayDay = 8 * 60;

export const atLeastZero = (amount: Big) => (amount.lt(0) ? new Big(0) : amount);

export const lesserOf = (a: Big, b: Big) => (a.lt(b) ? a : b);

export const sumOf = (amounts: (Big | string)[]) =>
  amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));

/** Hands out an amount to one taker after another, each up to what they ask. */
export function sharing(total: Big) {
  let rest = atLeastZero(total);
  return (asked: Big) => {
    const share = lesserOf(rest, asked);
    rest = rest.minus(share);
    return share;
  };
}

/** The base less its unpaid days, not yet rounded. */
function baseEarned({ base, unpaidDays }: PayslipFigures): Big {
  return new Big(base).times(daysInPayMonth - unpaidDays).div(daysInPayMonth);
}

/** What the unpaid days take, rounded so that a payslip's rows add up to its net. */
export function unpaidAmount(figures: PayslipFigures, currency: string): string {
  const earned = roundMoney(baseEarned(figures), currency);
  return roundMoney(new Big(figures.base).minus(earned).abs(), currency);
}

export function netPay(figures: PayslipFigures, currency: string): string {
  const net = baseEarned(figures).plus(figures.allowances).minus(figures.deductions);
  return roundMoney(atLeastZero(net), currency);
}

/** The part of the deductions that the pay does not cover. */
export function leftOver(figures: PayslipFigures, currency: string): string {
  const available = netPay({ ...figures, deductions: '0' }, currency);
  return roundMoney(atLeastZero(new Big(figures.deductions).minus(available)), currency);
}

/** An hour is an eighth of a day's pay, times the rate. */
export function overtimePay(base: string, minutes: number, rate: string, currency: string): string {
  const pay = new Big(base).times(minutes).times(rate);
  return roundMoney(pay.div(daysInPayMonth * minutesInPayDay), currency);
}

type WithOvertime = Pick<Payslip, 'base' | 'currency' | 'overtime'>;

export const offerPay = (line: WithOvertime, offer: OvertimeOffer, minutes: number) =>
  overtimePay(offer.base ?? line.base, minutes, line.overtime.rate, line.currency);

/** Approved overtime that is not in the line's allowances, and what adding it would pay. */
export function overtimeOnOffer(line: WithOvertime) {
  const { offers } = line.overtime;
  const pay = (key: 'minutes' | 'addedMinutes') =>
    sumOf(offers.map((offer) => offerPay(line, offer, offer[key])));
  return {
    minutes: offers.reduce((sum, offer) => sum + offer.minutes - offer.addedMinutes, 0),
    amount: roundMoney(pay('minutes').minus(pay('addedMinutes')), line.currency),
  };
}

export const isOwedToPerson = ({ amount }: Pick<Difference, 'amount'>) => new Big(amount).gt(0);

/** The differences from earlier months that are part of a line's allowances or deductions. */
export function carriedIn({ differences }: Pick<Payslip, 'differences'>) {
  const carried = differences.filter(({ byHand, isWaived }) => !byHand && !isWaived);
  return {
    allowances: carried.filter(isOwedToPerson),
    deductions: carried.filter((difference) => !isOwedToPerson(difference)),
  };
}

/** The allowances and deductions that the records give, before anything that HR types. */
export function amountsOnRecord(
  line: WithOvertime & Pick<Payslip, 'standingAllowance' | 'differences'>,
) {
  const { allowances, deductions } = carriedIn(line);
  return {
    allowances: sumOf([
      line.standingAllowance,
      ...allowances.map(({ amount }) => amount),
      ...line.overtime.offers.map((offer) => offerPay(line, offer, offer.addedMinutes)),
    ]),
    deductions: sumOf(deductions.map(({ amount }) => amount)).abs(),
  };
}

export function totalsOf(payslips: Pick<Payslip, 'currency' | 'net'>[]): PayrollRun['totals'] {
  const currencies = [...new Set(payslips.map(({ currency }) => currency))].sort();
  return currencies.map((currency) => {
    const nets = payslips.filter((slip) => slip.currency === currency).map(({ net }) => net);
    return { currency, net: sumMoney(nets, currency), people: nets.length };
  });
}
