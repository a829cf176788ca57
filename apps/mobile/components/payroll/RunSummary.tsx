import type { PayrollRun } from '@ttpm/domain/payroll/schemas';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Card, Figure } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/money/useMoney';
import { useProcess } from '@/hooks/payroll/usePayroll';
import { useFormat } from '@/hooks/ui/useFormat';

export function Totals({ run }: { run: PayrollRun }) {
  const { t } = useTranslation('payroll');
  const money = useMoney();
  return (
    <Row gap="md" wrap>
      {run.totals.map(({ currency, net, people }) => (
        <Figure
          key={currency}
          label={t('total', { currency: money.currency(currency), people })}
          value={money.amount(net, currency)}
          style={{ minWidth: 150 }}
        />
      ))}
    </Row>
  );
}

export function LeftOut({ run }: { run: PayrollRun }) {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  if (run.leftOut.length === 0) return null;
  return (
    <Card>
      <SectionLabel>{t('leftOut.title')}</SectionLabel>
      {run.leftOut.map(({ employeeId, employeeName: name, reason, date, unsettledDays: days }) => (
        <Text key={employeeId}>
          {t(`leftOut.${reason}`, { name, date: date ? format.date(date) : '' })}
          {days !== 0 &&
            ` ${t(days > 0 ? 'leftOut.owes' : 'leftOut.isOwed', { days: Math.abs(days) })}`}
        </Text>
      ))}
    </Card>
  );
}

/** `run` is the draft as it stood when the sheet opened. The server refuses it if that has changed. */
export function ProcessSheet({ run, onClose }: { run: PayrollRun; onClose: () => void }) {
  const { t } = useTranslation('payroll');
  const month = useFormat().month(run.month);
  const process = useProcess(run);
  const people = run.payslips.filter(({ salary }) => salary === null).length;
  return (
    <ConfirmSheet
      title={t('processTitle', { month })}
      message={t('processMessage')}
      confirmLabel={t('process')}
      disabled={!process.isOnline}
      onConfirm={() => process.run()}
      onClose={onClose}
    >
      <Totals run={run} />
      {people > 0 && <Note tone="warning" label={t('withoutSalary', { people })} />}
    </ConfirmSheet>
  );
}
