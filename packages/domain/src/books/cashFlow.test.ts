import { expect, it } from 'vitest';
import { chartRange, spanAround } from './cashFlow';

it.each([
  ['2027-03', '2026-10', '2027-03'],
  ['2026-10', '2026-10', '2027-03'],
  ['2026-09', '2026-04', '2026-09'],
  ['2027-04', '2027-04', '2027-09'],
])('in March 2027 the chart for %s runs from %s to %s', (month, from, to) => {
  expect(spanAround(month, '2027-03')).toEqual({ from, to });
});

it('the chart has room for a negative net, and a height when there is nothing to draw', () => {
  expect(chartRange([{ income: '100.00', expense: '250.00', net: '-150.00' }])).toEqual({
    top: '250',
    span: '400',
  });
  expect(chartRange([{ income: '0.00', expense: '0.00', net: '0.00' }]).span).toBe('1');
});
