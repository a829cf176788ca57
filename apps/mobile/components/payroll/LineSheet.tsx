import { zodResolver } from '@hookform/resolvers/zod';
import { editFromForm, formOf } from '@ttpm/domain/payroll/lineForm';
import { editLine, isSameAmount } from '@ttpm/domain/payroll/lines';
import { roundMoney } from '@ttpm/domain/money/amounts';
import { amountsOnRecord, leftOver } from '@ttpm/domain/payroll/pay';
import { payslipForm, type Payslip } from '@ttpm/domain/payroll/schemas';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AmountField } from '@/components/money/AmountField';
import { Note } from '@/components/ui/Badge';
import { Card, Fact } from '@/components/ui/Card';
import { useLineEdits } from '@/hooks/payroll/usePayroll';
import { useWording } from './explain';

/** Its allowances and deductions come on top of the records', so typing never wipes out back pay. */
export function LineSheet({ line, onClose }: { line: Payslip; onClose: () => void }) {
  const { t, money } = useWording();
  const { save } = useLineEdits(line);
  const { currency } = line;
  const schema = payslipForm(currency);
  const shown = formOf(line);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...shown, unpaidDays: String(shown.unpaidDays) },
  });
  const { control } = form;
  const typed = schema.safeParse(form.watch()).data;
  const result = typed && editLine(line, editFromForm(line, typed));
  const left = result ? leftOver(result, currency) : '0';

  function labelOf(name: 'allowances' | 'deductions') {
    const onRecord = roundMoney(amountsOnRecord(line)[name], currency);
    return isSameAmount(onRecord, '0')
      ? t(`fields.${name}`)
      : t(`besides.${name}`, { amount: money.amount(onRecord, currency) });
  }

  return (
    <FormSheet
      title={t('editLine', { name: line.employeeName })}
      form={form}
      onSubmit={(values) => save(editFromForm(line, values))}
      onClose={onClose}
    >
      <AmountField control={control} name="base" label={t('fields.base')} currency={currency} />
      {(['allowances', 'deductions'] as const).map((name) => (
        <AmountField
          key={name}
          control={control}
          name={name}
          label={labelOf(name)}
          currency={currency}
        />
      ))}
      <TextField
        control={control}
        name="unpaidDays"
        label={t('fields.unpaidDays')}
        hint={t('unpaidHint', { days: line.unpaid.total })}
        inputMode="numeric"
      />
      <TextField control={control} name="note" label={t('fields.note')} hint={t('noteHint')} />
      <Card>
        <Fact
          label={t('net')}
          value={result ? money.show(result.net, currency) : '—'}
          tone="gold"
        />
      </Card>
      {!isSameAmount(left, '0') && (
        <Note tone="warning" label={t('why.leftOver', { amount: money.show(left, currency) })} />
      )}
    </FormSheet>
  );
}
