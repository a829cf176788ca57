import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editFromForm, formOf } from './lineForm';
import { calculateLine, editLine, paymentOf } from './lines';
import { netPay, sumOf, unpaidAmount } from './pay';
import { outcomesOf, paidBy, shortfallOf } from './settling';
import { countUnpaid } from './unpaidDays';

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

const dollars = (max, min = 0) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((cents) => (cents / 100).toFixed(2));

const anyRecords = fc
  .record({
    salary: dollars(2000, 1),
    standingAllowance: dollars(100),
    daysEmployed: fc.integer({ min: 1, max: 30 }),
    amounts: fc.array(dollars(1500, -1500), { maxLength: 3 }),
    minutes: fc.nat(900),
  })
  .map(({ daysEmployed, amounts, minutes, ...terms }) => ({
    ...terms,
    currency: 'USD',
    unpaid: countUnpaid({ daysInMonth: 30, daysEmployed, leaveDates: [], payableDays: 1 }),
    absenceDates: [],
    differences: amounts.map((amount, id) => ({ id, amount, byHand: false, isWaived: false })),
    overtime: { rate: '1.5', offers: [{ isLate: false, minutes, addedMinutes: 0, base: null }] },
  }));

const anyEdit = fc.record(
  {
    base: dollars(2000),
    allowances: dollars(2000),
    deductions: dollars(3000),
    unpaidDays: fc.nat(30),
    withOvertime: fc.boolean(),
  },
  { requiredKeys: [] },
);

const forEditedLines = (check) =>
  fc.assert(
    fc.property(anyRecords, anyEdit, (records, edit) =>
      check(editLine(calculateLine(records), edit), records),
    ),
    { seed: 16, numRuns: 1000 },
  );

test('calculating again, or saving the form untouched, changes nothing on an edited line', () => {
  forEditedLines((line, records) => {
    expect(paymentOf(calculateLine(records, line))).toBe(paymentOf(line));
    expect(editFromForm(line, formOf(line))).toEqual({});
  });
});

test('a processed month whose facts have not changed owes nothing', () => {
  forEditedLines((line, records) => {
    const due = {
      ...records,
      isEmployed: true,
      approvedOvertime: records.overtime.offers[0].minutes,
      overtimePaidLater: [],
      unpaidDays: records.unpaid.total,
    };
    expect(shortfallOf(paidBy(line), due).get('USD').toFixed(2)).toBe('0.00');
  });
});

test('every cent of an overpayment is deducted, waived or left open', () => {
  forEditedLines((line) => {
    const debts = line.differences.filter(({ amount }) => amount < 0);
    const outcomes = debts.map(({ id }) => outcomesOf(line).get(id));
    const deducted = new Big(netPay(paidBy(line), 'USD')).minus(line.net);
    const rest = sumOf(outcomes.flatMap(({ open, waived }) => [open, waived]));
    expect(rest.minus(deducted).toFixed(2)).toBe(
      sumOf(debts.map(({ amount }) => amount)).toFixed(2),
    );
  });
});
