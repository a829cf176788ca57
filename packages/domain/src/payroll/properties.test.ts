import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths, firstDayOf, lastDayOf } from '../calendar';
import { workingDates } from '../schedule/workCalendar';
import { netPay, unpaidAmount } from './pay';
import { countUnpaid, unsettledDays } from './unpaidDays';

const smallestUnits = fc.oneof(fc.bigInt(0n, 10n ** 5n), fc.bigInt(0n, 10n ** 13n));
const anyLine = fc.record({
  base: smallestUnits,
  allowances: smallestUnits,
  deductions: smallestUnits,
  unpaidDays: fc.integer({ min: -30, max: 30 }),
  currency: fc.constantFrom('USD', 'IQD'),
});

const written = (units, currency) =>
  currency === 'IQD' ? String(units) : new Big(String(units)).div(100).toFixed(2);

const figuresOf = ({ base, allowances, deductions, unpaidDays, currency }) => ({
  base: written(base, currency),
  allowances: written(allowances, currency),
  deductions: written(deductions, currency),
  unpaidDays,
});

test('net pay is the formula in whole numbers, floored at zero and rounded half up once', () => {
  fc.assert(
    fc.property(anyLine, (line) => {
      const { base, allowances, deductions, unpaidDays, currency } = line;
      const thirtieths = 30n * (base + allowances - deductions) - base * BigInt(unpaidDays);
      const net = thirtieths < 0n ? 0n : (thirtieths + 15n) / 30n;
      expect(netPay(figuresOf(line), currency)).toBe(written(net, currency));
    }),
    { seed: 8, numRuns: 2000 },
  );
});

test("a payslip's rows add up to its net pay", () => {
  fc.assert(
    fc.property(anyLine, (line) => {
      const figures = figuresOf(line);
      const unpaid = new Big(unpaidAmount(figures, line.currency)).times(
        Math.sign(line.unpaidDays),
      );
      const sum = new Big(figures.base)
        .plus(figures.allowances)
        .minus(figures.deductions)
        .minus(unpaid);
      expect(new Big(netPay(figures, line.currency)).eq(sum.lt(0) ? 0 : sum)).toBe(true);
    }),
    { seed: 8, numRuns: 2000 },
  );
});

const calendar = { weekend: [5, 6], holidays: {}, periods: [] };
const months = Array.from({ length: 10 }, (_, index) => addMonths('2027-01', index));
const periods = months.map((month) => {
  const [from, to] = [firstDayOf(month), lastDayOf(month)];
  return { from, to, workingDates: workingDates(calendar, from, to) };
});
const leaveDays = periods.slice(0, 4).flatMap((period) => period.workingDates);

const someLeave = fc
  .array(fc.tuple(fc.nat(leaveDays.length), fc.nat(45)), { maxLength: 3 })
  .map((spans) =>
    leaveDays.filter((_, day) => spans.some(([first, days]) => day >= first && day < first + days)),
  );

/** Processes ten months in turn. The approved leave is another at each run, until it stays. */
function deductedOver(history, waive = () => 0) {
  const lines = [];
  for (const [index, period] of periods.entries()) {
    const leave = history[index] ?? history.at(-1);
    const unpaid = countUnpaid(period, leave, unsettledDays(lines, leave));
    expect(Math.abs(unpaid.total)).toBeLessThanOrEqual(30);
    const unpaidDays = unpaid.total - waive(index, Math.max(0, unpaid.total));
    lines.push({ month: months[index], base: '900', period, unpaid, unpaidDays });
  }
  return lines.reduce((sum, { unpaidDays }) => sum + unpaidDays, 0);
}

test('however late leave is approved or cancelled, no day is deducted twice or lost', () => {
  fc.assert(
    fc.property(fc.array(someLeave, { minLength: 1, maxLength: 6 }), (history) => {
      const owed = periods.map(({ workingDates: dates }) => {
        const days = dates.filter((date) => history.at(-1).includes(date)).length;
        return days === dates.length ? 30 : days;
      });
      expect(deductedOver(history)).toBe(owed.reduce((sum, days) => sum + days));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('whatever HR waived, cancelling all leave pays back just what was deducted', () => {
  const fiveOf = (item) => fc.array(item, { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(fiveOf(someLeave), fiveOf(fc.nat(8)), (history, waived) => {
      const waive = (index, most) => Math.min(waived[index] ?? 0, most);
      expect(deductedOver([...history, []], waive)).toBe(0);
    }),
    { seed: 8, numRuns: 300 },
  );
});
