// A line in words, for the screen and for the printed payslip alike.
import { roundMoney } from '@ttpm/domain/money/amounts';
import { editedFigures, isSameAmount, typedOn } from '@ttpm/domain/payroll/lines';
import { carriedIn, leftOver, offerPay, sumOf, unpaidAmount } from '@ttpm/domain/payroll/pay';
import type { Difference, Payslip } from '@ttpm/domain/payroll/schemas';
import { outcomesOf } from '@ttpm/domain/payroll/settling';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useMoney, type Money } from '@/hooks/money/useMoney';
import { useFormat, type Format } from '@/hooks/ui/useFormat';

export interface Wording {
  t: TFunction<'payroll'>;
  format: Format;
  money: Money;
}

export function useWording(): Wording {
  return { t: useTranslation('payroll').t, format: useFormat(), money: useMoney() };
}

/** `7:30` */
export const hoursOf = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export const unsigned = (amount: string) => amount.replace('-', '');

export const overtimeMinutesOf = ({ overtime }: Payslip) =>
  overtime.offers.reduce((sum, { minutes }) => sum + minutes, 0);

/** `December 2026 (salary, leave)` */
export function nameDifference({ month, causes }: Difference, { t, format }: Wording): string {
  const named = causes.map((cause) => t(`causes.${cause}`)).join(t('separator'));
  return `${format.month(month)} (${named})`;
}

export interface Part {
  key: 'base' | 'allowances' | 'deductions' | 'unpaidDays';
  label: string;
  amount: string;
  reasons: string[];
  isEdited: boolean;
}

type Reason = string | false;

function reasonsForDays({ unpaid }: Payslip, { t, format }: Wording): Reason[] {
  const listed = (dates: string[]) => ({
    days: dates.length,
    dates: dates.map(format.date).join(' · '),
  });
  return [
    unpaid.leaveDates.length > 0 && t('why.leave', listed(unpaid.leaveDates)),
    unpaid.absenceDates.length > 0 && t('why.absences', listed(unpaid.absenceDates)),
    unpaid.notEmployedDays > 0 && t('why.notEmployed', { days: unpaid.notEmployedDays }),
    unpaid.noPayableDay && t('why.noPayableDay'),
    ...unpaid.carried.map(({ month, days }) =>
      t(days > 0 ? 'why.carried' : 'why.paidBack', {
        month: format.month(month),
        days: Math.abs(days),
      }),
    ),
  ];
}

/** How much of the deductions the pay did not cover, and how much of that waits for next month. */
function reasonsForLeftOver(line: Payslip, { t, money }: Wording): Reason[] {
  const { currency } = line;
  const left = leftOver(line, currency);
  const waits = roundMoney(
    sumOf([...outcomesOf(line).values()].map(({ open }) => open)).abs(),
    currency,
  );
  return [
    !isSameAmount(left, '0') && t('why.leftOver', { amount: money.amount(left, currency) }),
    !isSameAmount(waits, '0') && t('why.waits', { amount: money.amount(waits, currency) }),
  ];
}

export function partsOf(line: Payslip, wording: Wording): Part[] {
  const { t, format, money } = wording;
  const { currency, unpaidDays, standingAllowance, overtime } = line;
  const amount = (value: string) => money.amount(value, currency);
  const [edited, typed, carried] = [editedFigures(line), typedOn(line), carriedIn(line)];

  const fromEarlier = (key: 'owed' | 'overpaid') => (difference: Difference) =>
    t(`why.${key}`, {
      what: nameDifference(difference, wording),
      amount: amount(unsigned(difference.amount)),
    });
  function typedAmount(name: 'allowances' | 'deductions'): Reason {
    const onRecord = edited[name];
    if (onRecord === undefined) return false;
    if (typed[name].lt(0)) return t('why.edited', { amount: amount(onRecord) });
    return t('why.entered', { amount: amount(roundMoney(typed[name], currency)) });
  }

  const reasons: Record<Part['key'], Reason[]> = {
    base: [
      ...line.salaries.map(({ from, days, amount: salary }) =>
        t('why.salary', { amount: amount(salary ?? '0'), date: format.date(from), days }),
      ),
      line.salary === null && line.differences.length > 0 && t('why.onlyEarlierMonths'),
      edited.base !== undefined && t('why.edited', { amount: amount(edited.base) }),
    ],
    allowances: [
      !isSameAmount(standingAllowance, '0') &&
        t('why.standing', { amount: amount(standingAllowance) }),
      ...carried.allowances.map(fromEarlier('owed')),
      ...overtime.offers.map(
        (offer) =>
          offer.addedMinutes > 0 &&
          t('why.overtime', {
            month: format.month(offer.month),
            hours: hoursOf(offer.addedMinutes),
            rate: overtime.rate,
            amount: amount(offerPay(line, offer, offer.addedMinutes)),
          }),
      ),
      typedAmount('allowances'),
    ],
    deductions: [
      ...carried.deductions.map(fromEarlier('overpaid')),
      typedAmount('deductions'),
      ...reasonsForLeftOver(line, wording),
    ],
    unpaidDays: [
      ...reasonsForDays(line, wording),
      edited.unpaidDays !== undefined && t('why.editedDays', { days: edited.unpaidDays }),
    ],
  };

  const part = (key: Part['key'], label: string, value: string): Part => ({
    key,
    label,
    amount: amount(value),
    reasons: reasons[key].filter((reason) => reason !== false),
    isEdited: key in edited,
  });
  const daysLabel = t(unpaidDays < 0 ? 'paidBack' : 'unpaidCost', { days: Math.abs(unpaidDays) });
  const days = part('unpaidDays', daysLabel, unpaidAmount(line, currency));
  return [
    ...(['base', 'allowances', 'deductions'] as const).map((key) =>
      part(key, t(`fields.${key}`), line[key]),
    ),
    ...(unpaidDays !== 0 || days.reasons.length > 0 ? [days] : []),
  ];
}

/** Empty for a payslip from before hours were kept. */
export function hoursInWords(line: Payslip, { t }: Wording): string {
  if (!line.hours) return '';
  return t('hours.all', {
    scheduled: hoursOf(line.hours.scheduledMinutes),
    worked: hoursOf(line.hours.workedMinutes),
    overtime: hoursOf(overtimeMinutesOf(line)),
  });
}
