// A draft's line is what the records give, with HR's edits on top.
import Big from 'big.js';
import { amountIn, roundMoney } from '../money/amounts';
import { Refusal } from '../refusal';
import { amountsOnRecord, atLeastZero, carriedIn, lesserOf, netPay, sumOf } from './pay';
import type { Payslip, PayslipEdit, PayslipFigures } from './schemas';
import { withAbsences, withinMonth } from './unpaidDays';

/** What the records say of one person's month. */
export type LineRecords = Pick<
  Payslip,
  | 'salary'
  | 'currency'
  | 'standingAllowance'
  | 'unpaid'
  | 'absenceDates'
  | 'differences'
  | 'overtime'
>;

export type Line = LineRecords & PayslipFigures & Pick<Payslip, 'typedUnpaidDays' | 'net' | 'note'>;

/** A base that replaces the salary, and how far each other figure lies from the records. */
interface Typed {
  base?: string;
  allowances: Big;
  deductions: Big;
  unpaidDays: number;
}

const nothingTyped: Typed = { allowances: new Big(0), deductions: new Big(0), unpaidDays: 0 };

export const isSameAmount = (a: string | null, b: string | null) => new Big(a ?? 0).eq(b ?? 0);

export function typedOn(line: Line): Typed {
  const onRecord = amountsOnRecord(line);
  return {
    base: isSameAmount(line.base, line.salary) ? undefined : line.base,
    allowances: new Big(line.allowances).minus(onRecord.allowances),
    deductions: new Big(line.deductions).minus(onRecord.deductions),
    unpaidDays: line.typedUnpaidDays ?? line.unpaidDays - line.unpaid.total,
  };
}

/**
 * What HR typed, for the line's new records. A total typed below the records first leaves out what
 * earlier months add, so that much of the cut goes when they do, and the rest of the pay is spared.
 */
function typedFor(records: LineRecords, earlier: Line): Typed {
  const typed = typedOn(earlier);
  for (const name of ['allowances', 'deductions'] as const) {
    const carried = (line: LineRecords) =>
      sumOf(carriedIn(line)[name].map(({ amount }) => amount)).abs();
    const leftOut = lesserOf(atLeastZero(typed[name].neg()), carried(earlier));
    typed[name] = typed[name].plus(atLeastZero(leftOut.minus(carried(records))));
  }
  return typed;
}

function withFigures(records: LineRecords, typed: Typed, note: string): Line {
  const { salary, currency, standingAllowance, unpaid, absenceDates, differences, overtime } =
    records;
  const base = roundMoney(typed.base ?? salary ?? '0', currency);
  const onRecord = amountsOnRecord({ ...records, base });
  const amountOf = (name: 'allowances' | 'deductions') =>
    roundMoney(atLeastZero(onRecord[name].plus(typed[name])), currency);
  const figures = {
    base,
    allowances: amountOf('allowances'),
    deductions: amountOf('deductions'),
    unpaidDays: withinMonth(unpaid.total + typed.unpaidDays),
  };
  return {
    ...{ salary, currency, standingAllowance, unpaid, absenceDates, differences, overtime },
    ...figures,
    typedUnpaidDays: typed.unpaidDays,
    net: netPay(figures, currency),
    note,
  };
}

/** Those of a line's figures that HR typed over, each as the records give it. */
export function editedFigures(line: Line): Partial<PayslipFigures> {
  const typed = typedOn(line);
  const { allowances, deductions } = amountsOnRecord(line);
  const written = (amount: Big | string) => roundMoney(amount, line.currency);
  return {
    ...(typed.base !== undefined && { base: written(line.salary ?? '0') }),
    ...(!typed.allowances.eq(0) && { allowances: written(allowances) }),
    ...(!typed.deductions.eq(0) && { deductions: written(deductions) }),
    ...(typed.unpaidDays !== 0 && { unpaidDays: line.unpaid.total }),
  };
}

/** Whether HR has typed or ticked anything that changes what the line pays. */
export function isEdited(line: Line): boolean {
  return (
    Object.keys(editedFigures(line)).length > 0 ||
    line.unpaid.absenceDates.length > 0 ||
    line.differences.some(({ isWaived }) => isWaived) ||
    line.overtime.offers.some(({ addedMinutes }) => addedMinutes > 0)
  );
}

/** A tick stays for as long as what was ticked does. */
function withTicksOf(earlier: Line, records: LineRecords): LineRecords {
  const stillAbsent = earlier.unpaid.absenceDates.filter((date) =>
    records.absenceDates.includes(date),
  );
  const differences = records.differences.map((difference) => ({
    ...difference,
    isWaived: earlier.differences.some(
      ({ id, amount, isWaived }) =>
        isWaived && id === difference.id && amount === difference.amount,
    ),
  }));
  const offers = records.overtime.offers.map((offer) => {
    const before = earlier.overtime.offers.find(({ month }) => month === offer.month);
    return { ...offer, addedMinutes: Math.min(offer.minutes, before?.addedMinutes ?? 0) };
  });
  const unpaid = withAbsences(records.unpaid, stillAbsent);
  return { ...records, unpaid, differences, overtime: { ...records.overtime, offers } };
}

/**
 * A line from the records, keeping an earlier draft's edits. Typed amounts go when the currency
 * changes, and a typed base when the salary does.
 */
export function calculateLine(records: LineRecords, earlier?: Line): Line {
  if (!earlier) return withFigures(records, nothingTyped, '');
  const ticked = withTicksOf(earlier, records);
  const typed = typedFor(ticked, earlier);
  const kept =
    earlier.currency === records.currency
      ? { ...typed, base: isSameAmount(earlier.salary, records.salary) ? typed.base : undefined }
      : { ...nothingTyped, unpaidDays: typed.unpaidDays };
  return withFigures(ticked, kept, earlier.note);
}

/** Whether what an edit ticks is still on the line. */
export const fitsLine = (line: Line, { absence, difference }: PayslipEdit) =>
  (!absence || line.absenceDates.includes(absence.date)) &&
  (!difference || line.differences.some(({ id }) => id === difference.id));

function withTicks(line: Line, { absence, difference, withOvertime }: PayslipEdit): LineRecords {
  let { unpaid, differences, overtime } = line;
  if (absence) {
    const isUnpaid = (date: string) =>
      date === absence.date ? absence.isUnpaid : line.unpaid.absenceDates.includes(date);
    unpaid = withAbsences(unpaid, line.absenceDates.filter(isUnpaid));
  }
  if (difference) {
    differences = differences.map((each) =>
      each.id === difference.id ? { ...each, isWaived: difference.isWaived } : each,
    );
  }
  if (withOvertime !== undefined) {
    const offers = overtime.offers.map((offer) => ({
      ...offer,
      addedMinutes: withOvertime ? offer.minutes : 0,
    }));
    overtime = { ...overtime, offers };
  }
  return { ...line, unpaid, differences, overtime };
}

/** Ticks move the figures along with the records. A figure that is given then replaces its total. */
export function editLine(line: Line, edit: PayslipEdit): Line {
  if (!fitsLine(line, edit)) throw new Refusal('not_on_line', 'That is no longer on the line.');
  const records = withTicks(line, edit);
  const typed = typedFor(records, line);
  if (edit.base !== undefined) typed.base = amountIn(edit.base, line.currency);
  const onRecord = amountsOnRecord({ ...records, base: typed.base ?? line.base });
  for (const name of ['allowances', 'deductions'] as const) {
    const total = edit[name];
    if (total === undefined) continue;
    typed[name] = new Big(amountIn(total, line.currency)).minus(onRecord[name]);
  }
  if (edit.unpaidDays !== undefined) typed.unpaidDays = edit.unpaidDays - records.unpaid.total;
  return withFigures(records, typed, edit.note ?? line.note);
}

/** The same text for two lines that pay alike, for the same reasons. */
export const paymentOf = (line: Line) =>
  JSON.stringify([
    [line.currency, line.base, line.allowances, line.deductions, line.unpaidDays],
    [line.salary, line.unpaid.leaveDates, line.unpaid.absenceDates, line.unpaid.total],
    line.differences.map(({ id, amount, byHand, isWaived }) => [id, amount, byHand, isWaived]),
    line.overtime.offers.map(({ month, minutes, addedMinutes }) => [month, minutes, addedMinutes]),
  ]);
