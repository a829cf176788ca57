import { amountsOf } from '@ttpm/domain/payroll/pay';
import type { PayrollRun } from '@ttpm/domain/payroll/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Card, Figure, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { SectionLabel } from '@/components/ui/Text';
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

export function ExcludedPeople({ run }: { run: PayrollRun }) {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  if (run.leftOut.length === 0) return null;
  return (
    <Card>
      <SectionLabel>{t('leftOut.title')}</SectionLabel>
      {run.leftOut.map(({ employeeId, employeeName, reason, date, unsettledDays: days }) => {
        const reasons: string[] = [t(`leftOut.${reason}`, { date: date ? format.date(date) : '' })];
        if (days !== 0) {
          reasons.push(t(days > 0 ? 'leftOut.owes' : 'leftOut.isOwed', { days: Math.abs(days) }));
        }
        return <Line key={employeeId} title={employeeName} caption={reasons.join(' ')} />;
      })}
    </Card>
  );
}

const linesOf = ({ payslips }: PayrollRun) =>
  payslips.map((line) => line.id + amountsOf(line)).join();

/** Refuses to process if the lines have changed since the sheet opened. */
export function ProcessSheet({ run, onClose }: { run: PayrollRun; onClose: () => void }) {
  const { t } = useTranslation('payroll');
  const month = useFormat().month(run.month);
  const process = useProcess(run);
  const [runAtOpening] = useState(run);
  const hasChanged = run.outdated || linesOf(run) !== linesOf(runAtOpening);
  const people = run.payslips.filter(({ salary }) => salary === null).length;
  return (
    <ConfirmSheet
      title={t('processTitle', { month })}
      message={t('processMessage')}
      confirmLabel={t('process')}
      disabled={!process.isOnline || hasChanged}
      onConfirm={() => process.run()}
      onClose={onClose}
    >
      <Totals run={runAtOpening} />
      {hasChanged && <Note tone="danger" label={t('draftChanged')} />}
      {people > 0 && <Note tone="warning" label={t('withoutSalary', { people })} />}
    </ConfirmSheet>
  );
}
