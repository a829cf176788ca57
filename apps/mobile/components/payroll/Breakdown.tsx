import { unpaidAmount } from '@ttpm/domain/payroll/pay';
import type { Payslip } from '@ttpm/domain/payroll/schemas';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Fact } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';

/** Lists the causes of a line's unpaid days. */
export function UnpaidReasons({ line: { unpaid, unpaidDays } }: { line: Payslip }) {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const reasons = [
    unpaid.leaveDates.length > 0 &&
      t('why.leave', {
        days: unpaid.leaveDates.length,
        dates: unpaid.leaveDates.map(format.date).join(' · '),
      }),
    unpaid.notEmployedDays > 0 && t('why.notEmployed', { days: unpaid.notEmployedDays }),
    unpaid.noPayableDay && t('why.noPayableDay'),
    ...unpaid.carried.map(({ month, days }) =>
      t(days > 0 ? 'why.carried' : 'why.paidBack', {
        month: format.month(month),
        days: Math.abs(days),
      }),
    ),
    unpaidDays !== unpaid.total && t('why.edited', { days: unpaid.total }),
  ].filter(Boolean);
  return (
    reasons.length > 0 && (
      <Text variant="caption" tone="secondary">
        {reasons.join('\n')}
      </Text>
    )
  );
}

/** What HR should look at before paying. None of it changes pay by itself. */
export function Warnings({ line: { salary, absences, missingCheckOuts } }: { line: Payslip }) {
  const { t } = useTranslation('payroll');
  if (salary !== null && absences + missingCheckOuts === 0) return null;
  return (
    <Row wrap>
      {salary === null && <Badge tone="danger" label={t('noSalary')} />}
      {absences > 0 && <Badge tone="warning" label={t('absences', { days: absences })} />}
      {missingCheckOuts > 0 && (
        <Badge tone="warning" label={t('missingCheckOuts', { days: missingCheckOuts })} />
      )}
    </Row>
  );
}

export function Breakdown({ line }: { line: Payslip }) {
  const { t } = useTranslation('payroll');
  const money = useMoney();
  const { currency, unpaidDays } = line;
  const unpaid = unpaidAmount(line, currency);
  return (
    <Column gap="xs">
      {(['base', 'allowances', 'deductions'] as const).map((figure) => (
        <Fact
          key={figure}
          label={t(`fields.${figure}`)}
          value={money.amount(line[figure], currency)}
        />
      ))}
      {unpaidDays !== 0 && (
        <Fact
          label={t(unpaidDays > 0 ? 'unpaidCost' : 'paidBack', { days: Math.abs(unpaidDays) })}
          value={money.amount(unpaid, currency)}
        />
      )}
      <UnpaidReasons line={line} />
      <Hairline />
      <Fact label={t('net')} value={money.show(line.net, currency)} tone="gold" />
    </Column>
  );
}
