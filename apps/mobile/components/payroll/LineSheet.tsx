import { zodResolver } from '@hookform/resolvers/zod';
import { fewestUnpaidDays, netPay } from '@ttpm/domain/payroll/pay';
import { payslipForm, type Payslip } from '@ttpm/domain/payroll/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AmountField } from '@/components/money/AmountField';
import { Card, Fact } from '@/components/ui/Card';
import { useMoney } from '@/hooks/money/useMoney';
import { useSavePayslip } from '@/hooks/payroll/usePayroll';
import { UnpaidReasons, Warnings } from './Breakdown';

export function LineSheet({ line, onClose }: { line: Payslip; onClose: () => void }) {
  const { t } = useTranslation('payroll');
  const money = useMoney();
  const save = useSavePayslip();
  const { currency, base, allowances, deductions, unpaidDays } = line;
  const schema = payslipForm(currency);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { base, allowances, deductions, unpaidDays: String(unpaidDays) },
  });
  const typed = schema.safeParse(form.watch()).data;

  return (
    <FormSheet
      title={t('editLine', { name: line.employeeName })}
      form={form}
      onSubmit={(figures) => save(line, figures)}
      onClose={onClose}
    >
      <Warnings line={line} />
      {(['base', 'allowances', 'deductions'] as const).map((name) => (
        <AmountField
          key={name}
          control={form.control}
          name={name}
          label={t(`fields.${name}`)}
          currency={currency}
        />
      ))}
      <TextField
        control={form.control}
        name="unpaidDays"
        label={t('fields.unpaidDays')}
        hint={t('unpaidHint')}
        // A number pad has no minus sign.
        inputMode={fewestUnpaidDays(line) < 0 ? 'text' : 'numeric'}
      />
      <UnpaidReasons line={line} />
      <Card>
        <Fact
          label={t('net')}
          value={typed ? money.show(netPay(typed, currency), currency) : '—'}
          tone="gold"
        />
      </Card>
    </FormSheet>
  );
}
