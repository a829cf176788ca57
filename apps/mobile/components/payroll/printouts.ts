import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import type { Wording as ChosenLanguage } from '@/hooks/files/wording';
import type { Printout } from '@/services/print/printout';
import { hoursInWords, partsOf, type Wording } from './explain';

const wordingOf = ({ textsOf, format, money }: ChosenLanguage): Wording => ({
  t: textsOf('payroll'),
  format,
  money,
});

export function payslipPrintout(
  line: Payslip,
  orgName: string,
  language: ChosenLanguage,
): Printout {
  const wording = wordingOf(language);
  const { t, format, money } = wording;
  const { employeeName, month, currency, note } = line;
  const hours = hoursInWords(line, wording);
  return {
    name: `payslip-${month}-${employeeName}`,
    from: orgName,
    title: t('print.payslip'),
    subtitle: format.month(month),
    parties: [{ label: t('name'), name: employeeName, text: hours || undefined }],
    facts: [{ label: t('fields.currency'), value: money.currency(currency) }],
    table: {
      columns: [
        { title: t('print.item'), share: 3 },
        { title: t('print.details'), share: 6 },
        { title: t('print.amount'), share: 2, align: 'end' },
      ],
      rows: partsOf(line, wording).map(({ label, reasons, amount }) => [
        label,
        reasons.join('\n'),
        amount,
      ]),
    },
    totals: [{ label: t('net'), value: money.show(line.net, currency), strong: true }],
    notes: note ? [{ label: t('fields.note'), text: note }] : [],
  };
}

/** Everyone who signs can read the sheet, so it shows net pay and nothing of how it came about. */
export function signatureSheet(
  run: PayrollRun,
  orgName: string,
  language: ChosenLanguage,
): Printout {
  const { t, format, money } = wordingOf(language);
  return {
    name: `payroll-${run.month}`,
    from: orgName,
    title: t('print.title'),
    subtitle: format.month(run.month),
    stamp: run.status === 'draft' ? { text: t('status.draft'), tone: 'secondary' } : undefined,
    table: {
      columns: [
        { title: '#', share: 1, align: 'center' },
        { title: t('name'), share: 6 },
        { title: t('net'), share: 4, align: 'end' },
        { title: t('print.signature'), share: 5, align: 'center' },
      ],
      rows: run.payslips.map(({ employeeName, net, currency }, index) => [
        String(index + 1),
        employeeName,
        money.show(net, currency),
        '',
      ]),
      rowLines: 2,
      grid: true,
    },
    totals: run.totals.map(({ net, currency }) => ({
      label: t('print.total'),
      value: money.show(net, currency),
      strong: true,
    })),
  };
}
