import { expect, test } from 'vitest';
import { invoiceDateDoubts, paymentDateDoubts, rateDoubts } from './doubts';
import { readRateToBase } from './rates';
import { quantity, typedQuantity } from './schemas';

const abouts = (doubts) => doubts.map(({ about }) => about);
const today = '2027-03-10';

test.each([
  ['131,000', 'IQD', undefined, ['unlikelyRate']],
  ['0.076', 'IQD', undefined, ['unlikelyRate']],
  ['131', 'IQD', '0.00076', ['unlikelyRate']],
  ['131,000', 'IQD', '0.000007633588', ['unlikelyRate']],
  ['1,310', 'IQD', undefined, []],
  ['1,480', 'IQD', '0.00076', []],
  ['1,900', 'IQD', '0.00076', ['rateJump']],
  ['1,031', 'IQD', '0.00076', ['rateJump']],
  ['0.92', 'EUR', '1.08', []],
  ['92', 'EUR', '1.08', ['rateJump']],
  ['0.0092', 'EUR', undefined, ['unlikelyRate']],
])('the rate %s in %s after %s raises %j', (typed, currency, last, raised) => {
  const { value } = readRateToBase(typed, currency, 'perDollar');
  expect(abouts(rateDoubts(value, currency, last))).toEqual(raised);
});

test.each([
  ['2028-03-10', ['future']],
  ['2027-03-11', ['future']],
  ['2026-03-05', ['beforeInvoice']],
  ['2027-03-01', []],
  [today, []],
])('a payment on %s of an invoice of 1 March raises %j', (date, raised) => {
  expect(abouts(paymentDateDoubts(date, '2027-03-01', today))).toEqual(raised);
});

test('an invoice is asked about dates that are a year off, and only when they change', () => {
  const raised = (issueDate, dueDate, seen) =>
    abouts(invoiceDateDoubts({ issueDate, dueDate }, today, seen));
  expect(raised('2027-04-01', '2027-05-01')).toEqual([]);
  expect(raised('2028-03-10', '2028-04-10')).toEqual(['future']);
  expect(raised('2026-03-10', '2027-04-10')).toEqual(['longAgo', 'dueMuchLater']);
  expect(
    raised('2026-03-10', '2027-04-10', { issueDate: '2026-03-10', dueDate: '2027-04-10' }),
  ).toEqual([]);
});

test.each(['1.500', '١٫٥٠٠', '250.000'])('the typed quantity %s reads two ways', (typed) => {
  expect(quantity.safeParse(typed).error.issues).toMatchObject([{ message: 'ambiguous_quantity' }]);
});

test.each([1.125, 0.125, 1.5, 1500, 1234.567])(
  'the quantity %d survives as a number and in a form',
  (qty) => {
    expect([quantity.parse(qty), quantity.parse(typedQuantity(qty))]).toEqual([qty, qty]);
  },
);
